import crypto from 'node:crypto';

import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { buildPoolIds, seedPrediction } from '../../support/poolDocuments';
import { listDocumentIds, readFields, seedDocument, seedMatch, seedUser } from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

function createPool(name = 'Office') {
  return invokeCallable(functions.createPool, { name }, { userId: 'user-1' });
}

beforeEach(() => seedUser());
afterEach(() => jest.restoreAllMocks());

it('stores a private pool that the caller owns', async () => {
  const { poolId, inviteCode } = await createPool('  Sunday   League ');

  expect(await readFields(`pools/${poolId}`)).toMatchObject({
    name: 'Sunday League',
    ownerId: 'user-1',
    inviteCode,
    isGlobal: false,
    memberCount: 1,
  });
});

it('makes the caller a member', async () => {
  const { poolId } = await createPool();

  expect(await readFields(`memberships/${poolId}_user-1`)).toMatchObject({ points: 0 });
  expect(await readFields('users/user-1')).toMatchObject({ poolIds: ['global', poolId] });
});

it('returns a 6-character code without 0, O, 1 or I', async () => {
  const { inviteCode } = await createPool();

  expect(inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

it('returns a code that joins the pool', async () => {
  await seedUser({ id: 'user-2' });
  const { poolId, inviteCode } = await createPool();

  const request = invokeCallable(functions.joinPool, { code: inviteCode }, { userId: 'user-2' });

  await expect(request).resolves.toEqual({ poolId });
});

it('generates another code when the first is in use', async () => {
  await seedDocument('inviteCodes/AAAAAA', { poolId: 'pool-1', removedUserIds: [] });
  const alphabetIndexes = [0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1];
  jest.spyOn(crypto, 'randomInt').mockImplementation(() => alphabetIndexes.shift());

  const { inviteCode } = await createPool();

  expect(inviteCode).toBe('BBBBBB');
});

it('copies an open global prediction into the pool', async () => {
  await Promise.all([seedMatch(), seedPrediction({ poolId: 'global' })]);

  const { poolId } = await createPool();

  expect(await readFields(`predictions/${poolId}_M001_user-1`)).toMatchObject({ home: 2, away: 1 });
});

it('rejects a caller who is in 20 private pools', async () => {
  await seedUser({ poolIds: buildPoolIds(20) });

  await expect(createPool()).rejects.toMatchObject({ details: { code: 'POOL_LIMIT_REACHED' } });
});

it('creates one pool from three concurrent requests of a caller in 19 pools', async () => {
  await seedUser({ poolIds: buildPoolIds(19) });

  await Promise.allSettled([createPool(), createPool(), createPool()]);

  expect(await listDocumentIds('pools')).toHaveLength(1);
});
