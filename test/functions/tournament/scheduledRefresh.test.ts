import timers from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';

import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { createTournamentFunctions } from '../../../functions/src/tournament/createTournamentFunctions';
import { seedFeedStatus, seedMatch } from '../../support/seed';
import { buildFeedDocument } from '../../support/tournamentFeed';

jest.mock('firebase-functions/logger');

const fetchDocument = jest.fn();
const { refreshTournament } = createTournamentFunctions({ tournamentFeed: { fetchDocument } });

function runAtMinute(minute) {
  return refreshTournament.run({ scheduleTime: `2026-06-11T12:${minute}:00Z` });
}

beforeEach(() => {
  fetchDocument.mockReset().mockResolvedValue(buildFeedDocument());
  jest.spyOn(timers, 'setTimeout').mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

describe('scheduled refresh', () => {
  it.each([
    ['LIVE', 'LIVE', -10 * MINUTE_MS],
    ['at half-time', 'HALFTIME', -50 * MINUTE_MS],
    ['still LIVE four hours after kickoff', 'LIVE', -4 * HOUR_MS],
    ['still LIVE eight hours after kickoff', 'LIVE', -8 * HOUR_MS],
    ['SCHEDULED after its kickoff', 'SCHEDULED', -MINUTE_MS],
  ])('refreshes twice in a run while a match is %s', async (_state, status, kickoffOffsetMs) => {
    await seedMatch({ status, kickoffUtc: Date.now() + kickoffOffsetMs });

    await runAtMinute(31);

    expect(fetchDocument).toHaveBeenCalledTimes(2);
  });

  it('starts the second refresh 30 seconds after the first', async () => {
    await seedMatch({ status: 'LIVE' });
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());

    await runAtMinute(31);

    expect(timers.setTimeout).toHaveBeenCalledWith(30_000);
  });

  it('continues to the second refresh after logging a failed first one', async () => {
    await seedMatch({ status: 'LIVE' });
    const error = new Error('Feed request returned status 500');
    fetchDocument.mockRejectedValueOnce(error);

    await runAtMinute(31);

    expect(logger.error).toHaveBeenCalledWith('Tournament refresh failed', error);
    expect(fetchDocument).toHaveBeenCalledTimes(2);
  });

  it.each([
    [1, 30],
    [0, 31],
    [0, 39],
    [1, 40],
  ])('refreshes %i times at minute %i while no match is in play', async (expectedCount, minute) => {
    await seedMatch();
    await seedFeedStatus();

    await runAtMinute(minute);

    expect(fetchDocument).toHaveBeenCalledTimes(expectedCount);
  });

  it('retries in the next minute after a failure', async () => {
    await seedFeedStatus({ hasRefreshFailed: true });

    await runAtMinute(31);

    expect(fetchDocument).toHaveBeenCalledTimes(1);
  });

  it('refreshes an empty project in its first run', async () => {
    await runAtMinute(31);

    expect(fetchDocument).toHaveBeenCalledTimes(1);
  });
});
