import { getFirestore } from 'firebase-admin/firestore';

import type { Pool } from '../../../domain/pools/pool';
import type { CreatePoolRequest, CreatePoolResponse } from '../../../domain/pools/requests';
import { encodeDocument } from '../common/documents';
import { requireProfile } from '../common/profile';
import { addMember, assertBelowPoolLimit, readOpenGlobalPredictions } from './addMember';
import { reserveInviteCode } from './invites';

export async function createPool(
  { name }: CreatePoolRequest,
  userId: string,
): Promise<CreatePoolResponse> {
  const poolReference = getFirestore().collection('pools').doc();
  const openPredictions = await readOpenGlobalPredictions(userId);

  return getFirestore().runTransaction(async (transaction) => {
    const profile = await requireProfile(userId, transaction);
    assertBelowPoolLimit(profile);
    const pool: Pool = {
      id: poolReference.id,
      name,
      ownerId: userId,
      inviteCode: await reserveInviteCode(transaction, poolReference.id),
      isGlobal: false,
      memberCount: 1,
      createdAt: Date.now(),
    };
    transaction.create(poolReference, encodeDocument(pool));
    addMember(transaction, pool.id, { profile, openPredictions });
    return { poolId: pool.id, inviteCode: pool.inviteCode };
  });
}
