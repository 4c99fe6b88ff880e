import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';

import { registerRulesEnvironment } from '../support/rulesEnvironment';
import { deleteDocument, seedDocument, seedUser } from '../support/seed';

const TEAM_PATH = 'follows/user-1_BRA';
const PLAYER_PATH = 'follows/user-1_BRA-07';
const teamFollow = {
  userId: 'user-1',
  targetType: 'TEAM',
  targetId: 'BRA',
  teamId: 'BRA',
  notify: true,
};
const playerFollow = { ...teamFollow, targetType: 'PLAYER', targetId: 'BRA-07' };

const getClient = registerRulesEnvironment();

const readOperations = [
  ['get', (client) => client.doc(PLAYER_PATH).get()],
  ['get of a missing follow', (client) => client.doc(TEAM_PATH).get()],
  ['list', (client) => client.collection('follows').where('userId', '==', 'user-1').get()],
];
const writeOperations = [
  ['create', (client) => client.doc(TEAM_PATH).set(teamFollow)],
  ['repeated set', (client) => client.doc(PLAYER_PATH).set(playerFollow)],
  ['update of notify', (client) => client.doc(PLAYER_PATH).update({ notify: false })],
  ['delete', (client) => client.doc(PLAYER_PATH).delete()],
];

beforeEach(() =>
  Promise.all([
    seedUser(),
    seedUser({ id: 'user-2' }),
    seedDocument('players/BRA-07', { teamId: 'BRA' }),
    seedDocument(PLAYER_PATH, playerFollow),
  ]),
);

describe.each([...readOperations, ...writeOperations])('%s', (_operation, runOperation) => {
  it('allows the owner', async () => {
    await assertSucceeds(runOperation(getClient('user-1')));
  });

  it('denies another user', async () => {
    await assertFails(runOperation(getClient('user-2')));
  });

  it('denies a guest', async () => {
    await assertFails(runOperation(getClient(null)));
  });
});

it.each(writeOperations)('denies a deleted user the %s', async (_operation, runOperation) => {
  await deleteDocument('users/user-1');

  await assertFails(runOperation(getClient('user-1')));
});

it('denies a list of the followers of a team', async () => {
  await assertFails(getClient('user-1').collection('follows').where('teamId', '==', 'BRA').get());
});

it.each([
  ['the userId of another user', { ...teamFollow, userId: 'user-2' }],
  ['a targetId that differs from the id', { ...teamFollow, targetId: 'ARG', teamId: 'ARG' }],
  ['a teamId that differs from a TEAM target', { ...teamFollow, teamId: 'ARG' }],
  ['an unknown targetType', { ...teamFollow, targetType: 'COACH' }],
  ['a string notify', { ...teamFollow, notify: 'yes' }],
  ['a missing field', omit(teamFollow, ['notify'])],
  ['an unknown field', { ...teamFollow, note: 'text' }],
])('denies a create with %s', async (_description, follow) => {
  await assertFails(getClient('user-1').doc(TEAM_PATH).set(follow));
});

it.each([
  ['an unknown player', { ...playerFollow, targetId: 'BRA-99' }],
  ['a malformed team id', { ...teamFollow, targetId: 'BRAZIL', teamId: 'BRAZIL' }],
])('denies a follow of %s', async (_description, follow) => {
  await assertFails(getClient('user-1').doc(`follows/user-1_${follow.targetId}`).set(follow));
});

it('denies an update of teamId', async () => {
  await assertFails(getClient('user-1').doc(PLAYER_PATH).update({ teamId: 'ARG' }));
});
