import {
  findFirstScore,
  getPredictionCoverage,
  stepScore,
} from '../../../domain/pools/predictionEditing';

const HOME_WIN = { home: 2, away: 1 };
const DRAW = { home: 1, away: 1 };

describe('stepScore', () => {
  it.each([
    { score: null, side: 'home', step: 1, expectedScore: { home: 1, away: 0 } },
    { score: null, side: 'away', step: 1, expectedScore: { home: 0, away: 1 } },
    { score: null, side: 'home', step: -1, expectedScore: { home: 0, away: 0 } },
    { score: { home: 2, away: 1 }, side: 'away', step: -1, expectedScore: { home: 2, away: 0 } },
    { score: { home: 0, away: 1 }, side: 'home', step: -1, expectedScore: { home: 0, away: 1 } },
    { score: { home: 20, away: 1 }, side: 'home', step: 1, expectedScore: { home: 20, away: 1 } },
  ])('steps $score on the $side side by $step', ({ score, side, step, expectedScore }) => {
    expect(stepScore(score, side, step)).toEqual(expectedScore);
  });
});

describe('getPredictionCoverage', () => {
  it.each([
    ['NONE', {}],
    ['PARTIAL', { office: DRAW }],
    ['COMPLETE', { global: DRAW, office: { home: 1, away: 1 } }],
    ['CONFLICTING', { global: DRAW, office: HOME_WIN }],
  ])('is %s for %j', (expectedCoverage, scoresByPool) => {
    expect(getPredictionCoverage(scoresByPool, ['global', 'office'])).toBe(expectedCoverage);
  });

  it('ignores a pool outside poolIds', () => {
    expect(getPredictionCoverage({ global: DRAW, office: HOME_WIN }, ['office'])).toBe('COMPLETE');
  });
});

describe('findFirstScore', () => {
  it('follows the order of poolIds', () => {
    const scoresByPool = { office: HOME_WIN, global: DRAW };

    expect(findFirstScore(scoresByPool, ['global', 'office'])).toEqual({ home: 1, away: 1 });
  });

  it('returns null when no pool in poolIds has a score', () => {
    expect(findFirstScore({ office: HOME_WIN }, ['global'])).toBeNull();
  });
});
