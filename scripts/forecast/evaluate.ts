import { meanBy, sumBy } from 'es-toolkit';

import finalSnapshot from '../../data/snapshots/final.json';
import { forecastMatch } from '../../domain/forecast/forecastMatch';
import { scorePrediction } from '../../domain/pools/scoring';
import { tournamentSnapshotSchema } from '../../domain/tournament/snapshot';
import { computeRankedProbabilityScore } from './rankedProbabilityScore';

const UNIFORM_PROBABILITIES = {
  homeWinProbability: 1 / 3,
  drawProbability: 1 / 3,
  awayWinProbability: 1 / 3,
};

const { matches } = tournamentSnapshotSchema.parse(finalSnapshot);
const rows = matches.map(({ id, regulationScore }) => {
  const forecast = forecastMatch(matches, id);
  if (!forecast || !regulationScore) throw new Error(`${id} lacks a forecast or regulationScore`);
  return {
    rps: computeRankedProbabilityScore(forecast, regulationScore),
    uniformRps: computeRankedProbabilityScore(UNIFORM_PROBABILITIES, regulationScore),
    points: scorePrediction(forecast.suggestedScore, regulationScore),
  };
});

const meanRps = meanBy(rows, ({ rps }) => rps);
const rpsVariance = sumBy(rows, ({ rps }) => (rps - meanRps) ** 2) / (rows.length - 1);
const standardError = Math.sqrt(rpsVariance / rows.length);

console.log(`RPS: ${meanRps.toFixed(4)} (${rows.length} 90-minute results; lower is better)`);
console.log(`Standard error: ${standardError.toFixed(4)}`);
console.log(
  `RPS of a uniform forecast: ${meanBy(rows, ({ uniformRps }) => uniformRps).toFixed(4)}`,
);
console.log(`Pool points of the suggested scores: ${sumBy(rows, ({ points }) => points)}`);
