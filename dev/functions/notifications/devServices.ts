import type { NotificationServices } from '../../../functions/src/notifications/createNotificationFunctions';
import { fakePushGateway } from './fakePushGateway';

export function createDevNotificationServices(): Omit<NotificationServices, 'taskQueue'> {
  return { pushGateway: fakePushGateway, pushSecrets: [] };
}
