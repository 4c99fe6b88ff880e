import { getOfferedReportKind, getReportAvailability } from '../../../domain/reports/availability';
import { DAY_MS } from '../../../domain/time';
import { buildMatch } from '../../support/builders';

const NOW = Date.parse('2026-06-11T12:00Z');

describe('getReportAvailability', () => {
  it.each([
    ['PREMATCH', 'TOO_EARLY', { kickoffUtc: NOW + DAY_MS + 1 }],
    ['PREMATCH', 'AVAILABLE', { kickoffUtc: NOW + DAY_MS }],
    ['PREMATCH', 'AVAILABLE', { kickoffUtc: NOW + 1 }],
    ['PREMATCH', 'STARTED', { kickoffUtc: NOW }],
    ['PREMATCH', 'STARTED', { status: 'LIVE', startedAt: NOW }],
    ['PREMATCH', 'AVAILABLE', { status: 'POSTPONED' }],
    ['PREMATCH', 'TOO_EARLY', { status: 'POSTPONED', isKickoffConfirmed: false }],
    ['PREMATCH', 'TEAMS_UNDECIDED', { awayTeamId: null }],
    ['PREMATCH', 'CANCELLED', { status: 'CANCELLED' }],
    ['SUMMARY', 'UNFINISHED', { status: 'LIVE' }],
    ['SUMMARY', 'AVAILABLE', { status: 'FINISHED' }],
    ['SUMMARY', 'CANCELLED', { status: 'CANCELLED' }],
  ])('reports %s as %s for %j', (kind, expectedAvailability, overrides) => {
    const match = buildMatch({ kickoffUtc: NOW + 1, ...overrides });

    expect(getReportAvailability(match, kind, NOW)).toBe(expectedAvailability);
  });
});

describe('getOfferedReportKind', () => {
  it.each([
    ['PREMATCH', { kickoffUtc: NOW + 7 * DAY_MS }],
    ['SUMMARY', { status: 'FINISHED' }],
    [null, { kickoffUtc: NOW }],
    [null, { status: 'LIVE' }],
    [null, { status: 'CANCELLED' }],
    [null, { homeTeamId: null }],
  ])('returns %s for %j', (expectedKind, overrides) => {
    const match = buildMatch({ kickoffUtc: NOW + 1, ...overrides });

    expect(getOfferedReportKind(match, NOW)).toBe(expectedKind);
  });
});
