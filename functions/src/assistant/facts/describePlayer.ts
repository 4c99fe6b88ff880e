import { playerStatsSchema } from '../../../../domain/tournament/matchDetails';
import type { Player, PlayerMatchLogEntry } from '../../../../domain/tournament/player';
import type { FactScope } from './factScope';
import { createFacts, type Fact, type FactSection } from './factSection';
import { formatScoreline, formatStage } from './matchText';

const TOTALS = ['goals', 'assists', 'minutes', 'yellow', 'red'] as const;

function createAppearanceFacts(scope: FactScope, entry: PlayerMatchLogEntry): Fact[] {
  const match = scope.snapshot.matches.find(({ id }) => id === entry.matchId);
  if (!match) return [];
  const totals = TOTALS.filter((total) => entry[total] > 0).map(
    (total) => `${scope.getLabel(total)} ${entry[total]}`,
  );
  return createFacts(
    `${formatStage(scope, match)}, ${formatScoreline(scope, match)}`,
    totals.join(', '),
  );
}

function listStatisticFacts({ getLabel, formatStatistic }: FactScope, { stats }: Player): Fact[] {
  if (!stats) return [];
  return playerStatsSchema.keyof().options.map((statistic) => ({
    label: getLabel(statistic),
    value: formatStatistic(statistic, stats[statistic]),
  }));
}

export function describePlayer(scope: FactScope, player: Player): FactSection {
  const { getLabel } = scope;
  const appearanceCount = player.matchLog.filter(({ minutes }) => minutes > 0).length;
  return {
    kind: 'player',
    title: `${player.name} (${scope.getTeamName(player.teamId)})`,
    cards: [{ type: 'PLAYER', id: player.id }],
    facts: [
      { label: getLabel('matchesPlayed'), value: `${appearanceCount}` },
      ...TOTALS.map((total) => ({ label: getLabel(total), value: `${player[total]}` })),
      { label: getLabel('position'), value: getLabel(player.position) },
      ...createFacts(getLabel('shirtNumber'), player.number?.toString()),
      { label: getLabel('club'), value: player.club },
      { label: getLabel('birthDate'), value: player.birthDate },
      ...listStatisticFacts(scope, player),
      ...player.matchLog.flatMap((entry) => createAppearanceFacts(scope, entry)),
    ],
  };
}
