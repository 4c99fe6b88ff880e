import type { Match } from '../tournament/match';
import type { StandingRow } from '../tournament/standingRow';
import { isRemainingGroupMatch } from './computeStandings';
import type { GroupTeam } from './groupTable';
import {
  DIRECT_QUALIFIER_COUNT,
  rankThirdPlacedTeams,
  THIRD_PLACED_QUALIFIER_COUNT,
} from './thirdPlacedTeams';

export type QualificationZone = 'QUALIFYING' | 'CONDITIONAL';

/**
 * Maps each team id to the zone of its current rank; a team outside both zones has no entry. Third
 * place is CONDITIONAL until every group is complete.
 */
export function computeQualificationZones(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
  rows: readonly StandingRow[],
): Map<string, QualificationZone> {
  const zonesByTeamId = new Map<string, QualificationZone>();
  for (const { teamId, rank } of rows) {
    if (rank <= DIRECT_QUALIFIER_COUNT) zonesByTeamId.set(teamId, 'QUALIFYING');
  }

  const isGroupStageOpen = matches.some(isRemainingGroupMatch);
  rankThirdPlacedTeams(teams, rows).forEach(({ teamId }, index) => {
    if (isGroupStageOpen) zonesByTeamId.set(teamId, 'CONDITIONAL');
    else if (index < THIRD_PLACED_QUALIFIER_COUNT) zonesByTeamId.set(teamId, 'QUALIFYING');
  });
  return zonesByTeamId;
}
