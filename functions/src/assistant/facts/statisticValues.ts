import { sumBy } from 'es-toolkit';

import { DAY_MS } from '../../../../domain/time';
import { getRunningScore, type Match, type MatchGoal } from '../../../../domain/tournament/match';
import type { Player } from '../../../../domain/tournament/player';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import type { Team } from '../../../../domain/tournament/team';
import { listTeamResults } from '../../../../domain/tournament/teamResults';
import type { Statistic } from './statisticLabels';

const HAT_TRICK_GOAL_COUNT = 3;
const YEAR_MS = 365.25 * DAY_MS;

/** A statistic that does not apply, or that has no data yet, is absent. */
export type StatisticValues = Partial<Record<Statistic, number>>;

/** `playerGoals` are the goals that name the player, own goals included. */
export function computePlayerValues(
  { matches }: TournamentSnapshot,
  player: Player,
  playerGoals: readonly MatchGoal[],
): StatisticValues {
  const { goals, assists, minutes, yellow, red, stats, matchLog } = player;
  const countGoals = (type: MatchGoal['type']): number =>
    playerGoals.filter((goal) => goal.type === type).length;
  return {
    goals,
    assists,
    minutes,
    yellow,
    red,
    ...stats,
    hatTricks: matchLog.filter((entry) => entry.goals >= HAT_TRICK_GOAL_COUNT).length,
    penaltyGoals: countGoals('PENALTY_GOAL'),
    ownGoals: countGoals('OWN_GOAL'),
    age: matches[0] && (matches[0].kickoffUtc - Date.parse(player.birthDate)) / YEAR_MS,
  };
}

export function computeTeamValues(
  { matches, players }: TournamentSnapshot,
  team: Team,
): StatisticValues {
  const results = listTeamResults(matches, team.id);
  if (results.length === 0) return {};
  const squad = players.filter(({ teamId }) => teamId === team.id);
  return {
    ...team.averageStats,
    goalsFor: sumBy(results, ({ goalsFor }) => goalsFor),
    goalsAgainst: sumBy(results, ({ goalsAgainst }) => goalsAgainst),
    cleanSheets: results.filter(({ goalsAgainst }) => goalsAgainst === 0).length,
    yellow: sumBy(squad, ({ yellow }) => yellow),
    red: sumBy(squad, ({ red }) => red),
  };
}

export function computeMatchValues(match: Match): StatisticValues {
  const score = getRunningScore(match);
  if (match.status !== 'FINISHED' || !score) return {};
  return { matchGoals: score.home + score.away, goalMargin: Math.abs(score.home - score.away) };
}
