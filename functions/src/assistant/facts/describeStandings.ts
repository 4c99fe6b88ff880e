import {
  rankThirdPlacedTeams,
  THIRD_PLACED_QUALIFIER_COUNT,
} from '../../../../domain/standings/thirdPlacedTeams';
import type { StandingRow } from '../../../../domain/tournament/standingRow';
import type { FactScope } from './factScope';
import type { FactSection } from './factSection';

function describeTable(scope: FactScope, title: string, rows: readonly StandingRow[]): FactSection {
  return {
    kind: 'standings',
    title,
    cards: rows.map(({ teamId }) => ({ type: 'TEAM', id: teamId })),
    facts: rows.map((row, index) => ({
      label: `${index + 1}. ${scope.getTeamName(row.teamId)}`,
      value: scope.getLabel('tableRow', row),
    })),
  };
}

export function describeGroup(scope: FactScope, group: string): FactSection {
  const rows = scope.snapshot.standings.filter((row) => row.group === group);
  return describeTable(scope, scope.getLabel('group', { group }), rows);
}

export function describeThirdPlacedTeams(scope: FactScope): FactSection {
  const { teams, standings } = scope.snapshot;
  const rows = rankThirdPlacedTeams(teams, standings).filter(({ played }) => played > 0);
  const title = scope.getLabel('thirdPlacedTeams', { count: THIRD_PLACED_QUALIFIER_COUNT });
  return describeTable(scope, title, rows);
}
