import fc from 'fast-check';

import { buildMatch } from './builders';

/** Teams A to D of one group, in world ranking order. */
export const GROUP_TEAMS = ['A', 'B', 'C', 'D'].map((id, index) => ({
  id,
  group: 'A',
  worldRanking: index + 1,
  previousWorldRanking: index + 1,
}));

/** The group's six pairings. The last two are the final matchday. */
const PAIRINGS = ['A-B', 'C-D', 'A-C', 'B-D', 'A-D', 'B-C'];

/** Builds a FINISHED match from `A-B 1-0`, or a SCHEDULED one from `A-B`. */
export function buildGroupMatch(notation, overrides = {}) {
  const [homeTeamId, awayTeamId, homeGoals, awayGoals] = notation.split(/[ -]/);
  const result = { status: 'FINISHED', homeGoals: Number(homeGoals), awayGoals: Number(awayGoals) };
  return buildMatch({
    id: `${homeTeamId}${awayTeamId}`,
    homeTeamId,
    awayTeamId,
    ...(homeGoals === undefined ? {} : result),
    ...overrides,
  });
}

export function buildGroupMatches(notations) {
  return notations.split(', ').map((notation) => buildGroupMatch(notation));
}

/** Generates all six matches as FINISHED. A low `maxGoals` makes ties frequent. */
export function createGroupArbitrary(maxGoals) {
  const goals = fc.nat(maxGoals);
  const deduction = fc.integer({ min: -2, max: 0 });
  const result = fc.tuple(goals, goals, fc.record({ home: deduction, away: deduction }));
  return fc.tuple(
    ...PAIRINGS.map((pairing) =>
      result.map(([homeGoals, awayGoals, conductScore]) =>
        buildGroupMatch(`${pairing} ${homeGoals}-${awayGoals}`, { conductScore }),
      ),
    ),
  );
}
