import type { OutcomeProbabilities } from '../../domain/forecast/forecast';
import type { Score } from '../../domain/tournament/match';

/** The RPS over the ordered outcomes home win, draw, away win: 0 is perfect and 1 is the worst. */
export function computeRankedProbabilityScore(
  { homeWinProbability, awayWinProbability }: OutcomeProbabilities,
  result: Score,
): number {
  const homeWinError = homeWinProbability - Number(result.home > result.away);
  const awayWinError = awayWinProbability - Number(result.home < result.away);
  return (homeWinError ** 2 + awayWinError ** 2) / 2;
}
