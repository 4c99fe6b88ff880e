import {
  buildConfirmedLeaderboard,
  buildProvisionalLeaderboard,
  computeCurrentPoints,
  isMatchUnscored,
  listMemberPredictions,
  listProvisionalMatches,
} from '../../../domain/pools/provisionalRanking';
import { computeTotals } from '../../../domain/pools/scoring';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { buildMatch } from '../../support/builders';

const KICKOFF = Date.UTC(2026, 5, 11, 19);

function buildLiveMatch(homeGoals, awayGoals, overrides = {}) {
  const timing = { status: 'LIVE', kickoffUtc: KICKOFF, startedAt: KICKOFF };
  return buildMatch({ ...timing, homeGoals, awayGoals, ...overrides });
}

function buildPrediction(home, away, overrides = {}) {
  const defaults = { userId: 'alex', matchId: 'M001', points: null, updatedAt: KICKOFF - HOUR_MS };
  return { ...defaults, home, away, ...overrides };
}

/** Members in join order. */
function buildMembers(pointsByUser) {
  return Object.entries(pointsByUser).map(([userId, pointsByMatch], joinedAt) => ({
    userId,
    joinedAt,
    pointsByMatch,
    ...computeTotals(pointsByMatch),
  }));
}

describe('computeCurrentPoints', () => {
  it.each([
    [0, 1, 3],
    [0, 2, 1],
    [1, 1, 0],
  ])('scores %d–%d at a running 0–1 as %d', (home, away, expectedPoints) => {
    expect(computeCurrentPoints(buildPrediction(home, away), buildLiveMatch(0, 1))).toBe(
      expectedPoints,
    );
  });

  it('ignores a goal in extra time', () => {
    const match = buildLiveMatch(3, 2, { regulationScore: { home: 2, away: 2 } });

    expect(computeCurrentPoints(buildPrediction(2, 2), match)).toBe(3);
  });

  it('does not read a missing score as 0–0', () => {
    expect(computeCurrentPoints(buildPrediction(0, 0), buildLiveMatch(null, null))).toBeNull();
  });

  it('gives 0 to a prediction written after startedAt', () => {
    const prediction = buildPrediction(0, 1, { updatedAt: KICKOFF + 1 });

    expect(computeCurrentPoints(prediction, buildLiveMatch(0, 1))).toBe(0);
  });
});

describe('buildProvisionalLeaderboard', () => {
  it('reports each change from the confirmed rank', () => {
    const members = buildMembers({ marta: { M000: 1 }, diego: {}, alex: {} });

    const entries = buildProvisionalLeaderboard(
      members,
      [buildLiveMatch(0, 1)],
      [buildPrediction(0, 1)],
    );

    expect(entries).toMatchObject([
      { userId: 'alex', rank: 1, rankChange: 2 },
      { userId: 'marta', rank: 2, rankChange: -1 },
      { userId: 'diego', rank: 3, rankChange: -1 },
    ]);
  });

  it('adds the points of simultaneous matches', () => {
    const matches = [buildLiveMatch(0, 1), buildLiveMatch(2, 0, { id: 'M002' })];
    const predictions = [buildPrediction(0, 1), buildPrediction(1, 0, { matchId: 'M002' })];

    const entries = buildProvisionalLeaderboard(buildMembers({ alex: {} }), matches, predictions);

    expect(entries).toMatchObject([{ points: 4, exactHits: 1, outcomeHits: 1 }]);
  });

  it('counts a match once when the server has already scored it', () => {
    const members = buildMembers({ alex: { M001: 3 } });

    const entries = buildProvisionalLeaderboard(
      members,
      [buildLiveMatch(0, 1)],
      [buildPrediction(0, 1)],
    );

    expect(entries).toMatchObject([{ points: 3 }]);
  });

  it('gives nothing at 0–0 to a member without a prediction', () => {
    const entries = buildProvisionalLeaderboard(
      buildMembers({ alex: {} }),
      [buildLiveMatch(0, 0)],
      [],
    );

    expect(entries).toMatchObject([{ points: 0, livePredictions: [{ score: null }] }]);
  });
});

describe('buildConfirmedLeaderboard', () => {
  const matches = [
    buildMatch({ id: 'M001', kickoffUtc: KICKOFF }),
    buildMatch({ id: 'M002', kickoffUtc: KICKOFF + DAY_MS }),
    buildMatch({ id: 'M003', kickoffUtc: KICKOFF + DAY_MS }),
    buildMatch({ id: 'M004', kickoffUtc: KICKOFF + 2 * DAY_MS }),
  ];

  it('reports the change from all matches of the latest scored kickoff', () => {
    const members = buildMembers({ alex: { M002: 1, M003: 1 }, marta: { M001: 1 } });

    expect(buildConfirmedLeaderboard(members, matches)).toMatchObject([
      { userId: 'alex', rankChange: 1 },
      { userId: 'marta', rankChange: -1 },
    ]);
  });

  it('reports no change before any match is scored', () => {
    const members = buildMembers({ marta: {}, alex: {} });

    expect(buildConfirmedLeaderboard(members, matches)).toMatchObject([
      { rankChange: 0 },
      { rankChange: 0 },
    ]);
  });
});

describe('listMemberPredictions', () => {
  it('orders by points in the match, with a missing prediction last', () => {
    const members = buildMembers({ marta: {}, diego: {}, alex: {} });
    const predictions = [buildPrediction(1, 1, { userId: 'diego' }), buildPrediction(0, 1)];

    const rows = listMemberPredictions(members, buildLiveMatch(0, 1), predictions);

    expect(rows.map(({ member }) => member.userId)).toEqual(['alex', 'diego', 'marta']);
  });
});

describe('a match in play', () => {
  it('does not affect a pool that has no prediction for it', () => {
    const predictions = [buildPrediction(0, 1, { matchId: 'M002' })];

    expect(isMatchUnscored(buildLiveMatch(0, 1), predictions)).toBe(false);
  });
});

describe('a finished match', () => {
  const fullTime = KICKOFF + 2 * HOUR_MS;
  const match = buildLiveMatch(0, 1, { status: 'FINISHED', updatedAt: fullTime });

  it('is still provisional a minute after full time', () => {
    expect(listProvisionalMatches([match], fullTime + MINUTE_MS)).toHaveLength(1);
  });

  it('is no longer provisional 5 minutes after full time', () => {
    expect(listProvisionalMatches([match], fullTime + 5 * MINUTE_MS)).toEqual([]);
  });

  it('is unscored while a prediction has no points', () => {
    expect(isMatchUnscored(match, [buildPrediction(0, 1)])).toBe(true);
  });

  it('is scored once every prediction has points', () => {
    expect(isMatchUnscored(match, [buildPrediction(0, 1, { points: 3 })])).toBe(false);
  });
});
