import { meanBy } from 'es-toolkit';

import { createRandomGenerator } from '../../../domain/forecast/random';
import { simulateMatch } from '../../../domain/forecast/simulateMatch';
import { buildMatch } from '../../support/builders';

function sampleResults(overrides, goalRates = { home: 1.8, away: 0.9 }) {
  const match = buildMatch(overrides);
  const generateRandom = createRandomGenerator(1);
  return Array.from({ length: 10_000 }, () => simulateMatch(match, goalRates, generateRandom));
}

it.each([
  ['before kickoff', 1.8, {}],
  ['1–0 at half-time', 1.9, { status: 'HALFTIME', homeGoals: 1, awayGoals: 0 }],
  ['2–0 in minute 60', 2.6, { status: 'LIVE', minute: 60, homeGoals: 2, awayGoals: 0 }],
  ['0–0 in minute 90 of a group match', 0, { minute: 90, homeGoals: 0, awayGoals: 0 }],
  ['0–0 in minute 90 of a final', 0.6, { stage: 'FINAL', minute: 90, homeGoals: 0, awayGoals: 0 }],
  ['1–0 in minute 90 of a final', 1, { stage: 'FINAL', minute: 90, homeGoals: 1, awayGoals: 0 }],
  [
    '1–0 in minute 105 of a final',
    1.3,
    { stage: 'FINAL', minute: 105, hasExtraTime: true, homeGoals: 1, awayGoals: 0 },
  ],
])('from %s ends with a mean of %d home goals', (_description, expectedMean, overrides) => {
  const results = sampleResults(overrides);

  expect(meanBy(results, ({ homeGoals }) => homeGoals)).toBeCloseTo(expectedMean, 1);
});

it('gives each team half of the shoot-outs', () => {
  const results = sampleResults({ stage: 'FINAL' }, { home: 0, away: 0 });

  expect(meanBy(results, ({ winnerTeamId }) => Number(winnerTeamId === 'RSA'))).toBeCloseTo(0.5, 1);
});

it('leaves a drawn group match without a winner', () => {
  const result = simulateMatch(buildMatch(), { home: 0, away: 0 }, createRandomGenerator(1));

  expect(result).toMatchObject({ status: 'FINISHED', winnerTeamId: null });
});
