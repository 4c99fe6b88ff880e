import * as logger from 'firebase-functions/logger';

import type { User } from '../../../domain/accounts/user';
import { getPushToken } from '../../../domain/notifications/audience';
import type { PushPayload } from '../../../domain/notifications/push';
import type { PushGateway } from './PushGateway';
import { unregisterPushToken } from './pushTokens';

export interface Push {
  user: User;
  payload: PushPayload;
}

async function sendPush(pushGateway: PushGateway, { user, payload }: Push): Promise<void> {
  const token = getPushToken(user);
  if (!token) return;
  const outcome = await pushGateway.send(token, payload);
  if (outcome === 'unregistered') await unregisterPushToken(token);
}

/** Sends `pushes` concurrently, and returns the ids of the users whose send should be retried. */
export async function sendPushes(pushGateway: PushGateway, pushes: Push[]): Promise<string[]> {
  const results = await Promise.allSettled(pushes.map((push) => sendPush(pushGateway, push)));
  const failedUserIds = pushes
    .filter((_push, index) => results[index]?.status === 'rejected')
    .map(({ user }) => user.id);

  const firstFailure = results.find((result) => result.status === 'rejected');
  if (firstFailure) {
    logger.warn(`${failedUserIds.length} of ${pushes.length} sends failed`, firstFailure.reason);
  }
  return failedUserIds;
}
