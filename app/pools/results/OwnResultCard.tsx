import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { LinkCard } from '../../../components/LinkCard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Prediction } from '../../../domain/pools/prediction';
import { computeCurrentPoints } from '../../../domain/pools/provisionalRanking';
import { computeFinalPoints, EXACT_SCORE_POINTS } from '../../../domain/pools/scoring';
import { formatScore, type Match } from '../../../domain/tournament/match';
import { ExactHitConfetti } from './ExactHitConfetti';
import { formatPredictionResult } from './formatPredictionResult';
import { PointsBadge } from './PointsBadge';

interface OwnResultCardProps {
  match: Match;
  prediction: Prediction | null;
}

/** The user's prediction for a match that has started, and what it is worth. */
export function OwnResultCard({ match, prediction }: OwnResultCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!prediction) {
    return (
      <LinkCard
        icon="create"
        accent="predictions"
        title={t('predictions.noPrediction')}
        subtitle={t('predictions.match.otherMatches')}
        onPress={() => navigation.navigate('Predict')}
      />
    );
  }

  const points = computeCurrentPoints(prediction, match);
  const isExactHit = computeFinalPoints(prediction, match) === EXACT_SCORE_POINTS;
  return (
    <View accessible>
      <ListCard>
        <ListRow
          leading={<IconTile icon="create" accent="predictions" />}
          title={t('predictions.ownScore', { score: formatScore(prediction) })}
          subtitle={formatPredictionResult(prediction, match, t)}
          trailing={points !== null && <PointsBadge points={points} />}
        />
      </ListCard>
      <ExactHitConfetti key={prediction.id} exactHits={isExactHit ? 1 : 0} />
    </View>
  );
}
