import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RankBadge } from '../../../components/RankBadge';
import { SpringPressable } from '../../../components/SpringPressable';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { LeaderboardEntry, ScoredPrediction } from '../../../domain/pools/provisionalRanking';
import { formatScore } from '../../../domain/tournament/match';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useTheme } from '../../../hooks/useTheme';
import { LeaderboardTotals } from './LeaderboardColumns';
import { RankChangeBadge } from './RankChangeBadge';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isOwn: boolean;
}

function formatLivePrediction({ score, points }: ScoredPrediction): string {
  if (score === null) return '–';
  return points > 0 ? `${formatScore(score)} +${points}` : formatScore(score);
}

function formatRankChange(rankChange: number, t: TFunction): string | null {
  if (rankChange === 0) return null;
  const positions = Math.abs(rankChange);
  return t(`pools.leaderboard.${rankChange > 0 ? 'rankUp' : 'rankDown'}`, { positions });
}

function LivePredictionsLine({ predictions }: { predictions: ScoredPrediction[] }): ReactElement {
  const { t } = useTranslation();
  const hasPrediction = predictions.some(({ score }) => score !== null);
  // The spans repeat adjustsFontSizeToFit, so that AppText gives them no fixed line height on iOS.
  return (
    <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
      {!hasPrediction && t('predictions.noPrediction')}
      {hasPrediction &&
        predictions.map((prediction, index) => (
          <AppText
            key={prediction.matchId}
            variant="caption"
            color={prediction.points > 0 ? 'live' : 'textMuted'}
            adjustsFontSizeToFit
          >
            {index > 0 && ' · '}
            {formatLivePrediction(prediction)}
          </AppText>
        ))}
    </AppText>
  );
}

export function LeaderboardRowContent({ entry, isOwn }: LeaderboardRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const name = entry.displayName;
  return (
    <View style={[styles.row, isOwn && { backgroundColor: colors.surfaceVariant }]}>
      <RankBadge rank={entry.rank} />
      <View style={styles.member}>
        <View style={styles.nameLine}>
          <AppText
            variant="rowTitle"
            color={isOwn ? 'pools' : 'textPrimary'}
            numberOfLines={1}
            style={styles.name}
          >
            {isOwn && !isNarrow ? t('pools.ownName', { name }) : name}
          </AppText>
          <RankChangeBadge rankChange={entry.rankChange} />
        </View>
        {entry.livePredictions.length > 0 && (
          <LivePredictionsLine predictions={entry.livePredictions} />
        )}
      </View>
      <LeaderboardTotals totals={entry} />
    </View>
  );
}

/** Reads as one sentence, and opens the member's points match by match. */
export function LeaderboardRow({ entry, isOwn }: LeaderboardRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrdinal } = useFormatters();
  const { poolId, userId, displayName: name, exactHits, outcomeHits } = entry;
  const labelParts = [
    t('pools.leaderboard.row', {
      rank: formatOrdinal(entry.rank),
      name: isOwn ? t('pools.ownName', { name }) : name,
      points: t('pools.points', { count: entry.points }),
      exactHits,
      outcomeHits,
    }),
    formatRankChange(entry.rankChange, t),
    ...entry.livePredictions.map(({ score }) =>
      score
        ? t('predictions.memberScore', { score: formatScore(score) })
        : t('predictions.noPrediction'),
    ),
  ];

  return (
    <SpringPressable
      aria-label={labelParts.filter((part) => part !== null).join(', ')}
      onPress={() => navigation.navigate('PoolMember', { poolId, userId })}
    >
      <LeaderboardRowContent entry={entry} isOwn={isOwn} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.row,
  },
  member: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.xxs },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
