import {
  type CallableFunction,
  type CallableOptions,
  type CallableResponse,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as z from 'zod';

import { DomainError, type ErrorCode } from '../../../domain/errors';
import { getClientAddress } from './clientAddress';

export interface CallContext {
  /** Null for a guest. */
  userId: string | null;
  clientAddress: string;
  /** Streams chunks to the client. */
  response: CallableResponse | undefined;
}

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  INVALID_REQUEST: 'invalid-argument',
  UNAUTHENTICATED: 'unauthenticated',
  PERMISSION_DENIED: 'permission-denied',
  PREMIUM_REQUIRED: 'permission-denied',
  NOT_FOUND: 'not-found',
  POOL_NOT_FOUND: 'not-found',
  INVITE_CODE_NOT_FOUND: 'not-found',
  RATE_LIMITED: 'resource-exhausted',
  QUESTION_LIMIT_REACHED: 'resource-exhausted',
  MAIL_UNAVAILABLE: 'unavailable',
  ASSISTANT_UNAVAILABLE: 'unavailable',
  ASSISTANT_FAILED: 'unavailable',
  STORE_UNAVAILABLE: 'unavailable',
};

/** The request of a callable without parameters. */
export const emptyRequestSchema = z.strictObject({}).nullish();

function parseRequest<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (!result.success) throw new DomainError('INVALID_REQUEST', z.prettifyError(result.error));
  return result.data;
}

/** A callable that guests may use. A DomainError reaches the client as `details.code`. */
export function createPublicCallable<Input, Result>(
  requestSchema: z.ZodType<Input>,
  handleRequest: (input: Input, context: CallContext) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return onCall<unknown, Promise<Result>>(options, async (request, response) => {
    try {
      return await handleRequest(parseRequest(requestSchema, request.data), {
        userId: request.auth?.uid ?? null,
        clientAddress: getClientAddress(request.rawRequest.headers),
        response,
      });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code });
    }
  });
}

/** A callable that requires an ID token. The token can outlive the account's profile. */
export function createAuthenticatedCallable<Input, Result>(
  requestSchema: z.ZodType<Input>,
  handleRequest: (input: Input, userId: string) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return createPublicCallable(
    requestSchema,
    (input, { userId }) => {
      if (userId === null) throw new DomainError('UNAUTHENTICATED', 'request.auth is required');
      return handleRequest(input, userId);
    },
    options,
  );
}
