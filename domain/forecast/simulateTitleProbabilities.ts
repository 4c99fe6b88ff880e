import { resolveKnockoutTeams } from '../bracket/resolveKnockoutTeams';
import type { GroupTeam } from '../standings/groupTable';
import { isMatchRemaining, type Match, STAGES } from '../tournament/match';
import { createRandomGenerator } from './random';
import { simulateMatch } from './simulateMatch';
import { computeMatchGoalRates, computeRatings } from './tournamentRatings';

/** Keeps the standard error of a probability near one percentage point or below. */
export const DEFAULT_SIMULATION_COUNT = 2000;
const RANDOM_SEED = 90;

const TITLE_STAGES = STAGES.filter((stage) => stage !== 'THIRD');

/** Completes one stage after another with `completeMatch`, and returns the final's winner. */
function findChampionId(
  teams: readonly GroupTeam[],
  matchesByStage: readonly Match[][],
  completeMatch: (match: Match) => Match,
): string | null {
  let previousMatches: Match[] = [];
  for (const stageMatches of matchesByStage) {
    // A stage's slots refer only to the stage before it.
    previousMatches = resolveKnockoutTeams(teams, [...previousMatches, ...stageMatches])
      .slice(previousMatches.length)
      .map(completeMatch);
  }
  return previousMatches[0]?.winnerTeamId ?? null;
}

/**
 * Returns each remaining team's share of the titles in `simulationCount` simulations, by team id.
 * A team that is out has no entry. The seed is fixed, so equal inputs give equal probabilities.
 */
export function simulateTitleProbabilities(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
  simulationCount = DEFAULT_SIMULATION_COUNT,
): Record<string, number> {
  const ratings = computeRatings(matches);
  const matchesByStage = TITLE_STAGES.map((stage) =>
    matches.filter((match) => match.stage === stage),
  );
  const generateRandom = createRandomGenerator(RANDOM_SEED);
  const titleCounts: Record<string, number> = {};

  function completeMatch(match: Match): Match {
    if (!isMatchRemaining(match)) return match;
    const goalRates = computeMatchGoalRates(ratings, match);
    if (!goalRates || !match.homeTeamId || !match.awayTeamId) return match;
    // A team with a match to play is still in the tournament, even if it wins no simulation.
    titleCounts[match.homeTeamId] ??= 0;
    titleCounts[match.awayTeamId] ??= 0;
    return simulateMatch(match, goalRates, generateRandom);
  }

  for (let index = 0; index < simulationCount; index += 1) {
    const championId = findChampionId(teams, matchesByStage, completeMatch);
    if (championId) titleCounts[championId] = (titleCounts[championId] ?? 0) + 1;
  }
  return Object.fromEntries(
    Object.entries(titleCounts).map(([teamId, count]) => [teamId, count / simulationCount]),
  );
}
