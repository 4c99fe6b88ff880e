import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '../../lib/api/client';
import { EMULATOR_PORTS } from '../emulators';

interface EmulatorClientSettings {
  host: string;
  projectId: string;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient(settings: EmulatorClientSettings): FirebaseClient {
  const { host, projectId, persistence, appName } = settings;
  const options = { apiKey: 'emulator-api-key', projectId };
  const client = createFirebaseClient({ options, persistence, appName });
  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
  return client;
}
