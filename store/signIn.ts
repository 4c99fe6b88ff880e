import { type SignInProof, signInSecretSchema } from '../domain/accounts/emailSignIn';
import { DomainError } from '../domain/errors';
import { SECOND_MS } from '../domain/time';
import {
  authenticateWithCredential,
  authenticateWithEmail,
  endAuthSession,
  requestSignInLink,
  subscribeToAuthUser,
} from '../lib/api/auth';
import type { FirebaseClient } from '../lib/api/client';
import { getErrorCode } from '../lib/api/errors';
import { subscribeToProfile } from '../lib/api/profile';
import type { Unsubscribe } from '../lib/api/subscriptions';
import type { SocialProvider } from '../lib/services/SocialSignIn';
import { applyTimeout } from '../lib/timeout';
import type { AppThunk } from './createStore';
import { selectEmailRequest, selectUserId, setEmailRequest } from './session';
import { selectLanguage } from './settings';

// A first email sign-in can wait for the cold starts of two functions.
const SIGN_IN_TIMEOUT_MS = 30 * SECOND_MS;

function throwSignInError(error: unknown): never {
  if (getErrorCode(error) !== 'UNEXPECTED') throw error;
  throw new DomainError('SIGN_IN_FAILED', 'The sign-in was rejected', { cause: error });
}

// `startProfileSync` creates a missing profile, and ends the Auth session when that fails.
function waitForProfile(firebase: FirebaseClient, userId: string): Promise<void> {
  const subscriptions: Unsubscribe[] = [];
  return new Promise<void>((resolve, reject) => {
    subscriptions.push(
      subscribeToProfile(firebase, userId, {
        onData(profile) {
          if (profile) resolve();
        },
        onError: reject,
      }),
      subscribeToAuthUser(firebase, (authUserId) => {
        if (authUserId !== userId) reject(new Error(`users/${userId} was not created`));
      }),
    );
  }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
}

/** Resolves once the user has a profile. A slow or failed attempt leaves a guest, and rejects. */
function completeSignIn(authentication: Promise<string>): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { firebase }) => {
    // A later attempt may have succeeded in the meantime.
    async function abandonAttempt(): Promise<void> {
      if (selectUserId(getState()) === null) await endAuthSession(firebase);
    }

    try {
      const attempt = authentication.then((userId) => waitForProfile(firebase, userId));
      await applyTimeout(attempt, SIGN_IN_TIMEOUT_MS, 'SIGN_IN_TIMEOUT');
    } catch (error) {
      // Firebase cannot cancel a request, so one that succeeds after the timeout is undone then.
      void authentication.then(abandonAttempt, abandonAttempt);
      throwSignInError(error);
    }
  };
}

/** Resolves without a change when the user cancels the provider's dialog. */
export function signInWithProvider(provider: SocialProvider): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase, socialSignIn }) => {
    const credential = await socialSignIn.requestCredential(provider).catch(throwSignInError);
    if (!credential) return;
    await dispatch(completeSignIn(authenticateWithCredential(firebase, credential)));
  };
}

export function sendSignInEmail(email: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    const previousRequest = selectEmailRequest(getState());
    const { verifier } = await requestSignInLink(firebase, {
      email,
      language: selectLanguage(getState()),
      verifier: previousRequest?.email === email ? previousRequest.verifier : null,
    });
    dispatch(setEmailRequest({ email, verifier, requestedAt: Date.now() }));
  };
}

export function signInWithEmail(proof: SignInProof): AppThunk<Promise<void>> {
  return (dispatch, _getState, { firebase }) =>
    dispatch(completeSignIn(authenticateWithEmail(firebase, proof)));
}

export function signInWithLink(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!signInSecretSchema.safeParse(token).success) {
      throw new DomainError('SIGN_IN_LINK_INVALID', 'token is malformed');
    }
    const verifier = selectEmailRequest(getState())?.verifier ?? null;
    await dispatch(signInWithEmail({ token, verifier }));
  };
}
