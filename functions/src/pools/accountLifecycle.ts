import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { type User, userSchema } from '../../../domain/accounts/user';
import { membershipSchema } from '../../../domain/pools/membership';
import { GLOBAL_POOL_ID, poolSchema } from '../../../domain/pools/pool';
import { deleteQueryResults } from '../common/deleteQueryResults';
import { encodeDocument, parseDocument, parseDocuments } from '../common/documents';
import { buildMembership, deleteMembership } from './memberships';
import { getMembershipReference, getPoolReference, getProfileReference } from './references';

/** Only writes, so it can follow other writes. The caller lists the pool in `User.poolIds`. */
export function addGlobalMembership(
  transaction: Transaction,
  user: Pick<User, 'id' | 'displayName' | 'createdAt'>,
): void {
  const membership = buildMembership(GLOBAL_POOL_ID, user, user.createdAt);
  transaction.set(getMembershipReference(GLOBAL_POOL_ID, user.id), encodeDocument(membership));
}

/** Reads the name from the profile, not from the event, because triggers arrive in any order. */
export function copyDisplayNameToMemberships(userId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const profile = parseDocument(await transaction.get(getProfileReference(userId)), userSchema);
    if (!profile) return;
    const references = profile.poolIds.map((poolId) => getMembershipReference(poolId, userId));
    const memberships = await transaction.getAll(...references);
    for (const membership of memberships.filter(({ exists }) => exists)) {
      transaction.update(membership.ref, { displayName: profile.displayName });
    }
  });
}

function removeUserFromPool(poolId: string, userId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const pool = parseDocument(await transaction.get(getPoolReference(poolId)), poolSchema);
    // The global pool has no document, and so no owner or counter to update.
    if (pool) await deleteMembership(transaction, pool, userId);
    else transaction.delete(getMembershipReference(poolId, userId));
  });
}

function removeUserFromInvites(userId: string): Promise<void> {
  const firestore = getFirestore();
  const query = firestore
    .collection('inviteCodes')
    .where('removedUserIds', 'array-contains', userId);
  return firestore.runTransaction(async (transaction) => {
    for (const invite of (await transaction.get(query)).docs) {
      transaction.update(invite.ref, { removedUserIds: FieldValue.arrayRemove(userId) });
    }
  });
}

/**
 * Deletes every membership and prediction of `userId`, and passes on the pools that they own.
 * It is idempotent, and does not need the profile.
 */
export async function removeUserFromPools(userId: string): Promise<void> {
  const firestore = getFirestore();
  const snapshot = await firestore.collection('memberships').where('userId', '==', userId).get();
  for (const { poolId } of parseDocuments(snapshot, membershipSchema)) {
    await removeUserFromPool(poolId, userId);
  }
  await deleteQueryResults(firestore.collection('predictions').where('userId', '==', userId));
  await removeUserFromInvites(userId);
}
