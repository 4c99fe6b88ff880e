import { randomUUID } from 'node:crypto';

import { cleanupAsync } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer, setLogLevel, terminate } from 'firebase/firestore';

import { createEmulatorClient } from '../../dev/app/emulatorClient';
import { LOOPBACK_HOST } from '../../dev/emulators';

// The SDK logs each denied write, which several tests cause on purpose.
setLogLevel('silent');

const openClients = [];

/** A client of the test's project. With `userId` it is signed in, and the Auth user is created. */
export async function createTestClient(userId) {
  const client = createEmulatorClient({
    host: LOOPBACK_HOST,
    projectId: process.env.GCLOUD_PROJECT,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openClients.push(client);
  if (userId) await signInWithCustomToken(client.auth, JSON.stringify({ uid: userId }));
  return client;
}

// The emulator keeps serving the listeners of a closed channel, which slows later writes. Requests
// are handled in order, so a read settles after the earlier unsubscriptions. Offline it rejects.
async function waitForUnsubscriptions(firestore) {
  await Promise.allSettled([getDocFromServer(doc(firestore, 'teams/missing'))]);
}

export async function closeTestClients() {
  await cleanupAsync();
  for (const client of openClients.splice(0)) {
    await waitForUnsubscriptions(client.firestore);
    await terminate(client.firestore);
    await deleteApp(client.auth.app);
  }
}
