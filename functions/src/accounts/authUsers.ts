import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

import { DomainError } from '../../../domain/errors';

async function ignoreMissingUser<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

export function findAuthUser(userId: string): Promise<UserRecord | null> {
  return ignoreMissingUser(getAuth().getUser(userId));
}

export async function deleteAuthUser(userId: string): Promise<void> {
  await ignoreMissingUser(getAuth().deleteUser(userId));
}

/** A custom token for the account of a proven address. The first sign-in creates the account. */
export async function createCustomTokenForEmail(email: string): Promise<string> {
  const auth = getAuth();
  const existingUser = await ignoreMissingUser(auth.getUserByEmail(email));
  const { uid, emailVerified, disabled } =
    existingUser ?? (await auth.createUser({ email, emailVerified: true }));
  // Whoever registered an unverified address would keep access to the account that its owner fills.
  if (!emailVerified) {
    throw new DomainError('ACCOUNT_CONFLICT', 'The Auth user has emailVerified false');
  }
  if (disabled) throw new DomainError('SIGN_IN_FAILED', 'The Auth user is disabled');
  return auth.createCustomToken(uid);
}
