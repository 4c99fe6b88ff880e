import * as z from 'zod';

export const errorCodeSchema = z.enum([
  'UNEXPECTED',
  'NETWORK_UNAVAILABLE',
  'INVALID_REQUEST',
  'UNAUTHENTICATED',
  'PERMISSION_DENIED',
  'NOT_FOUND',
  'RATE_LIMITED',
  'SIGN_IN_FAILED',
  'SIGN_IN_TIMEOUT',
  'SIGN_IN_LINK_INVALID',
  'SIGN_IN_LINK_EXPIRED',
  'SIGN_IN_LINK_USED',
  'SIGN_IN_CODE_INCORRECT',
  'SIGN_IN_ATTEMPTS_EXHAUSTED',
  'ACCOUNT_CONFLICT',
  'MAIL_UNAVAILABLE',
  'INVITE_CODE_NOT_FOUND',
  'POOL_FULL',
  'POOL_LIMIT_REACHED',
  'POOL_NOT_FOUND',
  'REMOVED_FROM_POOL',
  'QUESTION_LIMIT_REACHED',
  'ASSISTANT_UNAVAILABLE',
  'ASSISTANT_FAILED',
  'PREMIUM_REQUIRED',
  'REPORT_NOT_AVAILABLE',
  'STORE_UNAVAILABLE',
  'PURCHASE_FAILED',
  'RECEIPT_INVALID',
  'RECEIPT_IN_USE',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An expected failure. `code` selects the user's sentence; `message` is for logs. */
export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DomainError';
    this.code = code;
  }
}
