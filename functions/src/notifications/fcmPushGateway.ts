import { setImmediate } from 'node:timers/promises';

import type { BatchResponse, Message, Messaging } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';

import { ANDROID_CHANNEL_ID, type PushPayload } from '../../../domain/notifications/push';
import { PUSH_TTL_MS, type PushGateway } from './PushGateway';

const MAX_BATCH_SIZE = 500;
const UNREGISTERED_ERROR_CODE = 'messaging/registration-token-not-registered';
const PERMANENT_ERROR_CODES = [
  'messaging/invalid-argument',
  'messaging/invalid-registration-token',
  'messaging/mismatched-credential',
];

interface Batch {
  messages: Message[];
  response: Promise<BatchResponse>;
}

function buildMessage(token: string, { eventId, title, body, target }: PushPayload): Message {
  return {
    token,
    notification: { title, body },
    // The system collapses by `notification.tag`; expo-notifications, in the foreground, by `data.tag`.
    data: { ...target, tag: eventId },
    android: {
      priority: 'high',
      ttl: PUSH_TTL_MS,
      notification: { tag: eventId, channelId: ANDROID_CHANNEL_ID },
    },
  };
}

/** Sends made in one turn of the event loop share one `sendEach` call and its HTTP/2 connection. */
export function createFcmPushGateway(messaging: Pick<Messaging, 'sendEach'>): PushGateway {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const messages: Message[] = [];
    const response = setImmediate().then(() => {
      openBatch = null;
      return messaging.sendEach(messages);
    });
    return { messages, response };
  }

  return {
    async send(token, payload) {
      if (!openBatch || openBatch.messages.length === MAX_BATCH_SIZE) openBatch = createBatch();
      const { messages, response } = openBatch;
      const index = messages.push(buildMessage(token.value, payload)) - 1;

      const error = (await response).responses[index]?.error;
      if (!error) return 'sent';
      if (error.code === UNREGISTERED_ERROR_CODE) return 'unregistered';
      if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
      logger.warn(`FCM rejected event ${payload.eventId}: ${error.code}`);
      return 'rejected';
    },
  };
}
