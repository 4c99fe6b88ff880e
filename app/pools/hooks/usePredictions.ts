import { useCallback } from 'react';

import type { Prediction } from '../../../domain/pools/prediction';
import type { Match } from '../../../domain/tournament/match';
import { useServices } from '../../../hooks/useServices';
import type { ListenerSubscription, Subscribe } from '../../../hooks/useSubscription';
import { type PredictionFilter, subscribeToPredictions } from '../../../lib/api/predictions';
import { useScreenSubscription } from './useScreenSubscription';

/** The predictions for `matches` by one user, in one pool, or both. */
export function usePredictions(
  matches: readonly Match[],
  { userId, poolId }: Omit<PredictionFilter, 'matchIds'>,
): ListenerSubscription<Prediction[]> {
  const { firebase } = useServices();
  // A match object changes with each minute of play, which must not restart the listeners.
  const joinedMatchIds = matches.map(({ id }) => id).join();
  const subscribe = useCallback<Subscribe<Prediction[]>>(
    (observer) => {
      const matchIds = joinedMatchIds === '' ? [] : joinedMatchIds.split(',');
      return subscribeToPredictions(firebase, { matchIds, userId, poolId }, observer);
    },
    [firebase, joinedMatchIds, userId, poolId],
  );
  return useScreenSubscription(subscribe);
}
