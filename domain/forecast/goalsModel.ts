import type { Score, Side } from '../tournament/match';

export interface TeamRating {
  /** On a log scale: 0.1 more is about 10% more goals scored. */
  attack: number;
  /** On a log scale: 0.1 more is about 10% fewer goals conceded. */
  defence: number;
  /** The uncertainty of both ratings. A result moves an uncertain rating further. */
  variance: number;
}

export interface ModelParameters {
  /** Added to the host's log goal rate and subtracted from the visitor's. */
  homeAdvantage: number;
  /** The share of a change in attack that also applies to defence, and the reverse. */
  ratingCorrelation: number;
}

export interface RatedFixture extends Record<Side, TeamRating> {
  /** The side that plays in its own country; null at a neutral venue. */
  hostSide: Side | null;
}

/** Each side's mean number of goals in 90 minutes. */
export type GoalRates = Record<Side, number>;

const HOST_SIGNS: Record<Side, number> = { home: 1, away: -1 };

export function computeGoalRates(
  { home, away, hostSide }: RatedFixture,
  { homeAdvantage }: Pick<ModelParameters, 'homeAdvantage'>,
): GoalRates {
  const advantage = hostSide ? HOST_SIGNS[hostSide] * homeAdvantage : 0;
  return {
    home: Math.exp(home.attack - away.defence + advantage),
    away: Math.exp(away.attack - home.defence - advantage),
  };
}

/** Returns both ratings after `score`: one Kalman filter step for two Poisson observations. */
export function updateRatings(
  fixture: RatedFixture,
  score: Score,
  parameters: ModelParameters,
): Record<Side, TeamRating> {
  const goalRates = computeGoalRates(fixture, parameters);
  const combinedVariance = fixture.home.variance + fixture.away.variance;
  const homeDispersion = 1 + goalRates.home * combinedVariance;
  const awayDispersion = 1 + goalRates.away * combinedVariance;
  const homeResidual = (score.home - goalRates.home) / homeDispersion;
  const awayResidual = (score.away - goalRates.away) / awayDispersion;
  const information = (goalRates.home / homeDispersion + goalRates.away / awayDispersion) / 2;

  function updateRating(
    { attack, defence, variance }: TeamRating,
    attackResidual: number,
    defenceResidual: number,
  ): TeamRating {
    const { ratingCorrelation } = parameters;
    return {
      attack: attack + variance * (attackResidual + ratingCorrelation * defenceResidual),
      defence: defence + variance * (defenceResidual + ratingCorrelation * attackResidual),
      variance: variance * (1 - variance * information),
    };
  }

  return {
    home: updateRating(fixture.home, homeResidual, -awayResidual),
    away: updateRating(fixture.away, awayResidual, -homeResidual),
  };
}
