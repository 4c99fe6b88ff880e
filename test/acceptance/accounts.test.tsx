import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { flattenObject } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';

import { DEV_SMTP_PORT } from '../../dev/mail/mailPort';
import { callFunction } from '../../lib/api/callFunction';
import { deleteMyData } from '../../lib/api/profile';
import { en } from '../../lib/i18n/en';
import { pt } from '../../lib/i18n/pt';
import { startInbox } from '../support/accountBackend';
import { readDeviceStorage, selectTestLogin, submitEmailAddress } from '../support/accountScreens';
import { openDeepLink } from '../support/device';
import { listDocumentIds, seedMembers, seedPool } from '../support/poolDocuments';
import { pressButton } from '../support/poolScreens';
import { renderApp, restartApp } from '../support/renderApp';
import { readFields, seedFeedStatus, seedUser } from '../support/seed';
import { createTestClient } from '../support/testClient';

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

describe('acceptance: data deletion', () => {
  let services;

  beforeEach(async () => {
    const identity = { uid: 'test-free', email: 'alex@example.com' };
    const providerData = [{ ...identity, providerId: 'google.com' }];
    await getAuth().importUsers([{ ...identity, emailVerified: true, providerData }]);
    await seedPool({ memberIds: ['test-free', 'user-2'] });
    await seedMembers('global', ['test-free', 'user-2']);
    await seedFeedStatus();
    const user = await seedUser({ id: 'test-free', poolIds: ['global', 'pool-1'] });
    services = await renderApp({ path: 'account', user });
  });

  function createChatHistory() {
    return callFunction(services.firebase, 'askAssistant', {
      deviceId: 'test-device-0001',
      questionId: 'question-1',
      question: 'What is offside?',
      matchId: null,
      history: [],
      language: 'en',
      timeZone: 'UTC',
    });
  }

  async function confirmDeletion() {
    await pressButton('Delete my data');
    await pressButton('Delete everything');
    await screen.findByText('Your account has been deleted');
  }

  function waitForDocumentIds(collectionId, expectedIds) {
    return waitFor(async () => expect(await listDocumentIds(collectionId)).toEqual(expectedIds));
  }

  it('signs the user out', async () => {
    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
    expect(await readDeviceStorage()).not.toContain('test-free');
  });

  it('removes the user from every leaderboard', async () => {
    await confirmDeletion();

    await waitForDocumentIds('memberships', ['global_user-2', 'pool-1_user-2']);
  });

  it('starts empty when the user signs in again', async () => {
    await createChatHistory();
    await confirmDeletion();

    await selectTestLogin();

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(/^Fan \d{4}$/);
    const profile = await readFields(`users/${services.firebase.auth.currentUser.uid}`);
    expect(profile.poolIds).toEqual(['global']);
    await waitForDocumentIds('chatMessages', []);
  });

  it('signs out a device that is still running, without a new profile', async () => {
    await deleteMyData(await createTestClient('test-free'));

    await screen.findByRole('button', { name: 'Continue with email' });
    expect(await listDocumentIds('users')).toEqual(['user-2']);
  });
});

describe('acceptance: language', () => {
  const portugueseTexts = new Set(Object.values(flattenObject(pt)));
  const englishOnlyTexts = new Set(
    Object.values(flattenObject(en)).filter((text) => !portugueseTexts.has(text)),
  );

  function listEnglishTexts() {
    const texts = screen.getAllByText(/./).map(({ props }) => props.children);
    // A single letter can be a group's name as well as an English column heading.
    return texts.filter((text) => englishOnlyTexts.has(text) && text.length > 1);
  }

  it('turns Settings Portuguese without a restart', async () => {
    await renderApp({ path: 'settings', user: await seedUser() });

    fireEvent.press(screen.getByRole('tab', { name: 'Português' }));

    expect(await screen.findByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
    expect(listEnglishTexts()).toEqual([]);
  });

  it.each([
    ['', 'Início'],
    ['matches', 'Jogos'],
    ['standings', 'Tabela'],
    ['pools', 'Bolões'],
    ['assistant', 'Assistente'],
  ])('leaves no English text on the open tab %j', async (path, expectedTabName) => {
    await renderApp({ path });
    openDeepLink('noventa://settings');

    fireEvent.press(await screen.findByRole('tab', { name: 'Português' }));
    await pressButton('Voltar');

    expect(await screen.findByRole('tab', { name: expectedTabName })).toBeSelected();
    expect(listEnglishTexts()).toEqual([]);
  });

  it('gives a new profile the language chosen in Onboarding', async () => {
    const { firebase } = await renderApp({ settings: null });
    fireEvent.press(screen.getByRole('tab', { name: 'Português' }));

    await selectTestLogin();

    await screen.findByRole('tab', { name: 'Início' });
    const profile = await readFields(`users/${firebase.auth.currentUser.uid}`);
    expect(profile.language).toBe('pt');
  });
});
