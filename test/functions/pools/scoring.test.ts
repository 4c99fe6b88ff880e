import { getFirestore } from 'firebase-admin/firestore';

import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import {
  seedMembers,
  seedPool,
  seedPrediction,
  seedPredictions,
} from '../../support/poolDocuments';
import { buildResult, writeMatch } from '../../support/poolTriggers';
import { listDocumentIds, readFields } from '../../support/seed';

const taskQueue = new FakeTaskQueue();
const { onMatchFinished } = createPoolFunctions({ taskQueue });

const NO_HIT = { points: 0, exactHits: 0, outcomeHits: 0 };
const OUTCOME_HIT = { points: 1, exactHits: 0, outcomeHits: 1 };
const EXACT_HIT = { points: 3, exactHits: 1, outcomeHits: 0 };

async function publishMatch(fields) {
  await onMatchFinished.run(await writeMatch(fields));
}

function readMembership(userId = 'user-1') {
  return readFields(`memberships/pool-1_${userId}`);
}

function readPrediction() {
  return readFields('predictions/pool-1_M001_user-1');
}

beforeEach(() => seedPool({ memberIds: ['user-1', 'user-2', 'user-3'] }));

describe('full time', () => {
  it('stores 3 points in an exact prediction', async () => {
    await seedPrediction({ home: 2, away: 1 });

    await publishMatch(buildResult(2, 1));

    expect(await readPrediction()).toMatchObject({ points: 3 });
  });

  it('sets lockedAt to startedAt', async () => {
    await seedPrediction();

    await publishMatch({ ...buildResult(2, 1), startedAt: 5000 });

    expect((await readPrediction()).lockedAt.toMillis()).toBe(5000);
  });

  it('scores each pool from its own prediction', async () => {
    await seedMembers('global', ['user-1']);
    await seedPredictions([{ poolId: 'pool-1' }, { poolId: 'global', home: 1, away: 0 }]);

    await publishMatch(buildResult(2, 1));

    expect(await readFields('memberships/pool-1_user-1')).toMatchObject(EXACT_HIT);
    expect(await readFields('memberships/global_user-1')).toMatchObject(OUTCOME_HIT);
  });

  it('scores M082 on the 2–2 after 90 minutes, not the 3–2 after extra time', async () => {
    await seedPredictions([
      { matchId: 'M082', userId: 'user-1', home: 2, away: 2 },
      { matchId: 'M082', userId: 'user-2', home: 1, away: 1 },
      { matchId: 'M082', userId: 'user-3', home: 3, away: 2 },
    ]);

    await publishMatch({ id: 'M082', ...buildResult(2, 2), homeGoals: 3, hasExtraTime: true });

    expect(await readMembership('user-1')).toMatchObject(EXACT_HIT);
    expect(await readMembership('user-2')).toMatchObject(OUTCOME_HIT);
    expect(await readMembership('user-3')).toMatchObject(NO_HIT);
  });

  it('gives a member without a prediction nothing for a 0–0', async () => {
    await seedPrediction({ userId: 'user-2', home: 0, away: 0 });

    await publishMatch(buildResult(0, 0));

    expect(await readMembership('user-1')).toMatchObject(NO_HIT);
    expect(await listDocumentIds('predictions')).toEqual(['pool-1_M001_user-2']);
  });

  it('gives nothing for an exact prediction written after startedAt', async () => {
    await seedPrediction({ updatedAt: Date.now() });

    await publishMatch(buildResult(2, 1));

    expect(await readPrediction()).toMatchObject({ points: 0 });
    expect(await readMembership()).toMatchObject(NO_HIT);
  });

  it('enqueues no task for a job of one page', async () => {
    await seedPrediction();

    await publishMatch(buildResult(2, 1));

    expect(taskQueue.pendingTasks).toEqual([]);
  });
});

describe('changed result', () => {
  it('moves the exact hit when M083 is corrected from 2–2 to 2–1', async () => {
    await seedPredictions([
      { matchId: 'M083', userId: 'user-1', home: 2, away: 2 },
      { matchId: 'M083', userId: 'user-2', home: 2, away: 1 },
    ]);
    await publishMatch({ id: 'M083', ...buildResult(2, 2) });

    await publishMatch({ id: 'M083', ...buildResult(2, 1) });

    expect(await readMembership('user-1')).toMatchObject(NO_HIT);
    expect(await readMembership('user-2')).toMatchObject(EXACT_HIT);
  });

  it.each([
    ['CANCELLED', 0],
    ['LIVE', null],
  ])('withdraws the points when FINISHED becomes %s', async (status, expectedPoints) => {
    await seedPrediction();
    await publishMatch(buildResult(2, 1));

    await publishMatch({ ...buildResult(2, 1), status });

    expect(await readPrediction()).toMatchObject({ points: expectedPoints });
    expect(await readMembership()).toEqual(
      expect.objectContaining({ ...NO_HIT, pointsByMatch: {} }),
    );
  });

  it('ignores a write that leaves the result unchanged', async () => {
    await seedPrediction();
    await writeMatch(buildResult(2, 1));

    await publishMatch({ ...buildResult(2, 1), city: 'Dallas' });

    expect(await readPrediction()).not.toHaveProperty('points');
  });
});

describe('delivery', () => {
  it('counts an event once when it is delivered twice, concurrently', async () => {
    await seedPrediction();
    const event = await writeMatch(buildResult(2, 1));

    await Promise.all([onMatchFinished.run(event), onMatchFinished.run(event)]);

    expect(await readMembership()).toMatchObject(EXACT_HIT);
  });

  it('keeps the corrected points when the earlier event arrives last', async () => {
    await seedPrediction();
    const earlierEvent = await writeMatch(buildResult(2, 2));
    await publishMatch(buildResult(2, 1));

    await onMatchFinished.run(earlierEvent);

    expect(await readMembership()).toMatchObject(EXACT_HIT);
  });

  it('counts two matches that finish in one refresh in every membership', async () => {
    await seedPredictions(
      ['user-1', 'user-2', 'user-3'].flatMap((userId) => [{ userId }, { userId, matchId: 'M002' }]),
    );
    const events = await Promise.all([
      writeMatch({ id: 'M001', ...buildResult(2, 1) }),
      writeMatch({ id: 'M002', ...buildResult(1, 0) }),
    ]);

    await Promise.all(events.map((event) => onMatchFinished.run(event)));

    const memberships = await getFirestore().collection('memberships').get();
    expect(memberships.docs.map((membership) => membership.get('points'))).toEqual([4, 4, 4]);
  });
});
