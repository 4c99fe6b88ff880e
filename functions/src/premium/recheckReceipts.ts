import { chunk } from 'es-toolkit';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { userSchema } from '../../../domain/accounts/user';
import { groupBy } from '../../../domain/collections';
import type { Purchase } from '../../../domain/premium/purchase';
import { parseDocument, parseDocuments } from '../common/documents';
import { acknowledgeSubscription } from './acknowledgeSubscription';
import {
  getReceiptReference,
  saveReceipt,
  type StoredReceipt,
  storedReceiptSchema,
} from './receipts';
import type { ReceiptVerifier, StoreSubscription } from './ReceiptVerifier';

// These keep one run below the stores' request quotas. The next run takes the remainder.
const MAX_RECEIPTS_PER_RUN = 2000;
const CONCURRENT_REQUEST_COUNT = 10;

/** Null when the store gives no usable answer. */
async function findSubscription(
  receiptVerifier: ReceiptVerifier,
  purchase: Purchase,
): Promise<StoreSubscription | null> {
  try {
    return await receiptVerifier.fetchSubscription(purchase);
  } catch (error) {
    logger.warn(`Failed to recheck ${getReceiptReference(purchase).path}`, error);
    return null;
  }
}

function computeEntitledUntil(
  stored: StoredReceipt,
  subscription: StoreSubscription | null,
): number {
  if (subscription === null) return stored.entitledUntil;
  return subscription.activeUntil ?? Math.min(stored.entitledUntil, Date.now());
}

async function recheckReceipt(receiptVerifier: ReceiptVerifier, purchase: Purchase): Promise<void> {
  const firestore = getFirestore();
  const reference = getReceiptReference(purchase);
  const subscription = await findSubscription(receiptVerifier, purchase);

  await firestore.runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(reference), storedReceiptSchema);
    if (!stored) return;
    const userSnapshot = await transaction.get(firestore.doc(`users/${stored.userId}`));
    const user = parseDocument(userSnapshot, userSchema);
    const entitledUntil = computeEntitledUntil(stored, subscription);
    if (user) await saveReceipt(transaction, user, { ...stored, entitledUntil });
    else transaction.delete(reference);
  });
  if (subscription) await acknowledgeSubscription(subscription);
}

/** Runs one at a time: each transaction locks all of the user's receipts, so two would deadlock. */
async function recheckUserReceipts(
  receiptVerifier: ReceiptVerifier,
  receipts: StoredReceipt[],
): Promise<void> {
  for (const receipt of receipts) {
    // A failed receipt stays first in the query, so it must not stop the ones after it.
    await recheckReceipt(receiptVerifier, receipt).catch((error: unknown) => {
      logger.error('Failed to save a recheck', error);
    });
  }
}

/** Applies renewals, refunds and expiries to the receipts whose `recheckAt` has passed. */
export async function recheckReceipts(receiptVerifier: ReceiptVerifier): Promise<void> {
  const snapshot = await getFirestore()
    .collection('receipts')
    .where('recheckAt', '<=', Timestamp.now())
    .orderBy('recheckAt')
    .limit(MAX_RECEIPTS_PER_RUN)
    .get();
  const dueReceipts = parseDocuments(snapshot, storedReceiptSchema);
  const receiptsByUser = groupBy(dueReceipts, ({ userId }) => userId);
  for (const batch of chunk([...receiptsByUser.values()], CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(batch.map((receipts) => recheckUserReceipts(receiptVerifier, receipts)));
  }
}
