import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { authenticateWithCredential } from '../../lib/api/auth';
import { pressButton } from './buttons';
import { seedUser } from './seed';
import { createTestClient } from './testClient';

/** `client` is signed in as the seeded `user`, and `socialSignIn` returns that user's credential. */
export async function seedSocialUser(overrides = {}, provider = 'google') {
  const idToken = JSON.stringify({ sub: randomUUID() });
  const credential = { provider, idToken, authorizationCode: 'code-1' };
  const client = await createTestClient();
  const id = await authenticateWithCredential(client, credential);
  const requestCredential = jest.fn(async () => credential);
  const user = await seedUser({ id, ...overrides });
  return { user, client, socialSignIn: { providers: [provider], requestCredential } };
}

/** Signs in as the free test login, from Onboarding or Sign In. It needs the Functions emulator. */
export async function selectTestLogin() {
  await pressButton(/Google/);
  await pressButton('Alex, Free plan');
}

export async function submitEmailAddress(email) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send link');
}

/** Everything that the app has persisted, as one string. */
export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/**
 * Runs `startOperation`, then fires the timers of `timeoutMs` that it started. Jest's fake timers
 * would also take over those of the Firestore connection.
 */
export async function expireTimeouts(timeoutMs, startOperation) {
  const timeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const result = await startOperation();
  const { calls, results } = timeoutSpy.mock;
  timeoutSpy.mockRestore();

  for (const [index, [callback, delayMs]] of calls.entries()) {
    if (delayMs !== timeoutMs) continue;
    clearTimeout(results[index].value);
    callback();
  }
  return result;
}
