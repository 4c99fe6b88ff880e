import type { StandingRow } from '../tournament/standingRow';
import { compareOverallRecords, type GroupTeam } from './groupTable';

export const DIRECT_QUALIFIER_COUNT = 2;
const THIRD_PLACE_RANK = 3;
export const THIRD_PLACED_QUALIFIER_COUNT = 8;

/**
 * Returns the rows of the third-placed teams, best first. Each keeps its group rank, and the first
 * `THIRD_PLACED_QUALIFIER_COUNT` qualify.
 */
export function rankThirdPlacedTeams(
  teams: readonly GroupTeam[],
  rows: readonly StandingRow[],
): StandingRow[] {
  return rows
    .filter((row) => row.rank === THIRD_PLACE_RANK)
    .flatMap((row) => {
      const team = teams.find(({ id }) => id === row.teamId);
      return team ? [{ row, record: { ...row, team } }] : [];
    })
    .sort((first, second) => compareOverallRecords(first.record, second.record))
    .map(({ row }) => row);
}
