import { acceptsEvent } from '../../../domain/notifications/audience';
import type { NotificationEvent } from '../../../domain/notifications/notificationEvent';
import { buildEventPayload, includesPrediction } from '../../../domain/notifications/pushPayloads';
import type { TaskQueue } from '../common/taskQueue';
import { deliverOnce } from './deliveryRecords';
import { enqueueNotificationPage, type NotificationPage } from './notificationTasks';
import type { PushGateway } from './PushGateway';
import { readFixture, readPredictions, readUsers } from './recipientData';
import { type Push, sendPushes } from './sendPushes';

interface PageServices {
  pushGateway: PushGateway;
  taskQueue: TaskQueue;
}

async function buildPushes(page: NotificationPage, event: NotificationEvent): Promise<Push[]> {
  const now = Date.now();
  const [fixture, users] = await Promise.all([readFixture(page.match), readUsers(page.userIds)]);
  const recipients = users.filter((user) => acceptsEvent(user, event, now));
  const predictionsByUserId = includesPrediction(event)
    ? await readPredictions(recipients, page.match.id)
    : null;
  return recipients.map((user) => {
    const recipient = { language: user.language, prediction: predictionsByUserId?.get(user.id) };
    return { user, payload: buildEventPayload(event, fixture, recipient) };
  });
}

async function sendEvent(
  { pushGateway, taskQueue }: PageServices,
  page: NotificationPage,
  event: NotificationEvent,
): Promise<void> {
  const failedUserIds = await sendPushes(pushGateway, await buildPushes(page, event));
  if (failedUserIds.length === 0) return;
  if (failedUserIds.length === page.userIds.length) {
    throw new Error(`Event ${event.id}: all ${failedUserIds.length} sends of the page failed`);
  }
  // A page of their own retries the failed recipients without repeating the other sends.
  await enqueueNotificationPage(taskQueue, { ...page, events: [event], userIds: failedUserIds });
}

/** Sends the events one after another, so that a phone shows the latest score on top. */
export async function sendNotificationPage(
  services: PageServices,
  page: NotificationPage,
): Promise<void> {
  for (const event of page.events) {
    await deliverOnce([event.id, ...page.userIds], () => sendEvent(services, page, event));
  }
}
