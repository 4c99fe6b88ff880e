import { useCallback, useEffect, useState } from 'react';

import type { User } from '../domain/accounts/user';
import { subscribeToAuthUser } from '../lib/api/auth';
import { subscribeToProfile } from '../lib/api/profile';
import { selectProfile } from '../store/session';
import { useIsPremium } from './useIsPremium';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';
import { type Subscribe, useSubscription } from './useSubscription';

/** False until Authentication has restored its session, since the profile can arrive later. */
function useIsGuest(): boolean {
  const { firebase } = useServices();
  const [isGuest, setIsGuest] = useState(false);
  useEffect(
    () => subscribeToAuthUser(firebase, (userId) => setIsGuest(userId === null)),
    [firebase],
  );
  return isGuest;
}

/** True only once the user is known to have no Premium, so that an ad never flashes. */
export function useIsAdAllowed(): boolean {
  const { firebase } = useServices();
  const profile = useAppSelector(selectProfile);
  const isPremium = useIsPremium();
  const isGuest = useIsGuest();

  // A cached `premiumUntil` can predate a renewal, so its expiry needs the server's confirmation.
  const lapsedUserId = profile?.isPremium && !isPremium ? profile.id : null;
  const subscribe = useCallback<Subscribe<User | null>>(
    (observer) => (lapsedUserId ? subscribeToProfile(firebase, lapsedUserId, observer) : undefined),
    [firebase, lapsedUserId],
  );
  const serverProfile = useSubscription(subscribe).data;

  if (!profile) return isGuest;
  if (lapsedUserId) return serverProfile?.premiumUntil === profile.premiumUntil;
  return !isPremium;
}
