import type { PushPayload, PushToken } from '../../../domain/notifications/push';
import { HOUR_MS } from '../../../domain/time';

/** A phone that is unreachable for longer than this does not get the notification. */
export const PUSH_TTL_MS = HOUR_MS;

/** `unregistered`: the token is no longer valid. `rejected`: any other permanent failure. */
export type PushOutcome = 'sent' | 'unregistered' | 'rejected';

export interface PushGateway {
  /** Rejects after a failure that a retry can resolve. */
  send(token: PushToken, payload: PushPayload): Promise<PushOutcome>;
}
