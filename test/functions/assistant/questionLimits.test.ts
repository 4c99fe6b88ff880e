import { createAssistantFunctions } from '../../../functions/src/assistant/createAssistantFunctions';
import { computeSha256 } from '../../../functions/src/common/hash';
import { getUtcDate, seedQuestionCount } from '../../support/assistantDocuments';
import { buildAskRequest, buildAssistantServices } from '../../support/assistantRequests';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';
import { invokeCallable } from '../../support/invokeCallable';
import {
  deleteDocument,
  listDocumentIds,
  readFields,
  seedDocument,
  seedUser,
} from '../../support/seed';

jest.mock('firebase-functions/logger');

const CLIENT_ADDRESS = '203.0.113.1';
const signedIn = { userId: 'user-1' };
let model;
let functions;

beforeEach(() => {
  model = new CannedAssistantModel();
  functions = createAssistantFunctions(buildAssistantServices(model, 1000));
});

function askQuestion(options, overrides) {
  return invokeCallable(functions.askAssistant, buildAskRequest(overrides), {
    clientAddress: CLIENT_ADDRESS,
    ...options,
  });
}

async function readRemainingCount(options, deviceId = 'test-device-0001') {
  const quota = await invokeCallable(functions.getAssistantQuota, { deviceId }, options);
  return quota.remainingQuestionCount;
}

function getModelCallPath(subject) {
  return `rateLimits/assistant-${getUtcDate()}_${computeSha256(subject)}`;
}

describe.each([
  ['a free user', 10, null],
  ['a Premium user', 100, Date.now() + 3_600_000],
  ['an expired Premium user', 10, Date.now() - 1],
])('%s, with a limit of %i', (_description, limit, premiumUntil) => {
  beforeEach(() => seedUser({ isPremium: premiumUntil !== null, premiumUntil }));

  it('may ask the last question', async () => {
    await seedQuestionCount('user-1', limit - 1);

    await expect(askQuestion(signedIn)).resolves.toMatchObject({ remainingQuestionCount: 0 });
  });

  it('is blocked before the model is called', async () => {
    await seedQuestionCount('user-1', limit);

    await expect(askQuestion(signedIn)).rejects.toMatchObject({
      details: { code: 'QUESTION_LIMIT_REACHED' },
    });
    expect(model.requests).toEqual([]);
  });
});

it("does not count another UTC day's questions", async () => {
  await Promise.all([seedUser(), seedQuestionCount('user-1', 10, '2026-06-11')]);

  expect(await readRemainingCount(signedIn)).toBe(10);
});

it('counts a guest by device', async () => {
  await askQuestion();

  expect(await readRemainingCount({}, 'test-device-0001')).toBe(9);
  expect(await readRemainingCount({}, 'test-device-0002')).toBe(10);
});

it('answers exactly 2 of 5 concurrent questions when 2 remain', async () => {
  await Promise.all([seedUser(), seedQuestionCount('user-1', 8)]);

  const results = await Promise.allSettled(Array.from({ length: 5 }, () => askQuestion(signedIn)));

  const errorCodes = results.flatMap(({ reason }) => reason?.details.code ?? []);
  expect(errorCodes).toEqual(Array(3).fill('QUESTION_LIMIT_REACHED'));
  expect(model.requests).toHaveLength(2);
});

describe('cost limits', () => {
  it('rejects a new device at an IP address that has made 50 model calls', async () => {
    await seedDocument(getModelCallPath(CLIENT_ADDRESS), { count: 49 });
    await askQuestion();

    const result = askQuestion({}, { deviceId: 'test-device-0002' });

    await expect(result).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } });
  });

  it('exempts a signed-in user from the IP address cap', async () => {
    await Promise.all([seedUser(), seedDocument(getModelCallPath(CLIENT_ADDRESS), { count: 50 })]);

    await expect(askQuestion(signedIn)).resolves.toMatchObject({ remainingQuestionCount: 9 });
  });

  it('becomes unavailable when the daily budget is spent', async () => {
    await seedDocument(`aiBudget/${getUtcDate()}`, { count: 999 });
    await askQuestion();

    await expect(askQuestion()).rejects.toMatchObject({
      details: { code: 'ASSISTANT_UNAVAILABLE' },
    });
  });
});

describe('a failed model call', () => {
  const failure = { details: { code: 'ASSISTANT_FAILED' } };

  function failModelAfterChunk(chunk) {
    model.streamText = async function* () {
      yield chunk;
      throw new Error('finishReason is content-filter');
    };
  }

  it('consumes nothing when the model is down', async () => {
    model.error = new Error('connect ECONNREFUSED');

    await expect(askQuestion()).rejects.toMatchObject(failure);

    expect(await readRemainingCount()).toBe(10);
    expect(await readFields(getModelCallPath(CLIENT_ADDRESS))).toMatchObject({ count: 0 });
    expect(await readFields(`aiBudget/${getUtcDate()}`)).toMatchObject({ count: 0 });
  });

  it('costs no question after partial output', async () => {
    failModelAfterChunk('I cannot');

    await expect(askQuestion()).rejects.toMatchObject(failure);

    expect(await readRemainingCount()).toBe(10);
  });

  it('counts against the budget after a refusal without text', async () => {
    failModelAfterChunk('');

    await expect(askQuestion()).rejects.toMatchObject(failure);

    expect(await readFields(`aiBudget/${getUtcDate()}`)).toMatchObject({ count: 1 });
  });

  it('stores no message', async () => {
    await seedUser();
    model.error = new Error('connect ECONNREFUSED');

    await expect(askQuestion(signedIn)).rejects.toMatchObject(failure);

    expect(await listDocumentIds('chatMessages')).toEqual([]);
  });
});

describe('a deleted account', () => {
  const failure = { details: { code: 'UNAUTHENTICATED' } };

  it('cannot ask with its remaining ID token', async () => {
    await expect(askQuestion(signedIn)).rejects.toMatchObject(failure);

    expect(await listDocumentIds('aiUsage')).toEqual([]);
  });

  it('has nothing recreated by an answer in progress', async () => {
    await seedUser();
    const paths = ['users/user-1', `aiUsage/user-1_${getUtcDate()}`, getModelCallPath('user-1')];
    model.onRequest = () => Promise.all(paths.map(deleteDocument));

    await expect(askQuestion(signedIn)).rejects.toMatchObject(failure);

    const documentIds = await Promise.all(
      ['aiUsage', 'chatMessages', 'rateLimits'].map(listDocumentIds),
    );
    expect(documentIds.flat()).toEqual([]);
  });
});
