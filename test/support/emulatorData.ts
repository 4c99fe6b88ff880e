import { readFileSync } from 'node:fs';

import { retry } from 'es-toolkit';

// Each request is idempotent. One can fail on a keep-alive socket that the emulator has closed, or
// while the emulator drops the listeners of a disconnected client.
function sendEmulatorRequest(url: string, request: RequestInit): Promise<void> {
  return retry(
    async () => {
      const { ok, status } = await fetch(url, request);
      if (!ok) throw new Error(`${request.method} ${url} returned status ${status}`);
    },
    { retries: 3, delay: 200 },
  );
}

function getFirestoreProjectUrl(projectId: string): string {
  return `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
}

/** A running emulator reloads an edited rules file for its own project only. */
export function loadFirestoreRules(projectId: string): Promise<void> {
  const rules = { files: [{ content: readFileSync('firestore.rules', 'utf8') }] };
  return sendEmulatorRequest(`${getFirestoreProjectUrl(projectId)}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules }),
  });
}

export function clearFirestore(projectId: string): Promise<void> {
  const url = `${getFirestoreProjectUrl(projectId)}/databases/(default)/documents`;
  return sendEmulatorRequest(url, { method: 'DELETE' });
}

export function clearAuthAccounts(projectId: string): Promise<void> {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const url = `http://${host}/emulator/v1/projects/${projectId}/accounts`;
  return sendEmulatorRequest(url, { method: 'DELETE' });
}
