import { DAY_MS, MINUTE_MS } from '../time';

const MIN_RECHECK_DELAY_MS = 5 * MINUTE_MS;
const MAX_RECHECK_DELAY_MS = DAY_MS;
// Both stores stop retrying a failed payment within 60 days.
const PAYMENT_RECOVERY_PERIOD_MS = 60 * DAY_MS;

/**
 * Rechecks daily for a refund, and more often around `entitledUntil`, when a renewal is expected.
 * Returns null once the subscription can no longer renew.
 */
export function computeRecheckTime(entitledUntil: number, now: number): number | null {
  if (now - entitledUntil > PAYMENT_RECOVERY_PERIOD_MS) return null;
  const delayMs = Math.round(Math.abs(entitledUntil - now) / 2);
  return now + Math.min(Math.max(delayMs, MIN_RECHECK_DELAY_MS), MAX_RECHECK_DELAY_MS);
}
