import type { PushTarget, PushToken } from '../../domain/notifications/push';

export const PUSH_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
export type PushPermission = (typeof PUSH_PERMISSIONS)[number];

/** The device's side of push. Each `on…` method returns its unsubscribe function. */
export interface PushGateway {
  /** Creates or renames the Android notification channel. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  register(): Promise<PushToken>;
  onTokenChange(handler: (token: PushToken) => void): () => void;
  /** Reports each tapped notification, including one that launched the app. */
  onReceive(handler: (target: PushTarget) => void): () => void;
}
