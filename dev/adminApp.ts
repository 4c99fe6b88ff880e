import { initializeApp } from 'firebase-admin/app';

import { DEV_PROJECT_ID } from './emulators';

/** Initializes the default Admin app for the emulators. A repeated call has no effect. */
export function initializeDevAdminApp(): void {
  initializeApp({
    projectId: DEV_PROJECT_ID,
    // Without it, enqueueing a task requests the account from the Google Cloud metadata server.
    serviceAccountId: `emulator@${DEV_PROJECT_ID}.iam.gserviceaccount.com`,
  });
}
