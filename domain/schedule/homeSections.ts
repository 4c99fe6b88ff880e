import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  findNextMatch,
  isMatchInPlay,
  isMatchUpcoming,
  type Match,
  type Stage,
} from '../tournament/match';
import { getDayStart, groupMatchesByDay } from './matchDays';

export type TournamentPhase =
  | { name: 'BEFORE_KICKOFF'; openingMatch: Match }
  | { name: 'IN_PROGRESS'; stage: Stage; dayNumber: number }
  | { name: 'FINISHED'; finalMatch: Match };

/** `matches` must be in kickoff order. */
export function getTournamentPhase(matches: readonly Match[], now: number): TournamentPhase {
  const [openingMatch] = matches;
  const finalMatch = matches.find(({ stage }) => stage === 'FINAL');
  if (finalMatch?.status === 'FINISHED') return { name: 'FINISHED', finalMatch };
  if (openingMatch && matches.every(isMatchUpcoming))
    return { name: 'BEFORE_KICKOFF', openingMatch };

  const currentMatch = matches.find(isMatchInPlay) ?? matches.find(isMatchUpcoming);
  return {
    name: 'IN_PROGRESS',
    stage: currentMatch?.stage ?? 'FINAL',
    dayNumber: differenceInCalendarDays(now, openingMatch?.kickoffUtc ?? now) + 1,
  };
}

interface HomeSections {
  liveMatches: Match[];
  /** Today's other matches, those still to come first. */
  todayMatches: Match[];
  followedMatches: Match[];
  /** The previous match day, while none of today's matches has finished. */
  latestResults: Match[];
  /** The next match day, once none of today's matches is still to come. */
  nextMatches: Match[];
}

/** `matches` must be in kickoff order. */
export function buildHomeSections(
  matches: readonly Match[],
  followedTeamIds: readonly string[],
  now: number,
): HomeSections {
  const todayStart = getDayStart(now);
  const liveMatches = matches.filter(isMatchInPlay);
  const phase = getTournamentPhase(matches, now);
  // A match with a card of its own is not repeated in the list of its day.
  const featuredMatches = phase.name === 'BEFORE_KICKOFF' ? [phase.openingMatch] : liveMatches;
  const days = groupMatchesByDay(matches.filter((match) => !featuredMatches.includes(match)));
  const todayMatches = days.find(({ dayStart }) => dayStart === todayStart)?.matches ?? [];
  const previousDay = days.filter(({ dayStart }) => dayStart < todayStart).at(-1);
  const nextDay = days.find(({ dayStart }) => dayStart > todayStart);
  const upcomingToday = todayMatches.filter(isMatchUpcoming);
  const endedToday = todayMatches.filter((match) => !isMatchUpcoming(match));

  const upcomingMatches = matches.filter(isMatchUpcoming);
  const nextFollowedMatches = followedTeamIds.map((teamId) =>
    findNextMatch(upcomingMatches, teamId),
  );

  return {
    liveMatches,
    todayMatches: [...upcomingToday, ...endedToday],
    followedMatches: upcomingMatches.filter((match) => nextFollowedMatches.includes(match)),
    latestResults: endedToday.length === 0 && previousDay ? previousDay.matches : [],
    nextMatches: upcomingToday.length === 0 && nextDay ? nextDay.matches : [],
  };
}
