import * as logger from 'firebase-functions/logger';

import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { invokeCallable } from '../../support/invokeCallable';
import { createNotificationBackend } from '../../support/notificationBackend';
import { buildTypeSwitches, seedTeamNames } from '../../support/notificationFixtures';
import { seedPrediction } from '../../support/poolDocuments';
import {
  deleteDocument,
  listDocumentIds,
  readFields,
  seedMatch,
  seedUser,
} from '../../support/seed';

const TOKEN = { platform: 'android', value: 'token-ana' };

let functions, taskQueue, pushGateway;

beforeEach(async () => {
  ({ functions, taskQueue, pushGateway } = createNotificationBackend());
  await Promise.all([seedTeamNames(), seedMatch({ kickoffUtc: Date.now() + 2 * HOUR_MS })]);
});

afterEach(() => jest.restoreAllMocks());

/** A time zone in which it is now between 12:00 and 13:00. `Etc/GMT+3` is UTC−3. */
function getNoonTimeZone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

function registerDevice() {
  return invokeCallable(functions.registerPushToken, TOKEN, { userId: 'ana' });
}

async function seedRegisteredUser(overrides = {}) {
  const poolIds = ['global', 'pool-1'];
  await seedUser({ id: 'ana', timeZone: getNoonTimeZone(), poolIds, ...overrides });
  await registerDevice();
}

function seedSecondMatch(kickoffUtc) {
  return seedMatch({ id: 'M002', homeTeamId: 'RSA', awayTeamId: 'MEX', kickoffUtc });
}

async function runSchedule() {
  await functions.sendPredictionReminders.run();
  await taskQueue.runAllTasks(functions);
}

it('reminds a member of a private pool of the first of two unpredicted matches', async () => {
  await seedSecondMatch(Date.now() + 2.5 * HOUR_MS);
  await seedRegisteredUser();

  await runSchedule();

  expect(pushGateway.listTitles()).toEqual(['Predict Mexico v South Africa']);
});

it('reminds a user without a private pool who has predicted before', async () => {
  await seedRegisteredUser({ poolIds: ['global'] });
  await seedPrediction({ userId: 'ana', poolId: 'global', matchId: 'M003' });

  await runSchedule();

  expect(pushGateway.listTokenValues()).toEqual(['token-ana']);
});

it.each(['global', 'pool-1'])('skips a match that is predicted in the pool %s', async (poolId) => {
  await seedSecondMatch(Date.now() + 2.5 * HOUR_MS);
  await seedRegisteredUser();
  await seedPrediction({ userId: 'ana', poolId, matchId: 'M001' });

  await runSchedule();

  expect(pushGateway.listTitles()).toEqual(['Predict South Africa v Mexico']);
});

it.each([
  ['has neither predicted nor joined a private pool', { poolIds: ['global'] }],
  ['turned reminders off', { notificationTypes: buildTypeSwitches({ reminder: false }) }],
  ['turned the master switch off', { notificationsOn: false }],
])('does not remind a user who %s', async (_condition, overrides) => {
  await seedRegisteredUser(overrides);

  await runSchedule();

  expect(pushGateway.sends).toEqual([]);
});

it('sends no second reminder on one day after the device registers again', async () => {
  await seedRegisteredUser();
  await runSchedule();
  await registerDevice();

  await runSchedule();

  expect(pushGateway.sends).toHaveLength(1);
});

it('sends once when two runs enqueue the same user', async () => {
  await seedRegisteredUser();
  await functions.sendPredictionReminders.run();

  await runSchedule();

  expect(pushGateway.sends).toHaveLength(1);
});

it('schedules the next check three hours before the next lock', async () => {
  const { kickoffUtc } = await seedMatch({ kickoffUtc: Date.now() + 5 * HOUR_MS });
  await seedRegisteredUser();

  await runSchedule();

  const { nextCheckAt } = await readFields('reminders/ana');
  expect(kickoffUtc - nextCheckAt.toMillis()).toBe(3 * HOUR_MS);
});

it('enqueues no user before their next check', async () => {
  await seedRegisteredUser();
  await runSchedule();

  await functions.sendPredictionReminders.run();

  expect(taskQueue.pendingTasks).toEqual([]);
});

it('enqueues no user while no match is near', async () => {
  await seedMatch({ kickoffUtc: Date.now() + 3 * DAY_MS });
  await seedRegisteredUser();

  await functions.sendPredictionReminders.run();

  expect(taskQueue.pendingTasks).toEqual([]);
});

it('stops checking a user who has no token', async () => {
  await seedRegisteredUser();
  await invokeCallable(functions.unregisterPushToken, TOKEN);

  await runSchedule();

  expect((await readFields('reminders/ana')).nextCheckAt).toBeNull();
});

it('retries a failed send in the next run', async () => {
  jest.spyOn(logger, 'warn').mockImplementation(() => {});
  jest.spyOn(pushGateway, 'send').mockRejectedValueOnce(new Error('Service unavailable'));
  await seedRegisteredUser();
  await runSchedule();

  await runSchedule();

  expect(pushGateway.listTokenValues()).toEqual(['token-ana']);
});

it('does not recreate the document of a user who is deleted during the send', async () => {
  await seedRegisteredUser();
  jest.spyOn(pushGateway, 'send').mockImplementation(async () => {
    await deleteDocument('reminders/ana');
    return 'sent';
  });

  await runSchedule();

  expect(await listDocumentIds('reminders')).toEqual([]);
});
