import { getAuth } from 'firebase-admin/auth';

import { createAccountBackend } from '../../support/accountBackend';
import { invokeCallable } from '../../support/invokeCallable';
import { listDocumentIds, readAllDocuments, readFields, seedUser } from '../../support/seed';

const { functions } = createAccountBackend();

function ensureProfile(request = { language: 'en' }) {
  return invokeCallable(functions.ensureProfile, request, { userId: 'user-1' });
}

beforeEach(() =>
  getAuth().createUser({ uid: 'user-1', email: 'ana.silva@example.com', displayName: 'Ana Silva' }),
);

it('creates a free profile with the preferences of the device', async () => {
  await ensureProfile({ language: 'pt', theme: 'dark', timeZone: 'America/Sao_Paulo' });

  expect(await readFields('users/user-1')).toMatchObject({
    language: 'pt',
    theme: 'dark',
    timeZone: 'America/Sao_Paulo',
    isPremium: false,
    premiumUntil: null,
    poolIds: ['global'],
  });
});

it('adds a new user to the global pool with 0 points', async () => {
  await ensureProfile();

  expect(await readFields('memberships/global_user-1')).toMatchObject({ points: 0 });
});

it.each([
  ['en', /^Fan \d{4}$/],
  ['pt', /^Fã \d{4}$/],
  ['es', /^Hincha \d{4}$/],
])('generates a neutral name in %s', async (language, expectedPattern) => {
  await ensureProfile({ language });

  expect((await readFields('users/user-1')).displayName).toMatch(expectedPattern);
});

it('leaves an existing profile unchanged', async () => {
  await seedUser({ displayName: 'Alex', language: 'es' });

  await ensureProfile({ language: 'pt' });

  expect(await readFields('users/user-1')).toMatchObject({ displayName: 'Alex', language: 'es' });
});

it('creates one profile for concurrent calls', async () => {
  await Promise.all([ensureProfile(), ensureProfile()]);

  expect(await listDocumentIds('users')).toEqual(['user-1']);
});

it.each([
  ['deleted', () => getAuth().deleteUser('user-1')],
  ['disabled', () => getAuth().updateUser('user-1', { disabled: true })],
])('rejects the token of a %s Auth user', async (_state, changeAuthUser) => {
  await changeAuthUser();

  await expect(ensureProfile()).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } });
  expect(await readAllDocuments()).toEqual({});
});
