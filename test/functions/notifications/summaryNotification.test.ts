import { getFirestore } from 'firebase-admin/firestore';

import { DAY_MS } from '../../../domain/time';
import { deleteQueryResults } from '../../../functions/src/common/deleteQueryResults';
import { enqueueSummaryNotification } from '../../../functions/src/notifications/summaryNotification';
import { createNotificationBackend } from '../../support/notificationBackend';
import { seedFollower, seedTeamNames } from '../../support/notificationFixtures';
import { buildResult } from '../../support/poolTriggers';
import { seedMatch } from '../../support/seed';

let backend;

async function deliverSummary() {
  await enqueueSummaryNotification(backend.taskQueue, 'M001');
  await backend.taskQueue.runAllTasks(backend.functions);
}

/** Deletes the delivery records that the TTL policy would have deleted by `instant`. */
function deleteExpiredDeliveries(instant) {
  const deliveries = getFirestore().collection('notificationDeliveries');
  return deleteQueryResults(deliveries.where('expiresAt', '<=', new Date(instant)));
}

beforeEach(async () => {
  backend = createNotificationBackend();
  await Promise.all([
    seedTeamNames(),
    seedMatch(buildResult(2, 0)),
    seedFollower('ana', { premiumUntil: Date.now() + DAY_MS }),
  ]);
});

it('reaches only followers with active Premium', async () => {
  await seedFollower('ben');
  await seedFollower('eva', { isPremium: true, premiumUntil: Date.now() - DAY_MS });

  await deliverSummary();

  expect(backend.pushGateway.listTokenValues()).toEqual(['token-ana']);
});

it('targets the summary', async () => {
  await deliverSummary();

  expect(backend.pushGateway.sends[0].payload.target).toEqual({
    screen: 'summary',
    matchId: 'M001',
  });
});

it('sends once when called twice', async () => {
  await deliverSummary();
  await deliverSummary();

  expect(backend.pushGateway.listTitles()).toEqual(['Summary: Mexico 2–0 South Africa']);
});

it('sends nothing when the opening match is corrected on the day of the final', async () => {
  await deliverSummary();
  await deleteExpiredDeliveries(Date.now() + 39 * DAY_MS);

  await deliverSummary();

  expect(backend.pushGateway.sends).toHaveLength(1);
});
