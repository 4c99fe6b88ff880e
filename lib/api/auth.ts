import { FirebaseError } from 'firebase/app';
import {
  type AuthCredential,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import type {
  SignInLinkRequest,
  SignInLinkResponse,
  SignInProof,
  VerifySignInResponse,
} from '../../domain/accounts/emailSignIn';
import { DomainError } from '../../domain/errors';
import type { SocialCredential } from '../services/SocialSignIn';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import type { Unsubscribe } from './subscriptions';

export const APPLE_PROVIDER_ID = 'apple.com';

/** Reports the Auth user's id, or null, once the stored session is read and on each change. */
export function subscribeToAuthUser(
  { auth }: FirebaseClient,
  onChange: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export function getAuthUserId({ auth }: FirebaseClient): string | null {
  return auth.currentUser?.uid ?? null;
}

/** The address is held by Firebase Authentication only, never by the profile. */
export function getAccountEmail({ auth }: FirebaseClient): string | null {
  return auth.currentUser?.email ?? null;
}

function createAuthCredential({ provider, idToken, rawNonce }: SocialCredential): AuthCredential {
  if (provider === 'google') return GoogleAuthProvider.credential(idToken);
  return new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce });
}

/** Resolves to the Auth user's id. */
export async function authenticateWithCredential(
  { auth }: FirebaseClient,
  credential: SocialCredential,
): Promise<string> {
  try {
    const { user } = await signInWithCredential(auth, createAuthCredential(credential));
    return user.uid;
  } catch (error) {
    const isConflict =
      error instanceof FirebaseError &&
      error.code === 'auth/account-exists-with-different-credential';
    throw isConflict ? new DomainError('ACCOUNT_CONFLICT', error.message) : error;
  }
}

export function requestSignInLink(
  firebase: FirebaseClient,
  request: SignInLinkRequest,
): Promise<SignInLinkResponse> {
  return callFunction(firebase, 'requestSignInLink', request);
}

/** Exchanges a mailed token or code for a session. Resolves to the Auth user's id. */
export async function authenticateWithEmail(
  firebase: FirebaseClient,
  proof: SignInProof,
): Promise<string> {
  const response = await callFunction<VerifySignInResponse>(firebase, 'verifySignInLink', proof);
  const { user } = await signInWithCustomToken(firebase.auth, response.customToken);
  return user.uid;
}

export function endAuthSession({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}
