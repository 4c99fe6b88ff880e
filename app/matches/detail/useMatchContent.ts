import { useCallback, useEffect, useMemo } from 'react';

import type { MatchDetails } from '../../../domain/tournament/matchDetails';
import type { MatchEvent } from '../../../domain/tournament/matchEvent';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { type Subscribe, type Subscription, useSubscription } from '../../../hooks/useSubscription';
import { subscribeToMatchDetails, subscribeToMatchEvents } from '../../../lib/api/tournament';
import {
  type MatchContent,
  selectMatchContent,
  setMatchContent,
} from '../../../store/matchContent';

/** The match's live events and details, or the copy on the device until they arrive. */
export function useMatchContent(matchId: string): Subscription<MatchContent> {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const cachedContent = useAppSelector((state) => selectMatchContent(state, matchId));
  const events = useSubscription(
    useCallback<Subscribe<MatchEvent[]>>(
      (observer) => subscribeToMatchEvents(firebase, matchId, observer),
      [firebase, matchId],
    ),
  );
  const details = useSubscription(
    useCallback<Subscribe<MatchDetails | null>>(
      (observer) => subscribeToMatchDetails(firebase, matchId, observer),
      [firebase, matchId],
    ),
  );

  const liveContent = useMemo(() => {
    if (events.data === undefined || details.data === undefined) return undefined;
    const sortedEvents = [...events.data].sort((first, second) => first.sequence - second.sequence);
    return { events: sortedEvents, details: details.data };
  }, [events.data, details.data]);

  useEffect(() => {
    if (liveContent) dispatch(setMatchContent({ matchId, content: liveContent }));
  }, [dispatch, matchId, liveContent]);

  return {
    data: liveContent ?? cachedContent,
    errorCode: events.errorCode ?? details.errorCode,
    retry() {
      events.retry();
      details.retry();
    },
  };
}
