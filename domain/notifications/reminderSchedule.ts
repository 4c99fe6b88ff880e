import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { isMatchOpen } from '../pools/prediction';
import { DAY_MS, HOUR_MS } from '../time';
import type { Match } from '../tournament/match';

const LEAD_TIME_MS = 3 * HOUR_MS;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 8;
const EVENING_REMINDER_HOUR = 21;
const MAX_CHECK_INTERVAL_MS = DAY_MS;

/** A match that kicks off later than this cannot need a reminder before the next check. */
export const REMINDER_HORIZON_MS = 2 * DAY_MS;

export interface ReminderState {
  timeZone: string;
  lastSentAt: number | null;
}

/** An unknown `timeZone` is treated as UTC. */
function toLocalDate(instant: number, timeZone: string): TZDate {
  const localDate = new TZDate(instant, timeZone);
  return Number.isNaN(localDate.getHours()) ? new TZDate(instant, 'UTC') : localDate;
}

export function formatLocalTime(instant: number, timeZone: string): string {
  return format(toLocalDate(instant, timeZone), 'HH:mm');
}

function isNight(localDate: TZDate): boolean {
  return localDate.getHours() >= NIGHT_START_HOUR || localDate.getHours() < NIGHT_END_HOUR;
}

/** Three hours before `kickoffUtc`, or the preceding evening when that falls in the night. */
export function computeReminderTime(kickoffUtc: number, timeZone: string): number {
  const localDate = toLocalDate(kickoffUtc - LEAD_TIME_MS, timeZone);
  if (!isNight(localDate)) return localDate.getTime();
  if (localDate.getHours() < NIGHT_END_HOUR) localDate.setDate(localDate.getDate() - 1);
  return localDate.setHours(EVENING_REMINDER_HOUR, 0, 0, 0);
}

/** The local midnight that follows the last reminder. */
function computeEarliestSendTime({ timeZone, lastSentAt }: ReminderState): number {
  return lastSentAt === null ? 0 : toLocalDate(lastSentAt, timeZone).setHours(24, 0, 0, 0);
}

/** The matches that call for a reminder at `now`, unless the user has predicted them. */
export function listDueMatches(
  matches: readonly Match[],
  state: ReminderState,
  now: number,
): Match[] {
  if (now < computeEarliestSendTime(state) || isNight(toLocalDate(now, state.timeZone))) return [];
  return matches.filter((match) => {
    const reminderTime = computeReminderTime(match.kickoffUtc, state.timeZone);
    return isMatchOpen(match, now) && reminderTime <= now && reminderTime > (state.lastSentAt ?? 0);
  });
}

/** The next time at which a reminder can become due. A daily check picks up schedule changes. */
export function computeNextCheckTime(
  matches: readonly Match[],
  state: ReminderState,
  now: number,
): number {
  const earliestTime = Math.max(now, computeEarliestSendTime(state));
  const reminderTimes = matches
    .map((match) => computeReminderTime(match.kickoffUtc, state.timeZone))
    .filter((reminderTime) => reminderTime > earliestTime);
  return Math.min(now + MAX_CHECK_INTERVAL_MS, ...reminderTimes);
}
