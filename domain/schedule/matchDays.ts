import { startOfDay } from 'date-fns/startOfDay';

import { groupBy } from '../collections';
import type { Match } from '../tournament/match';

export interface MatchDay {
  /** Midnight in the device's time zone. */
  dayStart: number;
  matches: Match[];
}

export function getDayStart(instant: number): number {
  return startOfDay(instant).getTime();
}

/** Groups `matches`, which are in kickoff order, by their local date. */
export function groupMatchesByDay(matches: readonly Match[]): MatchDay[] {
  const matchesByDayStart = groupBy(matches, ({ kickoffUtc }) => getDayStart(kickoffUtc));
  return [...matchesByDayStart].map(([dayStart, dayMatches]) => ({
    dayStart,
    matches: dayMatches,
  }));
}

/** The index of today, else of the next match day, else of the last one. */
export function findCurrentDayIndex(days: readonly MatchDay[], now: number): number {
  const index = days.findIndex(({ dayStart }) => dayStart >= getDayStart(now));
  return index === -1 ? days.length - 1 : index;
}
