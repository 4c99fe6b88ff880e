import { useCallback } from 'react';

import { useServices } from '../../../hooks/useServices';
import { type Subscribe, useSubscription } from '../../../hooks/useSubscription';
import { subscribeToFeedStatus } from '../../../lib/api/tournament';

/**
 * False while the device is offline, or has a network but cannot reach Firestore. The tournament
 * sync listens to the same document, so this listener costs no read.
 */
export function useIsConnected(): boolean {
  const { firebase } = useServices();
  const subscribe = useCallback<Subscribe<unknown>>(
    (observer) => subscribeToFeedStatus(firebase, observer),
    [firebase],
  );
  return useSubscription(subscribe).errorCode !== 'NETWORK_UNAVAILABLE';
}
