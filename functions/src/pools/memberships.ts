import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { User } from '../../../domain/accounts/user';
import { type Membership, membershipSchema } from '../../../domain/pools/membership';
import type { Pool } from '../../../domain/pools/pool';
import { computeTotals } from '../../../domain/pools/scoring';
import { parseDocuments } from '../common/documents';
import {
  getInviteReference,
  getMembershipReference,
  getPoolReference,
  getProfileReference,
  queryPoolMemberships,
  queryPoolPredictions,
} from './references';

export function buildMembership(
  poolId: string,
  user: Pick<User, 'id' | 'displayName'>,
  joinedAt: number,
): Membership {
  const { id: userId, displayName } = user;
  return { poolId, userId, displayName, ...computeTotals({}), pointsByMatch: {}, joinedAt };
}

/** The owner of `pool` once `leavingUserId` has left, or null when no member remains. */
async function findNextOwnerId(
  transaction: Transaction,
  pool: Pool,
  leavingUserId: string,
): Promise<string | null> {
  if (pool.ownerId !== leavingUserId) return pool.ownerId;
  const query = queryPoolMemberships(pool.id).orderBy('joinedAt').limit(2);
  const earliestMembers = parseDocuments(await transaction.get(query), membershipSchema);
  return earliestMembers.find(({ userId }) => userId !== leavingUserId)?.userId ?? null;
}

/**
 * Deletes the membership of `userId` and their predictions in `pool`. An owner's pool passes to
 * the earliest member, and an empty pool is deleted. Returns false when `userId` is not a member.
 */
export async function deleteMembership(
  transaction: Transaction,
  pool: Pool,
  userId: string,
): Promise<boolean> {
  const membership = await transaction.get(getMembershipReference(pool.id, userId));
  if (!membership.exists) return false;
  const [profile, predictions, ownerId] = await Promise.all([
    transaction.get(getProfileReference(userId)),
    transaction.get(queryPoolPredictions(pool.id).where('userId', '==', userId).select()),
    findNextOwnerId(transaction, pool, userId),
  ]);

  transaction.delete(membership.ref);
  for (const prediction of predictions.docs) transaction.delete(prediction.ref);
  if (profile.exists) transaction.update(profile.ref, { poolIds: FieldValue.arrayRemove(pool.id) });

  if (ownerId === null) {
    transaction.delete(getPoolReference(pool.id));
    transaction.delete(getInviteReference(pool.inviteCode));
  } else {
    transaction.update(getPoolReference(pool.id), { ownerId, memberCount: pool.memberCount - 1 });
  }
  return true;
}
