import { chunk, range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { HOUR_MS } from '../../../domain/time';
import { encodeDocument } from '../../../functions/src/shared/documents';
import { buildUser } from '../../support/builders';
import { createNotificationBackend } from '../../support/notificationBackend';
import {
  buildGoal,
  buildLiveMatch,
  seedFollow,
  seedFollower,
  seedPushUser,
  seedTeamNames,
} from '../../support/notificationFixtures';
import { writeMatch } from '../../support/poolTriggers';
import { readFields, seedMatch } from '../../support/seed';

let functions, taskQueue, pushGateway;

beforeEach(async () => {
  jest.spyOn(logger, 'warn').mockImplementation(() => {});
  ({ functions, taskQueue, pushGateway } = createNotificationBackend());
  await Promise.all([seedTeamNames(), seedMatch(buildLiveMatch())]);
});

afterEach(() => jest.restoreAllMocks());

function buildUserIds(userCount) {
  return range(userCount).map((index) => `user-${String(index).padStart(4, '0')}`);
}

async function seedEach(userIds, buildEntry) {
  for (const batchUserIds of chunk(userIds, 500)) {
    const batch = getFirestore().batch();
    for (const [path, fields] of batchUserIds.map(buildEntry)) {
      batch.set(getFirestore().doc(path), encodeDocument(fields));
    }
    await batch.commit();
  }
}

function seedFollows(userIds) {
  return seedEach(userIds, (userId) => [
    `follows/${userId}_MEX`,
    { userId, teamId: 'MEX', notify: true },
  ]);
}

function seedProfiles(userIds) {
  return seedEach(userIds, (id) => [
    `users/${id}`,
    buildUser({ id, pushToken: id, pushPlatform: 'android' }),
  ]);
}

async function dispatchGoal() {
  const event = await writeMatch(buildLiveMatch([buildGoal()]));
  await functions.dispatchNotification.run(event);
  return event;
}

/** Runs the next task until its first send, which never returns. The task stays queued. */
function crashNextTask() {
  return new Promise((resolve) => {
    jest.spyOn(pushGateway, 'send').mockImplementationOnce((token, payload) => {
      pushGateway.sends.push({ token, payload });
      resolve();
      return new Promise(() => {});
    });
    void taskQueue.runNextTask(functions);
  });
}

async function expireLeases() {
  const { docs } = await getFirestore().collection('notificationDeliveries').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ leasedUntil: new Date(0) })));
}

describe('paging', () => {
  it('misses no recipient when the job dies after its first page', async () => {
    const userIds = buildUserIds(501);
    await Promise.all([seedFollows(userIds), seedProfiles(userIds)]);
    const enqueue = taskQueue.enqueue.bind(taskQueue);
    jest
      .spyOn(taskQueue, 'enqueue')
      .mockImplementationOnce(enqueue)
      .mockRejectedValueOnce(new Error('Instance terminated'));
    const event = await writeMatch(buildLiveMatch([buildGoal()]));
    await expect(functions.dispatchNotification.run(event)).rejects.toThrow('Instance terminated');
    await taskQueue.runAllTasks(functions);

    await functions.dispatchNotification.run(event);
    await taskQueue.runAllTasks(functions);

    expect(pushGateway.listTokenValues()).toEqual(userIds);
  });

  it('pages each user once when their follows straddle two scans', async () => {
    const userIds = buildUserIds(5001);
    await seedFollows(userIds);
    await seedFollow('user-4999', { targetId: 'RSA', teamId: 'RSA' });
    const pagedUserIds = [];
    const sendNotificationPage = { run: ({ data }) => pagedUserIds.push(...data.userIds) };

    await dispatchGoal();
    await taskQueue.runAllTasks({ ...functions, sendNotificationPage });

    expect(pagedUserIds).toEqual(userIds);
  });

  it('sends nothing for a repeated trigger after the followers have changed', async () => {
    await seedFollower('ben');
    const event = await dispatchGoal();
    await seedFollower('ana');

    await functions.dispatchNotification.run(event);
    await taskQueue.runAllTasks(functions);

    expect(pushGateway.listTokenValues()).toEqual(['token-ben']);
  });
});

it('drops a trigger that is retried an hour late', async () => {
  await seedFollower('ana');
  const event = await writeMatch(buildLiveMatch([buildGoal()]));
  const time = new Date(Date.now() - HOUR_MS).toISOString();

  await functions.dispatchNotification.run({ ...event, time });

  expect(taskQueue.pendingTasks).toEqual([]);
});

describe('a repeated page task', () => {
  beforeEach(async () => {
    await seedFollower('ana');
    await dispatchGoal();
  });

  it('sends nothing after the page is complete', async () => {
    taskQueue.pendingTasks.push(taskQueue.pendingTasks[0]);

    await taskQueue.runAllTasks(functions);

    expect(pushGateway.sends).toHaveLength(1);
  });

  it('fails for a retry while another invocation holds the lease', async () => {
    await crashNextTask();

    await expect(taskQueue.runNextTask(functions)).rejects.toThrow('is leased until');
  });

  it('sends again with the same collapse id after a crash between sending and recording', async () => {
    await crashNextTask();
    await expireLeases();

    await taskQueue.runAllTasks(functions);

    const eventIds = pushGateway.sends.map(({ payload }) => payload.eventId);
    expect(eventIds).toEqual(['M001:goal:goal-1', 'M001:goal:goal-1']);
  });
});

describe('one failed recipient', () => {
  beforeEach(async () => {
    await Promise.all(['ana', 'ben', 'eva'].map((id) => seedFollower(id)));
    await dispatchGoal();
  });

  it('does not stop the other sends', async () => {
    pushGateway.outcomesByToken.set('token-ben', new Error('Service unavailable'));

    await taskQueue.runNextTask(functions);

    expect(pushGateway.listTokenValues()).toEqual(['token-ana', 'token-eva']);
  });

  it('is retried alone until the gateway recovers', async () => {
    pushGateway.outcomesByToken.set('token-ben', new Error('Service unavailable'));
    await expect(taskQueue.runAllTasks(functions)).rejects.toThrow(
      'all 1 sends of the page failed',
    );
    pushGateway.outcomesByToken.clear();

    await taskQueue.runAllTasks(functions);

    expect(pushGateway.listTokenValues()).toEqual(['token-ana', 'token-eva', 'token-ben']);
  });

  it.each([
    ['unregistered', null],
    ['rejected', 'token-ben'],
  ])('with the outcome %s has the pushToken %p afterwards', async (outcome, expectedToken) => {
    pushGateway.outcomesByToken.set('token-ben', outcome);

    await taskQueue.runAllTasks(functions);

    expect((await readFields('users/ben')).pushToken).toBe(expectedToken);
  });

  it('keeps a token that was registered while the old one was being reported', async () => {
    jest.spyOn(pushGateway, 'send').mockImplementationOnce(async () => {
      await seedPushUser('ana', { pushToken: 'new-token' });
      return 'unregistered';
    });

    await taskQueue.runAllTasks(functions);

    expect((await readFields('users/ana')).pushToken).toBe('new-token');
  });
});
