import { hasActivePremium, type NotificationType, type User } from '../accounts/user';
import type { NotificationEvent } from './notificationEvent';
import type { PushToken } from './push';

export function getPushToken({ pushToken, pushPlatform }: User): PushToken | null {
  return pushToken && pushPlatform ? { platform: pushPlatform, value: pushToken } : null;
}

export function acceptsNotification(user: User, type: NotificationType): boolean {
  return user.pushToken !== null && user.notificationsOn && user.notificationTypes[type];
}

/** Whether a follower of the match is sent `event`. A cancellation follows the goal switch. */
export function acceptsEvent(user: User, event: NotificationEvent, now: number): boolean {
  if (event.type === 'summary' && !hasActivePremium(user, now)) return false;
  return acceptsNotification(user, event.type === 'goalCancelled' ? 'goal' : event.type);
}
