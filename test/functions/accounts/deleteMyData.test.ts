import { uniq } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';

import { createAssistantFunctions } from '../../../functions/src/assistant/createAssistantFunctions';
import { computeSha256 } from '../../../functions/src/common/hash';
import { createModerationFunctions } from '../../../functions/src/moderation/createModerationFunctions';
import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { createAccountBackend } from '../../support/accountBackend';
import { buildAskRequest, buildAssistantServices } from '../../support/assistantRequests';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';
import { invokeCallable } from '../../support/invokeCallable';
import { createNotificationBackend } from '../../support/notificationBackend';
import { seedFollow } from '../../support/notificationFixtures';
import { seedPool, seedPredictions } from '../../support/poolDocuments';
import { createPremiumBackend } from '../../support/premiumBackend';
import { readAllDocuments, readFields, seedFeedStatus } from '../../support/seed';

const USER_ID = 'deleted-user';
const EMAIL = 'deleted@example.com';
const OTHER_USER_ID = 'other-user';

/** One request for each callable that stores something about its caller. */
const WRITING_CALLS = [
  ['ensureProfile', { language: 'en' }],
  ['createPool', { name: 'The Office' }],
  ['joinPool', { code: 'K7PX2M' }],
  ['registerPushToken', { platform: 'android', value: 'push-token-1' }],
  ['verifyReceipt', { store: 'playStore', receipt: 'receipt-1' }],
  ['submitAbuseReport', { kind: 'DISPLAY_NAME', targetId: OTHER_USER_ID, text: 'Alex' }],
  ['askAssistant', buildAskRequest()],
];

let functions, taskQueue;

function invokeAsUser(userId, functionName, request = {}) {
  return invokeCallable(functions[functionName], request, { userId });
}

/** Leaves a trace of USER_ID in every collection that can hold one. */
async function useEveryFeature() {
  await invokeAsUser(null, 'requestSignInLink', { email: EMAIL, language: 'en' });
  for (const [functionName, request] of WRITING_CALLS)
    await invokeAsUser(USER_ID, functionName, request);
  await seedFollow(USER_ID);
  await seedPredictions(['global', 'pool-1'].map((poolId) => ({ poolId, userId: USER_ID })));

  const { poolId, inviteCode } = await invokeAsUser(OTHER_USER_ID, 'createPool', {
    name: 'Family',
  });
  await invokeAsUser(USER_ID, 'joinPool', { code: inviteCode });
  await invokeAsUser(OTHER_USER_ID, 'removeMember', { poolId, userId: USER_ID });
  const report = { kind: 'DISPLAY_NAME', targetId: USER_ID, text: 'Fan 1234' };
  await invokeAsUser(OTHER_USER_ID, 'submitAbuseReport', report);
}

/** The collections in which a path or a field holds the user's id or address, or a hash of one. */
async function findCollectionsWithUser() {
  const identifiers = [USER_ID, EMAIL, computeSha256(USER_ID), computeSha256(EMAIL)];
  const entries = Object.entries(await readAllDocuments()).filter((entry) =>
    identifiers.some((identifier) => JSON.stringify(entry).includes(identifier)),
  );
  return uniq(entries.map(([path]) => path.split('/')[0])).sort();
}

async function deleteAccount() {
  await invokeAsUser(USER_ID, 'deleteMyData');
  await taskQueue.runAllTasks(functions);
}

beforeEach(async () => {
  const accountBackend = createAccountBackend();
  taskQueue = accountBackend.taskQueue;
  functions = {
    ...accountBackend.functions,
    ...createPoolFunctions({ taskQueue }),
    ...createModerationFunctions(),
    ...createNotificationBackend().functions,
    ...createPremiumBackend().functions,
    ...createAssistantFunctions(buildAssistantServices(new CannedAssistantModel())),
  };
  await seedFeedStatus();
  await seedPool({ memberIds: [OTHER_USER_ID] });
  await getAuth().createUser({ uid: USER_ID, email: EMAIL, emailVerified: true });
  await invokeAsUser(USER_ID, 'ensureProfile', { language: 'en' });
});

