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

interface SubscriptionResult<Value> {
  source: Subscribe<Value>;
  data?: Value;
  errorCode?: ErrorCode;
}

/** Runs a listener while the app is online and in the foreground. Memoize `subscribe`. */
export function useSubscription<Value>(subscribe: Subscribe<Value>): Subscription<Value> {
  const isOnline = useAppSelector(selectIsOnline);
  const canSync = useAppSelector(selectCanSync);
  const [result, setResult] = useState<SubscriptionResult<Value>>({ source: subscribe });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!canSync) return undefined;
    return subscribe({
      onData: (data) => setResult({ source: subscribe, data }),
      onError: (error) =>
        setResult((previous) => ({
          source: subscribe,
          data: previous.source === subscribe ? previous.data : undefined,
          errorCode: getErrorCode(error),
        })),
    });
  }, [subscribe, canSync, retryCount]);

  const retry = useCallback(() => {
    setResult(({ source, data }) => ({ source, data }));
    setRetryCount((count) => count + 1);
  }, []);

  const currentResult = result.source === subscribe ? result : undefined;
  const errorCode = isOnline ? (currentResult?.errorCode ?? null) : 'NETWORK_UNAVAILABLE';
  return { data: currentResult?.data, errorCode, retry };
}
