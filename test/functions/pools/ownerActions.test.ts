import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { seedPool, seedPredictions } from '../../support/poolDocuments';
import { deleteDocument, listDocumentIds, readAllDocuments, readFields } from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

function invokeAsOwner(functionName, fields) {
  const request = { poolId: 'pool-1', ...fields };
  return invokeCallable(functions[functionName], request, { userId: 'owner' });
}

function joinPool(code) {
  return invokeCallable(functions.joinPool, { code }, { userId: 'user-1' });
}

beforeEach(() =>
  Promise.all([
    seedPool({ memberIds: ['owner', 'user-1', 'user-2'] }),
    seedPredictions([{ poolId: 'pool-1' }, { poolId: 'global' }]),
  ]),
);

describe.each([
  ['removeMember', { userId: 'user-1' }],
  ['regenerateInviteCode', {}],
  ['deletePool', {}],
])('authorization of %s', (functionName, fields) => {
  it('rejects a member who is not the owner, without a write', async () => {
    const expectedDocuments = await readAllDocuments();
    const data = { poolId: 'pool-1', ...fields };

    const request = invokeCallable(functions[functionName], data, { userId: 'user-2' });

    await expect(request).rejects.toMatchObject({ details: { code: 'PERMISSION_DENIED' } });
    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  it.each([
    ['global', 'PERMISSION_DENIED'],
    ['unknown-pool', 'POOL_NOT_FOUND'],
  ])('rejects poolId %s with %s', async (poolId, code) => {
    const request = invokeAsOwner(functionName, { ...fields, poolId });

    await expect(request).rejects.toMatchObject({ details: { code } });
  });
});

describe('removeMember', () => {
  it('removes the member from the pool', async () => {
    await invokeAsOwner('removeMember', { userId: 'user-1' });

    expect(await listDocumentIds('memberships')).toEqual(['pool-1_owner', 'pool-1_user-2']);
    expect(await readFields('pools/pool-1')).toMatchObject({ memberCount: 2 });
    expect(await readFields('users/user-1')).toMatchObject({ poolIds: ['global'] });
  });

  it('deletes the predictions of the member in that pool', async () => {
    await invokeAsOwner('removeMember', { userId: 'user-1' });

    expect(await listDocumentIds('predictions')).toEqual(['global_M001_user-1']);
  });

  it('prevents a rejoin with the same code', async () => {
    await invokeAsOwner('removeMember', { userId: 'user-1' });

    await expect(joinPool('K7PX2M')).rejects.toMatchObject({
      details: { code: 'REMOVED_FROM_POOL' },
    });
  });

  it('writes nothing for a user who is not a member', async () => {
    const expectedDocuments = await readAllDocuments();

    await invokeAsOwner('removeMember', { userId: 'non-member' });

    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  it('rejects the owner as userId', async () => {
    await expect(invokeAsOwner('removeMember', { userId: 'owner' })).rejects.toMatchObject({
      details: { code: 'INVALID_REQUEST' },
    });
  });
});

describe('regenerateInviteCode', () => {
  it('stores the returned code in the pool', async () => {
    const { inviteCode } = await invokeAsOwner('regenerateInviteCode');

    expect(await readFields('pools/pool-1')).toMatchObject({ inviteCode });
  });

  it('invalidates the previous code', async () => {
    await invokeAsOwner('regenerateInviteCode');

    await expect(joinPool('K7PX2M')).rejects.toMatchObject({
      details: { code: 'INVITE_CODE_NOT_FOUND' },
    });
  });

  it('returns a code with which a removed member can rejoin', async () => {
    await invokeAsOwner('removeMember', { userId: 'user-1' });

    const { inviteCode } = await invokeAsOwner('regenerateInviteCode');

    await expect(joinPool(inviteCode)).resolves.toEqual({ poolId: 'pool-1' });
  });
});

describe('deletePool', () => {
  it('deletes every document of the pool', async () => {
    await invokeAsOwner('deletePool');

    expect(Object.keys(await readAllDocuments())).toEqual([
      'predictions/global_M001_user-1',
      'users/owner',
      'users/user-1',
      'users/user-2',
    ]);
  });

  it('removes the pool from the profile of a member', async () => {
    await invokeAsOwner('deletePool');

    expect(await readFields('users/user-2')).toMatchObject({ poolIds: ['global'] });
  });

  it('deletes more predictions than one batch holds', async () => {
    await seedPredictions(Array.from({ length: 501 }, (_, index) => ({ matchId: `M${index}` })));

    await invokeAsOwner('deletePool');

    expect(await listDocumentIds('predictions')).toEqual(['global_M001_user-1']);
  });

  it('does not recreate a deleted profile', async () => {
    await deleteDocument('users/user-1');

    await invokeAsOwner('deletePool');

    expect(await listDocumentIds('users')).toEqual(['owner', 'user-2']);
  });
});
