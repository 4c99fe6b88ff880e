import * as z from 'zod';

export const matchEventSchema = z.object({
  /** Assigned by the server, and stable when the feed amends or reissues the event. */
  id: z.string(),
  matchId: z.string(),
  /** The event's index in the match's chronological order. */
  sequence: z.int(),
  minute: z.int(),
  addedMinute: z.int().nullable(),
  type: z.enum(['GOAL', 'OWN_GOAL', 'PENALTY_GOAL', 'YELLOW', 'RED', 'SUB']),
  /** For OWN_GOAL, the team credited with the goal. */
  teamId: z.string(),
  /** For SUB, the entering player. Null, with an empty `playerName`, for a card to team staff. */
  playerId: z.string().nullable(),
  playerName: z.string(),
  assistPlayerId: z.string().nullable(),
  replacedPlayerId: z.string().nullable(),
  detail: z.literal('SECOND_YELLOW').nullable(),
});
export type MatchEvent = z.infer<typeof matchEventSchema>;

export function isGoalEvent({ type }: Pick<MatchEvent, 'type'>): boolean {
  return type === 'GOAL' || type === 'OWN_GOAL' || type === 'PENALTY_GOAL';
}

/** Formats a match clock as `39'` or `90+3'`. */
export function formatMatchMinute(minute: number, addedMinute: number | null): string {
  return addedMinute ? `${minute}+${addedMinute}'` : `${minute}'`;
}
