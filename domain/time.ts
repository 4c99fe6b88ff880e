import * as z from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Epoch milliseconds. Firestore stores instants as Timestamps, which parse to the same number. */
export const instantSchema = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? Math.floor(value.toMillis()) : value),
  z.number(),
);
