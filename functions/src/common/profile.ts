import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { type User, userSchema } from '../../../domain/accounts/user';
import { DomainError } from '../../../domain/errors';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import { parseDocument } from './documents';

/** Reads the caller's profile, and rejects an ID token that has outlived its account. */
export async function requireProfile(userId: string, transaction?: Transaction): Promise<User> {
  const reference = getFirestore().doc(`users/${userId}`);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const profile = parseDocument(snapshot, userSchema);
  if (!profile) throw new DomainError('UNAUTHENTICATED', `users/${userId} does not exist`);
  return profile;
}

export function listPrivatePoolIds({ poolIds }: User): string[] {
  return poolIds.filter((poolId) => poolId !== GLOBAL_POOL_ID);
}
