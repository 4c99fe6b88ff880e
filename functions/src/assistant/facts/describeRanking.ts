import { orderBy } from 'es-toolkit';

import type { AnswerCard } from '../../../../domain/assistant/chatMessage';
import { groupBy } from '../../../../domain/collections';
import { teamStatsSchema } from '../../../../domain/tournament/matchDetails';
import type { FactScope } from './factScope';
import { createFacts, type Fact, type FactSection } from './factSection';
import { formatScoreline } from './matchText';
import type { Statistic } from './statisticLabels';
import {
  computeMatchValues,
  computePlayerValues,
  computeTeamValues,
  type StatisticValues,
} from './statisticValues';

const MAX_ROW_COUNT = 10;

export interface RankingQuery {
  subject: 'players' | 'teams' | 'matches';
  statistic: Statistic;
  order: 'highest' | 'lowest';
  /** Limits a ranking of players to one team. */
  teamId?: string;
}

interface Candidate {
  name: string;
  card: AnswerCard;
  values: StatisticValues;
}

type RankingRow = Candidate & { value: number };

/** The order breaks ties: exact age for `age`, and otherwise the top scorer award's criteria. */
function listPlayerCandidates(
  scope: FactScope,
  { statistic, order, teamId }: RankingQuery,
): Candidate[] {
  const players = scope.snapshot.players.filter((player) => !teamId || player.teamId === teamId);
  const orderedPlayers =
    statistic === 'age'
      ? orderBy(players, ['birthDate'], [order === 'highest' ? 'asc' : 'desc'])
      : orderBy(players, ['goals', 'assists', 'minutes'], ['desc', 'desc', 'asc']);
  const goalsByPlayerId = groupBy(
    scope.snapshot.matches.flatMap(({ goals }) => goals),
    ({ playerId }) => playerId,
  );
  return orderedPlayers.map((player) => ({
    name: teamId ? player.name : `${player.name} (${scope.getTeamName(player.teamId)})`,
    card: { type: 'PLAYER', id: player.id },
    values: computePlayerValues(scope.snapshot, player, goalsByPlayerId.get(player.id) ?? []),
  }));
}

function listCandidates(scope: FactScope, query: RankingQuery): Candidate[] {
  if (query.subject === 'players') return listPlayerCandidates(scope, query);
  if (query.subject === 'teams') {
    return scope.snapshot.teams.map((team) => ({
      name: scope.getTeamName(team.id),
      card: { type: 'TEAM', id: team.id },
      values: computeTeamValues(scope.snapshot, team),
    }));
  }
  return scope.snapshot.matches.map((match) => ({
    name: formatScoreline(scope, match),
    card: { type: 'MATCH', id: match.id },
    values: computeMatchValues(match),
  }));
}

function formatTitle({ getLabel, getTeamName }: FactScope, query: RankingQuery): string {
  const label = getLabel(query.statistic);
  const isAverage = query.subject === 'teams' && query.statistic in teamStatsSchema.shape;
  const subject = query.teamId ? getTeamName(query.teamId) : getLabel(query.subject);
  return `${isAverage ? getLabel('average', { label }) : label} (${subject}, ${getLabel(query.order)})`;
}

function listRowFacts(scope: FactScope, statistic: Statistic, rows: RankingRow[]): Fact[] {
  if (rows.length === 0) return createFacts(scope.getLabel(statistic), scope.getLabel('noData'));
  const listedRows = rows.slice(0, MAX_ROW_COUNT);
  const tiedRows = rows
    .slice(MAX_ROW_COUNT)
    .filter(({ value }) => value === listedRows.at(-1)?.value);
  return [
    ...listedRows.map(({ name, value }) => ({
      label: name,
      value: scope.formatStatistic(statistic, value),
    })),
    ...createFacts(scope.getLabel('moreTied'), tiedRows.length > 0 ? `${tiedRows.length}` : null),
  ];
}

/** Returns no section when no candidate of `query.subject` has the statistic. */
export function describeRanking(scope: FactScope, query: RankingQuery): FactSection[] {
  const rows = listCandidates(scope, query).flatMap((candidate) => {
    const value = candidate.values[query.statistic];
    return value === undefined ? [] : { ...candidate, value };
  });
  if (rows.length === 0) return [];
  const rankedRows =
    query.order === 'highest'
      ? orderBy(rows, ['value'], ['desc']).filter(({ value }) => value > 0)
      : orderBy(rows, ['value'], ['asc']);
  return [
    {
      kind: 'ranking',
      title: formatTitle(scope, query),
      cards: rankedRows.slice(0, MAX_ROW_COUNT).map(({ card }) => card),
      facts: listRowFacts(scope, query.statistic, rankedRows),
    },
  ];
}
