import { getFirestore } from 'firebase-admin/firestore';

import type { PoolRequest } from '../../../domain/pools/requests';
import { requireProfile } from '../common/profile';
import { deleteMembership } from './memberships';
import { requirePrivatePool } from './poolAccess';

/** Succeeds without a write for a non-member, so a repeated request is harmless. */
export function leavePool({ poolId }: PoolRequest, userId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const profile = await requireProfile(userId, transaction);
    if (!profile.poolIds.includes(poolId)) return;
    await deleteMembership(transaction, await requirePrivatePool(transaction, poolId), userId);
  });
}
