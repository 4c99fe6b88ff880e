import * as z from 'zod';

import { instantSchema } from '../time';
import { matchEventSchema } from './matchEvent';

export const STAGES = ['GROUP', 'R32', 'R16', 'QF', 'SF', 'THIRD', 'FINAL'] as const;
export type Stage = (typeof STAGES)[number];

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export const scoreSchema = z.object({ home: z.int().min(0), away: z.int().min(0) });
export type Score = z.infer<typeof scoreSchema>;

const matchGoalSchema = matchEventSchema.pick({
  id: true,
  type: true,
  minute: true,
  addedMinute: true,
  teamId: true,
  playerId: true,
  playerName: true,
});
export type MatchGoal = z.infer<typeof matchGoalSchema>;

export const matchSchema = z.object({
  id: z.string(),
  stage: z.enum(STAGES),
  group: z.string().nullable(),
  kickoffUtc: instantSchema,
  /** False while a POSTPONED match has no new kickoff. */
  isKickoffConfirmed: z.boolean(),
  /** The actual kickoff. Once set, it is never cleared. */
  startedAt: instantSchema.nullable(),
  /** True when the match was first seen FINISHED, over 6 hours after its kickoff. */
  isBackfilled: z.boolean(),
  venue: z.string(),
  city: z.string(),
  /** ISO 3166 code of the venue's country. */
  countryCode: z.string(),
  homeTeamId: z.string().nullable(),
  awayTeamId: z.string().nullable(),
  /** A knockout side's origin: `1A`, `2B`, `3ABCDF`, `W74` or `L101`. */
  homeSlot: z.string().nullable(),
  awaySlot: z.string().nullable(),
  status: z.enum(['SCHEDULED', 'LIVE', 'HALFTIME', 'FINISHED', 'POSTPONED', 'CANCELLED']),
  /** Set only while `status` is LIVE. */
  matchPeriod: z
    .enum(['FIRST_HALF', 'SECOND_HALF', 'EXTRA_TIME_BREAK', 'EXTRA_TIME', 'SHOOTOUT'])
    .nullable(),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable(),
  /** The running score, extra time included and shoot-out kicks excluded. */
  homeGoals: z.int().nullable(),
  awayGoals: z.int().nullable(),
  halfTimeScore: scoreSchema.nullable(),
  /** The score after 90 minutes plus stoppage time, on which predictions are scored. */
  regulationScore: scoreSchema.nullable(),
  hasExtraTime: z.boolean(),
  shootoutScore: scoreSchema.nullable(),
  winnerTeamId: z.string().nullable(),
  /** The goal events in order, so that scorers and score change in one write. */
  goals: z.array(matchGoalSchema),
  /** Card deductions for the group tie-break: zero or negative. */
  conductScore: z.object({ home: z.int(), away: z.int() }),
  updatedAt: instantSchema,
});
export type Match = z.infer<typeof matchSchema>;

export function isMatchInPlay({ status }: Pick<Match, 'status'>): boolean {
  return status === 'LIVE' || status === 'HALFTIME';
}

export function isMatchUpcoming({ status }: Pick<Match, 'status'>): boolean {
  return status === 'SCHEDULED' || status === 'POSTPONED';
}

export function isMatchRemaining(match: Pick<Match, 'status'>): boolean {
  return isMatchUpcoming(match) || isMatchInPlay(match);
}

export function hasTeam(match: Match, teamId: string): boolean {
  return match.homeTeamId === teamId || match.awayTeamId === teamId;
}

export function getTeamId(match: Match, side: Side): string | null {
  return side === 'home' ? match.homeTeamId : match.awayTeamId;
}

/** Returns null while the feed has reported no score, which is distinct from 0–0. */
export function getRunningScore({ homeGoals, awayGoals }: Match): Score | null {
  if (homeGoals === null || awayGoals === null) return null;
  return { home: homeGoals, away: awayGoals };
}

export function formatScore(score: Score): string {
  return `${score.home}–${score.away}`;
}

export function compareByKickoff(first: Match, second: Match): number {
  return first.kickoffUtc - second.kickoffUtc || (first.id < second.id ? -1 : 1);
}

/** Returns the team's match in play or its next one. `matches` must be in kickoff order. */
export function findNextMatch(matches: readonly Match[], teamId: string): Match | undefined {
  return matches.find((match) => hasTeam(match, teamId) && isMatchRemaining(match));
}
