import { orderBy } from 'es-toolkit';

import type { AnswerCard } from '../../../../domain/assistant/chatMessage';
import { groupBy } from '../../../../domain/collections';
import { memoizeBySnapshot } from '../memoizeBySnapshot';
import type { FactScope } from './factScope';
import { formatScoreline } from './matchText';
import {
  computeMatchValues,
  computePlayerValues,
  computeTeamValues,
  type StatisticValues,
} from './statisticValues';

export const RANKING_SUBJECTS = ['players', 'teams', 'matches'] as const;
export type RankingSubject = (typeof RANKING_SUBJECTS)[number];

export interface Candidate {
  name: string;
  card: AnswerCard;
  values: StatisticValues;
}

/** The order, which breaks ties in a ranking, is that of the top scorer award. */
const listPlayerValues = memoizeBySnapshot((snapshot) => {
  const goals = snapshot.matches.flatMap((match) => match.goals);
  const goalsByPlayerId = groupBy(goals, ({ playerId }) => playerId);
  const players = orderBy(
    snapshot.players,
    ['goals', 'assists', 'minutes'],
    ['desc', 'desc', 'asc'],
  );
  return players.map((player) => ({
    player,
    values: computePlayerValues(snapshot, player, goalsByPlayerId.get(player.id) ?? []),
  }));
});

const listTeamValues = memoizeBySnapshot((snapshot) =>
  snapshot.teams.map((team) => ({ team, values: computeTeamValues(snapshot, team) })),
);

function listPlayerCandidates({ snapshot, getTeamName }: FactScope, teamId?: string): Candidate[] {
  return listPlayerValues(snapshot)
    .filter(({ player }) => !teamId || player.teamId === teamId)
    .map(({ player, values }) => ({
      name: teamId ? player.name : `${player.name} (${getTeamName(player.teamId)})`,
      card: { type: 'PLAYER', id: player.id },
      values,
    }));
}

export function listCandidates(
  scope: FactScope,
  subject: RankingSubject,
  teamId?: string,
): Candidate[] {
  if (subject === 'players') return listPlayerCandidates(scope, teamId);
  if (subject === 'teams') {
    return listTeamValues(scope.snapshot).map(({ team, values }) => ({
      name: scope.getTeamName(team.id),
      card: { type: 'TEAM', id: team.id },
      values,
    }));
  }
  return scope.snapshot.matches.map((match) => ({
    name: formatScoreline(scope, match),
    card: { type: 'MATCH', id: match.id },
    values: computeMatchValues(match),
  }));
}
