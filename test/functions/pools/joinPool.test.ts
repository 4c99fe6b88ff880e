import { countBy } from 'es-toolkit';

import { MINUTE_MS } from '../../../domain/time';
import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { buildPoolIds, buildUserIds, seedPool, seedPrediction } from '../../support/poolDocuments';
import {
  listDocumentIds,
  readAllDocuments,
  readFields,
  seedMatch,
  seedUser,
} from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

function joinPool(code = 'K7PX2M', userId = 'caller') {
  return invokeCallable(functions.joinPool, { code }, { userId });
}

/** The number of requests by error code, with successes under `JOINED`. */
async function countOutcomes(requests) {
  const outcomes = await Promise.allSettled(requests);
  return countBy(outcomes, ({ reason }) => (reason ? reason.details?.code : 'JOINED'));
}

async function submitUnknownCodes(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(joinPool('AAAAAA')).rejects.toMatchObject({
      details: { code: 'INVITE_CODE_NOT_FOUND' },
    });
  }
}

beforeEach(() => Promise.all([seedPool({ memberIds: ['owner'] }), seedUser({ id: 'caller' })]));

describe('invite code', () => {
  it.each([
    'k7px2m',
    ' k7p-x2m ',
    'Join Sunday League on Noventa with code K7PX2M: https://noventa.example/join/K7PX2M',
  ])('joins with %j', async (code) => {
    await expect(joinPool(code)).resolves.toEqual({ poolId: 'pool-1' });
  });

  it.each(['AAAAAA', 'K7PX2', 'K7PX20', '../pools'])('does not find %j', async (code) => {
    await expect(joinPool(code)).rejects.toMatchObject({
      details: { code: 'INVITE_CODE_NOT_FOUND' },
    });
  });
});

describe('membership', () => {
  it('starts with 0 points', async () => {
    await joinPool();

    expect(await readFields('memberships/pool-1_caller')).toMatchObject({
      displayName: 'Alex',
      points: 0,
      exactHits: 0,
      outcomeHits: 0,
    });
  });

  it('is listed in the profile', async () => {
    await joinPool();

    expect(await readFields('users/caller')).toMatchObject({ poolIds: ['global', 'pool-1'] });
  });

  it('is unchanged by a second join', async () => {
    await joinPool();
    const expectedDocuments = await readAllDocuments();

    await joinPool();

    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  it('is counted once for two concurrent joins', async () => {
    await Promise.all([joinPool(), joinPool()]);

    expect(await readFields('pools/pool-1')).toMatchObject({ memberCount: 2 });
  });
});

describe('global predictions', () => {
  beforeEach(() => seedPrediction({ poolId: 'global', userId: 'caller' }));

  it('copies one for an open match, with its updatedAt', async () => {
    await seedMatch();

    await joinPool();

    expect(await readFields('predictions/pool-1_M001_caller')).toEqual({
      ...(await readFields('predictions/global_M001_caller')),
      poolId: 'pool-1',
    });
  });

  it('copies none for a locked match', async () => {
    await seedMatch({ kickoffUtc: Date.now() - MINUTE_MS });

    await joinPool();

    expect(await listDocumentIds('predictions')).toEqual(['global_M001_caller']);
  });
});

describe('limits', () => {
  it('rejects the 51st member', async () => {
    await seedPool({ memberIds: ['owner', ...buildUserIds(49)] });

    await expect(joinPool()).rejects.toMatchObject({ details: { code: 'POOL_FULL' } });
  });

  it('accepts a repeated join of a full pool', async () => {
    await seedPool({ memberIds: ['owner', 'caller', ...buildUserIds(48)] });

    await expect(joinPool()).resolves.toEqual({ poolId: 'pool-1' });
  });

  it('leaves exactly 50 members after 60 concurrent joins', async () => {
    const userIds = buildUserIds(60);
    await Promise.all(userIds.map((id) => seedUser({ id })));

    const outcomeCounts = await countOutcomes(userIds.map((id) => joinPool('K7PX2M', id)));

    expect(outcomeCounts).toEqual({ JOINED: 49, POOL_FULL: 11 });
    expect(await listDocumentIds('memberships')).toHaveLength(50);
    expect(await readFields('pools/pool-1')).toMatchObject({ memberCount: 50 });
  });

  it('rejects a caller who is in 20 private pools', async () => {
    await seedUser({ id: 'caller', poolIds: buildPoolIds(20) });

    await expect(joinPool()).rejects.toMatchObject({ details: { code: 'POOL_LIMIT_REACHED' } });
  });

  it('accepts one of two concurrent joins by a caller in 19 pools', async () => {
    await seedPool({ id: 'pool-2', inviteCode: 'R4WN8T', memberIds: ['owner'] });
    await seedUser({ id: 'caller', poolIds: buildPoolIds(19) });

    const outcomeCounts = await countOutcomes([joinPool('K7PX2M'), joinPool('R4WN8T')]);

    expect(outcomeCounts).toEqual({ JOINED: 1, POOL_LIMIT_REACHED: 1 });
  });
});

describe('rate limit', () => {
  it('rejects even a valid code after 10 unknown codes', async () => {
    await submitUnknownCodes(10);

    await expect(joinPool()).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } });
  });

  it('does not count a valid code', async () => {
    await submitUnknownCodes(9);
    await joinPool();

    await expect(joinPool()).resolves.toEqual({ poolId: 'pool-1' });
  });

  it('applies per account', async () => {
    await seedUser({ id: 'user-2' });
    await submitUnknownCodes(10);

    await expect(joinPool('K7PX2M', 'user-2')).resolves.toEqual({ poolId: 'pool-1' });
  });
});
