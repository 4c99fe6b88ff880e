import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';
import { Linking } from 'react-native';

import { readDeviceStorage, seedSocialUser } from '../support/accountScreens';
import { pressButton } from '../support/buttons';
import { seedFollow } from '../support/notificationFixtures';
import { renderApp, restartApp } from '../support/renderApp';
import { readFields, seedUser } from '../support/seed';
import { createTestClient } from '../support/testClient';

function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

function updateProfileFields(fields) {
  return getFirestore().doc('users/user-1').update(fields);
}

function waitForProfileFields(expectedFields) {
  return waitFor(async () =>
    expect(await readFields('users/user-1')).toMatchObject(expectedFields),
  );
}

/** The app uploads the device's time zone after the first snapshot of the profile. */
function waitForProfileSync() {
  return waitForProfileFields({ timeZone: 'America/New_York' });
}

describe('preferences', () => {
  it('follow a change made on another device', async () => {
    await renderApp({ path: 'settings', user: await seedUser() });
    await waitForProfileSync();

    await updateProfileFields({ theme: 'dark' });

    expect(await screen.findByRole('tab', { name: 'Dark', selected: true })).toBeOnTheScreen();
  });

  it('are saved to the profile', async () => {
    await renderApp({ path: 'settings', user: await seedUser() });
    await waitForProfileSync();

    selectTab('Dark');

    await waitForProfileFields({ theme: 'dark' });
  });

  it('reach the profile at the next start after an offline change', async () => {
    const offlineServices = await renderApp({
      path: 'settings',
      user: await seedUser(),
      isOnline: false,
    });
    selectTab('Español');

    await restartApp({
      ...offlineServices,
      firebase: await createTestClient('user-1'),
      networkMonitor: { subscribe: () => () => {} },
    });

    await waitForProfileFields({ language: 'es' });
  });
});

describe('Account', () => {
  async function submitDisplayName(displayName) {
    fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
    await pressButton('Save');
  }

  it('saves a trimmed display name', async () => {
    await renderApp({ path: 'account', user: await seedUser() });

    await submitDisplayName('  Ana  Silva ');

    await screen.findByText('Name saved');
    expect(await readFields('users/user-1')).toMatchObject({ displayName: 'Ana Silva' });
  });

  it.each([' A ', 'A'.repeat(25)])('rejects the display name %j', async (displayName) => {
    await renderApp({ path: 'account', user: await seedUser() });

    await submitDisplayName(displayName);

    expect(await screen.findByText('Use 2 to 24 characters.')).toBeOnTheScreen();
  });

  it('shows a display name that was changed on another device', async () => {
    await renderApp({ path: 'account', user: await seedUser() });

    await updateProfileFields({ displayName: 'Ana' });

    expect(await screen.findByDisplayValue('Ana')).toBeOnTheScreen();
  });

  it('keeps a typed display name when another device changes it', async () => {
    await renderApp({ path: 'account', user: await seedUser() });
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Alex Silva');

    await updateProfileFields({ displayName: 'Ana' });

    await screen.findByText('Ana');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Alex Silva');
  });

  it('asks before Back discards a typed display name', async () => {
    await renderApp({ path: 'account', user: await seedUser() });
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Alex Silva');
    await screen.findByRole('button', { name: 'Save' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: /^Discard/ })).toBeOnTheScreen();
  });

  it('hides Save once the display name is saved', async () => {
    await renderApp({ path: 'account', user: await seedUser() });

    await submitDisplayName('Ana ');

    await screen.findByText('Name saved');
    await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
  });

  it('explains that a deletion needs a connection', async () => {
    await renderApp({ path: 'account', user: await seedUser(), isOnline: false });
    await screen.findByText('Changing your account needs a connection');
    await pressButton('Delete my data');

    await pressButton('Delete everything');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('clears the user’s data from the device at sign-out', async () => {
    await seedFollow('user-1');
    await renderApp({ path: 'account', user: await seedUser() });
    await waitFor(async () => expect(await readDeviceStorage()).toContain('targetId'));

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Continue with email' });
    expect(await readDeviceStorage()).not.toContain('user-1');
  });
});

describe('deletion of an Apple account', () => {
  let fetchSpy, socialSignIn;

  function listRequestPaths() {
    return fetchSpy.mock.calls.map(([url]) => new URL(url).pathname.split('/').at(-1));
  }

  beforeEach(async () => {
    const account = await seedSocialUser({}, 'apple');
    socialSignIn = account.socialSignIn;
    const services = { firebase: account.client, socialSignIn };
    await renderApp({ path: 'account', user: account.user, services });
    await pressButton('Delete my data');
    fetchSpy = jest.spyOn(globalThis, 'fetch');
    fetchSpy.mockImplementation(async () => Response.json({ result: null }));
  });

  afterEach(() => fetchSpy.mockRestore());

  it('first revokes the authorization with a fresh code', async () => {
    await pressButton('Delete everything');

    await screen.findByText('Your account has been deleted');
    expect(listRequestPaths()).toEqual(['accounts:revokeToken', 'deleteMyData']);
    expect(JSON.parse(fetchSpy.mock.calls[0][1].body)).toMatchObject({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'code-1',
    });
  });

  it('continues when the revocation fails', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    fetchSpy.mockResolvedValueOnce(new Response(null, { status: 503 }));

    await pressButton('Delete everything');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    warnSpy.mockRestore();
  });

  it('deletes nothing when the user cancels Apple’s dialog', async () => {
    socialSignIn.requestCredential.mockResolvedValue(null);

    await pressButton('Delete everything');

    await waitFor(() => expect(screen.queryByText('Delete your data?')).not.toBeOnTheScreen());
    expect(listRequestPaths()).toEqual([]);
  });
});

describe('About', () => {
  it('opens a legal page in the language of the app', async () => {
    await renderApp({ path: 'about', settings: { language: 'pt' } });

    await pressButton('Política de privacidade');

    expect(Linking.openURL).toHaveBeenCalledWith('https://noventa.example/privacy?lang=pt');
  });
});
