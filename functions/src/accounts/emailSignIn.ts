import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type {
  SignInLinkRequest,
  SignInLinkResponse,
  SignInProof,
  VerifySignInResponse,
} from '../../../domain/accounts/emailSignIn';
import { DomainError } from '../../../domain/errors';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { checkRateLimit, type RateLimit, refundRateLimit } from '../common/rateLimit';
import { createCustomTokenForEmail } from './authUsers';
import type { Mailer } from './Mailer';
import { buildSignInMail } from './signInMail';
import {
  deleteSignInToken,
  generateSignInSecret,
  issueSignInToken,
  redeemCode,
  redeemLinkToken,
} from './signInTokens';

export interface EmailSignInServices {
  mailer: Mailer;
  /** The base URL of the `pages` function, without a trailing slash. */
  getPublicBaseUrl(): string;
}

interface RateCounter {
  limit: RateLimit;
  subject: string;
}

function listRateCounters(email: string, clientAddress: string): RateCounter[] {
  return [
    { limit: { name: 'signInEmailHourly', maxCount: 5, windowMs: HOUR_MS }, subject: email },
    // With five attempts for each mail, this allows 75 guesses a day at a million codes.
    { limit: { name: 'signInEmailDaily', maxCount: 15, windowMs: DAY_MS }, subject: email },
    // The phones of a stadium or a mobile carrier share one address.
    { limit: { name: 'signInClient', maxCount: 60, windowMs: HOUR_MS }, subject: clientAddress },
  ];
}

/** Counts the request against all counters, or against none when one is used up. */
function consumeRateCounters(counters: RateCounter[]): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const pendingCounts: (() => void)[] = [];
    // The reads are sequential, so that none is in flight when a rejection rolls back.
    for (const { limit, subject } of counters) {
      pendingCounts.push(await checkRateLimit(transaction, limit, subject));
    }
    for (const countAttempt of pendingCounts) countAttempt();
  });
}

/** Mails a link and a code. It never looks the address up, so no answer reveals an account. */
export async function requestSignInLink(
  request: SignInLinkRequest,
  clientAddress: string,
  { mailer, getPublicBaseUrl }: EmailSignInServices,
): Promise<SignInLinkResponse> {
  const { email, language } = request;
  const counters = listRateCounters(email, clientAddress);
  await consumeRateCounters(counters);

  const verifier = request.verifier ?? generateSignInSecret();
  const { token, code } = await issueSignInToken(email, verifier);
  const link = `${getPublicBaseUrl()}/sign-in?token=${token}&lang=${language}`;
  try {
    await mailer.sendMail(email, buildSignInMail(language, { link, code }));
  } catch (error) {
    logger.error('Failed to send the sign-in mail', error);
    await Promise.all([
      deleteSignInToken(token),
      ...counters.map(({ limit, subject }) => refundRateLimit(limit, subject)),
    ]);
    throw new DomainError('MAIL_UNAVAILABLE', 'The SMTP server did not accept the mail');
  }
  return { verifier };
}

export async function verifySignInLink(proof: SignInProof): Promise<VerifySignInResponse> {
  const email =
    'token' in proof
      ? await redeemLinkToken(proof.token, proof.verifier)
      : await redeemCode(proof.code, proof.verifier);
  return { customToken: await createCustomTokenForEmail(email) };
}
