import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';
import { beforeAuthStateChanged, onAuthStateChanged } from 'firebase/auth';
import { Linking } from 'react-native';

import { MINUTE_MS } from '../../domain/time';
import { authenticateWithCredential } from '../../lib/api/auth';
import { readDeviceStorage, submitEmailAddress } from '../support/accountScreens';
import { seedFollow } from '../support/notificationFixtures';
import { pressButton } from '../support/poolScreens';
import { renderApp, restartApp, storeSlice } from '../support/renderApp';
import { readFields, seedUser } from '../support/seed';
import { createTestClient } from '../support/testClient';

const SIGN_IN_ROW = 'Sign in, Follow teams and play in pools';

afterEach(() => jest.useRealTimers());

/** Seeds a user whom the returned `socialSignIn` signs in, and on whose account `client` is. */
async function seedSocialUser(overrides = {}, provider = 'google') {
  const idToken = JSON.stringify({ sub: randomUUID() });
  const credential = { provider, idToken, authorizationCode: 'code-1' };
  const client = await createTestClient();
  const id = await authenticateWithCredential(client, credential);
  const requestCredential = jest.fn(async () => credential);
  const user = await seedUser({ id, ...overrides });
  return { user, client, socialSignIn: { providers: [provider], requestCredential } };
}

async function renderGuestWithAccount(options, userOverrides) {
  const { socialSignIn } = await seedSocialUser(userOverrides);
  return renderApp({ ...options, services: { socialSignIn } });
}

function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

function waitForProfileFields(expectedFields) {
  return waitFor(async () =>
    expect(await readFields('users/user-1')).toMatchObject(expectedFields),
  );
}

describe('Onboarding', () => {
  it('leads to Home on Skip, also after a restart', async () => {
    const services = await renderApp({ settings: null });
    await pressButton('Skip');

    await restartApp(services);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('leads to Home after sign-in', async () => {
    await renderGuestWithAccount({ settings: null });

    await pressButton('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('hides a provider that is not configured', async () => {
    await renderApp({ settings: null, services: { socialSignIn: { providers: ['apple'] } } });

    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });
});

describe('social sign-in', () => {
  it('shows no error when the user cancels', async () => {
    await renderApp({ path: 'sign-in-options' });
    await pressButton('Continue with Google');

    await pressButton('Close');

    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error when Firebase refuses the credential', async () => {
    const requestCredential = async () => ({ provider: 'google', idToken: 'malformed' });
    const socialSignIn = { providers: ['google'], requestCredential };
    await renderApp({ settings: null, services: { socialSignIn } });

    await pressButton('Continue with Google');

    expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  });

  it('undoes a sign-in that succeeds after its timeout', async () => {
    const { firebase } = await renderGuestWithAccount({ settings: null });
    const signedInStates = [];
    onAuthStateChanged(firebase.auth, (user) => signedInStates.push(user !== null));
    const stalledSignIn = new Promise((reportStall) => {
      beforeAuthStateChanged(firebase.auth, (user) => user && new Promise(reportStall));
    });
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
    fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
    const resumeSignIn = await stalledSignIn;
    act(() => jest.advanceTimersByTime(30_000));
    jest.useRealTimers();
    await screen.findByText(/Signing in took too long/);

    resumeSignIn();

    await waitFor(() => expect(signedInStates).toEqual([false, true, false]));
  });

  it('returns to the screen that asked for it', async () => {
    await renderGuestWithAccount({ path: 'settings' });
    await pressButton(SIGN_IN_ROW);

    await pressButton('Continue with Google');

    expect(await screen.findByRole('button', { name: 'Alex, Account' })).toBeOnTheScreen();
  });

  it('resumes an invite that was opened before a restart', async () => {
    const services = await renderGuestWithAccount({ path: 'join/K7PX2M' });
    await restartApp(services, 'settings');
    await pressButton(SIGN_IN_ROW);

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7PX2M');
  });

  it('reuses the Join Pool screen that asked for it', async () => {
    await renderGuestWithAccount({ path: 'join/K7PX2M', settings: null });
    await pressButton('Sign in to join');
    await pressButton('Continue with Google');
    await screen.findByRole('button', { name: 'Join pool' });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('resumes the creation of a pool', async () => {
    await storeSlice('session', { profile: null, pendingAction: { type: 'createPool' } });
    await renderGuestWithAccount({ path: 'sign-in-options' });

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Pool name')).toBeOnTheScreen();
  });
});

describe('Email Sign In', () => {
  function storeEmailRequest(ageMs) {
    const requestedAt = Date.now() - ageMs;
    const emailRequest = { email: 'fan@example.com', verifier: 'a'.repeat(64), requestedAt };
    return storeSlice('session', { profile: null, pendingAction: null, emailRequest });
  }

  it('shows an invalid address beside the field', async () => {
    await renderApp({ path: 'sign-in' });

    await submitEmailAddress('fan@example');

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderApp({ path: 'sign-in', isOnline: false });

    expect(await screen.findByText('Signing in needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send link' })).toBeDisabled();
  });

  it('offers a new mail when the last one is 15 minutes old', async () => {
    await storeEmailRequest(15 * MINUTE_MS);

    await renderApp({ path: 'sign-in' });

    expect(screen.getByText(/This link has expired/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new email' })).toBeEnabled();
  });

  it.each([
    ['', '482 913', '482913'],
    ['111111', '4', '4'],
    ['111111', '482913', '482913'],
    ['11', '482913', '482913'],
  ])('turns the code %j followed by %j into %j', async (code, addedText, expectedCode) => {
    await storeEmailRequest(MINUTE_MS);
    await renderApp({ path: 'sign-in', isOnline: false });
    await screen.findByText('Signing in needs a connection');
    const field = screen.getByLabelText('6-digit code');
    fireEvent.changeText(field, code);

    fireEvent.changeText(field, code + addedText);

    expect(field).toHaveDisplayValue(expectedCode);
  });

  it('returns to the typed address for a correction', async () => {
    await storeEmailRequest(MINUTE_MS);
    await renderApp({ path: 'sign-in' });

    await pressButton('Sent to fan@example.com. Change address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('fan@example.com');
  });
});

describe('preferences', () => {
  it('follow the profile after sign-in', async () => {
    await renderGuestWithAccount({ path: 'settings' }, { language: 'es', theme: 'dark' });
    await pressButton(SIGN_IN_ROW);

    await pressButton('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Oscuro' })).toBeSelected();
  });

  it('follow a change made on another device', async () => {
    await renderApp({ path: 'settings', user: await seedUser() });
    await waitForProfileFields({ timeZone: 'America/New_York' });

    await getFirestore().doc('users/user-1').update({ theme: 'dark' });

    expect(await screen.findByRole('tab', { name: 'Dark', selected: true })).toBeOnTheScreen();
  });

  it('are saved to the profile', async () => {
    await renderApp({ path: 'settings', user: await seedUser() });
    await waitForProfileFields({ timeZone: 'America/New_York' });

    selectTab('Dark');

    await waitForProfileFields({ theme: 'dark' });
  });

  it('reach the profile after an offline change and a restart', async () => {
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

  it('shows the stored session on an offline start', async () => {
    const services = await renderGuestWithAccount({ path: 'account' });
    await pressButton('Continue with Google');
    await screen.findByLabelText('Display name');
    await services.networkMonitor.setIsOnline(false);

    await restartApp(services, 'account');

    await screen.findByText('Changing your account needs a connection');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Alex');
  });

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
