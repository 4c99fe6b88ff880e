import fc from 'fast-check';

import finalSnapshot from '../../../data/snapshots/final.json';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { computeStandings } from '../../../domain/standings/computeStandings';
import { computeTopTwoScenarios } from '../../../domain/standings/topTwoScenarios';
import {
  buildGroupMatch,
  buildGroupMatches,
  createGroupArbitrary,
  GROUP_TEAMS,
} from '../../support/groupResults';

const OUTCOMES_BY_POINTS = { 3: 'WIN', 1: 'DRAW', 0: 'LOSS' };

const beforeLastMatchday = buildTournamentAt('2026-06-24T12:00:00Z');

function computeVerdicts(notations, teamId) {
  return computeTopTwoScenarios(GROUP_TEAMS, buildGroupMatches(notations), teamId).verdicts;
}

/** Returns the teams whose verdict for their actual outcome contradicts the final table. */
function listContradictedTeamIds(teams, earlierMatches, finalMatches) {
  const earlierRows = computeStandings(teams, earlierMatches);
  return computeStandings(teams, finalMatches)
    .filter(({ teamId, points, rank }) => {
      const earlierPoints = earlierRows.find((row) => row.teamId === teamId).points;
      const outcome = OUTCOMES_BY_POINTS[points - earlierPoints];
      const verdict = computeTopTwoScenarios(teams, earlierMatches, teamId).verdicts[outcome];
      return verdict === (rank <= 2 ? 'IMPOSSIBLE' : 'CERTAIN');
    })
    .map((row) => row.teamId);
}

describe('computeTopTwoScenarios', () => {
  it.each([
    ['MEX', { WIN: 'CERTAIN', DRAW: 'CERTAIN', LOSS: 'CERTAIN' }],
    ['BRA', { WIN: 'CERTAIN', DRAW: 'CERTAIN', LOSS: 'DEPENDS' }],
    ['SCO', { WIN: 'CERTAIN', DRAW: 'IMPOSSIBLE', LOSS: 'IMPOSSIBLE' }],
    ['HAI', { WIN: 'IMPOSSIBLE', DRAW: 'IMPOSSIBLE', LOSS: 'IMPOSSIBLE' }],
  ])('gives %s the verdicts %j before the last matchday', (teamId, expectedVerdicts) => {
    const { teams, matches } = beforeLastMatchday;

    expect(computeTopTwoScenarios(teams, matches, teamId).verdicts).toEqual(expectedVerdicts);
  });

  it('is contradicted by none of the real final tables', () => {
    const { teams, matches } = beforeLastMatchday;

    expect(listContradictedTeamIds(teams, matches, finalSnapshot.matches)).toEqual([]);
  });

  it.each([1, 3, 8])('is contradicted by no generated group with up to %i goals', (maxGoals) => {
    fc.assert(
      fc.property(createGroupArbitrary(maxGoals), (finalMatches) => {
        const earlierMatches = [...finalMatches.slice(0, 4), ...buildGroupMatches('A-D, B-C')];

        expect(listContradictedTeamIds(GROUP_TEAMS, earlierMatches, finalMatches)).toEqual([]);
      }),
      { seed: 2026, numRuns: 200 },
    );
  });

  it('says DEPENDS when only margins of over 20 goals in total would change the order', () => {
    const verdicts = computeVerdicts('A-B 0-0, C-D 5-0, A-C 0-1, B-D 20-0, A-D, B-C', 'A');

    expect(verdicts.WIN).toBe('DEPENDS');
  });

  it('says DEPENDS when only a mid-range margin in the other match would change the order', () => {
    // A, B and C can finish on 6 points. A is third only if B beats C by 2 to 5 goals.
    const verdicts = computeVerdicts('A-B 3-0, C-D 1-0, A-C 0-4, B-D 1-0, A-D, B-C', 'A');

    expect(verdicts.WIN).toBe('DEPENDS');
  });

  it('says DEPENDS when only one exact score would change the order', () => {
    // After a loss, A can be second only at 1–2, which levels its head-to-head record with B and C.
    const verdicts = computeVerdicts('A-C 2-1, C-B 2-1, D-A 1-0, D-B 5-0, A-B, C-D', 'A');

    expect(verdicts.LOSS).toBe('DEPENDS');
  });

  it('says DEPENDS when cards in the last match would decide', () => {
    const verdicts = computeVerdicts('C-A 1-0, C-B 1-0, C-D 1-0, A-D 1-0, B-D 1-0, A-B', 'A');

    expect(verdicts.DRAW).toBe('DEPENDS');
  });

  it('says CERTAIN when a draw preserves a lead in goals scored', () => {
    const verdicts = computeVerdicts('C-A 1-0, C-B 1-0, C-D 1-0, A-D 1-0, B-D 2-1, A-B', 'B');

    expect(verdicts.DRAW).toBe('CERTAIN');
  });

  it('does not rely on the running score of the other match', () => {
    const matches = [
      ...buildGroupMatches('A-B 3-0, C-D 1-0, A-C 0-4, B-D 1-0, A-D'),
      buildGroupMatch('B-C 0-3', { status: 'LIVE' }),
    ];

    expect(computeTopTwoScenarios(GROUP_TEAMS, matches, 'A').verdicts.WIN).toBe('DEPENDS');
  });

  it.each([
    ['two matches', 'A-B 1-0, A-C, A-D'],
    ['no match', 'A-B 1-0, A-C 1-0, A-D 1-0, B-C'],
  ])('returns null for a team with %s left', (_description, notations) => {
    expect(computeTopTwoScenarios(GROUP_TEAMS, buildGroupMatches(notations), 'A')).toBeNull();
  });
});
