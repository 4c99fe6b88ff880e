import type { PushToken } from '../../domain/notifications/push';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';

export function registerPushToken(firebase: FirebaseClient, token: PushToken): Promise<void> {
  return callFunction(firebase, 'registerPushToken', token);
}

export function unregisterPushToken(firebase: FirebaseClient, token: PushToken): Promise<void> {
  return callFunction(firebase, 'unregisterPushToken', token);
}
