import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { seedPool } from '../../support/poolDocuments';
import { deleteDocument, readAllDocuments } from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

const OVERSIZED_ID = 'x'.repeat(201);

const validRequests = [
  ['createPool', { name: 'Office' }],
  ['joinPool', { code: 'AAAAAA' }],
  ['leavePool', { poolId: 'pool-1' }],
  ['removeMember', { poolId: 'pool-1', userId: 'user-2' }],
  ['regenerateInviteCode', { poolId: 'pool-1' }],
  ['deletePool', { poolId: 'pool-1' }],
  ['getGlobalRank', null],
];

beforeEach(() => seedPool({ memberIds: ['user-1', 'user-2'] }));

it.each([
  ['createPool', 'a missing name', {}],
  ['createPool', 'a mistyped name', { name: 123 }],
  ['createPool', 'an oversized name', { name: 'x'.repeat(41) }],
  ['createPool', 'a 2-character name after trimming', { name: ' FC ' }],
  ['createPool', 'an unknown field', { name: 'Office', isGlobal: true }],
  ['joinPool', 'a missing code', null],
  ['joinPool', 'a mistyped code', { code: ['K7PX2M'] }],
  ['joinPool', 'an oversized code', { code: 'x'.repeat(1001) }],
  ...['leavePool', 'regenerateInviteCode', 'deletePool'].flatMap((functionName) => [
    [functionName, 'a missing poolId', {}],
    [functionName, 'a mistyped poolId', { poolId: 1 }],
    [functionName, 'an oversized poolId', { poolId: OVERSIZED_ID }],
    [functionName, 'a path as poolId', { poolId: 'pool-1/members/user-2' }],
  ]),
  ['removeMember', 'a missing userId', { poolId: 'pool-1' }],
  ['removeMember', 'a mistyped userId', { poolId: 'pool-1', userId: true }],
  ['removeMember', 'an oversized userId', { poolId: 'pool-1', userId: OVERSIZED_ID }],
  ['getGlobalRank', 'a mistyped request', 'user-2'],
  ['getGlobalRank', 'an unknown field', { userId: OVERSIZED_ID }],
])('%s rejects %s without a write', async (functionName, _description, data) => {
  const expectedDocuments = await readAllDocuments();

  const request = invokeCallable(functions[functionName], data, { userId: 'user-1' });

  await expect(request).rejects.toMatchObject({ details: { code: 'INVALID_REQUEST' } });
  expect(await readAllDocuments()).toEqual(expectedDocuments);
});

it.each(validRequests)('%s rejects a guest', async (functionName, data) => {
  await expect(invokeCallable(functions[functionName], data)).rejects.toMatchObject({
    details: { code: 'UNAUTHENTICATED' },
  });
});

it.each(validRequests)(
  '%s rejects the token of a deleted user without a write',
  async (functionName, data) => {
    await deleteDocument('users/user-1');
    const expectedDocuments = await readAllDocuments();

    const request = invokeCallable(functions[functionName], data, { userId: 'user-1' });

    await expect(request).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } });
    expect(await readAllDocuments()).toEqual(expectedDocuments);
  },
);
