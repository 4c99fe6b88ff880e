import { randomBytes, randomInt } from 'node:crypto';

import { maxBy } from 'es-toolkit';
import { type CollectionReference, getFirestore, type Query } from 'firebase-admin/firestore';
import * as z from 'zod';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_LIFETIME_MS,
} from '../../../domain/accounts/emailSignIn';
import { DomainError, type ErrorCode } from '../../../domain/errors';
import { instantSchema } from '../../../domain/time';
import { encodeDocument, parseDocument, parseDocuments } from '../common/documents';
import { computeSha256 } from '../common/hash';

const MAX_CODE_ATTEMPT_COUNT = 5;

/** `signInTokens/{SHA-256 of the link token}`: one document for each mail. */
const signInTokenSchema = z.object({
  id: z.string(),
  email: z.string(),
  verifierHash: z.string(),
  codeHash: z.string(),
  failedAttemptCount: z.int(),
  isUsed: z.boolean(),
  expiresAt: instantSchema,
});
type SignInToken = z.infer<typeof signInTokenSchema>;

interface SignInSecrets {
  token: string;
  code: string;
}

function getTokenCollection(): CollectionReference {
  return getFirestore().collection('signInTokens');
}

// A hash of six digits alone could be reversed by enumeration.
function computeCodeHash(code: string, verifier: string): string {
  return computeSha256(`${verifier}:${code}`);
}

function getLinkErrorCode({ isUsed, expiresAt }: SignInToken): ErrorCode | null {
  if (isUsed) return 'SIGN_IN_LINK_USED';
  return Date.now() >= expiresAt ? 'SIGN_IN_LINK_EXPIRED' : null;
}

function getCodeErrorCode(stored: SignInToken): ErrorCode | null {
  const isExhausted = stored.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT;
  return getLinkErrorCode(stored) ?? (isExhausted ? 'SIGN_IN_ATTEMPTS_EXHAUSTED' : null);
}

export function generateSignInSecret(): string {
  return randomBytes(32).toString('hex');
}

export function querySignInTokens(email: string): Query {
  return getTokenCollection().where('email', '==', email);
}

export async function issueSignInToken(email: string, verifier: string): Promise<SignInSecrets> {
  const token = generateSignInSecret();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const fields: Omit<SignInToken, 'id'> = {
    email,
    verifierHash: computeSha256(verifier),
    codeHash: computeCodeHash(code, verifier),
    failedAttemptCount: 0,
    isUsed: false,
    expiresAt: Date.now() + SIGN_IN_LINK_LIFETIME_MS,
  };
  await getTokenCollection().doc(computeSha256(token)).create(encodeDocument(fields));
  return { token, code };
}

export async function deleteSignInToken(token: string): Promise<void> {
  await getTokenCollection().doc(computeSha256(token)).delete();
}

/** Marks the token as used, and resolves to the address that it was mailed to. */
export function redeemLinkToken(token: string, verifier: string | null): Promise<string> {
  const reference = getTokenCollection().doc(computeSha256(token));
  return getFirestore().runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(reference), signInTokenSchema);
    // The TTL policy deletes an expired token.
    if (!stored) throw new DomainError('SIGN_IN_LINK_EXPIRED', 'token is unknown');
    const errorCode = getLinkErrorCode(stored);
    if (errorCode) throw new DomainError(errorCode, 'token is used or expired');
    if (verifier === null || computeSha256(verifier) !== stored.verifierHash) {
      throw new DomainError('SIGN_IN_LINK_INVALID', 'token was issued for another verifier');
    }
    transaction.update(reference, { isUsed: true });
    return stored.email;
  });
}

/** As `redeemLinkToken`, for the code of any mail that was requested with `verifier`. */
export async function redeemCode(code: string, verifier: string): Promise<string> {
  const collection = getTokenCollection();
  const query = collection.where('verifierHash', '==', computeSha256(verifier));
  const codeHash = computeCodeHash(code, verifier);

  const result = await getFirestore().runTransaction(async (transaction) => {
    const storedTokens = parseDocuments(await transaction.get(query), signInTokenSchema);
    const latestToken = maxBy(storedTokens, ({ expiresAt }) => expiresAt);
    if (!latestToken) throw new DomainError('SIGN_IN_LINK_EXPIRED', 'verifier is unknown');
    const errorCode = getCodeErrorCode(latestToken);
    if (errorCode) throw new DomainError(errorCode, 'verifier accepts no further code');

    const activeTokens = storedTokens.filter((stored) => getCodeErrorCode(stored) === null);
    const matchingToken = activeTokens.find((stored) => stored.codeHash === codeHash);
    if (matchingToken) {
      transaction.update(collection.doc(matchingToken.id), { isUsed: true });
      return matchingToken.email;
    }

    for (const { id, failedAttemptCount } of activeTokens) {
      transaction.update(collection.doc(id), { failedAttemptCount: failedAttemptCount + 1 });
    }
    // The error is returned, since throwing it here would roll back the attempt counts.
    return latestToken.failedAttemptCount + 1 < MAX_CODE_ATTEMPT_COUNT
      ? new DomainError('SIGN_IN_CODE_INCORRECT', 'code is incorrect')
      : new DomainError('SIGN_IN_ATTEMPTS_EXHAUSTED', 'code is incorrect on the last attempt');
  });

  if (result instanceof DomainError) throw result;
  return result;
}
