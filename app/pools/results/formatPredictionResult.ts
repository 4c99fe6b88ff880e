import type { TFunction } from 'i18next';

import type { Prediction } from '../../../domain/pools/prediction';
import { computeCurrentPoints } from '../../../domain/pools/provisionalRanking';
import { EXACT_SCORE_POINTS, isPredictionCounted } from '../../../domain/pools/scoring';
import { isMatchInPlay, type Match } from '../../../domain/tournament/match';

/** What a locked prediction is worth: `3 pts if it ends now`, `Exact score!` or why it is void. */
export function formatPredictionResult(prediction: Prediction, match: Match, t: TFunction): string {
  if (match.status === 'CANCELLED') return t('predictions.result.cancelled');
  if (!isPredictionCounted(prediction, match)) return t('predictions.result.late');

  const points = computeCurrentPoints(prediction, match);
  if (points === null) return t('predictions.status.LOCKED');
  if (isMatchInPlay(match)) {
    const key = match.hasExtraTime ? 'afterRegulationTime' : 'provisional';
    return t(`predictions.result.${key}`, { points: t('pools.points', { count: points }) });
  }
  if (points === EXACT_SCORE_POINTS) return t('predictions.result.exact');
  return t(points > 0 ? 'predictions.result.outcome' : 'predictions.result.miss');
}
