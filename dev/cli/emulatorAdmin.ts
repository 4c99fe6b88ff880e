import { initializeDevAdminApp } from '../adminApp';
import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators';

/** The Firebase CLI starts the hub and the task queue emulator by itself, on these defaults. */
export const BACKEND_PORTS = { ...EMULATOR_PORTS, hub: 4400, tasks: 9499 };

type EmulatorName = keyof typeof BACKEND_PORTS;

function getEmulatorAddress(emulatorName: EmulatorName): string {
  return `${LOOPBACK_HOST}:${BACKEND_PORTS[emulatorName]}`;
}

/** Points this process's default Admin app at the running emulators. */
export function connectToEmulators(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: getEmulatorAddress('auth'),
    FIRESTORE_EMULATOR_HOST: getEmulatorAddress('firestore'),
    CLOUD_TASKS_EMULATOR_HOST: getEmulatorAddress('tasks'),
    METADATA_SERVER_DETECTION: 'none',
  });
  initializeDevAdminApp();
}

async function sendRequest(
  emulatorName: EmulatorName,
  method: string,
  path: string,
): Promise<void> {
  const url = `http://${getEmulatorAddress(emulatorName)}${path}`;
  const response = await fetch(url, { method }).catch((cause: unknown) => {
    throw new Error(`${url} is unreachable. Start the backend with "npm run dev".`, { cause });
  });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
}

export function assertEmulatorsRunning(): Promise<void> {
  return sendRequest('hub', 'GET', '/emulators');
}

export async function clearEmulatorData(): Promise<void> {
  const projectPath = `/emulator/v1/projects/${DEV_PROJECT_ID}`;
  await sendRequest('auth', 'DELETE', `${projectPath}/accounts`);
  await sendRequest('firestore', 'DELETE', `${projectPath}/databases/(default)/documents`);
}

export async function runWithoutTriggers(run: () => Promise<void>): Promise<void> {
  await sendRequest('hub', 'PUT', '/functions/disableBackgroundTriggers');
  try {
    await run();
  } finally {
    await sendRequest('hub', 'PUT', '/functions/enableBackgroundTriggers');
  }
}
