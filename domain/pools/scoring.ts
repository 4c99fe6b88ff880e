import { formatScore, type Match, type Score } from '../tournament/match';
import type { Membership } from './membership';
import type { Prediction } from './prediction';

export const EXACT_SCORE_POINTS = 3;
export const CORRECT_OUTCOME_POINTS = 1;

export type MembershipTotals = Pick<Membership, 'points' | 'exactHits' | 'outcomeHits'>;

function getOutcome({ home, away }: Score): number {
  return Math.sign(home - away);
}

export function scorePrediction(prediction: Score, result: Score): number {
  if (prediction.home === result.home && prediction.away === result.away) return EXACT_SCORE_POINTS;
  return getOutcome(prediction) === getOutcome(result) ? CORRECT_OUTCOME_POINTS : 0;
}

/** False for a CANCELLED match, and for a write that a lagging feed let in after `startedAt`. */
export function isPredictionCounted(
  prediction: Pick<Prediction, 'updatedAt'>,
  match: Pick<Match, 'status' | 'startedAt'>,
): boolean {
  if (match.status === 'CANCELLED') return false;
  return match.startedAt === null || prediction.updatedAt <= match.startedAt;
}

/** The value of `Prediction.points`: null until `match` is FINISHED or CANCELLED. */
export function computeFinalPoints(
  prediction: Pick<Prediction, 'home' | 'away' | 'updatedAt'>,
  match: Pick<Match, 'status' | 'startedAt' | 'regulationScore'>,
): number | null {
  if (match.status === 'CANCELLED') return 0;
  if (match.status !== 'FINISHED' || match.regulationScore === null) return null;
  if (!isPredictionCounted(prediction, match)) return 0;
  return scorePrediction(prediction, match.regulationScore);
}

/** The hit counts are disjoint: an exact score is not also an outcome hit. */
export function computeTotals(pointsByMatch: Membership['pointsByMatch']): MembershipTotals {
  const matchPoints = Object.values(pointsByMatch);
  return {
    points: matchPoints.reduce((total, points) => total + points, 0),
    exactHits: matchPoints.filter((points) => points === EXACT_SCORE_POINTS).length,
    outcomeHits: matchPoints.filter((points) => points === CORRECT_OUTCOME_POINTS).length,
  };
}

function getResultKey(match: Match | null): string | null {
  if (match?.status === 'CANCELLED') return match.status;
  if (match?.status !== 'FINISHED' || match.regulationScore === null) return null;
  // The delay of the actual kickoff decides which predictions count.
  const startDelayMs = (match.startedAt ?? match.kickoffUtc) - match.kickoffUtc;
  return `${formatScore(match.regulationScore)} ${startDelayMs}`;
}

/** Whether a write to a match calls for scoring. Null stands for a document that does not exist. */
export function hasResultChanged(before: Match | null, after: Match | null): boolean {
  return after !== null && getResultKey(before) !== getResultKey(after);
}
