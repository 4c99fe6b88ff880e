import { getRunningScore, type Match } from '../tournament/match';
import type { StandingRow } from '../tournament/standingRow';
import type { Team } from '../tournament/team';

export type GroupTeam = Pick<Team, 'id' | 'group' | 'worldRanking' | 'previousWorldRanking'>;

/** The part of a group match that a table depends on. */
export interface GroupResult {
  homeTeamId: string;
  awayTeamId: string;
  homeGoals: number;
  awayGoals: number;
  conductScore: Match['conductScore'];
}

export interface TeamRecord extends Omit<StandingRow, 'group' | 'teamId' | 'rank'> {
  team: GroupTeam;
}

const WIN_POINTS = 3;
const DRAW_POINTS = 1;

/** Returns null while `match` lacks a team or a score. */
export function getGroupResult(match: Match): GroupResult | null {
  const { homeTeamId, awayTeamId, conductScore } = match;
  const score = getRunningScore(match);
  if (!homeTeamId || !awayTeamId || !score) return null;
  return { homeTeamId, awayTeamId, homeGoals: score.home, awayGoals: score.away, conductScore };
}

export function getGoalDifference({ gf, ga }: Pick<StandingRow, 'gf' | 'ga'>): number {
  return gf - ga;
}

function computeRecord(team: GroupTeam, results: readonly GroupResult[]): TeamRecord {
  const totals = { won: 0, drawn: 0, lost: 0, gf: 0, ga: 0, conductScore: 0 };
  for (const result of results) {
    const isHome = result.homeTeamId === team.id;
    if (!isHome && result.awayTeamId !== team.id) continue;
    const goalsFor = isHome ? result.homeGoals : result.awayGoals;
    const goalsAgainst = isHome ? result.awayGoals : result.homeGoals;
    totals.gf += goalsFor;
    totals.ga += goalsAgainst;
    totals.conductScore += isHome ? result.conductScore.home : result.conductScore.away;
    if (goalsFor > goalsAgainst) totals.won += 1;
    else if (goalsFor === goalsAgainst) totals.drawn += 1;
    else totals.lost += 1;
  }
  const { won, drawn, lost, gf, ga, conductScore } = totals;
  const points = won * WIN_POINTS + drawn * DRAW_POINTS;
  return { team, played: won + drawn + lost, won, drawn, lost, gf, ga, points, conductScore };
}

function comparePoints(first: TeamRecord, second: TeamRecord): number {
  return second.points - first.points;
}

function comparePointsAndGoals(first: TeamRecord, second: TeamRecord): number {
  return (
    comparePoints(first, second) ||
    getGoalDifference(second) - getGoalDifference(first) ||
    second.gf - first.gf
  );
}

/** Points, goal difference, goals, conduct score, world ranking, then the previous ranking. */
export function compareOverallRecords(first: TeamRecord, second: TeamRecord): number {
  return (
    comparePointsAndGoals(first, second) ||
    second.conductScore - first.conductScore ||
    first.team.worldRanking - second.team.worldRanking ||
    first.team.previousWorldRanking - second.team.previousWorldRanking ||
    // The regulations end above. The id keeps the order independent of the input order.
    (first.team.id < second.team.id ? -1 : 1)
  );
}

/** Sorts `items` and partitions them into the runs that `compare` cannot separate. */
function partitionTies<Item>(
  items: readonly Item[],
  compare: (first: Item, second: Item) => number,
): Item[][] {
  const partitions: Item[][] = [];
  for (const item of [...items].sort(compare)) {
    const partition = partitions.at(-1);
    if (partition?.[0] && compare(partition[0], item) === 0) partition.push(item);
    else partitions.push([item]);
  }
  return partitions;
}

/** Partitions `tiedRecords` by points, goal difference and goals in the matches among them. */
export function partitionByHeadToHead(
  tiedRecords: readonly TeamRecord[],
  results: readonly GroupResult[],
): TeamRecord[][] {
  const teamIds = tiedRecords.map(({ team }) => team.id);
  const headToHeadResults = results.filter(
    ({ homeTeamId, awayTeamId }) => teamIds.includes(homeTeamId) && teamIds.includes(awayTeamId),
  );
  const entries = tiedRecords.map((overall) => ({
    overall,
    headToHead: computeRecord(overall.team, headToHeadResults),
  }));
  const partitions = partitionTies(entries, (first, second) =>
    comparePointsAndGoals(first.headToHead, second.headToHead),
  );
  return partitions.map((partition) => partition.map(({ overall }) => overall));
}

/**
 * Orders teams that are level on points by the matches among them, and repeats that among any
 * subset that remains tied. The overall record decides once those matches separate no team.
 */
function breakTie(tiedRecords: TeamRecord[], results: readonly GroupResult[]): TeamRecord[] {
  if (tiedRecords.length === 1) return tiedRecords;
  const partitions = partitionByHeadToHead(tiedRecords, results);
  if (partitions.length === 1) return [...tiedRecords].sort(compareOverallRecords);
  return partitions.flatMap((partition) => breakTie(partition, results));
}

/** Returns the records of one group's `teams`, best first, under the 2026 tie-breaks. */
export function rankGroup(
  teams: readonly GroupTeam[],
  results: readonly GroupResult[],
): TeamRecord[] {
  const records = teams.map((team) => computeRecord(team, results));
  return partitionTies(records, comparePoints).flatMap((tied) => breakTie(tied, results));
}
