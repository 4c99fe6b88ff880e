import { runBacktest } from '../../../scripts/forecast/backtest';
import { parseHistoricalResults } from '../../../scripts/forecast/historicalResults';
import { minimizeLoss } from '../../../scripts/forecast/minimizeLoss';
import { computeRankedProbabilityScore } from '../../../scripts/forecast/rankedProbabilityScore';
import { createKalmanSystem } from '../../../scripts/forecast/ratingSystems';

describe('computeRankedProbabilityScore', () => {
  const probabilities = { homeWinProbability: 0.5, drawProbability: 0.3, awayWinProbability: 0.2 };

  it.each([
    [{ home: 1, away: 0 }, 0.145],
    [{ home: 1, away: 1 }, 0.145],
    [{ home: 0, away: 1 }, 0.445],
  ])('scores the result %j as %d', (result, expectedScore) => {
    expect(computeRankedProbabilityScore(probabilities, result)).toBeCloseTo(expectedScore, 10);
  });
});

describe('parseHistoricalResults', () => {
  const HEADER = 'date,home_team,away_team,home_score,away_score,neutral';

  function parseRows(...rows) {
    return parseHistoricalResults([HEADER, ...rows].join('\n'), '2026-06-11');
  }

  it.each([
    ['FALSE', 'home'],
    ['TRUE', null],
  ])('maps neutral %s to hostSide %s', (neutral, hostSide) => {
    expect(parseRows(`2020-01-01,A,B,2,1,${neutral}`)).toMatchObject([{ hostSide }]);
  });

  it('drops the rows from endDate on', () => {
    const results = parseRows('2026-06-10,A,B,2,1,TRUE', '2026-06-11,A,B,NA,NA,TRUE');

    expect(results).toMatchObject([{ score: { home: 2, away: 1 } }]);
  });

  it('rejects a row without a score', () => {
    expect(() => parseRows('2020-01-01,A,B,,1,TRUE')).toThrow('home_score');
  });
});

describe('runBacktest', () => {
  const system = createKalmanSystem({
    homeAdvantage: 0.2,
    ratingCorrelation: 0.5,
    initialVariance: 0.5,
    variancePerYear: 0.1,
  });
  const period = { startsAt: Date.parse('2020-01-01'), endsAt: Date.parse('2021-01-01') };

  function buildResult(date) {
    const teams = { homeTeamName: 'A', awayTeamName: 'B', hostSide: null };
    return { ...teams, playedAt: Date.parse(date), score: { home: 3, away: 1 } };
  }

  it('scores only the matches within the period', () => {
    const results = ['2019-12-31', '2020-01-01', '2021-01-01'].map(buildResult);

    expect(runBacktest(results, system, period).matchCount).toBe(1);
  });

  it('forecasts a match before applying its result', () => {
    const { meanRps } = runBacktest([buildResult('2020-01-01')], system, period);

    expect(meanRps).toBeCloseTo(0.2738, 4);
  });

  it('adds variancePerYear for each year since the last result', () => {
    const { getRating } = runBacktest([buildResult('2020-01-01')], system, period);

    expect(getRating('A', Date.parse('2024-01-01')).variance).toBeCloseTo(0.775, 10);
  });
});

describe('minimizeLoss', () => {
  it('finds the minimum of a convex loss', () => {
    const parameters = minimizeLoss({ x: 1, y: 1 }, ({ x, y }) => (x - 1.5) ** 2 + (y - 0.2) ** 2);

    expect(parameters).toEqual({ x: expect.closeTo(1.5, 1), y: expect.closeTo(0.2, 1) });
  });
});
