import * as z from 'zod';

import { languageSchema } from '../language';
import { MINUTE_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;
export const SIGN_IN_LINK_LIFETIME_MS = SIGN_IN_LINK_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_EMAIL_ADDRESS_LENGTH = 254;

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_ADDRESS_LENGTH)
  .pipe(z.email());

const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

/** A link token or a verifier: 32 random bytes in hexadecimal. */
export const signInSecretSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const requestSignInLinkSchema = z.strictObject({
  email: emailAddressSchema,
  language: languageSchema,
  /** A resend passes the first request's verifier, so that a delayed first mail still works. */
  verifier: signInSecretSchema.nullish(),
});
export type SignInLinkRequest = z.infer<typeof requestSignInLinkSchema>;

export interface SignInLinkResponse {
  /** Stays on the requesting device. Neither the link nor the code works without it. */
  verifier: string;
}

export const verifySignInLinkSchema = z.union([
  z.strictObject({ token: signInSecretSchema, verifier: signInSecretSchema.nullable() }),
  z.strictObject({ code: signInCodeSchema, verifier: signInSecretSchema }),
]);
export type SignInProof = z.infer<typeof verifySignInLinkSchema>;

export interface VerifySignInResponse {
  customToken: string;
}
