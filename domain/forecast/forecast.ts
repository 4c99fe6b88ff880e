import * as z from 'zod';

import { scoreSchema } from '../tournament/match';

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
