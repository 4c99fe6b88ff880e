import * as z from 'zod';

import { scoreSchema, type Side } from '../tournament/match';

const probabilitySchema = z.number().min(0).max(1);

/** A forecast of the 90-minute result, stored as `forecasts/{matchId}`. */
export const forecastSchema = z.object({
  homeWinProbability: probabilitySchema,
  drawProbability: probabilitySchema,
  awayWinProbability: probabilitySchema,
  /** The prediction with the highest expected points, which may not be the likeliest score. */
  suggestedScore: scoreSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;

export type OutcomeProbabilities = Omit<Forecast, 'suggestedScore'>;

/** Whole percentages that sum to 100: the draw absorbs the rounding error. */
export function roundToPercentages(
  probabilities: OutcomeProbabilities,
): Record<Side | 'draw', number> {
  const home = Math.round(100 * probabilities.homeWinProbability);
  const away = Math.round(100 * probabilities.awayWinProbability);
  return { home, draw: 100 - home - away, away };
}
