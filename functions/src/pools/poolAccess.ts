import type { Transaction } from 'firebase-admin/firestore';

import { DomainError } from '../../../domain/errors';
import { GLOBAL_POOL_ID, type Pool, poolSchema } from '../../../domain/pools/pool';
import { parseDocument } from '../common/documents';
import { requireProfile } from '../common/profile';
import { getPoolReference } from './references';

export async function requirePrivatePool(transaction: Transaction, poolId: string): Promise<Pool> {
  if (poolId === GLOBAL_POOL_ID) {
    throw new DomainError('PERMISSION_DENIED', `poolId must not be ${GLOBAL_POOL_ID}`);
  }
  const pool = parseDocument(await transaction.get(getPoolReference(poolId)), poolSchema);
  if (!pool) throw new DomainError('POOL_NOT_FOUND', `pools/${poolId} does not exist`);
  return pool;
}

export async function requireOwnedPool(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<Pool> {
  await requireProfile(userId, transaction);
  const pool = await requirePrivatePool(transaction, poolId);
  if (pool.ownerId !== userId) {
    throw new DomainError('PERMISSION_DENIED', `pools/${poolId}: ownerId is not ${userId}`);
  }
  return pool;
}
