import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { DomainError } from '../../../domain/errors';
import type { Purchase, VerifyReceiptResponse } from '../../../domain/premium/purchase';
import { HOUR_MS } from '../../../domain/time';
import { parseDocument } from '../common/documents';
import { requireProfile } from '../common/profile';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../common/rateLimit';
import { acknowledgeSubscription } from './acknowledgeSubscription';
import { getReceiptReference, saveReceipt, storedReceiptSchema } from './receipts';
import type { ReceiptVerifier, StoreSubscription } from './ReceiptVerifier';

// App Store transaction ids are numbers, which a caller could otherwise enumerate.
const VERIFICATION_LIMIT: RateLimit = { name: 'verifyReceipt', maxCount: 10, windowMs: HOUR_MS };

export interface VerificationServices {
  receiptVerifier: ReceiptVerifier;
  /** Whether the user's sandbox purchases count, as those of testers and store reviewers do. */
  isSandboxAccount(userId: string): boolean;
}

async function fetchSubscription(
  receiptVerifier: ReceiptVerifier,
  purchase: Purchase,
  userId: string,
): Promise<StoreSubscription> {
  await consumeRateLimit(VERIFICATION_LIMIT, userId);
  try {
    return await receiptVerifier.fetchSubscription(purchase);
  } catch (error) {
    if (error instanceof DomainError && error.code === 'STORE_UNAVAILABLE') {
      logger.warn(`Store ${purchase.store} is unavailable`, error);
      await refundRateLimit(VERIFICATION_LIMIT, userId);
    }
    throw error;
  }
}

async function assertReceiptAvailable(
  transaction: Transaction,
  purchase: Purchase,
  userId: string,
): Promise<void> {
  const snapshot = await transaction.get(getReceiptReference(purchase));
  const storedReceipt = parseDocument(snapshot, storedReceiptSchema);
  if (storedReceipt && storedReceipt.userId !== userId) {
    throw new DomainError('RECEIPT_IN_USE', 'The receipt is bound to another userId');
  }
}

/** Asks the store about `purchase`, and binds an active subscription to the caller's account. */
export async function verifyReceipt(
  { receiptVerifier, isSandboxAccount }: VerificationServices,
  purchase: Purchase,
  userId: string,
): Promise<VerifyReceiptResponse> {
  await requireProfile(userId);
  const subscription = await fetchSubscription(receiptVerifier, purchase, userId);
  const { originalReceipt, replacedReceipt, activeUntil, isSandbox } = subscription;
  if (activeUntil === null || activeUntil <= Date.now()) {
    throw new DomainError('RECEIPT_INVALID', 'The subscription is not active');
  }
  if (isSandbox && !isSandboxAccount(userId)) {
    throw new DomainError('RECEIPT_INVALID', `User ${userId} is not a sandbox account`);
  }

  const { store } = purchase;
  const storedReceipt = { store, receipt: originalReceipt, userId, entitledUntil: activeUntil };
  const premiumUntil = await getFirestore().runTransaction(async (transaction) => {
    const user = await requireProfile(userId, transaction);
    await assertReceiptAvailable(transaction, storedReceipt, userId);
    if (replacedReceipt !== null) {
      await assertReceiptAvailable(transaction, { store, receipt: replacedReceipt }, userId);
    }
    return saveReceipt(transaction, user, storedReceipt);
  });
  await acknowledgeSubscription(subscription);
  return { premiumUntil };
}
