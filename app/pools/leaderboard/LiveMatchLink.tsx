import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { LiveIndicator } from '../../../components/LiveIndicator';
import { SpringPressable } from '../../../components/SpringPressable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import type { Match } from '../../../domain/tournament/match';
import { useMatchDescription } from '../../../hooks/useMatchDescription';
import { formatShortStatus } from '../../../lib/i18n/matchLabels';
import { MatchScoreline } from '../results/MatchScoreline';

/** A match that the provisional ranking counts. Opens everyone's predictions for it. */
export function LiveMatchLink({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = useMatchDescription(match);
  const status = match.hasExtraTime ? t('predictions.regulationTime') : formatShortStatus(match, t);
  return (
    <SpringPressable
      aria-label={description}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id, tab: 'pools' })}
      style={styles.row}
    >
      <View style={styles.status}>
        <LiveIndicator label={status ?? t('common.live')} />
      </View>
      <MatchScoreline match={match} />
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  status: { minWidth: 56 },
  chevron: { width: 56, flexShrink: 1, alignItems: 'flex-end' },
});
