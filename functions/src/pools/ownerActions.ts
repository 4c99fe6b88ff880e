import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { DomainError } from '../../../domain/errors';
import type { Pool } from '../../../domain/pools/pool';
import type {
  PoolRequest,
  RegenerateInviteCodeResponse,
  RemoveMemberRequest,
} from '../../../domain/pools/requests';
import { deleteQueryResults } from '../common/deleteQueryResults';
import { reserveInviteCode } from './invites';
import { deleteMembership } from './memberships';
import { requireOwnedPool } from './poolAccess';
import {
  getInviteReference,
  getPoolReference,
  getProfileReference,
  queryPoolMemberships,
  queryPoolPredictions,
} from './references';

export function removeMember(
  { poolId, userId }: RemoveMemberRequest,
  callerId: string,
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const pool = await requireOwnedPool(transaction, poolId, callerId);
    if (userId === pool.ownerId) {
      throw new DomainError('INVALID_REQUEST', 'userId must not be ownerId: call leavePool');
    }
    const wasMember = await deleteMembership(transaction, pool, userId);
    if (!wasMember) return;
    transaction.update(getInviteReference(pool.inviteCode), {
      removedUserIds: FieldValue.arrayUnion(userId),
    });
  });
}

export function regenerateInviteCode(
  { poolId }: PoolRequest,
  callerId: string,
): Promise<RegenerateInviteCodeResponse> {
  return getFirestore().runTransaction(async (transaction) => {
    const pool = await requireOwnedPool(transaction, poolId, callerId);
    const inviteCode = await reserveInviteCode(transaction, poolId);
    transaction.delete(getInviteReference(pool.inviteCode));
    transaction.update(getPoolReference(poolId), { inviteCode });
    return { inviteCode };
  });
}

async function deletePoolDocuments(transaction: Transaction, pool: Pool): Promise<void> {
  const memberships = await transaction.get(queryPoolMemberships(pool.id).select('userId'));
  const predictions = await transaction.get(queryPoolPredictions(pool.id).select());
  const profiles = await transaction.getAll(
    ...memberships.docs.map((membership) => getProfileReference(membership.get('userId'))),
  );

  for (const { ref } of [...memberships.docs, ...predictions.docs]) transaction.delete(ref);
  for (const profile of profiles.filter(({ exists }) => exists)) {
    transaction.update(profile.ref, { poolIds: FieldValue.arrayRemove(pool.id) });
  }
  transaction.delete(getInviteReference(pool.inviteCode));
  transaction.delete(getPoolReference(pool.id));
}

/**
 * A full pool has too many predictions for one transaction. They are deleted in batches first, so
 * that an interrupted request leaves a pool to delete again, never predictions without a pool.
 */
export async function deletePool({ poolId }: PoolRequest, callerId: string): Promise<void> {
  const firestore = getFirestore();
  await firestore.runTransaction((transaction) => requireOwnedPool(transaction, poolId, callerId));
  await deleteQueryResults(queryPoolPredictions(poolId));
  await firestore.runTransaction(async (transaction) => {
    await deletePoolDocuments(transaction, await requireOwnedPool(transaction, poolId, callerId));
  });
}
