import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DAY_MS, instantSchema, SECOND_MS } from '../../../domain/time';
import { encodeDocument, parseDocument } from '../common/documents';
import { computeSha256 } from '../common/hash';
import { TASK_TIMEOUT_SECONDS } from './notificationTasks';

const LEASE_DURATION_MS = TASK_TIMEOUT_SECONDS * SECOND_MS;
// Outlasts the tournament, since a correction of any finished match enqueues its summary again.
const RETENTION_MS = 90 * DAY_MS;

const deliveryRecordSchema = z.object({ isComplete: z.boolean(), leasedUntil: instantSchema });

/** Returns false when the work is complete. Throws while another invocation holds the lease. */
function acquireLease(reference: DocumentReference): Promise<boolean> {
  return getFirestore().runTransaction(async (transaction) => {
    const now = Date.now();
    const record = parseDocument(await transaction.get(reference), deliveryRecordSchema);
    if (record?.isComplete) return false;
    // The holder may have crashed, so this invocation must be retried rather than succeed.
    if (record && record.leasedUntil > now) {
      throw new Error(`${reference.path} is leased until ${record.leasedUntil}`);
    }
    const leasedUntil = now + LEASE_DURATION_MS;
    const expiresAt = now + RETENTION_MS;
    transaction.set(reference, encodeDocument({ isComplete: false, leasedUntil, expiresAt }));
    return true;
  });
}

/**
 * Runs `deliver` unless it has already completed for `keyParts`. After a failure or a crash it runs
 * again. The record stores only a hash of `keyParts`, so it holds no user id.
 */
export async function deliverOnce(keyParts: string[], deliver: () => Promise<void>): Promise<void> {
  const recordId = computeSha256(JSON.stringify(keyParts));
  const reference = getFirestore().doc(`notificationDeliveries/${recordId}`);
  if (!(await acquireLease(reference))) return;
  try {
    await deliver();
  } catch (error) {
    await reference.delete();
    throw error;
  }
  await reference.update({ isComplete: true });
}
