import { sumBy } from 'es-toolkit';

import type { AnswerCard } from '../../../../domain/assistant/chatMessage';
import {
  formatScore,
  hasTeam,
  isMatchInPlay,
  isMatchUpcoming,
  type Match,
} from '../../../../domain/tournament/match';
import { teamStatsSchema } from '../../../../domain/tournament/matchDetails';
import { POSITIONS } from '../../../../domain/tournament/player';
import type { Team } from '../../../../domain/tournament/team';
import { getTeamResult, listTeamResults } from '../../../../domain/tournament/teamResults';
import type { FactScope } from './factScope';
import { createFacts, type Fact, type FactSection } from './factSection';
import { formatFixture, formatScoreline, formatStage } from './matchText';

/** Returns null while the team can still win the tournament, or its elimination is uncertain. */
function formatFinalStatus({ snapshot, getLabel }: FactScope, teamId: string): string | null {
  const titleMatches = snapshot.matches.filter(
    ({ stage }) => stage !== 'GROUP' && stage !== 'THIRD',
  );
  const lastMatch = titleMatches.findLast((match) => hasTeam(match, teamId));
  if (!lastMatch) {
    const firstRound = titleMatches.filter(({ stage }) => stage === titleMatches[0]?.stage);
    const isDrawComplete =
      firstRound.length > 0 && firstRound.every((match) => match.homeTeamId && match.awayTeamId);
    return isDrawComplete ? getLabel('eliminated', { stage: getLabel('GROUP') }) : null;
  }
  if (lastMatch.winnerTeamId === null) return null;
  const hasWon = lastMatch.winnerTeamId === teamId;
  if (lastMatch.stage === 'FINAL') return getLabel(hasWon ? 'champion' : 'runnerUp');
  return hasWon ? null : getLabel('eliminated', { stage: getLabel(lastMatch.stage) });
}

function createResultFacts(scope: FactScope, match: Match, teamId: string): Fact[] {
  const result = getTeamResult(match, teamId);
  if (!result) return [];
  const label = `${formatStage(scope, match)}, ${scope.formatDay(match.kickoffUtc)}`;
  if (match.shootoutScore) return [{ label, value: formatScoreline(scope, match) }];
  const score = formatScore({ home: result.goalsFor, away: result.goalsAgainst });
  const team = scope.getTeamName(result.opponentId);
  return [{ label, value: scope.getLabel(result.outcome, { score, team }) }];
}

function createGroupFacts({ snapshot, getLabel }: FactScope, teamId: string): Fact[] {
  const row = snapshot.standings.find((standingRow) => standingRow.teamId === teamId);
  if (!row) return [];
  const value =
    row.played > 0
      ? `${getLabel('rank', row)}, ${getLabel('tableRow', row)}`
      : getLabel('tableRow', row);
  return [{ label: getLabel('group', row), value }];
}

function listGoalFacts({ snapshot, getLabel }: FactScope, teamId: string): Fact[] {
  const results = listTeamResults(snapshot.matches, teamId);
  if (results.length === 0) return [];
  const scorers = snapshot.players
    .filter((player) => player.teamId === teamId && player.goals > 0)
    .sort((first, second) => second.goals - first.goals)
    .map(({ name, goals }) => `${name} ${goals}`);
  return [
    ...createFacts(getLabel('scorers'), scorers.join(', ')),
    { label: getLabel('goalsFor'), value: `${sumBy(results, (result) => result.goalsFor)}` },
    {
      label: getLabel('goalsAgainst'),
      value: `${sumBy(results, (result) => result.goalsAgainst)}`,
    },
  ];
}

function listAverageFacts({ getLabel, formatStatistic }: FactScope, team: Team): Fact[] {
  return teamStatsSchema.keyof().options.flatMap((statistic) => {
    const average = team.averageStats?.[statistic];
    if (average === undefined) return [];
    const label = getLabel('average', { label: getLabel(statistic) });
    return { label, value: formatStatistic(statistic, average) };
  });
}

/** A team's situation, results (latest first), scorers and mean statistics. */
export function describeTeam(scope: FactScope, team: Team): FactSection {
  const { getLabel } = scope;
  const matches = scope.snapshot.matches.filter((match) => hasTeam(match, team.id));
  const liveMatch = matches.find(isMatchInPlay);
  const nextMatch = matches.find(isMatchUpcoming);
  const cardMatch = liveMatch ?? nextMatch ?? matches.at(-1);
  const cards: AnswerCard[] = [{ type: 'TEAM', id: team.id }];
  if (cardMatch) cards.push({ type: 'MATCH', id: cardMatch.id });
  return {
    kind: 'team',
    title: scope.getTeamName(team.id),
    cards,
    facts: [
      ...createFacts(getLabel('status'), formatFinalStatus(scope, team.id)),
      ...createFacts(getLabel('liveMatch'), liveMatch && formatScoreline(scope, liveMatch)),
      {
        label: getLabel('nextMatch'),
        value: nextMatch ? formatFixture(scope, nextMatch) : getLabel('noMatch'),
      },
      ...matches.flatMap((match) => createResultFacts(scope, match, team.id)).reverse(),
      ...createGroupFacts(scope, team.id),
      ...listGoalFacts(scope, team.id),
      { label: getLabel('coach'), value: team.coach },
      { label: getLabel('worldRanking'), value: `${team.worldRanking} (${team.confederation})` },
      ...listAverageFacts(scope, team),
    ],
  };
}

export function describeSquad(
  { snapshot, getLabel, getTeamName }: FactScope,
  team: Team,
): FactSection {
  const squad = snapshot.players.filter((player) => player.teamId === team.id);
  return {
    kind: 'squad',
    title: `${getLabel('squad')}: ${getTeamName(team.id)}`,
    cards: [{ type: 'TEAM', id: team.id }],
    facts: POSITIONS.flatMap((position) => {
      const players = squad
        .filter((player) => player.position === position)
        .map(
          ({ name, number, club }) => `${name} (${number === null ? club : `${number}, ${club}`})`,
        );
      return createFacts(getLabel(position), players.join(', '));
    }),
  };
}
