import { useMemo, useState } from 'react';

import type { Pool } from '../../../domain/pools/pool';
import {
  buildConfirmedLeaderboard,
  buildProvisionalLeaderboard,
  isMatchUnscored,
  type LeaderboardEntry,
  listProvisionalMatches,
} from '../../../domain/pools/provisionalRanking';
import type { Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import type { Subscription } from '../../../hooks/useSubscription';
import { selectUserId } from '../../../store/session';
import { selectMatches } from '../../../store/tournament';
import { useMatchSelection } from './useMatchSelection';
import { useMembers } from './useMembers';
import { usePool } from './usePools';
import { usePredictions } from './usePredictions';

export interface PoolLeaderboard {
  pool: Pool;
  /** The matches that `currentEntries` counts ahead of the server. */
  liveMatches: Match[];
  confirmedEntries: LeaderboardEntry[];
  /** Provisional while there are live matches, and otherwise `confirmedEntries`. */
  currentEntries: LeaderboardEntry[];
  /** The signed-in user's item of `currentEntries`. */
  ownEntry: LeaderboardEntry;
}

function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

/**
 * A private pool's live ranking. `data` is null when the pool is gone or the user is not in it.
 * Key the calling component by `poolId`.
 */
export function usePoolLeaderboard(poolId: string): Subscription<PoolLeaderboard | null> {
  const userId = useAppSelector(selectUserId);
  const matches = useAppSelector(selectMatches);
  const provisionalMatches = useMatchSelection(listProvisionalMatches);
  const poolSubscription = usePool(poolId);
  const membersSubscription = useMembers(poolId);
  const predictionsSubscription = usePredictions(provisionalMatches, { poolId });

  const pool = poolSubscription.data;
  const members = membersSubscription.data;
  // A kickoff restarts the prediction listeners, which must not blank the ranking.
  const predictions = useLastDefinedValue(predictionsSubscription.data);
  const isAccessDenied = [poolSubscription, membersSubscription].some(
    ({ errorCode }) => errorCode === 'PERMISSION_DENIED',
  );

  const data = useMemo(() => {
    if (pool === null || isAccessDenied) return null;
    if (!pool || !members || !predictions) return undefined;
    const liveMatches = provisionalMatches.filter((match) => isMatchUnscored(match, predictions));
    const confirmedEntries = buildConfirmedLeaderboard(members, matches);
    const currentEntries =
      liveMatches.length > 0
        ? buildProvisionalLeaderboard(members, liveMatches, predictions)
        : confirmedEntries;
    const ownEntry = currentEntries.find((entry) => entry.userId === userId);
    return ownEntry ? { pool, liveMatches, confirmedEntries, currentEntries, ownEntry } : null;
  }, [pool, isAccessDenied, members, predictions, provisionalMatches, matches, userId]);

  const failedSubscriptions = [
    poolSubscription,
    membersSubscription,
    predictionsSubscription,
  ].filter(({ errorCode }) => errorCode !== null);
  return {
    data,
    errorCode: failedSubscriptions[0]?.errorCode ?? null,
    retry: () => failedSubscriptions.forEach(({ retry }) => retry()),
  };
}
