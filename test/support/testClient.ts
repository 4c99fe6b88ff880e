import { randomUUID } from 'node:crypto';

import { cleanupAsync } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';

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

export async function closeTestClients() {
  await cleanupAsync();
  for (const client of openClients.splice(0)) {
    await terminate(client.firestore);
    await deleteApp(client.auth.app);
  }
}