afterEach(() => jest.restoreAllMocks());

// The privacy and data-deletion pages describe these collections.
it('finds a user of every feature in the documented collections', async () => {
  await useEveryFeature();

  expect(await findCollectionsWithUser()).toEqual([
    'abuseReports',
    'aiUsage',
    'chatMessages',
    'follows',
    'inviteCodes',
    'memberships',
    'pools',
    'predictions',
    'rateLimits',
    'receipts',
    'reminders',
    'signInTokens',
    'users',
  ]);
});

it('leaves no document that holds the id or address of the user', async () => {
  await useEveryFeature();

  await deleteAccount();

  expect(await findCollectionsWithUser()).toEqual([]);
});

it('deletes the Auth user before it answers', async () => {
  await invokeAsUser(USER_ID, 'deleteMyData');

  await expect(getAuth().getUser(USER_ID)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('keeps the documents of other users', async () => {
  await seedFollow(OTHER_USER_ID);
  await seedPredictions([{ userId: OTHER_USER_ID }]);
  await invokeAsUser(USER_ID, 'joinPool', { code: 'K7PX2M' });

  await deleteAccount();

  expect(Object.keys(await readAllDocuments()).sort()).toEqual([
    'feedStatus/current',
    'follows/other-user_MEX',
    'inviteCodes/K7PX2M',
    'memberships/pool-1_other-user',
    'pools/pool-1',
    'predictions/pool-1_M001_other-user',
    'users/other-user',
  ]);
});

it('passes an owned pool to the remaining member', async () => {
  const { poolId, inviteCode } = await invokeAsUser(USER_ID, 'createPool', { name: 'The Office' });
  await invokeAsUser(OTHER_USER_ID, 'joinPool', { code: inviteCode });

  await deleteAccount();

  expect(await readFields(`pools/${poolId}`)).toMatchObject({
    ownerId: 'other-user',
    memberCount: 1,
  });
});

it.each(WRITING_CALLS)('rejects %s for the unexpired token', async (functionName, request) => {
  await deleteAccount();

  const call = invokeAsUser(USER_ID, functionName, request);

  await expect(call).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } });
  expect(await findCollectionsWithUser()).toEqual([]);
});

describe('under faults', () => {
  it('completes on the retry of a task that failed partway', async () => {
    await useEveryFeature();
    await invokeAsUser(USER_ID, 'deleteMyData');
    const { delete: deleteInBatch } = WriteBatch.prototype;
    jest.spyOn(WriteBatch.prototype, 'delete').mockImplementation(function (reference, ...rest) {
      if (reference.parent.id === 'predictions') throw new Error('Firestore is unavailable');
      return deleteInBatch.call(this, reference, ...rest);
    });
    await expect(taskQueue.runNextTask(functions)).rejects.toThrow('Firestore is unavailable');
    jest.restoreAllMocks();

    await taskQueue.runAllTasks(functions);

    expect(await findCollectionsWithUser()).toEqual([]);
  });

  it('completes in the task when the callable fails after enqueueing it', async () => {
    jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(invokeAsUser(USER_ID, 'deleteMyData')).rejects.toThrow('Auth is unavailable');

    await taskQueue.runAllTasks(functions);

    expect(await findCollectionsWithUser()).toEqual([]);
    expect((await getAuth().listUsers()).users).toEqual([]);
  });

  it('deletes nothing when the task cannot be enqueued', async () => {
    jest.spyOn(taskQueue, 'enqueue').mockRejectedValue(new Error('The queue is unavailable'));

    await expect(invokeAsUser(USER_ID, 'deleteMyData')).rejects.toThrow('The queue is unavailable');

    expect(await findCollectionsWithUser()).toEqual(['memberships', 'users']);
  });
});
