import { groupBy } from '../collections';
import { isMatchInPlay, type Match } from '../tournament/match';
import type { StandingRow } from '../tournament/standingRow';
import { getGroupResult, type GroupTeam, rankGroup } from './groupTable';

function buildRows(teams: readonly GroupTeam[], countedMatches: readonly Match[]): StandingRow[] {
  const teamsByGroup = groupBy(teams, (team) => team.group);
  const matchesByGroup = groupBy(countedMatches, (match) => match.group);
  const groups = [...teamsByGroup.keys()].filter((group) => group !== null).sort();

  return groups.flatMap((group) => {
    const matches = matchesByGroup.get(group) ?? [];
    const results = matches.map(getGroupResult).filter((result) => result !== null);
    return rankGroup(teamsByGroup.get(group) ?? [], results).map((record, index) => ({
      group,
      teamId: record.team.id,
      played: record.played,
      won: record.won,
      drawn: record.drawn,
      lost: record.lost,
      gf: record.gf,
      ga: record.ga,
      points: record.points,
      conductScore: record.conductScore,
      rank: index + 1,
    }));
  });
}

/** Computes the tables from FINISHED group matches. Rows are ordered by group, then rank. */
export function computeStandings(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
): StandingRow[] {
  const countedMatches = matches.filter((match) => match.status === 'FINISHED');
  return buildRows(teams, countedMatches);
}

/** Computes the tables as if every match in play ended with its running score. */
export function computeLiveStandings(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
): StandingRow[] {
  const countedMatches = matches.filter(
    (match) => match.status === 'FINISHED' || isMatchInPlay(match),
  );
  return buildRows(teams, countedMatches);
}

/** A group match that can still change its table. */
export function isRemainingGroupMatch({ stage, status }: Match): boolean {
  return stage === 'GROUP' && status !== 'FINISHED' && status !== 'CANCELLED';
}
