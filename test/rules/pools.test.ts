import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { seedMembers, seedPool } from '../support/poolDocuments';
import { registerRulesEnvironment } from '../support/rulesEnvironment';
import { deleteDocument } from '../support/seed';

const getClient = registerRulesEnvironment();

const nonMembers = [
  ['a non-member', 'non-member'],
  ['a guest', null],
];

beforeEach(() =>
  Promise.all([
    seedPool({ memberIds: ['owner', 'member'] }),
    seedMembers('global', ['non-member']),
  ]),
);

function getPoolReference(callerId) {
  return getClient(callerId).doc('pools/pool-1');
}

it('allows a get by a member', async () => {
  await assertSucceeds(getPoolReference('member').get());
});

it.each(nonMembers)('denies a get by %s', async (_caller, callerId) => {
  await assertFails(getPoolReference(callerId).get());
});

it('denies a list by inviteCode', async () => {
  const pools = getClient('non-member').collection('pools');

  await assertFails(pools.where('inviteCode', '==', 'K7PX2M').get());
});

it.each(['Pub', 'x'.repeat(40)])('allows the owner to set name to %s', async (name) => {
  await assertSucceeds(getPoolReference('owner').update({ name }));
});

it('denies a rename by a member', async () => {
  await assertFails(getPoolReference('member').update({ name: 'Office' }));
});

it('denies a rename by a deleted owner', async () => {
  await deleteDocument('users/owner');

  await assertFails(getPoolReference('owner').update({ name: 'Office' }));
});

it.each([
  { name: 'FC' },
  { name: 'x'.repeat(41) },
  { name: '    ' },
  { ownerId: 'member' },
  { inviteCode: 'AAAAAA' },
  { memberCount: 0 },
  { isGlobal: true },
])('denies the owner the update %j', async (fields) => {
  await assertFails(getPoolReference('owner').update(fields));
});

it('denies a member who sets ownerId to their own id', async () => {
  await assertFails(getPoolReference('member').update({ ownerId: 'member' }));
});

it('denies a create', async () => {
  const pool = { name: 'Office', ownerId: 'owner' };

  await assertFails(getClient('owner').doc('pools/pool-2').set(pool));
});

it('denies a delete by the owner', async () => {
  await assertFails(getPoolReference('owner').delete());
});
