import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { User } from '../../../domain/accounts/user';
import { type Purchase, purchaseSchema } from '../../../domain/premium/purchase';
import { computeRecheckTime } from '../../../domain/premium/recheckSchedule';
import { instantSchema } from '../../../domain/time';
import { encodeDocument, parseDocuments } from '../common/documents';
import { computeSha256 } from '../common/hash';

/** A subscription that is bound to one account. */
export const storedReceiptSchema = z.object({
  ...purchaseSchema.shape,
  userId: z.string(),
  entitledUntil: instantSchema,
});
export type StoredReceipt = z.infer<typeof storedReceiptSchema>;

export function getReceiptReference({ store, receipt }: Purchase): DocumentReference {
  return getFirestore().doc(`receipts/${store}_${computeSha256(receipt)}`);
}

function getLatestExpiry(receipts: StoredReceipt[]): number {
  return Math.max(0, ...receipts.map(({ entitledUntil }) => entitledUntil));
}

/** Stores `storedReceipt`, and returns the `premiumUntil` that follows from all of the user's. */
export async function saveReceipt(
  transaction: Transaction,
  user: User,
  storedReceipt: StoredReceipt,
): Promise<number> {
  const now = Date.now();
  const firestore = getFirestore();
  const userReceipts = firestore.collection('receipts').where('userId', '==', user.id);
  const receipts = parseDocuments(await transaction.get(userReceipts), storedReceiptSchema);
  const otherReceipts = receipts.filter(({ receipt }) => receipt !== storedReceipt.receipt);

  // A `premiumUntil` beyond every receipt was granted by the operator, so no store shortens it.
  const currentUntil = user.premiumUntil ?? 0;
  const grantedUntil = currentUntil > getLatestExpiry(receipts) ? currentUntil : 0;
  const premiumUntil = Math.max(grantedUntil, getLatestExpiry([...otherReceipts, storedReceipt]));

  const recheckAt = computeRecheckTime(storedReceipt.entitledUntil, now);
  transaction.set(
    getReceiptReference(storedReceipt),
    encodeDocument({ ...storedReceipt, recheckAt }),
  );
  transaction.update(
    firestore.doc(`users/${user.id}`),
    encodeDocument({ premiumUntil, isPremium: premiumUntil > now }),
  );
  return premiumUntil;
}
