import type { FeedMatch } from '../../domain/feed/feedDocument';

const MIN_ADDED_MINUTES = 2;
const HALF_TIME_MINUTES = 15;
const EXTRA_TIME_BREAK_MINUTES = 5;

/** The state of a match in play during one minute of real time. */
export interface MatchClock extends Pick<FeedMatch, 'matchPeriod' | 'addedMinute'> {
  status: 'LIVE' | 'HALFTIME';
  minute: number;
  shootoutKickCount: number;
}

function createClock(matchPeriod: MatchClock['matchPeriod'], minute: number): MatchClock {
  const status = matchPeriod === null ? 'HALFTIME' : 'LIVE';
  return { status, matchPeriod, minute, addedMinute: null, shootoutKickCount: 0 };
}

function listPeriodClocks(match: FeedMatch, start: MatchClock, lastMinute: number): MatchClock[] {
  const eventAddedMinutes = match.events
    .filter(({ minute }) => minute === lastMinute)
    .map(({ addedMinute }) => addedMinute ?? 0);
  const addedMinuteCount = Math.max(MIN_ADDED_MINUTES, ...eventAddedMinutes);
  const clocks: MatchClock[] = [];
  for (let minute = start.minute; minute <= lastMinute; minute += 1) {
    clocks.push({ ...start, minute });
  }
  for (let addedMinute = 1; addedMinute <= addedMinuteCount; addedMinute += 1) {
    clocks.push({ ...start, minute: lastMinute, addedMinute });
  }
  return clocks;
}

function repeatClock(clock: MatchClock, minuteCount: number): MatchClock[] {
  return Array.from({ length: minuteCount }, () => clock);
}

function listExtraTimeClocks(match: FeedMatch): MatchClock[] {
  if (match.score.extraTime === null) return [];
  return [
    ...repeatClock(createClock('EXTRA_TIME_BREAK', 90), EXTRA_TIME_BREAK_MINUTES),
    ...listPeriodClocks(match, createClock('EXTRA_TIME', 91), 105),
    ...listPeriodClocks(match, createClock('EXTRA_TIME', 106), 120),
  ];
}

/** One clock per minute from kickoff to the end of a finished match. A shoot-out kick takes one. */
export function listMatchClocks(match: FeedMatch): MatchClock[] {
  const shootoutClock = createClock('SHOOTOUT', 120);
  return [
    ...listPeriodClocks(match, createClock('FIRST_HALF', 1), 45),
    ...repeatClock(createClock(null, 45), HALF_TIME_MINUTES),
    ...listPeriodClocks(match, createClock('SECOND_HALF', 46), 90),
    ...listExtraTimeClocks(match),
    ...match.shootout.map((_kick, index) => ({ ...shootoutClock, shootoutKickCount: index })),
  ];
}
