import { hasTeam, type Match } from '../tournament/match';
import type { Outcome } from '../tournament/teamResults';
import { isRemainingGroupMatch } from './computeStandings';
import {
  getGroupResult,
  type GroupResult,
  type GroupTeam,
  partitionByHeadToHead,
  rankGroup,
  type TeamRecord,
} from './groupTable';
import { DIRECT_QUALIFIER_COUNT } from './thirdPlacedTeams';

/** CERTAIN and IMPOSSIBLE hold for every score and every card in the remaining matches. */
export type TopTwoVerdict = 'CERTAIN' | 'DEPENDS' | 'IMPOSSIBLE';

export interface TopTwoScenarios {
  opponentId: string | null;
  verdicts: Record<Outcome, TopTwoVerdict>;
}

interface GroupState {
  teamId: string;
  teams: GroupTeam[];
  finishedResults: GroupResult[];
}

/** Exceeds any difference in goals or conduct score that finished matches can have produced. */
const EXTREME_VALUE = 1000;

const NO_DEDUCTIONS = { home: 0, away: 0 };

/** The lowest score of each outcome, from the home team's side. */
const MINIMAL_SCORES: Record<Outcome, Omit<GroupResult, 'homeTeamId' | 'awayTeamId'>> = {
  WIN: { homeGoals: 1, awayGoals: 0, conductScore: NO_DEDUCTIONS },
  DRAW: { homeGoals: 0, awayGoals: 0, conductScore: NO_DEDUCTIONS },
  LOSS: { homeGoals: 0, awayGoals: 1, conductScore: NO_DEDUCTIONS },
};

function listResults(matches: readonly Match[]): GroupResult[] {
  return matches.map(getGroupResult).filter((result) => result !== null);
}

/** Returns `matches` with minimal scores, once for each combination of their outcomes. */
function listOutcomeCombinations([match, ...otherMatches]: readonly Match[]): Match[][] {
  if (!match) return [[]];
  return listOutcomeCombinations(otherMatches).flatMap((combination) =>
    Object.values(MINIMAL_SCORES).map((score) => [{ ...match, ...score }, ...combination]),
  );
}

/** Returns results with the outcome of `result` and an extreme margin, goal count or conduct. */
function listExtremeResults(result: GroupResult): GroupResult[] {
  const { homeGoals, awayGoals } = result;
  return [
    { ...result, homeGoals: homeGoals * EXTREME_VALUE, awayGoals: awayGoals * EXTREME_VALUE },
    { ...result, homeGoals: homeGoals + EXTREME_VALUE, awayGoals: awayGoals + EXTREME_VALUE },
    { ...result, conductScore: { home: -EXTREME_VALUE, away: 0 } },
    { ...result, conductScore: { home: 0, away: -EXTREME_VALUE } },
  ];
}

/**
 * Returns the teams that equal the team's head-to-head record in a tie of three or more. Which
 * tie-break applies to them next depends on exact scores, so extreme scores prove nothing.
 */
function listUnorderedRecords(
  teamId: string,
  records: readonly TeamRecord[],
  results: readonly GroupResult[],
): TeamRecord[] {
  const isOwnRecord = ({ team }: TeamRecord): boolean => team.id === teamId;
  const points = records.find(isOwnRecord)?.points;
  const tiedRecords = records.filter((record) => record.points === points);
  if (tiedRecords.length <= 2) return [];
  const partitions = partitionByHeadToHead(tiedRecords, results);
  return partitions.find((partition) => partition.some(isOwnRecord)) ?? [];
}

/**
 * Evaluates one combination of outcomes for all of its scores. Fixed outcomes fix the points, and
 * each tie-break is linear in goals and conduct. A rival that is on the same side of the team at
 * the minimal scores and at each extreme is therefore on that side at every score in between.
 */
function evaluateCombination(
  { teamId, teams, finishedResults }: GroupState,
  minimalResults: GroupResult[],
): TopTwoVerdict {
  const extremeSamples = minimalResults.flatMap((result) => {
    const otherResults = minimalResults.filter((other) => other !== result);
    return listExtremeResults(result).map((extremeResult) => [extremeResult, ...otherResults]);
  });

  const possiblyHigherIds = new Set<string>();
  const possiblyLowerIds = new Set<string>();
  for (const sample of [minimalResults, ...extremeSamples]) {
    const results = [...finishedResults, ...sample];
    const records = rankGroup(teams, results);
    const ownIndex = records.findIndex(({ team }) => team.id === teamId);
    const unorderedRecords = listUnorderedRecords(teamId, records, results);
    records.forEach((record, index) => {
      if (index === ownIndex) return;
      const isUnordered = unorderedRecords.includes(record);
      if (isUnordered || index < ownIndex) possiblyHigherIds.add(record.team.id);
      if (isUnordered || index > ownIndex) possiblyLowerIds.add(record.team.id);
    });
  }

  const worstRank = 1 + possiblyHigherIds.size;
  const bestRank = teams.length - possiblyLowerIds.size;
  if (worstRank <= DIRECT_QUALIFIER_COUNT) return 'CERTAIN';
  return bestRank > DIRECT_QUALIFIER_COUNT ? 'IMPOSSIBLE' : 'DEPENDS';
}

function mergeVerdicts(verdicts: readonly TopTwoVerdict[]): TopTwoVerdict {
  if (verdicts.every((verdict) => verdict === 'CERTAIN')) return 'CERTAIN';
  return verdicts.every((verdict) => verdict === 'IMPOSSIBLE') ? 'IMPOSSIBLE' : 'DEPENDS';
}

/**
 * Returns what each outcome of the team's last group match means for a top-two finish, or null
 * unless exactly one of its group matches remains. The score of a match in play is ignored.
 */
export function computeTopTwoScenarios(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
  teamId: string,
): TopTwoScenarios | null {
  const remainingMatches = matches.filter(isRemainingGroupMatch);
  const [lastMatch, ...laterMatches] = remainingMatches.filter((match) => hasTeam(match, teamId));
  if (!lastMatch || laterMatches.length > 0) return null;

  const { group } = lastMatch;
  const opponentId = lastMatch.homeTeamId === teamId ? lastMatch.awayTeamId : lastMatch.homeTeamId;
  const groupState: GroupState = {
    teamId,
    teams: teams.filter((team) => team.group === group),
    finishedResults: listResults(
      matches.filter((match) => match.group === group && match.status === 'FINISHED'),
    ),
  };
  const otherCombinations = listOutcomeCombinations(
    remainingMatches.filter((match) => match.group === group && match !== lastMatch),
  );

  const evaluateOutcome = (outcome: Outcome): TopTwoVerdict => {
    // No tie-break distinguishes home from away, so the team is treated as the home side.
    const sides = { homeTeamId: teamId, awayTeamId: opponentId };
    const ownMatch = { ...lastMatch, ...sides, ...MINIMAL_SCORES[outcome] };
    const verdicts = otherCombinations.map((otherMatches) =>
      evaluateCombination(groupState, listResults([ownMatch, ...otherMatches])),
    );
    return mergeVerdicts(verdicts);
  };

  return {
    opponentId,
    verdicts: {
      WIN: evaluateOutcome('WIN'),
      DRAW: evaluateOutcome('DRAW'),
      LOSS: evaluateOutcome('LOSS'),
    },
  };
}
