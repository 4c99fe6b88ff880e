import { Notification, type Provider } from '@parse/node-apn';
import * as logger from 'firebase-functions/logger';

import type { PushPayload } from '../../../domain/notifications/push';
import { SECOND_MS } from '../../../domain/time';
import { computeSha256 } from '../common/hash';
import { PUSH_TTL_MS, type PushGateway } from './PushGateway';

const BAD_REQUEST_STATUS = 400;
const UNREGISTERED_STATUS = 410;

function buildNotification(payload: PushPayload, bundleId: string): Notification {
  return new Notification({
    topic: bundleId,
    pushType: 'alert',
    // APNs allows 64 bytes, which is the length of the hexadecimal digest.
    collapseId: computeSha256(payload.eventId),
    expiry: Math.floor((Date.now() + PUSH_TTL_MS) / SECOND_MS),
    alert: { title: payload.title, body: payload.body },
    sound: 'default',
    // expo-notifications exposes the top-level `body` object as the notification's data.
    payload: { body: payload.target },
  });
}

export function createApnsPushGateway(
  provider: Pick<Provider, 'send'>,
  bundleId: string,
): PushGateway {
  return {
    async send(token, payload) {
      const { failed } = await provider.send(buildNotification(payload, bundleId), token.value);
      const [failure] = failed;
      if (!failure) return 'sent';
      if (failure.status === UNREGISTERED_STATUS) return 'unregistered';

      const reason = failure.response?.reason ?? failure.error?.message;
      const message = `APNs did not accept event ${payload.eventId}: ${reason}`;
      if (failure.status !== BAD_REQUEST_STATUS) throw new Error(message);
      logger.warn(message);
      return 'rejected';
    },
  };
}
