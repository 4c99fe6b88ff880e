import { HOUR_MS } from '../../../domain/time';
import { formatFactSections } from '../../../functions/src/assistant/facts/factSection';
import { createReportFunctions } from '../../../functions/src/reports/createReportFunctions';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { getMatchDocuments } from '../../support/realMatches';
import {
  buildFinishedMatch,
  seedGroupTeams,
  seedPremiumUser,
  seedReport,
} from '../../support/reportDocuments';
import { readFields, seedDocument, seedMatch, seedUser } from '../../support/seed';

const REQUEST = { matchId: 'M001', language: 'en' };

let model;
let taskQueue;
let functions;

function requestSummary(request = REQUEST, userId = 'user-1') {
  return invokeCallable(functions.requestMatchSummary, request, { userId });
}

async function readSummaryText() {
  return (await readFields('aiReports/M001_SUMMARY_en'))?.text;
}

async function expectRejection(promise, code) {
  await expect(promise).rejects.toMatchObject({ details: { code } });
  expect(await readSummaryText()).toBeUndefined();
}

function failNextModelRequest() {
  model.onRequest = jest.fn().mockRejectedValueOnce(new Error('Status 500'));
}

beforeEach(async () => {
  model = new CannedAssistantModel('The summary.');
  taskQueue = new FakeTaskQueue();
  functions = createReportFunctions({ assistantModel: model, assistantSecrets: [], taskQueue });
  await Promise.all([seedGroupTeams(), seedMatch(buildFinishedMatch()), seedPremiumUser()]);
});

it('stores the summary on the first request', async () => {
  await requestSummary();

  expect(await readSummaryText()).toBe('The summary.');
});

it('generates only the requested language', async () => {
  await requestSummary({ matchId: 'M001', language: 'es' });

  expect(model.requests).toMatchObject([{ language: 'es' }]);
});

it('notifies no follower', async () => {
  await requestSummary();

  expect(taskQueue.pendingTasks).toEqual([]);
});

it("gives the model the match's events", async () => {
  const goal = getMatchDocuments('M001').events.find(({ type }) => type === 'GOAL');
  await seedDocument(`events/${goal.id}`, goal);

  await requestSummary();

  expect(formatFactSections(model.requests[0].facts)).toContain("Julián Quiñones 9'");
});

it('omits the facts of a team that has played since', async () => {
  const laterMatch = { id: 'M002', awayTeamId: 'KOR', kickoffUtc: Date.now() - HOUR_MS };
  await seedMatch({ ...buildFinishedMatch(), ...laterMatch });

  await requestSummary();

  const teamSections = model.requests[0].facts.filter(({ kind }) => kind === 'team');
  expect(teamSections).toMatchObject([{ title: 'South Africa' }]);
});

it('keeps a summary of the current result', async () => {
  await seedReport(buildFinishedMatch(), { kind: 'SUMMARY', text: 'The stored summary.' });

  await requestSummary();

  expect(await readSummaryText()).toBe('The stored summary.');
});

it('replaces a summary of a result that was since corrected', async () => {
  const earlierMatch = buildFinishedMatch({ home: 1, away: 0 });
  await seedReport(earlierMatch, { kind: 'SUMMARY', text: 'The stored summary.' });

  await requestSummary();

  expect(await readSummaryText()).toBe('The summary.');
});

it('calls the model once for concurrent requests', async () => {
  await Promise.all([requestSummary(), requestSummary(), requestSummary()]);

  expect(model.requests).toHaveLength(1);
});

it('lets a waiting request take over from one that fails', async () => {
  failNextModelRequest();

  await Promise.allSettled([requestSummary(), requestSummary()]);

  expect(await readSummaryText()).toBe('The summary.');
});

it('takes over the expired lease of a crashed invocation', async () => {
  await seedDocument('reportLeases/M001_SUMMARY_en', { expiresAt: Date.now() - 1 });

  await requestSummary();

  expect(await readSummaryText()).toBe('The summary.');
});

it('rejects with ASSISTANT_FAILED when the model fails', async () => {
  failNextModelRequest();

  await expectRejection(requestSummary(), 'ASSISTANT_FAILED');
});

it.each([
  ['a free user', { isPremium: false, premiumUntil: null }],
  ['an expired subscription', { isPremium: true, premiumUntil: Date.now() - 1 }],
])('rejects %s with PREMIUM_REQUIRED', async (_description, profile) => {
  await seedUser(profile);

  await expectRejection(requestSummary(), 'PREMIUM_REQUIRED');
});

it.each([
  ['a guest', null],
  ['a deleted account', 'deleted-user'],
])('rejects %s with UNAUTHENTICATED', async (_description, userId) => {
  await expectRejection(requestSummary(REQUEST, userId), 'UNAUTHENTICATED');
});

it('rejects a match in play with REPORT_NOT_AVAILABLE', async () => {
  await seedMatch({ status: 'LIVE' });

  await expectRejection(requestSummary(), 'REPORT_NOT_AVAILABLE');
});

it('rejects an unknown match with NOT_FOUND', async () => {
  await expectRejection(requestSummary({ ...REQUEST, matchId: 'M999' }), 'NOT_FOUND');
});

it.each([
  ['no request', null],
  ['a missing language', { matchId: 'M001' }],
  ['a mistyped matchId', { ...REQUEST, matchId: 1 }],
  ['an oversized matchId', { ...REQUEST, matchId: 'M'.repeat(201) }],
  ['an unsupported language', { ...REQUEST, language: 'de' }],
  ['an unknown field', { ...REQUEST, kind: 'PREMATCH' }],
])('rejects %s with INVALID_REQUEST', async (_description, request) => {
  await expectRejection(requestSummary(request), 'INVALID_REQUEST');
});
