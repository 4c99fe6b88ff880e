import * as z from 'zod';

import { instantSchema } from '../time';

const statisticSchema = z.number().min(0);

/** A statistic that the feed has not reported is absent, never zero. */
export const teamStatsSchema = z
  .object({
    possessionPercent: statisticSchema,
    expectedGoals: statisticSchema,
    shots: statisticSchema,
    shotsOnTarget: statisticSchema,
    passes: statisticSchema,
    passesCompleted: statisticSchema,
    corners: statisticSchema,
    fouls: statisticSchema,
    offsides: statisticSchema,
    crosses: statisticSchema,
    lineBreaks: statisticSchema,
    forcedTurnovers: statisticSchema,
    highPressPercent: statisticSchema,
    midBlockPercent: statisticSchema,
    lowBlockPercent: statisticSchema,
    longBallPercent: statisticSchema,
    counterAttackPercent: statisticSchema,
  })
  .partial();
export type TeamStats = z.infer<typeof teamStatsSchema>;

export const playerStatsSchema = z.object({
  shots: statisticSchema,
  passes: statisticSchema,
  passesCompleted: statisticSchema,
  tacklesWon: statisticSchema,
  interceptions: statisticSchema,
  distanceMeters: statisticSchema,
  topSpeedKmh: statisticSchema,
});
export type PlayerStats = z.infer<typeof playerStatsSchema>;

const lineupSchema = z.object({
  formation: z.string(),
  captainId: z.string(),
  starterIds: z.array(z.string()),
  substituteIds: z.array(z.string()),
});
export type Lineup = z.infer<typeof lineupSchema>;

export const matchDetailsSchema = z.object({
  /** The match id. */
  id: z.string(),
  referee: z.string().nullable(),
  attendance: z.int().nullable(),
  lineups: z.object({ home: lineupSchema, away: lineupSchema }).nullable(),
  teamStats: z.object({ home: teamStatsSchema, away: teamStatsSchema }).nullable(),
  playerStats: z.array(playerStatsSchema.extend({ playerId: z.string() })),
  /** `clockMinute` runs through added time: 90+2 is 92. */
  shots: z.array(z.object({ clockMinute: z.int(), teamId: z.string(), playerId: z.string() })),
  shootout: z.array(z.object({ teamId: z.string(), playerId: z.string(), isScored: z.boolean() })),
  updatedAt: instantSchema,
});
export type MatchDetails = z.infer<typeof matchDetailsSchema>;
