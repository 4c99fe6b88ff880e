import type { NotificationServices } from './createNotificationFunctions';

export function createNotificationServices(): Omit<NotificationServices, 'taskQueue'> {
  return {};
}
