import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../domain/time';
import { subscribeToClock } from '../lib/clock';

/**
 * Evaluates `computeValue` each second and on return to the foreground, and renders again only
 * when the result changes.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  computeValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => computeValue(Date.now()));
}

/** The current time in epoch milliseconds, rounded down to `resolutionMs`. */
export function useNow(resolutionMs: number = MINUTE_MS): number {
  return useClockValue((now) => now - (now % resolutionMs));
}
