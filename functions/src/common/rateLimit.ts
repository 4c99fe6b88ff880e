import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DomainError } from '../../../domain/errors';
import { instantSchema } from '../../../domain/time';
import { encodeDocument, parseDocument } from './documents';
import { computeSha256 } from './hash';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const counterSchema = z.object({ count: z.int(), expiresAt: instantSchema });

function getCounterReference(limit: RateLimit, subjectHash: string): DocumentReference {
  return getFirestore().doc(`rateLimits/${limit.name}_${subjectHash}`);
}

/**
 * Throws RATE_LIMITED when `subject` (a user id, email address or IP address) has used up `limit`.
 * Otherwise returns a function that counts one attempt in `transaction`.
 */
export async function checkRateLimit(
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
): Promise<() => void> {
  const now = Date.now();
  const subjectHash = computeSha256(subject);
  const reference = getCounterReference(limit, subjectHash);
  const stored = parseDocument(await transaction.get(reference), counterSchema);
  const { count, expiresAt } =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + limit.windowMs };
  if (count >= limit.maxCount) {
    throw new DomainError('RATE_LIMITED', `${limit.name}: maxCount ${limit.maxCount} is reached`);
  }
  return () => {
    transaction.set(reference, encodeDocument({ subjectHash, count: count + 1, expiresAt }));
  };
}

export function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const countAttempt = await checkRateLimit(transaction, limit, subject);
    countAttempt();
  });
}

/** Returns one attempt that was counted for work that then failed. */
export function refundRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const reference = getCounterReference(limit, computeSha256(subject));
  return getFirestore().runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(reference), counterSchema);
    if (stored && stored.count > 0) transaction.update(reference, { count: stored.count - 1 });
  });
}
