import { useCallback } from 'react';

import type { Membership } from '../../../domain/pools/membership';
import { useServices } from '../../../hooks/useServices';
import type { Subscribe, Subscription } from '../../../hooks/useSubscription';
import { subscribeToMembers, subscribeToMembership } from '../../../lib/api/pools';
import { useScreenSubscription } from './useScreenSubscription';

export function useMembers(poolId: string): Subscription<Membership[]> {
  const { firebase } = useServices();
  const subscribe = useCallback<Subscribe<Membership[]>>(
    (observer) => subscribeToMembers(firebase, poolId, observer),
    [firebase, poolId],
  );
  return useScreenSubscription(subscribe);
}

export function useMembership(poolId: string, userId: string): Subscription<Membership | null> {
  const { firebase } = useServices();
  const subscribe = useCallback<Subscribe<Membership | null>>(
    (observer) => subscribeToMembership(firebase, { poolId, userId }, observer),
    [firebase, poolId, userId],
  );
  return useScreenSubscription(subscribe);
}
