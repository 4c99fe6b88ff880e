import * as z from 'zod';

import { instantSchema } from '../time';
import { playerStatsSchema } from './matchDetails';

export const POSITIONS = ['GK', 'DF', 'MF', 'FW'] as const;

const playerTotalsSchema = z.object({
  goals: z.int(),
  assists: z.int(),
  minutes: z.int(),
  yellow: z.int(),
  red: z.int(),
});

const playerMatchLogEntrySchema = playerTotalsSchema.extend({ matchId: z.string() });
export type PlayerMatchLogEntry = z.infer<typeof playerMatchLogEntrySchema>;

export const playerSchema = playerTotalsSchema.extend({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  position: z.enum(POSITIONS),
  number: z.int().nullable(),
  birthDate: z.string(),
  club: z.string(),
  /** Sums over finished matches (`topSpeedKmh` is the maximum); null without an appearance. */
  stats: playerStatsSchema.nullable(),
  /** Finished matches in which the player appeared or was booked, in kickoff order. */
  matchLog: z.array(playerMatchLogEntrySchema),
  updatedAt: instantSchema,
});
export type Player = z.infer<typeof playerSchema>;
