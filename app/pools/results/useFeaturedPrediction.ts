import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import type { Prediction } from '../../../domain/pools/prediction';
import type { Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import type { Subscription } from '../../../hooks/useSubscription';
import { selectFeaturedPoolId } from '../../../store/pools';
import { usePredictions } from '../hooks/usePredictions';

/** The user's prediction in the featured pool, or else the global or any other pool's. */
export function useFeaturedPrediction(
  match: Match,
  userId: string,
): Subscription<Prediction | null> {
  const featuredPoolId = useAppSelector(selectFeaturedPoolId);
  const { data: predictions, ...status } = usePredictions([match], { userId });
  if (!predictions) return { data: undefined, ...status };

  const prediction =
    predictions.find(({ poolId }) => poolId === featuredPoolId) ??
    predictions.find(({ poolId }) => poolId === GLOBAL_POOL_ID) ??
    predictions[0];
  return { data: prediction ?? null, ...status };
}
