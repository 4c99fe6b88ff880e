import type { Score, Side } from '../tournament/match';
import { MAX_PREDICTED_GOALS, type Prediction } from './prediction';

/** One user's predicted scores for one match, by pool id. */
export type ScoresByPool = Record<string, Score>;

/** PARTIAL: some pools have no score. CONFLICTING: two pools have different scores. */
export type PredictionCoverage = 'NONE' | 'PARTIAL' | 'CONFLICTING' | 'COMPLETE';

export function indexScoresByPool(predictions: readonly Prediction[]): ScoresByPool {
  return Object.fromEntries(predictions.map(({ poolId, home, away }) => [poolId, { home, away }]));
}

/** The score of the first pool in `poolIds` that has one. */
export function findFirstScore(
  scoresByPool: ScoresByPool,
  poolIds: readonly string[],
): Score | null {
  return poolIds.map((poolId) => scoresByPool[poolId]).find((score) => score !== undefined) ?? null;
}

export function isSameScore(first: Score, second: Score | undefined): boolean {
  return first.home === second?.home && first.away === second.away;
}

export function getPredictionCoverage(
  scoresByPool: ScoresByPool,
  poolIds: readonly string[],
): PredictionCoverage {
  const scores = poolIds.flatMap((poolId) => scoresByPool[poolId] ?? []);
  if (scores.length === 0) return 'NONE';
  if (!scores.every((score) => isSameScore(score, scores[0]))) return 'CONFLICTING';
  return scores.length === poolIds.length ? 'COMPLETE' : 'PARTIAL';
}

/** Applies a stepper press. The first press sets both sides, starting from 0–0. */
export function stepScore(score: Score | null, side: Side, step: 1 | -1): Score {
  const currentScore = score ?? { home: 0, away: 0 };
  const goals = Math.min(MAX_PREDICTED_GOALS, Math.max(0, currentScore[side] + step));
  return { ...currentScore, [side]: goals };
}
