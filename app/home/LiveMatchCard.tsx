import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GoalOverlay } from '../../components/GoalOverlay';
import { LiveIndicator } from '../../components/LiveIndicator';
import { Scoreboard } from '../../components/Scoreboard';
import { SpringPressable } from '../../components/SpringPressable';
import { ACCENT_FILLS, applyOpacity, SPACING } from '../../constants/theme';
import type { Match } from '../../domain/tournament/match';
import { useMatchDescription } from '../../hooks/useMatchDescription';
import { formatLongStatus, formatShortStageLabel } from '../../lib/i18n/matchLabels';
import { LivePredictionStrip } from '../pools/LivePredictionStrip';

export const LiveMatchCard = memo(function LiveMatchCard({
  match,
}: {
  match: Match;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = useMatchDescription(match);
  const liveLabel = t('common.live');
  const status = formatLongStatus(match, t);

  return (
    <Card style={styles.card}>
      <SpringPressable
        aria-label={description}
        hitSlop={SPACING.md}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
        style={styles.summary}
      >
        <View style={styles.statusRow}>
          <LiveIndicator label={status === liveLabel ? liveLabel : `${liveLabel} · ${status}`} />
          <AppText variant="label" color="textMuted">
            {formatShortStageLabel(match, t)}
          </AppText>
        </View>
        <Scoreboard match={match} hasStatus={false} />
      </SpringPressable>
      <LivePredictionStrip match={match} />
      <GoalOverlay match={match} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: applyOpacity(ACCENT_FILLS.live, 0.5),
  },
  summary: { gap: SPACING.sm },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
