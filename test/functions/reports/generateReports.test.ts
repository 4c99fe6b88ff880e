import * as logger from 'firebase-functions/logger';

import { DomainError } from '../../../domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { createReportFunctions } from '../../../functions/src/reports/createReportFunctions';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { buildFinishedMatch, seedGroupTeams } from '../../support/reportDocuments';
import { listDocumentIds, readFields, seedMatch } from '../../support/seed';

jest.mock('firebase-functions/logger');

let model;
let taskQueue;
let functions;

function startInstance() {
  functions = createReportFunctions({ assistantModel: model, assistantSecrets: [], taskQueue });
}

function generateReports() {
  return functions.generateReports.run({});
}

function advanceClock(durationMs) {
  const now = performance.now() + durationMs;
  jest.spyOn(performance, 'now').mockReturnValue(now);
}

beforeEach(async () => {
  model = new CannedAssistantModel('The report.');
  taskQueue = new FakeTaskQueue();
  startInstance();
  await seedGroupTeams();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('pre-match analysis', () => {
  it('is generated in each language within 24 hours before kickoff', async () => {
    await seedMatch({ kickoffUtc: Date.now() + 23 * HOUR_MS });

    await generateReports();

    expect(await listDocumentIds('aiReports')).toEqual([
      'M001_PREMATCH_en',
      'M001_PREMATCH_es',
      'M001_PREMATCH_pt',
    ]);
  });

  it('is not generated 25 hours before kickoff', async () => {
    await seedMatch({ kickoffUtc: Date.now() + 25 * HOUR_MS });

    await generateReports();

    expect(await listDocumentIds('aiReports')).toEqual([]);
  });

  it("stores the model's text", async () => {
    await seedMatch();

    await generateReports();

    expect(await readFields('aiReports/M001_PREMATCH_pt')).toMatchObject({
      matchId: 'M001',
      kind: 'PREMATCH',
      language: 'pt',
      text: 'The report.',
    });
  });

  it("gives the model the facts in the report's language", async () => {
    await seedMatch();

    await generateReports();

    const { facts } = model.requests.find(({ language }) => language === 'pt');
    expect(facts).toMatchObject([
      { kind: 'match', title: 'México x África do Sul' },
      { kind: 'forecast' },
      { kind: 'team', title: 'México' },
      { kind: 'team', title: 'África do Sul' },
    ]);
  });

  it('is not generated again by a new instance', async () => {
    await seedMatch();
    await generateReports();
    startInstance();

    await generateReports();

    expect(model.requests).toHaveLength(3);
  });

  it('is not generated again when the kickoff moves', async () => {
    await seedMatch();
    await generateReports();
    await seedMatch({ kickoffUtc: Date.now() + 3 * HOUR_MS });

    await generateReports();

    expect(model.requests).toHaveLength(3);
  });
});

describe('summary', () => {
  it('is generated in each language by the first run after FINISHED', async () => {
    await seedMatch(buildFinishedMatch());

    await generateReports();

    expect(await listDocumentIds('aiReports')).toEqual([
      'M001_SUMMARY_en',
      'M001_SUMMARY_es',
      'M001_SUMMARY_pt',
    ]);
  });

  it.each([
    ['a match in play', { status: 'LIVE' }],
    ['a cancelled match', { status: 'CANCELLED' }],
    ['a backfilled match', { isBackfilled: true }],
    ['a match that last changed two days ago', { updatedAt: Date.now() - 2 * DAY_MS }],
  ])('is not generated for %s', async (_description, overrides) => {
    await seedMatch({ ...buildFinishedMatch(), ...overrides });

    await generateReports();

    expect(await listDocumentIds('aiReports')).toEqual([]);
  });

  it('enqueues one notification across runs', async () => {
    await seedMatch(buildFinishedMatch());
    await generateReports();

    await generateReports();

    expect(taskQueue.pendingTasks).toMatchObject([{ payload: { events: [{ type: 'summary' }] } }]);
  });

  it('is replaced when the result is corrected', async () => {
    await seedMatch(buildFinishedMatch({ home: 2, away: 0 }));
    await generateReports();
    await seedMatch(buildFinishedMatch({ home: 2, away: 1 }));
    model.text = 'The corrected report.';

    await generateReports();

    expect((await readFields('aiReports/M001_SUMMARY_en')).text).toBe('The corrected report.');
  });

  it('precedes a backlog of analyses that exceeds the time budget', async () => {
    await seedMatch({ id: 'M002', homeTeamId: 'KOR', awayTeamId: 'CZE' });
    await seedMatch(buildFinishedMatch());
    model.onRequest = () => advanceClock(MINUTE_MS);

    await generateReports();

    expect(await listDocumentIds('aiReports')).toEqual([
      'M001_SUMMARY_en',
      'M001_SUMMARY_es',
      'M001_SUMMARY_pt',
    ]);
  });
});

describe('when the model fails in one language', () => {
  beforeEach(async () => {
    model.onRequest = ({ language }) => {
      if (language === 'pt') throw new Error('Status 500');
    };
    await seedMatch(buildFinishedMatch());
    await generateReports();
  });

  it('stores the other languages', async () => {
    expect(await listDocumentIds('aiReports')).toEqual(['M001_SUMMARY_en', 'M001_SUMMARY_es']);
  });

  it('logs the failure', () => {
    expect(logger.error).toHaveBeenCalledTimes(1);
  });

  it('enqueues no notification', () => {
    expect(taskQueue.pendingTasks).toEqual([]);
  });

  it('retries only that language in the next run', async () => {
    await generateReports();

    expect(model.requests.slice(3)).toMatchObject([{ language: 'pt' }]);
  });

  it('enqueues the notification after a successful retry', async () => {
    model.onRequest = null;

    await generateReports();

    expect(taskQueue.pendingTasks).toHaveLength(1);
  });

  it.each([
    [0, 0],
    [1, MINUTE_MS],
  ])('makes %d model calls %d ms after a second failure', async (expectedCallCount, delayMs) => {
    await generateReports();
    advanceClock(delayMs);

    await generateReports();

    expect(model.requests.slice(4)).toHaveLength(expectedCallCount);
  });
});

describe('without a configured model', () => {
  beforeEach(async () => {
    model.error = new DomainError('ASSISTANT_UNAVAILABLE', 'ASSISTANT_BASE_URL is unset');
    await seedMatch();
    await generateReports();
  });

  it('stores the forecasts', async () => {
    expect(await listDocumentIds('forecasts')).toEqual(['M001']);
  });

  it('logs no error', () => {
    expect(logger.error).not.toHaveBeenCalled();
  });
});
