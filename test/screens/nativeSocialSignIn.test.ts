import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createNativeSocialSignIn } from '../../lib/device/nativeSocialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce-1',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const WEB_CLIENT = { googleWebClientId: 'web-client' };
const BOTH_CLIENTS = { ...WEB_CLIENT, googleIosClientId: 'ios-client' };
const socialSignIn = createNativeSocialSignIn(BOTH_CLIENTS);

function rejectAppleRequest(code) {
  signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

it.each([
  [{ googleWebClientId: '' }, { ios: ['apple'], android: [] }],
  [WEB_CLIENT, { ios: ['apple'], android: ['google'] }],
  [BOTH_CLIENTS, { ios: ['google', 'apple'], android: ['google'] }],
])('lists the providers that %j configures', (settings, expectedProviders) => {
  expect(createNativeSocialSignIn(settings).providers).toEqual(expectedProviders[Platform.OS]);
});

it.each([
  [
    { type: 'success', data: { idToken: 'token-1' } },
    { provider: 'google', idToken: 'token-1' },
  ],
  [{ type: 'cancelled', data: null }, null],
])('maps the Google response %j to %j', async (response, expectedCredential) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  expect(await socialSignIn.requestCredential('google')).toEqual(expectedCredential);
});

it('returns the raw nonce whose SHA-256 it gave to Apple', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token-1', authorizationCode: 'code-1' });

  const credential = await socialSignIn.requestCredential('apple');

  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(nonce-1)');
  expect(credential).toMatchObject({ idToken: 'token-1', rawNonce: 'nonce-1' });
});

it('resolves to null when the user cancels Apple’s dialog', async () => {
  rejectAppleRequest('ERR_REQUEST_CANCELED');

  expect(await socialSignIn.requestCredential('apple')).toBeNull();
});

it('rejects when Apple’s dialog fails', async () => {
  rejectAppleRequest('ERR_REQUEST_FAILED');

  await expect(socialSignIn.requestCredential('apple')).rejects.toThrow('ERR_REQUEST_FAILED');
});
