import finalSnapshot from '../../../data/snapshots/final.json';
import { forecastSchema } from '../../../domain/forecast/forecast';
import { forecastMatch } from '../../../domain/forecast/forecastMatch';
import { buildMatch } from '../../support/builders';

const KICKOFF = Date.parse('2026-06-20T19:00Z');
const MATCH = buildMatch({ kickoffUtc: KICKOFF });
const INITIAL_FORECAST = forecastMatch([MATCH], 'M001');

function buildHomeDefeat(overrides) {
  const result = { status: 'FINISHED', regulationScore: { home: 0, away: 5 } };
  return buildMatch({ id: 'M002', awayTeamId: 'KOR', ...result, ...overrides });
}

it('gives a valid forecast for every match of the tournament', () => {
  const forecasts = finalSnapshot.matches.map(({ id }) => forecastMatch(finalSnapshot.matches, id));

  expect(forecastSchema.array().parse(forecasts)).toHaveLength(104);
});

it('lowers the win probability after an earlier defeat', () => {
  const matches = [buildHomeDefeat({ kickoffUtc: KICKOFF - 1 }), MATCH];

  const { homeWinProbability } = forecastMatch(matches, 'M001');

  expect(homeWinProbability).toBeLessThan(INITIAL_FORECAST.homeWinProbability);
});

it.each([
  ['a later result', { kickoffUtc: KICKOFF + 1 }],
  ['a simultaneous result', { kickoffUtc: KICKOFF }],
  ['the score of a cancelled match', { kickoffUtc: KICKOFF - 1, status: 'CANCELLED' }],
])('ignores %s', (_description, overrides) => {
  expect(forecastMatch([MATCH, buildHomeDefeat(overrides)], 'M001')).toEqual(INITIAL_FORECAST);
});

it('ignores the result of the match itself', () => {
  const playedMatch = { ...MATCH, status: 'FINISHED', regulationScore: { home: 0, away: 5 } };

  expect(forecastMatch([playedMatch], 'M001')).toEqual(INITIAL_FORECAST);
});

it('counts results after the original kickoff of a match that awaits a new one', () => {
  const postponedMatch = { ...MATCH, status: 'POSTPONED', isKickoffConfirmed: false };
  const matches = [postponedMatch, buildHomeDefeat({ kickoffUtc: KICKOFF + 1 })];

  const { homeWinProbability } = forecastMatch(matches, 'M001');

  expect(homeWinProbability).toBeLessThan(INITIAL_FORECAST.homeWinProbability);
});

it('gives no host advantage in another host country', () => {
  const { homeWinProbability } = forecastMatch([{ ...MATCH, countryCode: 'US' }], 'M001');

  expect(homeWinProbability).toBeLessThan(INITIAL_FORECAST.homeWinProbability);
});

it('gives the same advantage to a host that is listed as the away team', () => {
  const reversedMatch = { ...MATCH, homeTeamId: 'RSA', awayTeamId: 'MEX' };

  const { awayWinProbability } = forecastMatch([reversedMatch], 'M001');

  expect(awayWinProbability).toBeCloseTo(INITIAL_FORECAST.homeWinProbability, 10);
});

it.each([
  ['an undecided team', { awayTeamId: null }],
  ['a team without a rating', { awayTeamId: 'XXX' }],
  ['an unknown match id', { id: 'M002' }],
])('returns null for %s', (_description, overrides) => {
  expect(forecastMatch([buildMatch(overrides)], 'M001')).toBeNull();
});
