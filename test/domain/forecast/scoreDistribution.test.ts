import { sumBy } from 'es-toolkit';

import {
  computeOutcomeProbabilities,
  computeScoreDistribution,
  findBestPrediction,
} from '../../../domain/forecast/scoreDistribution';

it('sums to 1 when a goal rate exceeds the greatest listed score', () => {
  const distribution = computeScoreDistribution({ home: 15, away: 0.1 });

  expect(sumBy(distribution, ({ probability }) => probability)).toBeCloseTo(1, 10);
});

it('gives the outcome probabilities of the Skellam distribution', () => {
  const distribution = computeScoreDistribution({ home: 2, away: 1 });

  expect(computeOutcomeProbabilities(distribution)).toEqual({
    homeWinProbability: expect.closeTo(0.6057, 4),
    drawProbability: expect.closeTo(0.2117, 4),
    awayWinProbability: expect.closeTo(0.1826, 4),
  });
});

describe('findBestPrediction', () => {
  it('prefers 1–0 to the likelier 1–1 when a home win earns more outcome points', () => {
    const distribution = computeScoreDistribution({ home: 1.5, away: 1.1 });

    expect(findBestPrediction(distribution)).toEqual({ home: 1, away: 0 });
  });

  it.each([
    [
      { home: 0.5, away: 0.5 },
      { home: 0, away: 0 },
    ],
    [
      { home: 0.4, away: 3.3 },
      { home: 0, away: 3 },
    ],
    [
      { home: 2.4, away: 1.3 },
      { home: 2, away: 1 },
    ],
  ])('for the goal rates %j returns %j', (goalRates, expectedScore) => {
    expect(findBestPrediction(computeScoreDistribution(goalRates))).toEqual(expectedScore);
  });
});
