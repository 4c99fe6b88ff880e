import { useCallback } from 'react';

import type { Follow } from '../../domain/follows/follow';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { type Subscribe, type Subscription, useSubscription } from '../../hooks/useSubscription';
import { subscribeToFollows } from '../../lib/api/follows';
import { setFollows } from '../../store/follows';
import { selectUserId } from '../../store/session';

/** Mirrors the signed-in user's follows into the store. */
export function useFollowsSubscription(): Subscription<Follow[]> {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);

  const subscribe = useCallback<Subscribe<Follow[]>>(
    (observer) => {
      if (userId === null) return undefined;
      return subscribeToFollows(firebase, userId, {
        onData(follows, metadata) {
          dispatch(setFollows(follows));
          observer.onData(follows, metadata);
        },
        onError: observer.onError,
      });
    },
    [dispatch, firebase, userId],
  );
  return useSubscription(subscribe);
}
