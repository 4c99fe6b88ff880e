import { getFirestore } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../common/deleteQueryResults';
import { computeSha256 } from '../common/hash';
import type { TaskQueue } from '../common/taskQueue';
import { removeUserFromPools } from '../pools/accountLifecycle';
import { deleteAuthUser, findAuthUser } from './authUsers';
import { querySignInTokens } from './signInTokens';

/** Each collection outside the pools that refers to a user, with the field that holds the id. */
const USER_ID_FIELDS: [collectionName: string, fieldName: string][] = [
  ['follows', 'userId'],
  ['chatMessages', 'userId'],
  ['aiUsage', 'userId'],
  ['receipts', 'userId'],
  ['reminders', 'userId'],
  ['abuseReports', 'userId'],
  ['abuseReports', 'reportedUserId'],
];

function deleteDocuments(collectionName: string, fieldName: string, value: string): Promise<void> {
  return deleteQueryResults(
    getFirestore().collection(collectionName).where(fieldName, '==', value),
  );
}

function deleteRateLimits(subject: string): Promise<void> {
  return deleteDocuments('rateLimits', 'subjectHash', computeSha256(subject));
}

/** Afterwards nothing can be written for `userId`, and its address is free for a new account. */
async function closeAccount(userId: string): Promise<void> {
  // Only the Auth user holds the address, so a retry could not find these records without it.
  const email = (await findAuthUser(userId))?.email;
  if (email) {
    await Promise.all([deleteQueryResults(querySignInTokens(email)), deleteRateLimits(email)]);
  }
  // `ensureProfile` relies on this order.
  await deleteAuthUser(userId);
  await getFirestore().doc(`users/${userId}`).delete();
}

/** Deletes everything about `userId`. Each step is idempotent, so a retry can start over. */
export async function completeAccountDeletion(userId: string): Promise<void> {
  await closeAccount(userId);
  await Promise.all([
    removeUserFromPools(userId),
    deleteRateLimits(userId),
    ...USER_ID_FIELDS.map(([collectionName, fieldName]) =>
      deleteDocuments(collectionName, fieldName, userId),
    ),
  ]);
}

export async function deleteMyData(userId: string, taskQueue: TaskQueue): Promise<void> {
  // The task comes first: once the account is closed, its user can no longer ask again.
  await taskQueue.enqueue('completeAccountDeletion', { userId });
  await closeAccount(userId);
}
