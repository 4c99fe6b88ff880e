import type * as z from 'zod';

import { DomainError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
// Both stores answer a malformed, unknown or long-expired receipt with one of these statuses.
const INVALID_RECEIPT_STATUSES = [400, 404, 410];

interface StoreRequest {
  url: string;
  method: 'GET' | 'POST';
  getBearerToken(): Promise<string>;
}

export async function sendStoreRequest(request: StoreRequest): Promise<Response> {
  const { url, method, getBearerToken } = request;
  try {
    const headers = { authorization: `Bearer ${await getBearerToken()}` };
    return await fetch(url, { method, headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  } catch (cause) {
    throw new DomainError('STORE_UNAVAILABLE', `${method} ${new URL(url).host} failed`, { cause });
  }
}

export function assertStoreSuccess({ ok, status, url }: Response): void {
  if (ok) return;
  const code = INVALID_RECEIPT_STATUSES.includes(status) ? 'RECEIPT_INVALID' : 'STORE_UNAVAILABLE';
  throw new DomainError(code, `${new URL(url).host} returned status ${status}`);
}

export async function parseStoreResponse<Value>(
  response: Response,
  schema: z.ZodType<Value>,
): Promise<Value> {
  assertStoreSuccess(response);
  try {
    return schema.parse(await response.json());
  } catch (cause) {
    const message = `${new URL(response.url).host} returned an unexpected body`;
    throw new DomainError('STORE_UNAVAILABLE', message, { cause });
  }
}
