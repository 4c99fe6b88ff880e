import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { RADIUS, SPACING } from '../../constants/theme';
import { GLOBAL_POOL_ID } from '../../domain/pools/pool';
import type { Prediction } from '../../domain/pools/prediction';
import { formatScore, type Match } from '../../domain/tournament/match';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectUserId } from '../../store/session';
import { useGlobalRank } from './hooks/useGlobalRank';
import { usePoolLeaderboard } from './hooks/usePoolLeaderboard';
import { RankChangeBadge } from './leaderboard/RankChangeBadge';
import { formatPredictionResult } from './results/formatPredictionResult';
import { useFeaturedPrediction } from './results/useFeaturedPrediction';

interface PredictionProps {
  match: Match;
  prediction: Prediction;
}

interface StripProps extends PredictionProps {
  /** The user's rank in the prediction's pool, once it has loaded. */
  poolRank?: { poolName: string; rank: number; rankChange: number } | null;
  onPress(): void;
}

function Strip({ match, prediction, poolRank, onPress }: StripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatOrdinal } = useFormatters();
  const scoreText = t('predictions.ownScore', { score: formatScore(prediction) });
  const resultText = formatPredictionResult(prediction, match, t);
  const rankLabels = poolRank ? [poolRank.poolName, formatOrdinal(poolRank.rank)] : [];

  return (
    <SpringPressable
      aria-label={[scoreText, resultText, ...rankLabels].join(', ')}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.strip, { backgroundColor: colors.surfaceVariant }]}
    >
      <AppText variant="label" color="textSecondary" style={styles.text}>
        <AppText variant="label" color="predictions">
          {scoreText}
        </AppText>
        {` · ${resultText}`}
      </AppText>
      {poolRank && <RankChangeBadge rankChange={poolRank.rankChange} />}
      {poolRank && <AppText variant="label">{formatOrdinal(poolRank.rank)}</AppText>}
    </SpringPressable>
  );
}

function PrivatePoolStrip({ match, prediction }: PredictionProps): ReactElement {
  const navigation = useNavigation();
  const { poolId } = prediction;
  const { data: leaderboard } = usePoolLeaderboard(poolId);
  return (
    <Strip
      match={match}
      prediction={prediction}
      poolRank={leaderboard && { ...leaderboard.ownEntry, poolName: leaderboard.pool.name }}
      onPress={() => navigation.navigate('PoolDetail', { poolId })}
    />
  );
}

function GlobalPoolStrip({ match, prediction }: PredictionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const globalRank = useGlobalRank(prediction.userId);
  const poolName = t('pools.global.poolName');
  return (
    <Strip
      match={match}
      prediction={prediction}
      poolRank={globalRank && { poolName, rank: globalRank.rank, rankChange: 0 }}
      onPress={() => navigation.navigate('GlobalLeaderboard')}
    />
  );
}

function SignedInStrip({ match, userId }: { match: Match; userId: string }): ReactElement | null {
  const { data: prediction } = useFeaturedPrediction(match, userId);
  if (!prediction) return null;
  if (prediction.poolId === GLOBAL_POOL_ID) {
    return <GlobalPoolStrip match={match} prediction={prediction} />;
  }
  return <PrivatePoolStrip key={prediction.poolId} match={match} prediction={prediction} />;
}

/** The strip at the bottom of Home's live card, itself pressable. Null without a prediction. */
export function LivePredictionStrip({ match }: { match: Match }): ReactElement | null {
  const userId = useAppSelector(selectUserId);
  return userId === null ? null : <SignedInStrip match={match} userId={userId} />;
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  text: { flex: 1 },
});
