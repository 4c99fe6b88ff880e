import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { beforeAuthStateChanged, onAuthStateChanged } from 'firebase/auth';

import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { expireTimeouts, seedSocialUser, submitEmailAddress } from '../support/accountScreens';
import { pressButton } from '../support/buttons';
import { renderApp, restartApp, storeSlice } from '../support/renderApp';

const SIGN_IN_ROW = 'Sign in, Follow teams and play in pools';

async function renderGuestWithAccount(options, userOverrides) {
  const { socialSignIn } = await seedSocialUser(userOverrides);
  return renderApp({ ...options, services: { socialSignIn } });
}

/** Resolves when a sign-in is about to complete, with the function that lets it continue. */
function stallSignIn(auth) {
  return new Promise((resolve) => {
    beforeAuthStateChanged(auth, async (user) => {
      if (user) await new Promise((resumeSignIn) => resolve(resumeSignIn));
    });
  });
}

describe('Onboarding', () => {
  it('leads to Home on Skip', async () => {
    await renderApp({ settings: null });

    await pressButton('Skip');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('stays skipped after a restart', async () => {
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
    const stalledSignIn = stallSignIn(firebase.auth);
    const resumeSignIn = await expireTimeouts(30 * SECOND_MS, () => {
      fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
      return stalledSignIn;
    });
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

  it('adopts the preferences of the profile', async () => {
    await renderGuestWithAccount({ path: 'settings' }, { language: 'es', theme: 'dark' });
    await pressButton(SIGN_IN_ROW);

    await pressButton('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Oscuro' })).toBeSelected();
  });

  it('keeps the session on an offline restart', async () => {
    const services = await renderGuestWithAccount({ path: 'account' });
    await pressButton('Continue with Google');
    await screen.findByLabelText('Display name');
    await services.networkMonitor.setIsOnline(false);

    await restartApp(services, 'account');

    await screen.findByText('Changing your account needs a connection');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Alex');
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
