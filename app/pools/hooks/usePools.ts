import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/SegmentedControl';
import { GLOBAL_POOL_ID, type Pool } from '../../../domain/pools/pool';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import type { Subscribe, Subscription } from '../../../hooks/useSubscription';
import { combineSubscriptions } from '../../../lib/api/combineSubscriptions';
import { subscribeToPool } from '../../../lib/api/pools';
import { selectPrivatePoolIds } from '../../../store/pools';
import { useScreenSubscription } from './useScreenSubscription';

export function usePool(poolId: string): Subscription<Pool | null> {
  const { firebase } = useServices();
  const subscribe = useCallback<Subscribe<Pool | null>>(
    (observer) => subscribeToPool(firebase, poolId, observer),
    [firebase, poolId],
  );
  return useScreenSubscription(subscribe);
}

/** The id and name of each of the user's private pools; empty until they have loaded. */
export function usePrivatePoolOptions(): Option<string>[] {
  const { firebase } = useServices();
  const poolIds = useAppSelector(selectPrivatePoolIds);
  const subscribe = useCallback<Subscribe<(Pool | null)[]>>(
    (observer) =>
      combineSubscriptions(
        poolIds,
        (poolId, poolObserver) => subscribeToPool(firebase, poolId, poolObserver),
        observer,
      ),
    [firebase, poolIds],
  );
  const { data: pools = [] } = useScreenSubscription(subscribe);
  return pools.filter((pool) => pool !== null).map(({ id, name }) => ({ value: id, label: name }));
}

/** The global pool, then the private pools. */
export function usePoolOptions(): Option<string>[] {
  const { t } = useTranslation();
  return [{ value: GLOBAL_POOL_ID, label: t('pools.global.poolName') }, ...usePrivatePoolOptions()];
}
