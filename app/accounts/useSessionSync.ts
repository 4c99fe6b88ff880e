import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { subscribeToAuthUser } from '../../lib/api/auth';
import { selectCanSync } from '../../store/device';
import { applyAuthUser, startProfileSync } from '../../store/sessionSync';
import { useSignInCompletion } from './useSignInCompletion';

/** Keeps the stored session in step with Firebase Authentication and the user's profile. */
export function useSessionSync(): void {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const canSync = useAppSelector(selectCanSync);
  const [authUserId, setAuthUserId] = useState<string | null>(null);

  useEffect(
    () =>
      subscribeToAuthUser(firebase, (userId) => {
        setAuthUserId(userId);
        dispatch(applyAuthUser(userId));
      }),
    [dispatch, firebase],
  );

  useEffect(() => {
    if (authUserId === null || !canSync) return undefined;
    return dispatch(startProfileSync(authUserId));
  }, [dispatch, authUserId, canSync]);

  useSignInCompletion();
}
