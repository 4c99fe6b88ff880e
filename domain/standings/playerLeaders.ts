import type { Player } from '../tournament/player';

export const LEADER_STATISTICS = ['goals', 'assists', 'minutes', 'cards'] as const;
export type LeaderStatistic = (typeof LEADER_STATISTICS)[number];

export interface PlayerLeader {
  player: Player;
  /** Players whom no tie-break separates share a rank. */
  rank: number;
}

type PlayerComparator = (first: Player, second: Player) => number;

const TIE_BREAKS: Record<LeaderStatistic, PlayerComparator> = {
  goals: (first, second) => second.assists - first.assists || first.minutes - second.minutes,
  assists: (first, second) => second.goals - first.goals || first.minutes - second.minutes,
  minutes: () => 0,
  cards: (first, second) => second.red - first.red,
};

function getTotal(player: Player, statistic: LeaderStatistic): number {
  return statistic === 'cards' ? player.yellow + player.red : player[statistic];
}

/** Ranks the players whose total of `statistic` is above zero, highest first. */
export function rankPlayers(
  players: readonly Player[],
  statistic: LeaderStatistic,
): PlayerLeader[] {
  const comparePlayers: PlayerComparator = (first, second) =>
    getTotal(second, statistic) - getTotal(first, statistic) ||
    TIE_BREAKS[statistic](first, second);
  const sortedPlayers = players
    .filter((player) => getTotal(player, statistic) > 0)
    .sort((first, second) => comparePlayers(first, second) || (first.name < second.name ? -1 : 1));

  const leaders: PlayerLeader[] = [];
  for (const player of sortedPlayers) {
    const previous = leaders.at(-1);
    const isTied = previous !== undefined && comparePlayers(previous.player, player) === 0;
    leaders.push({ player, rank: isTied ? previous.rank : leaders.length + 1 });
  }
  return leaders;
}
