import { countBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { removeUserFromPools } from '../../../functions/src/pools/accountLifecycle';
import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import {
  buildUserIds,
  seedMembers,
  seedPool,
  seedPrediction,
  seedPredictions,
} from '../../support/poolDocuments';
import { buildResult, writeMatch } from '../../support/poolTriggers';
import { deleteDocument, readAllDocuments, readFields } from '../../support/seed';

let taskQueue;
let functions;

/** Seeds members of `poolId` who have each predicted 2–1. */
async function seedPredictingMembers(poolId, userIds) {
  await seedMembers(poolId, userIds);
  await seedPredictions(userIds.map((userId) => ({ poolId, userId })));
}

async function publishResult(home, away) {
  await functions.onMatchFinished.run(await writeMatch(buildResult(home, away)));
}

async function countDocumentsByPoints(collectionId) {
  const snapshot = await getFirestore().collection(collectionId).select('points').get();
  return countBy(snapshot.docs, (document) => document.get('points'));
}

async function runTasksThroughFirstPage() {
  while (taskQueue.pendingTasks[0].functionName !== 'scorePredictionPage') {
    await taskQueue.runNextTask(functions);
  }
  await taskQueue.runNextTask(functions);
}

beforeEach(() => {
  taskQueue = new FakeTaskQueue();
  functions = createPoolFunctions({ taskQueue });
});
afterEach(() => jest.restoreAllMocks());

it('scores all of 1,001 exact predictions in the global pool', async () => {
  await seedPredictingMembers('global', buildUserIds(1001));

  await publishResult(2, 1);
  await taskQueue.runAllTasks(functions);

  expect(await countDocumentsByPoints('predictions')).toEqual({ 3: 1001 });
  expect(await countDocumentsByPoints('memberships')).toEqual({ 3: 1001 });
});

it('scores 1,056 predictions in private pools whose ids sort on both sides of global', async () => {
  for (const poolId of 'abcdefghijklmnopqrstuv') {
    await seedPredictingMembers(poolId, buildUserIds(48));
  }

  await publishResult(2, 1);
  await taskQueue.runAllTasks(functions);

  expect(await countDocumentsByPoints('memberships')).toEqual({ 3: 1056 });
});

describe('a job of three pages', () => {
  beforeEach(async () => {
    await seedPredictingMembers('global', ['member', ...buildUserIds(259)]);
    await seedPool({ memberIds: ['member'] });
    await seedPrediction({ userId: 'member' });
  });

  it('scores private pools before the global pool', async () => {
    await publishResult(2, 1);

    await runTasksThroughFirstPage();

    expect(await readFields('memberships/pool-1_member')).toMatchObject({ points: 3 });
    expect(await countDocumentsByPoints('memberships')).toEqual({ 0: 260, 3: 1 });
  });

  it('scores every prediction once when the second page fails once', async () => {
    await publishResult(2, 1);
    await runTasksThroughFirstPage();
    jest.spyOn(getFirestore(), 'runTransaction').mockRejectedValueOnce(new Error('UNAVAILABLE'));
    await expect(taskQueue.runAllTasks(functions)).rejects.toThrow('UNAVAILABLE');

    await taskQueue.runAllTasks(functions);

    expect(await countDocumentsByPoints('memberships')).toEqual({ 3: 261 });
  });

  it('scores every prediction once when the trigger is retried after its first page', async () => {
    const event = await writeMatch(buildResult(2, 1));
    const enqueueTask = taskQueue.enqueue.bind(taskQueue);
    jest
      .spyOn(taskQueue, 'enqueue')
      .mockImplementationOnce(enqueueTask)
      .mockRejectedValueOnce(new Error('UNAVAILABLE'));
    await expect(functions.onMatchFinished.run(event)).rejects.toThrow('UNAVAILABLE');
    await taskQueue.runAllTasks(functions);

    await functions.onMatchFinished.run(event);
    await taskQueue.runAllTasks(functions);

    expect(await countDocumentsByPoints('memberships')).toEqual({ 3: 261 });
  });

  it('keeps a correction when pages of the earlier result run after it', async () => {
    await publishResult(2, 1);
    await runTasksThroughFirstPage();
    const delayedTasks = taskQueue.pendingTasks.splice(0);
    await publishResult(3, 1);
    await taskQueue.runAllTasks(functions);

    taskQueue.pendingTasks.push(...delayedTasks);
    await taskQueue.runAllTasks(functions);

    expect(await countDocumentsByPoints('memberships')).toEqual({ 1: 261 });
  });

  it('recreates nothing for a member who leaves while their page is queued', async () => {
    await publishResult(2, 1);
    await invokeCallable(functions.leavePool, { poolId: 'pool-1' }, { userId: 'member' });

    await taskQueue.runAllTasks(functions);

    expect(JSON.stringify(await readAllDocuments())).not.toContain('pool-1');
  });

  it('recreates nothing for a user who is deleted while their page is queued', async () => {
    await publishResult(2, 1);
    await deleteDocument('users/member');
    await removeUserFromPools('member');

    await taskQueue.runAllTasks(functions);

    const paths = Object.keys(await readAllDocuments());
    expect(paths.filter((path) => path.endsWith('member'))).toEqual([]);
  });

  it('scores the rest of a page that holds a prediction without a membership', async () => {
    await publishResult(2, 1);
    await deleteDocument('memberships/global_member');

    await taskQueue.runAllTasks(functions);

    expect(await countDocumentsByPoints('memberships')).toEqual({ 3: 260 });
  });
});
