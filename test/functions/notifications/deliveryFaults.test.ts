import { range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { commitWrites } from '../../../dev/demo/commitWrites';
import { HOUR_MS } from '../../../domain/time';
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

function buildSortedUserIds(userCount) {
  return range(userCount).map((index) => `user-${String(index).padStart(4, '0')}`);
}

function seedFollows(userIds) {
  return commitWrites(
    userIds.map((userId) => ({
      reference: getFirestore().doc(`follows/${userId}_MEX`),
      fields: { userId, teamId: 'MEX', notify: true },
    })),
  );
}

function seedProfiles(userIds) {
  return commitWrites(
    userIds.map((id) => ({
      reference: getFirestore().doc(`users/${id}`),
      fields: buildUser({ id, pushToken: id, pushPlatform: 'android' }),
    })),
  );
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
  it('misses no recipient when the job fails after its first page', async () => {
    const userIds = buildSortedUserIds(501);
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

  it('pages each user once when their follows span two scans', async () => {
    const userIds = buildSortedUserIds(5001);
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
