import { useCallback, useEffect, useState } from 'react';

import type { ErrorCode } from '../domain/errors';
import { getErrorCode } from '../lib/api/errors';
import type { Observer, Unsubscribe } from '../lib/api/subscriptions';
import { selectCanSync, selectIsOnline } from '../store/device';
import { useAppSelector } from './useStore';

/** Starts a listener. Returns undefined when there is nothing to listen to. */
export type Subscribe<Value> = (observer: Observer<Value>) => Unsubscribe | undefined;

export interface Subscription<Value> {
  /** Undefined until the first result. The last result is kept after an error. */
  data: Value | undefined;
  /** NETWORK_UNAVAILABLE while the device is offline. */
  errorCode: ErrorCode | null;
  retry(): void;
}

export interface ListenerSubscription<Value> extends Subscription<Value> {
  /** True from when the listener stops until the next one delivers a result. */
  isStale: boolean;
}

interface SubscriptionResult<Value> {
  source: Subscribe<Value>;
  data?: Value;
  isStale?: boolean;
  errorCode?: ErrorCode;
}

/** Runs a listener while the app is online and in the foreground. Memoize `subscribe`. */
export function useSubscription<Value>(subscribe: Subscribe<Value>): ListenerSubscription<Value> {
  const isOnline = useAppSelector(selectIsOnline);
  const canSync = useAppSelector(selectCanSync);
  const [result, setResult] = useState<SubscriptionResult<Value>>({ source: subscribe });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!canSync) {
      setResult((previous) => ({ ...previous, isStale: true }));
      return undefined;
    }
    return subscribe({
      onData: (data) => setResult({ source: subscribe, data }),
      onError: (error) =>
        setResult((previous) => ({
          ...(previous.source === subscribe ? previous : { source: subscribe }),
          errorCode: getErrorCode(error),
        })),
    });
  }, [subscribe, canSync, retryCount]);

  const retry = useCallback(() => {
    setResult((previous) => ({ ...previous, errorCode: undefined }));
    setRetryCount((count) => count + 1);
  }, []);

  const currentResult = result.source === subscribe ? result : undefined;
  const errorCode = isOnline ? (currentResult?.errorCode ?? null) : 'NETWORK_UNAVAILABLE';
  return { data: currentResult?.data, isStale: currentResult?.isStale ?? false, errorCode, retry };
}
