import { fireEvent, screen } from '@testing-library/react-native';

import { DEV_SMTP_PORT } from '../../dev/mail/mailPort';
import { startInbox } from '../support/accountBackend';
import { submitEmailAddress } from '../support/accountScreens';
import { pressButton } from '../support/buttons';
import { openDeepLink } from '../support/device';
import { renderApp, restartApp } from '../support/renderApp';

describe('acceptance: email sign-in', () => {
  let inbox, services;

  beforeEach(async () => {
    inbox = await startInbox(DEV_SMTP_PORT);
    services = await renderApp({ settings: null });
    await pressButton('Continue with email');
    await submitEmailAddress(' Fan@Example.com ');
    await screen.findByText('Check your email');
  });

  afterEach(() => inbox.close());

  function enterCode(code) {
    fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  }

  async function waitForSignedInEmail() {
    await screen.findByRole('tab', { name: 'Home' });
    return services.firebase.auth.currentUser.email;
  }

  it('signs in with the mailed code', async () => {
    enterCode(inbox.mails[0].code);

    expect(await waitForSignedInEmail()).toBe('fan@example.com');
  });

  it('signs in when the link reaches the running app', async () => {
    openDeepLink(`noventa://sign-in?token=${inbox.mails[0].token}`);

    expect(await waitForSignedInEmail()).toBe('fan@example.com');
  });

  it('signs in when the link starts the closed app', async () => {
    await restartApp(services, `sign-in?token=${inbox.mails[0].token}`);

    expect(await waitForSignedInEmail()).toBe('fan@example.com');
  });

  it('reports an incorrect code', async () => {
    enterCode(inbox.mails[0].code === '000000' ? '000001' : '000000');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  });

  it('reports a link that was already used', async () => {
    enterCode(inbox.mails[0].code);
    await waitForSignedInEmail();
    await services.firebase.auth.signOut();

    openDeepLink(`noventa://sign-in?token=${inbox.mails[0].token}`);

    expect(await screen.findByText(/This link has already been used/)).toBeOnTheScreen();
  });
});
