import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { seedMembers, seedPool } from '../support/poolDocuments';
import { registerRulesEnvironment } from '../support/rulesEnvironment';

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

function queryMemberships(callerId, field, value) {
  return getClient(callerId).collection('memberships').where(field, '==', value);
}

it('allows a member to get another member', async () => {
  await assertSucceeds(getClient('member').doc('memberships/pool-1_owner').get());
});

it('allows a user to get their missing membership', async () => {
  await assertSucceeds(getClient('non-member').doc('memberships/pool-1_non-member').get());
});

it.each(nonMembers)('denies a get by %s', async (_caller, callerId) => {
  await assertFails(getClient(callerId).doc('memberships/pool-1_owner').get());
});

it.each(['pool-1', 'global'])('allows a member to list 100 members of %s', async (poolId) => {
  await assertSucceeds(queryMemberships('member', 'poolId', poolId).limit(100).get());
});

it('denies a list with a limit of 101', async () => {
  await assertFails(queryMemberships('member', 'poolId', 'global').limit(101).get());
});

it('denies a list by poolId without a limit', async () => {
  await assertFails(queryMemberships('member', 'poolId', 'global').get());
});

it.each(nonMembers)('denies a list by %s', async (_caller, callerId) => {
  await assertFails(queryMemberships(callerId, 'poolId', 'pool-1').limit(50).get());
});

it('allows a user to list their memberships', async () => {
  await assertSucceeds(queryMemberships('member', 'userId', 'member').get());
});

it('denies a list of the memberships of another user', async () => {
  await assertFails(queryMemberships('member', 'userId', 'owner').limit(50).get());
});

it('denies a create', async () => {
  const reference = getClient('non-member').doc('memberships/pool-1_non-member');

  await assertFails(reference.set({ poolId: 'pool-1', userId: 'non-member', points: 0 }));
});

it('denies a member an update of their points', async () => {
  await assertFails(getClient('member').doc('memberships/pool-1_member').update({ points: 99 }));
});

it.each(['member', 'owner'])('denies a delete by the %s', async (callerId) => {
  await assertFails(getClient(callerId).doc('memberships/pool-1_member').delete());
});
