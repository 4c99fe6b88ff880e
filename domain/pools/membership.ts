import * as z from 'zod';

import { instantSchema } from '../time';

export const membershipSchema = z.object({
  poolId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  points: z.int(),
  exactHits: z.int(),
  outcomeHits: z.int(),
  /** Points by match id. The three totals are derived from it. */
  pointsByMatch: z.record(z.string(), z.int()),
  joinedAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function getMembershipId(poolId: string, userId: string): string {
  return `${poolId}_${userId}`;
}
