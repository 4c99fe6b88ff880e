import { useEffect, useState } from 'react';

import type { Match } from '../../domain/tournament/match';
import { useAppSelector } from '../../hooks/useStore';
import { selectMatch } from '../../store/tournament';
import type { TabScreenProps } from '../navigation/routes';

interface AttachedMatch {
  attachedMatch: Match | undefined;
  detachMatch(): void;
}

/** The match that the next question is about, taken from the `matchId` route parameter. */
export function useAttachedMatch({
  navigation,
  route,
}: TabScreenProps<'Assistant'>): AttachedMatch {
  const requestedMatchId = route.params?.matchId;
  const [matchId, setMatchId] = useState<string | null>(null);

  // A tab keeps its parameters, so an uncleared one would attach the match on every visit.
  useEffect(() => {
    if (requestedMatchId === undefined) return;
    setMatchId(requestedMatchId);
    navigation.setParams({ matchId: undefined });
  }, [navigation, requestedMatchId]);

  const attachedMatch = useAppSelector((state) => selectMatch(state, matchId));
  return { attachedMatch, detachMatch: () => setMatchId(null) };
}
