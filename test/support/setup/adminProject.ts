import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { clearAuthAccounts, clearFirestore, loadFirestoreRules } from '../emulatorData';

/** Points the default Admin app at `projectId`, and starts each test without data. */
export function registerAdminProject(projectId) {
  process.env.GCLOUD_PROJECT = projectId;
  const adminApp = initializeApp({ projectId });
  const clearProject = () => Promise.all([clearFirestore(projectId), clearAuthAccounts(projectId)]);

  beforeAll(() => loadFirestoreRules(projectId));

  beforeEach(clearProject);

  afterAll(async () => {
    await clearProject();
    await getFirestore().terminate();
    await deleteApp(adminApp);
  });
}
