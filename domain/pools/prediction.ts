import * as z from 'zod';

import { instantSchema } from '../time';
import { isMatchUpcoming, type Match } from '../tournament/match';

export const MAX_PREDICTED_GOALS = 20;

export const predictionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  poolId: z.string(),
  matchId: z.string(),
  home: z.int(),
  away: z.int(),
  points: z.int().nullable().default(null),
  lockedAt: instantSchema.nullable().default(null),
  updatedAt: instantSchema,
});
export type Prediction = z.infer<typeof predictionSchema>;

export function getPredictionId(poolId: string, matchId: string, userId: string): string {
  return `${poolId}_${matchId}_${userId}`;
}

/** Whether `match` accepts predictions. `firestore.rules` enforces the same condition. */
export function isMatchOpen(match: Match, now: number): boolean {
  if (match.homeTeamId === null || match.awayTeamId === null) return false;
  if (match.startedAt !== null || !isMatchUpcoming(match)) return false;
  const isAwaitingNewKickoff = match.status === 'POSTPONED' && !match.isKickoffConfirmed;
  return isAwaitingNewKickoff || now < match.kickoffUtc;
}
