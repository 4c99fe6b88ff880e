import { maxBy } from 'es-toolkit';

import { getTeamId, type Match, type Side, SIDES } from '../../../../domain/tournament/match';
import {
  type MatchDetails,
  playerStatsSchema,
  teamStatsSchema,
} from '../../../../domain/tournament/matchDetails';
import type { FactScope } from './factScope';
import { createFacts, type Fact } from './factSection';
import { appendNotes } from './matchText';

/** `Germany 76%, Paraguay 24%` */
function formatSides(scope: FactScope, match: Match, values: Record<Side, string>): string {
  return SIDES.map((side) => `${scope.getTeamName(getTeamId(match, side))} ${values[side]}`).join(
    ', ',
  );
}

function createFormationFacts(scope: FactScope, match: Match, { lineups }: MatchDetails): Fact[] {
  if (!lineups) return [];
  const formations = { home: lineups.home.formation, away: lineups.away.formation };
  return createFacts(scope.getLabel('formations'), formatSides(scope, match, formations));
}

export function listTacticalFacts(scope: FactScope, match: Match, details: MatchDetails): Fact[] {
  const { teamStats } = details;
  const statisticFacts = teamStatsSchema.keyof().options.flatMap((statistic) => {
    const homeValue = teamStats?.home[statistic];
    const awayValue = teamStats?.away[statistic];
    if (homeValue === undefined || awayValue === undefined) return [];
    const home = scope.formatStatistic(statistic, homeValue);
    const away = scope.formatStatistic(statistic, awayValue);
    return { label: scope.getLabel(statistic), value: formatSides(scope, match, { home, away }) };
  });
  return [...createFormationFacts(scope, match, details), ...statisticFacts];
}

function listShootoutFacts(scope: FactScope, match: Match, { shootout }: MatchDetails): Fact[] {
  const { getLabel, getPlayerName, getTeamName } = scope;
  return SIDES.flatMap((side) => {
    const teamId = getTeamId(match, side);
    const kicks = shootout
      .filter((kick) => kick.teamId === teamId)
      .map(
        (kick) =>
          `${getPlayerName(kick.playerId)} ${getLabel(kick.isScored ? 'scored' : 'missed')}`,
      );
    return createFacts(`${getLabel('shootout')}, ${getTeamName(teamId)}`, kicks.join(', '));
  });
}

function listLineupFacts(scope: FactScope, match: Match, { lineups }: MatchDetails): Fact[] {
  if (!lineups) return [];
  const { getLabel, getPlayerName, getTeamName } = scope;
  return SIDES.map((side) => {
    const { starterIds, captainId } = lineups[side];
    const starters = starterIds.map((playerId) =>
      appendNotes(getPlayerName(playerId), playerId === captainId ? [getLabel('captain')] : []),
    );
    const label = `${getLabel('starters')}, ${getTeamName(getTeamId(match, side))}`;
    return { label, value: starters.join(', ') };
  });
}

function formatLeaders(scope: FactScope, { playerStats }: MatchDetails): string {
  const leaders = playerStatsSchema.keyof().options.flatMap((statistic) => {
    const leader = maxBy(playerStats, (stats) => stats[statistic]);
    if (!leader || leader[statistic] === 0) return [];
    const value = scope.formatStatistic(statistic, leader[statistic]);
    return `${scope.getPlayerName(leader.playerId)} (${scope.getLabel(statistic)} ${value})`;
  });
  return leaders.join('; ');
}

/** The shoot-out, the formations and the starters. */
export function listDigestFacts(scope: FactScope, match: Match, details: MatchDetails): Fact[] {
  return [
    ...listShootoutFacts(scope, match, details),
    ...createFormationFacts(scope, match, details),
    ...listLineupFacts(scope, match, details),
  ];
}

export function listParticipantFacts(
  scope: FactScope,
  match: Match,
  details: MatchDetails,
): Fact[] {
  return [
    ...listShootoutFacts(scope, match, details),
    ...listLineupFacts(scope, match, details),
    ...createFacts(scope.getLabel('matchLeaders'), formatLeaders(scope, details)),
    ...createFacts(scope.getLabel('referee'), details.referee),
    ...createFacts(scope.getLabel('attendance'), details.attendance?.toString()),
  ];
}
