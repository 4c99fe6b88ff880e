import * as z from 'zod';

import { HOUR_MS, instantSchema } from '../time';
import { isMatchInPlay, isMatchUpcoming, type Match } from './match';

export const FEED_STATUS_PATH = 'feedStatus/current';

export const MAX_KICKOFF_DELAY_MS = 6 * HOUR_MS;

export const feedStatusSchema = z.object({
  /** A different id tells the app to replace its cached tournament. */
  datasetId: z.string(),
  hasRefreshFailed: z.boolean(),
  updatedAt: instantSchema,
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

/** A match is due when its confirmed kickoff has passed and the feed has not started it yet. */
export function isMatchInPlayOrDue(
  match: Pick<Match, 'status' | 'kickoffUtc' | 'isKickoffConfirmed'>,
  now: number,
): boolean {
  if (isMatchInPlay(match)) return true;
  const delayMs = now - match.kickoffUtc;
  const isKickoffRecent = delayMs >= 0 && delayMs < MAX_KICKOFF_DELAY_MS;
  return isMatchUpcoming(match) && match.isKickoffConfirmed && isKickoffRecent;
}
