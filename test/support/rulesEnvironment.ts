import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { registerAdminProject } from './setup/adminProject';

// The SDK logs each denied write.
setLogLevel('silent');

/**
 * Loads firestore.rules into a project of the test file's own, which the seed helpers write to.
 * Returns `getClient(userId)`; a null `userId` gives a guest's client.
 */
export function registerRulesEnvironment() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  let environment;

  registerAdminProject(projectId);
  beforeAll(async () => {
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  afterAll(() => environment.cleanup());

  return memoize((userId) => {
    const context =
      userId === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId);
    return context.firestore();
  });
}
