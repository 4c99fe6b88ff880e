import * as z from 'zod';

import { DomainError, type ErrorCode, errorCodeSchema } from '../../domain/errors';

const callableErrorSchema = z.object({ details: z.object({ code: errorCodeSchema }) });
// A callable request that gets no response differs from a server error only by its HTTP status 0.
const callableNetworkErrorSchema = z.object({
  code: z.literal('functions/internal'),
  message: z.string().endsWith('[0]'),
});
const firebaseErrorSchema = z.object({ code: z.string() });

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'NETWORK_UNAVAILABLE',
  'functions/deadline-exceeded': 'NETWORK_UNAVAILABLE',
  'functions/unauthenticated': 'UNAUTHENTICATED',
  'functions/unavailable': 'NETWORK_UNAVAILABLE',
  'permission-denied': 'PERMISSION_DENIED',
  unavailable: 'NETWORK_UNAVAILABLE',
};

/** Maps any thrown value to the code whose sentence the user sees. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof DomainError) return error.code;
  const callableError = callableErrorSchema.safeParse(error);
  if (callableError.success) return callableError.data.details.code;
  if (callableNetworkErrorSchema.safeParse(error).success) return 'NETWORK_UNAVAILABLE';
  const firebaseError = firebaseErrorSchema.safeParse(error);
  if (!firebaseError.success) return 'UNEXPECTED';
  return ERROR_CODES_BY_FIREBASE_CODE[firebaseError.data.code] ?? 'UNEXPECTED';
}
