import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import {
  type ChatMessage,
  chatMessageSchema,
  MAX_CHAT_MESSAGE_COUNT,
} from '../../domain/assistant/chatMessage';
import type { AssistantQuota } from '../../domain/assistant/quota';
import type { AskRequest, AskResponse } from '../../domain/assistant/requests';
import { DomainError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import { type Observer, subscribeToQuery, type Unsubscribe } from './subscriptions';

/** `stream()` has no timeout. This one exceeds the server's model timeout plus a cold start. */
const CHUNK_TIMEOUT_MS = 45 * SECOND_MS;

/** Streaming needs `response.body`, which Expo's global fetch has and React Native's own lacks. */
export async function askAssistant(
  { functions }: FirebaseClient,
  request: AskRequest,
  onChunk: (chunk: string) => void,
): Promise<AskResponse> {
  const callable = httpsCallable<AskRequest, AskResponse, string>(functions, 'askAssistant');
  const controller = new AbortController();
  const startTimeout = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), CHUNK_TIMEOUT_MS);
  let timeoutId = startTimeout();

  try {
    const { stream, data } = await callable.stream(request, { signal: controller.signal });
    // An error rejects both `data` and `stream`, and the loop below reports it.
    data.catch(() => undefined);
    for await (const chunk of stream) {
      clearTimeout(timeoutId);
      timeoutId = startTimeout();
      onChunk(chunk);
    }
    // `data` never settles after a cut stream or a gateway's error page.
    const response = await Promise.race([data, null]);
    if (!response) {
      throw new DomainError('NETWORK_UNAVAILABLE', 'The stream ended without a result');
    }
    return response;
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new DomainError('NETWORK_UNAVAILABLE', `No chunk within ${CHUNK_TIMEOUT_MS} ms`);
  } finally {
    clearTimeout(timeoutId);
  }
}

export function getAssistantQuota(
  firebase: FirebaseClient,
  deviceId: string,
): Promise<AssistantQuota> {
  return callFunction(firebase, 'getAssistantQuota', { deviceId });
}

export function clearChatHistory(firebase: FirebaseClient): Promise<void> {
  return callFunction(firebase, 'clearChatHistory');
}

/** Reports the user's latest messages, newest first. */
export function subscribeToChatHistory(
  { firestore }: FirebaseClient,
  userId: string,
  observer: Observer<ChatMessage[]>,
): Unsubscribe {
  const messages = query(
    collection(firestore, 'chatMessages'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(MAX_CHAT_MESSAGE_COUNT),
  );
  return subscribeToQuery(messages, chatMessageSchema, observer);
}
