import { computeGoalRates, updateRatings } from '../../../domain/forecast/goalsModel';

const PARAMETERS = { homeAdvantage: Math.log(1.25), ratingCorrelation: 0.5 };
const AVERAGE_RATING = { attack: 0, defence: 0, variance: 0.5 };

function buildFixture(overrides) {
  return { home: AVERAGE_RATING, away: AVERAGE_RATING, hostSide: null, ...overrides };
}

describe('computeGoalRates', () => {
  it.each([
    [null, 1, 1],
    ['home', 1.25, 0.8],
    ['away', 0.8, 1.25],
  ])('with hostSide %s gives equal teams the rates %d and %d', (hostSide, home, away) => {
    const goalRates = computeGoalRates(buildFixture({ hostSide }), PARAMETERS);

    expect(goalRates).toEqual({ home: expect.closeTo(home), away: expect.closeTo(away) });
  });

  it('divides an attack by the opposing defence', () => {
    const fixture = buildFixture({
      home: { ...AVERAGE_RATING, attack: Math.log(3) },
      away: { ...AVERAGE_RATING, defence: Math.log(2) },
    });

    expect(computeGoalRates(fixture, PARAMETERS).home).toBeCloseTo(1.5);
  });
});

describe('updateRatings', () => {
  it('only lowers the variance when the score equals the goal rates', () => {
    const { home } = updateRatings(buildFixture(), { home: 1, away: 1 }, PARAMETERS);

    expect(home).toEqual({ attack: 0, defence: 0, variance: 0.375 });
  });

  it('moves both teams by the goals above the goal rate', () => {
    const ratings = updateRatings(buildFixture(), { home: 3, away: 1 }, PARAMETERS);

    expect(ratings).toMatchObject({
      home: { attack: 0.5, defence: 0.25 },
      away: { attack: -0.25, defence: -0.5 },
    });
  });

  it('moves the more uncertain team further', () => {
    const fixture = buildFixture({
      home: { ...AVERAGE_RATING, variance: 0.75 },
      away: { ...AVERAGE_RATING, variance: 0.25 },
    });

    const ratings = updateRatings(fixture, { home: 3, away: 1 }, PARAMETERS);

    expect(ratings).toMatchObject({ home: { attack: 0.75 }, away: { defence: -0.25 } });
  });
});
