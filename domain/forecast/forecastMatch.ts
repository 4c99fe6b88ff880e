import type { Match } from '../tournament/match';
import type { Forecast } from './forecast';
import {
  computeOutcomeProbabilities,
  computeScoreDistribution,
  findBestPrediction,
} from './scoreDistribution';
import { computeMatchGoalRates, computeRatings } from './tournamentRatings';

/**
 * Forecasts a match from the results before its kickoff, also when it has since been played.
 * Returns null when `matchId` is unknown or a team is undecided.
 */
export function forecastMatch(matches: readonly Match[], matchId: string): Forecast | null {
  const match = matches.find(({ id }) => id === matchId);
  if (!match) return null;

  // A postponed match that awaits a new kickoff will be played after every current result.
  const cutoff = match.isKickoffConfirmed ? match.kickoffUtc : Infinity;
  const ratings = computeRatings(matches.filter(({ kickoffUtc }) => kickoffUtc < cutoff));
  const goalRates = computeMatchGoalRates(ratings, match);
  if (!goalRates) return null;

  const distribution = computeScoreDistribution(goalRates);
  return {
    ...computeOutcomeProbabilities(distribution),
    suggestedScore: findBestPrediction(distribution),
  };
}
