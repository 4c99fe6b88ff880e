import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { seedPool, seedPredictions } from '../../support/poolDocuments';
import { retryClosedTransaction } from '../../support/retryClosedTransaction';
import { listDocumentIds, readAllDocuments, readFields } from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

function leavePool(userId, poolId = 'pool-1') {
  return invokeCallable(functions.leavePool, { poolId }, { userId });
}

beforeEach(() => seedPool({ memberIds: ['owner', 'user-2', 'user-1'] }));

it('removes the caller from the pool', async () => {
  await leavePool('user-1');

  expect(await listDocumentIds('memberships')).toEqual(['pool-1_owner', 'pool-1_user-2']);
  expect(await readFields('pools/pool-1')).toMatchObject({ ownerId: 'owner', memberCount: 2 });
  expect(await readFields('users/user-1')).toMatchObject({ poolIds: ['global'] });
});

it('deletes only the predictions of the caller in that pool', async () => {
  await seedPredictions([{ poolId: 'pool-1' }, { poolId: 'global' }, { userId: 'user-2' }]);

  await leavePool('user-1');

  expect(await listDocumentIds('predictions')).toEqual([
    'global_M001_user-1',
    'pool-1_M001_user-2',
  ]);
});

it('passes the pool of a leaving owner to the earliest member', async () => {
  await leavePool('owner');

  expect(await readFields('pools/pool-1')).toMatchObject({ ownerId: 'user-2' });
});

it('passes the pool to the remaining member when two leave concurrently', async () => {
  await Promise.all([
    retryClosedTransaction(() => leavePool('owner')),
    retryClosedTransaction(() => leavePool('user-2')),
  ]);

  expect(await readFields('pools/pool-1')).toMatchObject({ ownerId: 'user-1', memberCount: 1 });
});

it('deletes a pool that its last member leaves', async () => {
  await seedPool({ id: 'pool-2', inviteCode: 'R4WN8T', memberIds: ['owner'] });

  await leavePool('owner', 'pool-2');

  expect(await listDocumentIds('pools')).toEqual(['pool-1']);
  expect(await listDocumentIds('inviteCodes')).toEqual(['K7PX2M']);
});

it('writes nothing for a repeated request', async () => {
  await leavePool('user-1');
  const expectedDocuments = await readAllDocuments();

  await leavePool('user-1');

  expect(await readAllDocuments()).toEqual(expectedDocuments);
});

it('lets a member who left rejoin with the same code', async () => {
  await leavePool('user-1');

  const request = invokeCallable(functions.joinPool, { code: 'K7PX2M' }, { userId: 'user-1' });

  await expect(request).resolves.toEqual({ poolId: 'pool-1' });
});

it('rejects the global pool', async () => {
  await expect(leavePool('user-1', 'global')).rejects.toMatchObject({
    details: { code: 'PERMISSION_DENIED' },
  });
});
