import { scorePrediction } from '../pools/scoring';
import type { Score } from '../tournament/match';
import type { OutcomeProbabilities } from './forecast';
import type { GoalRates } from './goalsModel';

const MAX_GOAL_COUNT = 12;

/** Every score up to `MAX_GOAL_COUNT` a side. The probabilities sum to 1. */
type ScoreDistribution = (Score & { probability: number })[];

/** Poisson probabilities by goal count. The last entry also holds every greater count. */
function computeGoalProbabilities(goalRate: number): number[] {
  const probabilities: number[] = [];
  let probability = Math.exp(-goalRate);
  let tailProbability = 1;
  for (let goalCount = 0; goalCount < MAX_GOAL_COUNT; goalCount += 1) {
    probabilities.push(probability);
    tailProbability -= probability;
    probability *= goalRate / (goalCount + 1);
  }
  return [...probabilities, Math.max(tailProbability, 0)];
}

export function computeScoreDistribution(goalRates: GoalRates): ScoreDistribution {
  const awayProbabilities = computeGoalProbabilities(goalRates.away);
  const distribution: ScoreDistribution = [];
  computeGoalProbabilities(goalRates.home).forEach((homeProbability, home) => {
    awayProbabilities.forEach((awayProbability, away) => {
      distribution.push({ home, away, probability: homeProbability * awayProbability });
    });
  });
  return distribution;
}

export function computeOutcomeProbabilities(distribution: ScoreDistribution): OutcomeProbabilities {
  const totals = { homeWinProbability: 0, drawProbability: 0, awayWinProbability: 0 };
  for (const { home, away, probability } of distribution) {
    if (home > away) totals.homeWinProbability += probability;
    else if (home === away) totals.drawProbability += probability;
    else totals.awayWinProbability += probability;
  }
  return totals;
}

function computeExpectedPoints(prediction: Score, distribution: ScoreDistribution): number {
  return distribution.reduce(
    (total, result) => total + result.probability * scorePrediction(prediction, result),
    0,
  );
}

/** Returns the prediction with the highest expected points under the pools' scoring rule. */
export function findBestPrediction(distribution: ScoreDistribution): Score {
  let bestPrediction = { home: 0, away: 0 };
  let maxExpectedPoints = 0;
  for (const { home, away } of distribution) {
    const expectedPoints = computeExpectedPoints({ home, away }, distribution);
    if (expectedPoints > maxExpectedPoints) {
      bestPrediction = { home, away };
      maxExpectedPoints = expectedPoints;
    }
  }
  return bestPrediction;
}
