import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';

import { displayNameSchema } from '../../domain/accounts/user';
import { buildUser } from '../support/builders';
import { registerRulesEnvironment } from '../support/rulesEnvironment';
import { deleteDocument, seedUser } from '../support/seed';

const getClient = registerRulesEnvironment();
const { notificationTypes } = buildUser();

function getProfileReference(callerId) {
  return getClient(callerId).doc('users/user-1');
}

beforeEach(() => seedUser());

describe('read', () => {
  it('allows the owner', async () => {
    await assertSucceeds(getProfileReference('user-1').get());
  });

  it('allows a user to get their missing profile', async () => {
    await assertSucceeds(getClient('user-2').doc('users/user-2').get());
  });

  it.each([
    ['another user', 'user-2'],
    ['a guest', null],
  ])('denies %s', async (_caller, callerId) => {
    await assertFails(getProfileReference(callerId).get());
  });

  it('denies a list', async () => {
    await assertFails(getClient('user-1').collection('users').get());
  });
});

describe('update', () => {
  it.each([
    { language: 'pt' },
    { theme: 'dark' },
    { timeZone: 'America/Argentina/Buenos_Aires' },
    { notificationsOn: false },
    { notificationTypes: { ...notificationTypes, reminder: false } },
    { 'notificationTypes.goal': false },
  ])('allows the owner to set %j', async (fields) => {
    await assertSucceeds(getProfileReference('user-1').update(fields));
  });

  it.each(['Al', 'x'.repeat(24), '🏆'.repeat(24), '李明', 'Ana 👩‍👧', ' João\u200b  Félix '])(
    'allows the output of displayNameSchema for %j',
    async (input) => {
      const displayName = displayNameSchema.parse(input);

      await assertSucceeds(getProfileReference('user-1').update({ displayName }));
    },
  );

  it.each([
    { isPremium: true },
    { premiumUntil: new Date('2099-01-01') },
    { poolIds: ['global', 'pool-1'] },
    { pushToken: 'token-1' },
    { pushPlatform: 'ios' },
    { createdAt: new Date(0) },
    { id: 'user-2' },
    { role: 'admin' },
  ])('denies the server-written or unknown field %j', async (fields) => {
    await assertFails(getProfileReference('user-1').update(fields));
  });

  it.each([
    ['a 1-character displayName', { displayName: 'A' }],
    ['a 25-character displayName', { displayName: 'x'.repeat(25) }],
    ['a displayName of one emoji', { displayName: '🏆' }],
    ['a blank displayName', { displayName: '   ' }],
    ['a line break in displayName', { displayName: 'Al\nex' }],
    ['a bidirectional override in displayName', { displayName: 'Al\u202eex' }],
    ['a numeric displayName', { displayName: 42 }],
    ['the removal of displayName', { displayName: deleteField() }],
    ['an unknown language', { language: 'fr' }],
    ['an unknown theme', { theme: 'sepia' }],
    ['a 65-character timeZone', { timeZone: 'x'.repeat(65) }],
    ['a string notificationsOn', { notificationsOn: 'yes' }],
    ['an unknown notification type', { 'notificationTypes.offside': true }],
    ['a missing notification type', { notificationTypes: { goal: true } }],
    ['a numeric notification switch', { 'notificationTypes.goal': 1 }],
  ])('denies %s', async (_description, fields) => {
    await assertFails(getProfileReference('user-1').update(fields));
  });

  it('denies another user', async () => {
    await seedUser({ id: 'user-2' });

    await assertFails(getProfileReference('user-2').update({ theme: 'dark' }));
  });
});

it('denies a deleted user the creation of their profile', async () => {
  await deleteDocument('users/user-1');

  await assertFails(getProfileReference('user-1').set(buildUser()));
});

it('denies a delete by the owner', async () => {
  await assertFails(getProfileReference('user-1').delete());
});
