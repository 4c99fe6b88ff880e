import fc from 'fast-check';

import finalSnapshot from '../../../data/snapshots/final.json';
import { computeLiveStandings, computeStandings } from '../../../domain/standings/computeStandings';
import {
  buildGroupMatch,
  buildGroupMatches,
  createGroupArbitrary,
  GROUP_TEAMS,
} from '../../support/groupResults';

function listTeamIds(rows) {
  return rows.map((row) => row.teamId);
}

function createPermutationArbitrary(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

describe('computeStandings', () => {
  it.each([
    ['B', ['SUI', 'CAN', 'BIH', 'QAT']],
    ['H', ['ESP', 'CPV', 'URU', 'KSA']],
  ])('gives the official order of group %s', (group, expectedTeamIds) => {
    const rows = computeStandings(finalSnapshot.teams, finalSnapshot.matches);

    expect(listTeamIds(rows.filter((row) => row.group === group))).toEqual(expectedTeamIds);
  });

  it('totals the group matches of a team without its knockout matches', () => {
    const rows = computeStandings(finalSnapshot.teams, finalSnapshot.matches);

    expect(rows.find((row) => row.teamId === 'CAN')).toMatchObject({
      played: 3,
      won: 1,
      drawn: 1,
      lost: 1,
      gf: 8,
      ga: 3,
      points: 4,
      rank: 2,
    });
  });

  it.each([
    {
      rule: 'head-to-head points before overall goal difference',
      results: 'A-B 1-0, A-C 1-0, A-D 0-1, B-C 5-0, B-D 5-0, C-D 0-0',
      expectedTeamIds: ['A', 'B', 'D', 'C'],
    },
    {
      rule: 'head-to-head goal difference in a tie of three',
      results: 'A-B 1-0, B-C 1-0, C-A 3-0, A-D 9-0, B-D 1-0, C-D 1-0',
      expectedTeamIds: ['C', 'B', 'A', 'D'],
    },
    {
      rule: 'head-to-head goals in a tie of three',
      results: 'A-B 0-0, A-C 1-1, B-C 2-2, A-D 9-0, B-D 5-0, C-D 1-0',
      expectedTeamIds: ['C', 'B', 'A', 'D'],
    },
    {
      rule: 'head-to-head again between the two that remain tied',
      results: 'B-A 2-1, A-C 1-0, C-B 2-1, A-D 1-0, B-D 1-0, C-D 9-0',
      expectedTeamIds: ['B', 'A', 'C', 'D'],
    },
    {
      rule: 'overall goal difference after a drawn head-to-head',
      results: 'A-B 0-0, A-C 4-3, A-D 1-0, B-C 2-0, B-D 1-0, C-D 1-0',
      expectedTeamIds: ['B', 'A', 'C', 'D'],
    },
    {
      rule: 'overall goals after equal goal difference',
      results: 'A-B 0-0, A-C 1-0, A-D 1-0, B-C 2-1, B-D 1-0, C-D 1-0',
      expectedTeamIds: ['B', 'A', 'C', 'D'],
    },
  ])('applies $rule', ({ results, expectedTeamIds }) => {
    const rows = computeStandings(GROUP_TEAMS, buildGroupMatches(results));

    expect(listTeamIds(rows)).toEqual(expectedTeamIds);
  });

  it('applies the conduct score before the world ranking', () => {
    const match = buildGroupMatch('A-B 1-1', { conductScore: { home: -3, away: -1 } });

    expect(listTeamIds(computeStandings(GROUP_TEAMS, [match]))).toEqual(['B', 'A', 'C', 'D']);
  });

  it('applies the previous world ranking between equally ranked teams', () => {
    const teams = [
      { id: 'A', group: 'A', worldRanking: 5, previousWorldRanking: 7 },
      { id: 'B', group: 'A', worldRanking: 5, previousWorldRanking: 6 },
      { id: 'C', group: 'A', worldRanking: 4, previousWorldRanking: 9 },
    ];

    expect(listTeamIds(computeStandings(teams, []))).toEqual(['C', 'B', 'A']);
  });

  it.each(['LIVE', 'HALFTIME', 'POSTPONED', 'CANCELLED'])('ignores a %s match', (status) => {
    const rows = computeStandings(GROUP_TEAMS, [buildGroupMatch('D-A 2-0', { status })]);

    expect(rows.map((row) => row.played)).toEqual([0, 0, 0, 0]);
  });

  it('does not depend on the order of its input', () => {
    const inputArbitrary = createGroupArbitrary(2).chain((matches) =>
      fc.record({
        matches: fc.constant(matches),
        shuffledMatches: createPermutationArbitrary(matches),
        shuffledTeams: createPermutationArbitrary(GROUP_TEAMS),
      }),
    );

    fc.assert(
      fc.property(inputArbitrary, ({ matches, shuffledMatches, shuffledTeams }) => {
        const expectedRows = computeStandings(GROUP_TEAMS, matches);

        expect(computeStandings(shuffledTeams, shuffledMatches)).toEqual(expectedRows);
      }),
      { seed: 2026, numRuns: 2000 },
    );
  });
});

describe('computeLiveStandings', () => {
  it.each(['LIVE', 'HALFTIME'])('counts the running score of a %s match', (status) => {
    const rows = computeLiveStandings(GROUP_TEAMS, [buildGroupMatch('D-A 2-0', { status })]);

    expect(rows[0]).toMatchObject({ teamId: 'D', played: 1, points: 3 });
  });

  it('does not count a LIVE match with null goals as a draw', () => {
    const rows = computeLiveStandings(GROUP_TEAMS, [buildGroupMatch('D-A', { status: 'LIVE' })]);

    expect(rows.map((row) => row.points)).toEqual([0, 0, 0, 0]);
  });
});
