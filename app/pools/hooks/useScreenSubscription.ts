import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import {
  type ListenerSubscription,
  type Subscribe,
  useSubscription,
} from '../../../hooks/useSubscription';

/**
 * A `useSubscription` that waits for its screen to be focused. Firestore bills a whole query when
 * a listener starts, so hidden screens must not restart theirs on each return to the foreground.
 * A running listener bills only changes, so it continues when the screen loses focus.
 */
export function useScreenSubscription<Value>(
  subscribe: Subscribe<Value>,
): ListenerSubscription<Value> {
  const navigation = useNavigation();
  const subscribeOnFocus = useCallback<Subscribe<Value>>(
    (observer) => {
      let unsubscribe = navigation.isFocused() ? subscribe(observer) : undefined;
      const removeFocusListener = navigation.addListener('focus', () => {
        unsubscribe ??= subscribe(observer);
      });
      return () => {
        removeFocusListener();
        unsubscribe?.();
      };
    },
    [navigation, subscribe],
  );
  return useSubscription(subscribeOnFocus);
}
