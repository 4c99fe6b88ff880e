import { waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';

import { subscribeToProfile, updateProfile } from '../../lib/api/profile';
import { seedUser } from '../support/seed';
import { createTestClient } from '../support/testClient';

// The server rejects one update at a time, so some are still pending when the deletion arrives.
const PENDING_UPDATE_COUNT = 20;

it('reports no error for a profile that is deleted while updates are pending', async () => {
  await seedUser();
  const client = await createTestClient('user-1');
  const observer = { onData: jest.fn(), onError: jest.fn() };
  subscribeToProfile(client, 'user-1', observer);
  await waitFor(() => expect(observer.onData).toHaveBeenCalled());
  await disableNetwork(client.firestore);
  const updates = Array.from({ length: PENDING_UPDATE_COUNT }, () =>
    updateProfile(client, 'user-1', { theme: 'dark' }),
  );
  await getFirestore().doc('users/user-1').delete();

  await enableNetwork(client.firestore);

  await Promise.allSettled(updates);
  await waitFor(() => expect(observer.onData.mock.lastCall[0]).toBeNull());
  expect(observer.onError).not.toHaveBeenCalled();
});
