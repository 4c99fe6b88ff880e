import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../app/App';
import finalSnapshot from '../../data/snapshots/final.json';
import { FakeAdSource } from '../../dev/app/FakeAdSource';
import { FakeBilling } from '../../dev/app/FakeBilling';
import { FakePushGateway } from '../../dev/app/FakePushGateway';
import { FakeSocialSignIn } from '../../dev/app/FakeSocialSignIn';
import { PushBanner } from '../../dev/app/PushBanner';
import { TestLoginPicker } from '../../dev/app/TestLoginPicker';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { createTestClient } from './testClient';

/** Writes a persisted slice as an earlier run of the app would have. */
export function storeSlice(name, value) {
  return AsyncStorage.setItem(`noventa.${name}`, JSON.stringify({ version: 1, value }));
}

async function launchApp(services, path) {
  Linking.getInitialURL.mockResolvedValue(path ? `noventa://${path}` : null);
  render(
    <App services={services}>
      <TestLoginPicker socialSignIn={services.socialSignIn} />
      <PushBanner pushGateway={services.pushGateway} />
    </App>,
  );
  await screen.findAllByRole(/button|tab/);
}

/**
 * Starts the whole app against the emulators, and returns its services.
 *
 * - `path`: the deep link to open, such as `match/M001`.
 * - `user`: a seeded profile to be signed in as. The default is a guest.
 * - `snapshot`: the bundled tournament. The default has the final results.
 * - `settings`: overrides of the stored settings, or null for a first launch.
 * - `isOnline`, `services`: the network state, and overrides of the services.
 */
export async function renderApp(options = {}) {
  const { path, user, snapshot = finalSnapshot, settings = {}, isOnline = true } = options;
  if (settings) {
    const { language = 'en', theme = 'auto' } = user ?? {};
    await storeSlice('settings', { language, theme, hasCompletedOnboarding: true, ...settings });
  }
  if (user) await storeSlice('session', { profile: user, pendingAction: null });

  const firebase = options.services?.firebase ?? (await createTestClient(user?.id));
  const services = {
    firebase,
    initialSnapshot: snapshot,
    publicBaseUrl: 'https://noventa.example',
    linkPrefix: 'noventa://',
    networkMonitor: new FakeNetworkMonitor(firebase.firestore),
    systemAppearance: { setColorScheme: jest.fn() },
    deviceIdProvider: { getDeviceId: async () => 'test-device-0001' },
    socialSignIn: new FakeSocialSignIn(),
    pushGateway: new FakePushGateway(firebase),
    billing: new FakeBilling(),
    adSource: new FakeAdSource(),
    ...options.services,
  };
  if (!isOnline) await services.networkMonitor.setIsOnline(false);
  await launchApp(services, path);
  return services;
}

/** Closes the app and starts it again with the same storage and Auth session. */
export async function restartApp(services, path) {
  screen.unmount();
  await launchApp(services, path);
}
