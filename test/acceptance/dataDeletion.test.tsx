import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';

import { deleteMyData } from '../../lib/api/profile';
import { readDeviceStorage, selectTestLogin } from '../support/accountScreens';
import { seedChatMessage } from '../support/assistantDocuments';
import { pressButton } from '../support/buttons';
import { seedMembers, seedPool } from '../support/poolDocuments';
import { renderApp } from '../support/renderApp';
import { listDocumentIds, readFields, seedUser } from '../support/seed';
import { createTestClient } from '../support/testClient';

describe('acceptance: data deletion', () => {
  let services, userId;

  beforeEach(async () => {
    // The deletion task can outlast its test, and would delete a next user with the same id.
    userId = randomUUID();
    const email = 'alex@example.com';
    const providerData = [{ providerId: 'google.com', uid: 'test-free', email }];
    await getAuth().importUsers([{ uid: userId, email, emailVerified: true, providerData }]);
    await seedPool({ memberIds: [userId, 'user-2'] });
    await seedMembers('global', [userId, 'user-2']);
    await seedChatMessage({ userId });
    const user = await seedUser({ id: userId, poolIds: ['global', 'pool-1'] });
    services = await renderApp({ path: 'account', user });
  });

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
  });

  it('clears the user’s data from the device', async () => {
    await confirmDeletion();

    await waitFor(async () => expect(await readDeviceStorage()).not.toContain(userId));
  });

  it('removes the user from every leaderboard', async () => {
    await confirmDeletion();

    await waitForDocumentIds('memberships', ['global_user-2', 'pool-1_user-2']);
  });

  it('deletes the chat history', async () => {
    await confirmDeletion();

    await waitForDocumentIds('chatMessages', []);
  });

  it('starts empty when the user signs in again', async () => {
    await confirmDeletion();
    // On the emulator, a write by the deletion task can hide the new profile from its listener.
    await waitForDocumentIds('memberships', ['global_user-2', 'pool-1_user-2']);
    await waitForDocumentIds('chatMessages', []);

    await selectTestLogin();

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(/^Fan \d{4}$/);
    const profile = await readFields(`users/${services.firebase.auth.currentUser.uid}`);
    expect(profile.poolIds).toEqual(['global']);
  });

  it('signs out a device that is still running, without a new profile', async () => {
    await deleteMyData(await createTestClient(userId));

    await screen.findByRole('button', { name: 'Continue with email' });
    expect(await listDocumentIds('users')).toEqual(['user-2']);
  });
});
