import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { clearAuthAccounts, clearFirestore } from '../emulatorData';

// A project id per test file lets files run in parallel, and no emulated trigger fires for it.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
process.env.GCLOUD_PROJECT = projectId;
const adminApp = initializeApp({ projectId });

afterEach(() => Promise.all([clearFirestore(projectId), clearAuthAccounts(projectId)]));

afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(adminApp);
});
