import { compareByMatchClock } from '../../domain/feed/eventIdentity';
import { type FeedMatch, feedMatchSchema } from '../../domain/feed/feedDocument';
import { countBySide } from '../../domain/feed/feedScore';
import { MINUTE_MS } from '../../domain/time';
import { isGoalEvent } from '../../domain/tournament/matchEvent';
import { listMatchClocks, type MatchClock } from './matchClock';

/** Knockout teams are left out: the refresh resolves them from the results so far. */
function buildScheduledMatch(result: FeedMatch): FeedMatch {
  const { id, stage, group, kickoffUtc, venueId, homeTeamId, awayTeamId, homeSlot, awaySlot } =
    result;
  const sides = stage === 'GROUP' ? { homeTeamId, awayTeamId } : { homeSlot, awaySlot };
  const fixture = { id, stage, group, kickoffUtc, venueId, ...sides };
  return feedMatchSchema.parse({ ...fixture, status: 'SCHEDULED' });
}

// A shot's clockMinute of 47 can mean 45+2 or 47, so it is revealed at the later of the two.
function getLastRevealedShotMinute(result: FeedMatch, clock: MatchClock): number {
  const isLastPeriod = clock.minute === (result.score.extraTime ? 120 : 90);
  return isLastPeriod ? clock.minute + (clock.addedMinute ?? 0) : clock.minute;
}

function getCompletedPeriodScores(
  { score }: FeedMatch,
  { matchPeriod, minute }: MatchClock,
): Pick<FeedMatch['score'], 'halfTime' | 'regulation' | 'extraTime'> {
  const hasRegulationEnded = matchPeriod === 'EXTRA_TIME_BREAK' || minute > 90;
  return {
    halfTime: matchPeriod === 'FIRST_HALF' ? null : score.halfTime,
    regulation: hasRegulationEnded ? score.regulation : null,
    extraTime: matchPeriod === 'SHOOTOUT' ? score.extraTime : null,
  };
}

function buildMatchInPlay(result: FeedMatch, clock: MatchClock): FeedMatch {
  const { shootoutKickCount, ...clockFields } = clock;
  const isShootout = clock.matchPeriod === 'SHOOTOUT';
  const lastShotMinute = getLastRevealedShotMinute(result, clock);
  const events = result.events.filter(
    (event) => isShootout || compareByMatchClock(event, clock) <= 0,
  );
  const shots = result.shots.filter((shot) => isShootout || shot.clockMinute <= lastShotMinute);
  const shotCounts = countBySide(result, shots);
  const shootout = result.shootout.slice(0, shootoutKickCount);
  const scoredKicks = shootout.filter(({ isScored }) => isScored);
  return {
    ...result,
    ...clockFields,
    score: {
      ...getCompletedPeriodScores(result, clock),
      current: countBySide(result, events.filter(isGoalEvent)),
      penalties: isShootout ? countBySide(result, scoredKicks) : null,
    },
    events,
    shots,
    shootout,
    teamStats: { home: { shots: shotCounts.home }, away: { shots: shotCounts.away } },
    playerStats: [],
    attendance: null,
  };
}

/** Returns the finished match `result` as a feed would have reported it at `instant`. */
export function replayMatch(result: FeedMatch, instant: number): FeedMatch {
  const elapsedMinutes = Math.floor((instant - Date.parse(result.kickoffUtc)) / MINUTE_MS);
  if (elapsedMinutes < 0) return buildScheduledMatch(result);
  const clock = listMatchClocks(result)[elapsedMinutes];
  return clock ? buildMatchInPlay(result, clock) : result;
}
