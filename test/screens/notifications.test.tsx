import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Linking } from 'react-native';

import { FakePushGateway, setFakePushPermission } from '../../dev/app/FakePushGateway';
import { DomainError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';
import { expireTimeouts } from '../support/accountScreens';
import { pressButton } from '../support/buttons';
import { setAppState } from '../support/device';
import { buildTypeSwitches } from '../support/notificationFixtures';
import { renderApp, restartApp } from '../support/renderApp';
import { readFields, seedUser } from '../support/seed';
import { stubCallables } from '../support/stubCallables';

const BLOCKED_MESSAGE = 'Notifications blocked – open system settings';

let registerPushToken, unregisterPushToken, fetchSpy;

beforeEach(() => {
  registerPushToken = jest.fn();
  unregisterPushToken = jest.fn();
  fetchSpy = stubCallables({ registerPushToken, unregisterPushToken });
});

afterEach(() => fetchSpy.mockRestore());

async function renderSettings(userFields, options) {
  return renderApp({ path: 'settings', user: await seedUser(userFields), ...options });
}

describe('switches', () => {
  it('saves the master switch', async () => {
    await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'All notifications' }));

    await waitFor(async () =>
      expect((await readFields('users/user-1')).notificationsOn).toBe(false),
    );
  });

  it('saves the switch of one type', async () => {
    await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Half-time' }));

    await waitFor(async () => {
      const { notificationTypes } = await readFields('users/user-1');
      expect(notificationTypes).toEqual(buildTypeSwitches({ halfTime: false }));
    });
  });

  it('disables the types while the master switch is off', async () => {
    await renderSettings({ notificationsOn: false });

    expect(screen.getByRole('switch', { name: 'Goals' })).toBeDisabled();
  });

  it('disables the master switch while offline', async () => {
    await renderSettings({}, { isOnline: false });

    await screen.findByText('Connect to the internet to change your notifications');
    expect(screen.getByRole('switch', { name: 'All notifications' })).toBeDisabled();
  });

  it('reports a change that cannot reach Firestore', async () => {
    const { firebase } = await renderSettings();
    await disableNetwork(firebase.firestore);

    await expireTimeouts(15 * SECOND_MS, () =>
      fireEvent.press(screen.getByRole('switch', { name: 'Goals' })),
    );

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('offers a guest sign-in instead', async () => {
    await renderApp({ path: 'settings' });

    expect(screen.getByRole('button', { name: /Sign in for match alerts/ })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is not requested at launch', async () => {
    await renderSettings();

    expect(await screen.findByText('Allow notifications on this phone')).toBeOnTheScreen();
  });

  it('opens the system settings from the blocked banner', async () => {
    await setFakePushPermission('denied');
    await renderSettings();

    await pressButton(BLOCKED_MESSAGE);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is rechecked on return to the foreground', async () => {
    await setFakePushPermission('granted');
    await renderSettings();
    setAppState('background');
    await setFakePushPermission('denied');

    setAppState('active');

    expect(await screen.findByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('token', () => {
  let token;

  beforeEach(async () => {
    token = await new FakePushGateway().register();
  });

  function waitForRegistration() {
    return waitFor(async () =>
      expect(await AsyncStorage.getItem('noventa.notifications')).toContain(token.value),
    );
  }

  it('is registered once permission is granted', async () => {
    await renderSettings();

    await pressButton('Allow notifications on this phone');

    await waitFor(() => expect(registerPushToken).toHaveBeenCalledWith(token));
  });

  it('replaces the token that another phone registered since the last launch', async () => {
    await setFakePushPermission('granted');
    const profile = await seedUser({ pushToken: 'other-token' });

    await renderApp({ user: { ...profile, pushToken: token.value } });

    await waitFor(() => expect(registerPushToken).toHaveBeenCalledWith(token));
  });

  it('is registered again from the banner after a failure', async () => {
    registerPushToken.mockRejectedValueOnce(new DomainError('UNEXPECTED', 'Status 500'));
    await setFakePushPermission('granted');
    await renderSettings();

    await pressButton('Notifications aren’t set up yet – try again');

    await waitFor(() => expect(registerPushToken).toHaveBeenCalledTimes(2));
  });

  it('is unregistered at the next launch after an offline sign-out', async () => {
    const services = await renderSettings();
    await pressButton('Allow notifications on this phone');
    await waitForRegistration();
    await services.networkMonitor.setIsOnline(false);
    await signOut(services.firebase.auth);
    await screen.findByText('Sign in for match alerts');
    await restartApp(services);

    await services.networkMonitor.setIsOnline(true);

    await waitFor(() => expect(unregisterPushToken).toHaveBeenCalledWith(token));
  });
});

describe('tap', () => {
  it.each([
    [{ screen: 'match', matchId: 'M001' }, 'tab', 'Timeline'],
    [{ screen: 'summary', matchId: 'M001' }, 'heading', 'Summary'],
    [{ screen: 'predict' }, 'heading', 'Predict'],
  ])('opens the target %j', async (target, role, name) => {
    const { pushGateway } = await renderSettings();

    act(() => pushGateway.replayTap(target));

    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
  });

  it('opens Match Detail from a closed app', async () => {
    const services = await renderSettings();
    screen.unmount();

    services.pushGateway.replayTap({ screen: 'match', matchId: 'M001' });
    await restartApp(services);

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });
});
