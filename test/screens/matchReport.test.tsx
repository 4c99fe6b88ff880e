import { screen } from '@testing-library/react-native';

import { DomainError } from '../../domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { buildMatch } from '../support/builders';
import { pressButton } from '../support/buttons';
import { advanceDeviceClock } from '../support/device';
import { renderAppWithMatches } from '../support/poolScreens';
import { getMatchDocuments } from '../support/realMatches';
import {
  buildFinishedMatch,
  seedForecast,
  seedPremiumUser,
  seedReport,
} from '../support/reportDocuments';
import { seedDocument, seedMatch, seedUser } from '../support/seed';
import { stubCallables } from '../support/stubCallables';

const ANALYSIS = { kind: 'PREMATCH', text: 'The analysis text.' };
const SUMMARY = { kind: 'SUMMARY', text: 'The summary text.' };

let user;

beforeEach(async () => {
  user = await seedPremiumUser();
});

function openAnalysis(match = buildMatch(), options = {}) {
  const path = 'match/M001/report/PREMATCH';
  return renderAppWithMatches({ path, matches: [match], user, ...options });
}

function openSummary(match = buildFinishedMatch()) {
  return renderAppWithMatches({ path: 'match/M001/report/SUMMARY', matches: [match], user });
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('the button on Match Detail', () => {
  it('opens the analysis for a Premium user', async () => {
    await seedReport(buildMatch(), ANALYSIS);
    await renderAppWithMatches({ path: 'match/M001', user });

    await pressButton('Pre-match analysis');

    expect(await screen.findByText('The analysis text.')).toBeOnTheScreen();
  });

  it('opens the Premium screen for a free user', async () => {
    await renderAppWithMatches({ path: 'match/M001', user: await seedUser() });

    await pressButton('Pre-match analysis');

    expect(await findHeading('Premium')).toBeOnTheScreen();
  });
});

describe('the analysis', () => {
  it('shows the forecast with its disclaimer', async () => {
    await seedForecast('M001');

    await openAnalysis();

    const name = 'Mexico 60%, Draw 25%, South Africa 15%';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
    expect(screen.getByText('For fun, not advice')).toBeOnTheScreen();
  });

  it("leads to the match's steppers", async () => {
    await seedForecast('M001');
    await openAnalysis();

    await pressButton('Predict');

    expect(await screen.findByRole('button', { name: 'Add a goal for Mexico' })).toBeOnTheScreen();
  });

  it("is shown in the app's language", async () => {
    user = await seedPremiumUser({ language: 'pt' });
    await seedReport(buildMatch(), { kind: 'PREMATCH', language: 'pt', text: 'O texto.' });

    await openAnalysis();

    expect(await screen.findByText('O texto.')).toBeOnTheScreen();
  });

  it('appears as soon as it is generated for the current teams', async () => {
    await seedReport(buildMatch({ awayTeamId: 'KOR' }), ANALYSIS);
    await openAnalysis();
    await findHeading('Not ready yet');

    await seedReport(buildMatch(), ANALYSIS);

    expect(await screen.findByText('The analysis text.')).toBeOnTheScreen();
  });

  it('counts down to 24 hours before kickoff', async () => {
    const kickoffUtc = Date.now() + 3 * DAY_MS + 5 * HOUR_MS + 30 * MINUTE_MS;

    await openAnalysis(buildMatch({ kickoffUtc }));

    expect(await screen.findByText('Ready in 2 d 5 h')).toBeOnTheScreen();
  });

  it('closes at kickoff', async () => {
    await seedReport(buildMatch(), ANALYSIS);
    await openAnalysis();
    await screen.findByText('The analysis text.');

    await seedMatch({ status: 'LIVE', startedAt: Date.now() });

    expect(await findHeading('This match has kicked off')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    await seedReport(buildMatch(), ANALYSIS);
    const { networkMonitor } = await openAnalysis(buildMatch(), { isOnline: false });
    await findHeading('You’re offline');

    await networkMonitor.setIsOnline(true);

    expect(await screen.findByText('The analysis text.')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  beforeEach(() => seedReport(buildFinishedMatch(), SUMMARY));

  it("shows the match's key figures", async () => {
    await seedDocument('matchDetails/M001', getMatchDocuments('M001').details);

    await openSummary();

    expect(await screen.findByLabelText('Shots: 16, 3')).toBeOnTheScreen();
  });

  it("shows both teams' form", async () => {
    await openSummary();

    expect(await findHeading('Form in this tournament')).toBeOnTheScreen();
  });

  it('shows the points that the suggested score earned', async () => {
    await seedForecast('M001');

    await openSummary();

    expect(await screen.findByText('Earned 3 points')).toBeOnTheScreen();
  });

  it('can be reported', async () => {
    await openSummary();

    await pressButton('Report this text');

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  });

  it('is not available before full time', async () => {
    await openSummary(buildMatch({ status: 'LIVE', startedAt: Date.now() }));

    expect(await findHeading('Not available yet')).toBeOnTheScreen();
  });

  it('is locked when Premium expires', async () => {
    user = await seedPremiumUser({ premiumUntil: Date.now() + 5 * MINUTE_MS });
    await openSummary();
    await screen.findByText('The summary text.');

    advanceDeviceClock(5 * MINUTE_MS);

    await screen.findByRole('button', { name: 'See Premium' });
    expect(screen.queryByText('The summary text.')).not.toBeOnTheScreen();
  });
});

describe('a summary request', () => {
  let requestMatchSummary, fetchSpy;

  beforeEach(() => {
    requestMatchSummary = jest.fn(async () => {
      await seedReport(buildFinishedMatch(), { kind: 'SUMMARY', text: 'The requested text.' });
    });
    fetchSpy = stubCallables({ requestMatchSummary });
  });

  afterEach(() => fetchSpy.mockRestore());

  it('supplies a missing summary', async () => {
    await openSummary();

    expect(await screen.findByText('The requested text.')).toBeOnTheScreen();
  });

  it('replaces the summary of a result that was corrected', async () => {
    await seedReport(buildFinishedMatch({ home: 1, away: 0 }), SUMMARY);

    await openSummary();

    expect(await screen.findByText('The requested text.')).toBeOnTheScreen();
  });

  it('starts again on Retry', async () => {
    requestMatchSummary.mockRejectedValueOnce(new DomainError('ASSISTANT_FAILED', 'Status 503'));
    await openSummary();

    await pressButton('Retry');

    expect(await screen.findByText('The requested text.')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  it('leads a guest to the Premium screen', async () => {
    await openAnalysis(buildMatch(), { user: undefined });

    await pressButton('See Premium');

    expect(await findHeading('Premium')).toBeOnTheScreen();
  });

  it.each(['match/M999/report/SUMMARY', 'match/M001/report/OTHER'])(
    'to %s shows the not-found screen',
    async (path) => {
      await renderAppWithMatches({ path });

      expect(await findHeading('Nothing here')).toBeOnTheScreen();
    },
  );
});
