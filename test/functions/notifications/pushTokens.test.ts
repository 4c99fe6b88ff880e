import { invokeCallable } from '../../support/invokeCallable';
import { createNotificationBackend } from '../../support/notificationBackend';
import { seedPushUser } from '../../support/notificationFixtures';
import { readAllDocuments, readFields, seedUser } from '../../support/seed';

const { functions } = createNotificationBackend();
const TOKEN = { platform: 'ios', value: 'token-ana' };

describe('registerPushToken', () => {
  it('stores the token on the profile', async () => {
    await seedUser({ id: 'ana' });

    await invokeCallable(functions.registerPushToken, TOKEN, { userId: 'ana' });

    expect(await readFields('users/ana')).toMatchObject({
      pushToken: 'token-ana',
      pushPlatform: 'ios',
    });
  });

  it('removes the token from its previous account', async () => {
    await Promise.all([seedPushUser('ana'), seedUser({ id: 'ben' })]);

    await invokeCallable(functions.registerPushToken, TOKEN, { userId: 'ben' });

    expect(await readFields('users/ana')).toMatchObject({ pushToken: null, pushPlatform: null });
  });

  it.each([
    ['a guest', undefined],
    ['a deleted user', 'ana'],
  ])('rejects %s without a write', async (_caller, userId) => {
    const result = invokeCallable(functions.registerPushToken, TOKEN, { userId });

    await expect(result).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } });
    expect(await readAllDocuments()).toEqual({});
  });
});

describe('unregisterPushToken', () => {
  it('removes the token for a device that has already signed out', async () => {
    await seedPushUser('ana');

    await invokeCallable(functions.unregisterPushToken, TOKEN);

    expect((await readFields('users/ana')).pushToken).toBeNull();
  });

  it('keeps the token of another device of the same account', async () => {
    await seedPushUser('ana', { pushToken: 'other-device' });

    await invokeCallable(functions.unregisterPushToken, TOKEN, { userId: 'ana' });

    expect((await readFields('users/ana')).pushToken).toBe('other-device');
  });
});

describe.each(['registerPushToken', 'unregisterPushToken'])('%s input', (functionName) => {
  it.each([
    ['missing', null],
    ['mistyped', { platform: 'ios', value: null }],
    ['oversized', { platform: 'ios', value: 'a'.repeat(1025) }],
    ['not one path segment', { platform: 'ios', value: 'a/b' }],
    ['for an unknown platform', { platform: 'web', value: 'token-ana' }],
  ])('is rejected without a write when %s', async (_problem, request) => {
    await seedPushUser('ana');
    const documentsBefore = await readAllDocuments();

    const result = invokeCallable(functions[functionName], request, { userId: 'ana' });

    await expect(result).rejects.toMatchObject({ details: { code: 'INVALID_REQUEST' } });
    expect(await readAllDocuments()).toEqual(documentsBefore);
  });
});
