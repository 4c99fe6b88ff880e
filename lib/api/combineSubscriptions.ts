import type { Observer, Unsubscribe } from './subscriptions';

/** Runs one listener per key, and reports their values in key order once each has one. */
export function combineSubscriptions<Value>(
  keys: readonly string[],
  subscribe: (key: string, observer: Observer<Value>) => Unsubscribe,
  observer: Observer<Value[]>,
): Unsubscribe {
  const values: Value[] = [];
  const pendingKeys = new Set(keys);
  const subscriptions = keys.map((key, index) =>
    subscribe(key, {
      onData(value, metadata) {
        values[index] = value;
        pendingKeys.delete(key);
        if (pendingKeys.size === 0) observer.onData([...values], metadata);
      },
      onError: observer.onError,
    }),
  );
  if (keys.length === 0) observer.onData([], { hasPendingWrites: false });

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
