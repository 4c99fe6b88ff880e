import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeCurrentPoints } from '../../../domain/pools/provisionalRanking';
import { isPredictionCounted } from '../../../domain/pools/scoring';
import { formatScore, type Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectUserId } from '../../../store/session';
import { usePredictions } from '../hooks/usePredictions';
import { formatPredictionResult } from './formatPredictionResult';
import { MatchPointsRow } from './MatchPointsRow';

interface PredictionResultRowProps {
  match: Match;
  poolId: string;
  userId: string;
  /** Shown until the prediction has loaded. */
  storedPoints: number | null;
}

/** A `MatchPointsRow` that loads the member's prediction, so only rendered rows cost a read. */
export const PredictionResultRow = memo(function PredictionResultRow({
  match,
  poolId,
  userId,
  storedPoints,
}: PredictionResultRowProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectUserId) === userId;
  const { data: predictions } = usePredictions([match], { poolId, userId });
  if (!predictions) return <MatchPointsRow match={match} points={storedPoints} />;

  const [prediction] = predictions;
  if (!prediction) {
    return <MatchPointsRow match={match} points={null} label={t('predictions.noPrediction')} />;
  }
  const score = formatScore(prediction);
  const isCounted = isPredictionCounted(prediction, match);
  return (
    <MatchPointsRow
      match={match}
      points={computeCurrentPoints(prediction, match)}
      label={t(isOwn ? 'predictions.ownScore' : 'predictions.memberScore', { score })}
      labelColor="predictions"
      note={isCounted ? undefined : formatPredictionResult(prediction, match, t)}
    />
  );
});
