import type { NotificationServices } from '../../../functions/src/notifications/createNotificationFunctions';

export function createDevNotificationServices(): Omit<NotificationServices, 'taskQueue'> {
  return {};
}
