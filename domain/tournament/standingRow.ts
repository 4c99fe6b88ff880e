import * as z from 'zod';

import { instantSchema } from '../time';

export const standingRowSchema = z.object({
  /** Equal to `teamId`. */
  id: z.string(),
  group: z.string(),
  teamId: z.string(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  gf: z.int(),
  ga: z.int(),
  points: z.int(),
  conductScore: z.int(),
  rank: z.int(),
  updatedAt: instantSchema,
});

export type StandingRow = Omit<z.infer<typeof standingRowSchema>, 'id' | 'updatedAt'>;
