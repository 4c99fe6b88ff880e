import {
  computeNextCheckTime,
  computeReminderTime,
  listDueMatches,
} from '../../../domain/notifications/reminderSchedule';
import { buildMatch } from '../../support/builders';

function buildMatchAt(isoKickoff, overrides = {}) {
  return buildMatch({ kickoffUtc: Date.parse(isoKickoff), ...overrides });
}

function buildState(isoLastSentAt) {
  return { timeZone: 'UTC', lastSentAt: isoLastSentAt ? Date.parse(isoLastSentAt) : null };
}

describe('computeReminderTime', () => {
  it.each([
    ['2026-06-11T19:00Z', 'America/Sao_Paulo', '2026-06-11T16:00Z'],
    ['2026-06-12T02:00Z', 'Europe/Madrid', '2026-06-11T21:00+02:00'],
    ['2026-06-11T19:00Z', 'Asia/Tokyo', '2026-06-11T21:00+09:00'],
    ['2026-06-12T00:59Z', 'UTC', '2026-06-11T21:59Z'],
    ['2026-06-12T01:00Z', 'UTC', '2026-06-11T21:00Z'],
    ['2026-06-12T10:59Z', 'UTC', '2026-06-11T21:00Z'],
    ['2026-06-12T11:00Z', 'UTC', '2026-06-12T08:00Z'],
    ['2026-06-12T02:00Z', 'Unknown/Zone', '2026-06-11T21:00Z'],
  ])('schedules kickoff %s in %s for %s', (isoKickoff, timeZone, expectedIsoTime) => {
    expect(computeReminderTime(Date.parse(isoKickoff), timeZone)).toBe(Date.parse(expectedIsoTime));
  });
});

describe('listDueMatches', () => {
  const match = buildMatchAt('2026-06-11T19:00Z');

  it('includes a match from three hours before its lock', () => {
    const state = buildState('2026-06-10T21:00Z');

    expect(listDueMatches([match], state, Date.parse('2026-06-11T16:00Z'))).toEqual([match]);
  });

  it.each([
    { condition: 'before the reminder time', now: '2026-06-11T15:59Z' },
    { condition: 'at the lock', now: '2026-06-11T19:00Z' },
    {
      condition: 'on the day of the last reminder',
      now: '2026-06-11T16:00Z',
      lastSentAt: '2026-06-11T09:00Z',
    },
    { condition: 'at night', now: '2026-06-11T23:00Z', kickoff: '2026-06-12T02:00Z' },
    {
      condition: 'when the previous evening’s reminder covered the match',
      now: '2026-06-12T09:00Z',
      kickoff: '2026-06-12T10:00Z',
      lastSentAt: '2026-06-11T21:00Z',
    },
  ])('is empty $condition', ({ now, kickoff = '2026-06-11T19:00Z', lastSentAt }) => {
    const matches = [buildMatchAt(kickoff)];

    expect(listDueMatches(matches, buildState(lastSentAt), Date.parse(now))).toEqual([]);
  });

  it('excludes a match whose teams are not known', () => {
    const matches = [{ ...match, awayTeamId: null }];

    expect(listDueMatches(matches, buildState(), Date.parse('2026-06-11T16:00Z'))).toEqual([]);
  });
});

describe('computeNextCheckTime', () => {
  const now = Date.parse('2026-06-11T13:00Z');
  const matches = ['2026-06-11T16:00Z', '2026-06-11T19:00Z', '2026-06-12T15:00Z'].map(
    (isoKickoff) => buildMatchAt(isoKickoff),
  );

  it('is the next reminder time', () => {
    expect(computeNextCheckTime(matches, buildState(), now)).toBe(Date.parse('2026-06-11T16:00Z'));
  });

  it('skips the rest of the day after a reminder', () => {
    const state = buildState('2026-06-11T13:00Z');

    expect(computeNextCheckTime(matches, state, now)).toBe(Date.parse('2026-06-12T12:00Z'));
  });

  it('is one day later without an upcoming match', () => {
    expect(computeNextCheckTime([], buildState(), now)).toBe(Date.parse('2026-06-12T13:00Z'));
  });
});
