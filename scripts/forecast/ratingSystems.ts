import {
  computeGoalRates,
  type ModelParameters,
  type RatedFixture,
  type TeamRating,
  updateRatings,
} from '../../domain/forecast/goalsModel';
import type { Score, Side } from '../../domain/tournament/match';

interface VarianceParameters {
  /** The variance of a team's ratings before its first match. */
  initialVariance: number;
  /** The variance that a year between matches adds. */
  variancePerYear: number;
}

export interface RatingSystem extends VarianceParameters {
  homeAdvantage: number;
  updateRatings(fixture: RatedFixture, score: Score): Record<Side, TeamRating>;
}

/** The app's model. */
export function createKalmanSystem(parameters: ModelParameters & VarianceParameters): RatingSystem {
  return {
    ...parameters,
    updateRatings: (fixture, score) => updateRatings(fixture, score, parameters),
  };
}

/** The baseline: each rating moves by `learningRate` times the error in goals. */
export function createPlainPoissonSystem(parameters: {
  homeAdvantage: number;
  learningRate: number;
}): RatingSystem {
  return {
    homeAdvantage: parameters.homeAdvantage,
    initialVariance: 0,
    variancePerYear: 0,
    updateRatings(fixture, score) {
      const { home, away } = fixture;
      const goalRates = computeGoalRates(fixture, parameters);
      const homeStep = parameters.learningRate * (score.home - goalRates.home);
      const awayStep = parameters.learningRate * (score.away - goalRates.away);
      return {
        home: { attack: home.attack + homeStep, defence: home.defence - awayStep, variance: 0 },
        away: { attack: away.attack + awayStep, defence: away.defence - homeStep, variance: 0 },
      };
    },
  };
}
