import { getFirestore } from 'firebase-admin/firestore';

import { DAY_MS } from '../../../domain/time';
import { createModerationFunctions } from '../../../functions/src/moderation/createModerationFunctions';
import { invokeCallable } from '../../support/invokeCallable';
import { readAllDocuments, seedUser } from '../../support/seed';

const functions = createModerationFunctions();

const nameReport = { kind: 'DISPLAY_NAME', targetId: 'user-2', text: 'Reported name' };
const answerReport = { kind: 'AI_ANSWER', targetId: 'message-1', text: 'Reported answer' };

function submitReport(report, caller) {
  return invokeCallable(functions.submitAbuseReport, report, caller);
}

async function submitReports(reportCount, caller) {
  for (let index = 0; index < reportCount; index += 1) await submitReport(answerReport, caller);
}

async function readReports() {
  const snapshot = await getFirestore().collection('abuseReports').get();
  return snapshot.docs.map((document) => document.data());
}

beforeEach(() => seedUser());

it('stores a reported name with both user ids', async () => {
  await seedUser({ id: 'user-2' });

  await submitReport(nameReport, { userId: 'user-1' });

  expect(await readReports()).toMatchObject([
    { ...nameReport, userId: 'user-1', reportedUserId: 'user-2' },
  ]);
});

it('stores the report of a guest', async () => {
  await submitReport(answerReport);

  expect(await readReports()).toMatchObject([
    { ...answerReport, userId: null, reportedUserId: null },
  ]);
});

it('sets expiresAt to 90 days after createdAt', async () => {
  await submitReport(answerReport);

  const [{ createdAt, expiresAt }] = await readReports();
  expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(90 * DAY_MS);
});

it('stores nothing about a deleted user', async () => {
  await submitReport(nameReport, { userId: 'user-1' });

  expect(await readReports()).toEqual([]);
});

it.each([
  ['an account', { userId: 'user-1' }],
  ['a guest address', { clientAddress: '203.0.113.7' }],
])('rejects the 21st report of %s within an hour', async (_description, caller) => {
  await submitReports(20, caller);

  await expect(submitReport(answerReport, caller)).rejects.toMatchObject({
    details: { code: 'RATE_LIMITED' },
  });
});

it('rejects the token of a deleted user without a write', async () => {
  const request = submitReport(answerReport, { userId: 'deleted-user' });

  await expect(request).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } });
  expect(Object.keys(await readAllDocuments())).toEqual(['users/user-1']);
});

it.each([
  ['a missing text', { kind: 'AI_ANSWER', targetId: 'message-1' }],
  ['a mistyped targetId', { ...answerReport, targetId: 2 }],
  ['an unknown kind', { ...answerReport, kind: 'MATCH' }],
  ['an oversized text', { ...answerReport, text: 'x'.repeat(10_001) }],
])('rejects %s without a write', async (_description, report) => {
  const request = submitReport(report, { userId: 'user-1' });

  await expect(request).rejects.toMatchObject({ details: { code: 'INVALID_REQUEST' } });
  expect(Object.keys(await readAllDocuments())).toEqual(['users/user-1']);
});
