import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SpringPressable } from '../../../components/SpringPressable';
import { type ColorName, SPACING } from '../../../constants/theme';
import { isMatchInPlay, type Match } from '../../../domain/tournament/match';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMatchDescription } from '../../../hooks/useMatchDescription';
import { formatStageLabel } from '../../../lib/i18n/matchLabels';
import { MatchScoreline } from './MatchScoreline';
import { PointsBadge } from './PointsBadge';

interface MatchPointsRowProps {
  match: Match;
  points: number | null;
  /** Replaces the stage under the scoreline. */
  label?: string;
  labelColor?: ColorName;
  /** Replaces the date or status after the label. */
  note?: string;
}

/** A match and the points that it earned. Opens the match's Pools tab. */
export function MatchPointsRow({
  match,
  points,
  label,
  labelColor = 'textMuted',
  note,
}: MatchPointsRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const description = useMatchDescription(match);

  function formatStatus(): string | undefined {
    if (match.status === 'CANCELLED') return t('common.status.cancelled');
    if (match.hasExtraTime) return t('predictions.afterRegulationTime');
    return isMatchInPlay(match) ? t('pools.leaderboard.provisional') : undefined;
  }

  const statusText = note ?? formatStatus();
  const pointsLabel = points === null ? undefined : t('pools.points', { count: points });
  return (
    <SpringPressable
      aria-label={[description, label, statusText, pointsLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id, tab: 'pools' })}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <MatchScoreline match={match} />
          <AppText variant="caption" color={isMatchInPlay(match) ? 'live' : 'textMuted'}>
            <AppText variant="label" color={labelColor}>
              {label ?? formatStageLabel(match, t)}
            </AppText>
            {` · ${statusText ?? formatShortDate(match.kickoffUtc)}`}
          </AppText>
        </View>
        {points !== null && <PointsBadge points={points} />}
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
