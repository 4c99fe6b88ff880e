import { getRunningScore, type Match, type Score } from '../tournament/match';
import { isGoalEvent, type MatchEvent } from '../tournament/matchEvent';

type PeriodEnd = 'HALF_TIME' | 'REGULATION_TIME' | 'FULL_TIME' | 'EXTRA_TIME';

/** `score` is the score directly after the item. */
type TimelineItem =
  | { kind: 'EVENT'; id: string; event: MatchEvent; score: Score }
  | { kind: 'PERIOD_END'; id: PeriodEnd; score: Score };

function createPeriodEndItems(id: PeriodEnd, score: Score | null): TimelineItem[] {
  return score ? [{ kind: 'PERIOD_END', id, score }] : [];
}

/** Merges `events`, which are in chronological order, with the period scores. Newest first. */
export function buildTimeline(match: Match, events: readonly MatchEvent[]): TimelineItem[] {
  const runningScore = { home: 0, away: 0 };
  const eventItems = events.map((event) => {
    if (isGoalEvent(event)) runningScore[event.teamId === match.homeTeamId ? 'home' : 'away'] += 1;
    return { kind: 'EVENT' as const, id: event.id, event, score: { ...runningScore } };
  });
  const hasPlayEnded = match.status === 'FINISHED' || match.matchPeriod === 'SHOOTOUT';
  const extraTimeScore = match.hasExtraTime && hasPlayEnded ? getRunningScore(match) : null;

  return [
    ...eventItems.filter(({ event }) => event.minute <= 45),
    ...createPeriodEndItems('HALF_TIME', match.halfTimeScore),
    ...eventItems.filter(({ event }) => event.minute > 45 && event.minute <= 90),
    ...createPeriodEndItems(
      match.hasExtraTime ? 'REGULATION_TIME' : 'FULL_TIME',
      match.regulationScore,
    ),
    ...eventItems.filter(({ event }) => event.minute > 90),
    ...createPeriodEndItems('EXTRA_TIME', extraTimeScore),
  ].reverse();
}
