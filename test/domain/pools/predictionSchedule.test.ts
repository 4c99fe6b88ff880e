import {
  listMatchesToPredict,
  listMemberResultMatches,
  listNextMatchesToLock,
} from '../../../domain/pools/predictionSchedule';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { buildMatch } from '../../support/builders';

const NOW = Date.UTC(2026, 5, 24, 12);

function buildScheduledMatch(id, hourOffset) {
  return buildMatch({ id, kickoffUtc: NOW + hourOffset * HOUR_MS });
}

function buildFinishedMatch(id, hourOffset) {
  const match = buildScheduledMatch(id, hourOffset);
  return { ...match, status: 'FINISHED', startedAt: match.kickoffUtc };
}

function listIds(matches) {
  return matches.map(({ id }) => id);
}

describe('listMatchesToPredict', () => {
  it.each([
    ['a scheduled match', {}],
    ['a postponed match', { status: 'POSTPONED', isKickoffConfirmed: false }],
    ['a match that started a minute ago', { status: 'LIVE', startedAt: NOW - MINUTE_MS }],
  ])('lists %s', (_description, overrides) => {
    expect(listMatchesToPredict([buildMatch(overrides)], NOW)).toHaveLength(1);
  });

  it.each([
    ['a match with an undecided team', { awayTeamId: null }],
    ['a cancelled match', { status: 'CANCELLED' }],
    ['a match that started 15 minutes ago', { status: 'LIVE', startedAt: NOW - 15 * MINUTE_MS }],
  ])('omits %s', (_description, overrides) => {
    expect(listMatchesToPredict([buildMatch(overrides)], NOW)).toEqual([]);
  });
});

describe('listNextMatchesToLock', () => {
  it('covers 24 hours from the next lock, however distant that is', () => {
    const matches = [
      buildScheduledMatch('M001', 50),
      buildScheduledMatch('M002', 73),
      buildScheduledMatch('M003', 74),
    ];

    expect(listIds(listNextMatchesToLock(matches, NOW))).toEqual(['M001', 'M002']);
  });

  it('omits a match at its kickoff', () => {
    expect(listNextMatchesToLock([buildScheduledMatch('M001', 0)], NOW)).toEqual([]);
  });

  it('omits a postponed match that has no new kickoff', () => {
    const match = {
      ...buildScheduledMatch('M001', 1),
      status: 'POSTPONED',
      isKickoffConfirmed: false,
    };

    expect(listNextMatchesToLock([match], NOW)).toEqual([]);
  });
});

describe('listMemberResultMatches', () => {
  const matches = [
    buildFinishedMatch('M001', -30),
    buildFinishedMatch('M002', -20),
    buildFinishedMatch('M003', -10),
    buildScheduledMatch('M004', 10),
  ];

  it('lists the started matches since the member joined, latest first', () => {
    const member = { joinedAt: NOW - 25 * HOUR_MS, pointsByMatch: {} };

    expect(listIds(listMemberResultMatches(matches, member))).toEqual(['M003', 'M002']);
  });

  it('lists a match with points whatever its kickoff', () => {
    const member = { joinedAt: NOW, pointsByMatch: { M001: 3 } };

    expect(listIds(listMemberResultMatches(matches, member))).toEqual(['M001']);
  });
});
