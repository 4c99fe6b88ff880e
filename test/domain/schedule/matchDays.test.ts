import finalSnapshot from '../../../data/snapshots/final.json';
import { findCurrentDayIndex, groupMatchesByDay } from '../../../domain/schedule/matchDays';
import { compareByKickoff } from '../../../domain/tournament/match';

const days = groupMatchesByDay([...finalSnapshot.matches].sort(compareByKickoff));

it('lists each of the 104 matches once', () => {
  expect(days.flatMap(({ matches }) => matches)).toHaveLength(104);
});

it.each([
  ['the first day before the tournament', '2026-05-01T12:00Z', '2026-06-11'],
  ['today on a match day', '2026-06-24T23:59Z', '2026-06-24'],
  ['the next match day on a rest day', '2026-07-16T12:00Z', '2026-07-18'],
  ['the last day after the final', '2027-01-01T12:00Z', '2026-07-19'],
])('selects %s', (_title, now, expectedDate) => {
  const index = findCurrentDayIndex(days, Date.parse(now));

  expect(days[index].dayStart).toBe(Date.parse(expectedDate));
});
