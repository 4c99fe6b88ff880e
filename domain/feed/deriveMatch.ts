import * as z from 'zod';

import { HOUR_MS } from '../time';
import { isMatchInPlay, type Match, type MatchGoal } from '../tournament/match';
import { isGoalEvent, type MatchEvent } from '../tournament/matchEvent';
import { computeConductScore } from './conductScore';
import { assignEventIds, eventRegistrySchema } from './eventIdentity';
import type { FeedEvent, FeedMatch, FeedPlayer, FeedVenue } from './feedDocument';
import { getFeedRunningScore } from './feedScore';

const BACKFILL_AGE_MS = 6 * HOUR_MS;

/** What earlier feed documents established about a match, which a later one cannot tell. */
export const matchHistorySchema = z.object({
  startedAt: z.number().nullable(),
  isBackfilled: z.boolean(),
  eventRegistry: eventRegistrySchema,
});
export type MatchHistory = z.infer<typeof matchHistorySchema>;

const EMPTY_HISTORY: MatchHistory = {
  startedAt: null,
  isBackfilled: false,
  eventRegistry: { assignedIdCount: 0, identities: [] },
};

interface MatchContext {
  playersById: Record<string, FeedPlayer>;
  venuesById: Record<string, FeedVenue>;
  now: number;
}

interface DerivedMatch {
  match: Match;
  events: MatchEvent[];
  history: MatchHistory;
}

function deriveStart(
  feedMatch: FeedMatch,
  history: MatchHistory,
  now: number,
): Pick<Match, 'startedAt' | 'isBackfilled'> {
  if (feedMatch.startedAt === null) {
    return { startedAt: history.startedAt, isBackfilled: history.isBackfilled };
  }
  const startedAt = Date.parse(feedMatch.startedAt);
  if (history.startedAt !== null) return { startedAt, isBackfilled: history.isBackfilled };
  const isBackfilled = feedMatch.status === 'FINISHED' && now - startedAt > BACKFILL_AGE_MS;
  return { startedAt, isBackfilled };
}

function deriveEvents(
  matchId: string,
  events: FeedEvent[],
  playersById: Record<string, FeedPlayer>,
): MatchEvent[] {
  return events.map(({ isSecondYellow, ...event }, sequence) => ({
    ...event,
    matchId,
    sequence,
    playerName: playersById[event.playerId ?? '']?.name ?? '',
    detail: event.type === 'RED' && isSecondYellow ? 'SECOND_YELLOW' : null,
  }));
}

function toMatchGoal(event: MatchEvent): MatchGoal {
  const { id, type, minute, addedMinute, teamId, playerId, playerName } = event;
  return { id, type, minute, addedMinute, teamId, playerId, playerName };
}

function getWinnerTeamId(feedMatch: FeedMatch): string | null {
  if (feedMatch.status !== 'FINISHED') return null;
  const decidingScore = feedMatch.score.penalties ?? getFeedRunningScore(feedMatch);
  if (decidingScore === null || decidingScore.home === decidingScore.away) return null;
  return decidingScore.home > decidingScore.away ? feedMatch.homeTeamId : feedMatch.awayTeamId;
}

function hasExtraTime({ score, matchPeriod }: FeedMatch): boolean {
  return (
    score.extraTime !== null || matchPeriod === 'EXTRA_TIME_BREAK' || matchPeriod === 'EXTRA_TIME'
  );
}

export function deriveMatch(
  feedMatch: FeedMatch,
  { playersById, venuesById, now }: MatchContext,
  history: MatchHistory = EMPTY_HISTORY,
): DerivedMatch {
  const { id, status, score, homeTeamId, awayTeamId, venueId } = feedMatch;
  const venue = venuesById[venueId];
  if (!venue) throw new Error(`matches/${id}: venueId ${venueId} is not in venues`);

  const start = deriveStart(feedMatch, history, now);
  const identified = assignEventIds(feedMatch, history.eventRegistry);
  const events = deriveEvents(id, identified.events, playersById);
  const runningScore = getFeedRunningScore(feedMatch);
  const match: Match = {
    id,
    stage: feedMatch.stage,
    group: feedMatch.group,
    kickoffUtc: Date.parse(feedMatch.kickoffUtc),
    isKickoffConfirmed: feedMatch.isKickoffConfirmed,
    ...start,
    venue: venue.name,
    city: venue.city,
    countryCode: venue.countryCode,
    homeTeamId,
    awayTeamId,
    homeSlot: feedMatch.homeSlot,
    awaySlot: feedMatch.awaySlot,
    status,
    matchPeriod: status === 'LIVE' ? feedMatch.matchPeriod : null,
    minute: isMatchInPlay(feedMatch) ? feedMatch.minute : null,
    addedMinute: status === 'LIVE' ? feedMatch.addedMinute : null,
    homeGoals: runningScore?.home ?? null,
    awayGoals: runningScore?.away ?? null,
    halfTimeScore: score.halfTime,
    regulationScore: score.regulation,
    hasExtraTime: hasExtraTime(feedMatch),
    shootoutScore: score.penalties,
    winnerTeamId: getWinnerTeamId(feedMatch),
    goals: events.filter(isGoalEvent).map(toMatchGoal),
    conductScore: {
      home: computeConductScore(feedMatch.events, homeTeamId),
      away: computeConductScore(feedMatch.events, awayTeamId),
    },
    updatedAt: now,
  };
  return { match, events, history: { ...start, eventRegistry: identified.registry } };
}
