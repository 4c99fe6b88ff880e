import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { type ColorName, SPACING } from '../../../constants/theme';
import { isMatchOpen } from '../../../domain/pools/prediction';
import type { Match } from '../../../domain/tournament/match';
import { useClockValue } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { formatShortStageLabel } from '../../../lib/i18n/matchLabels';
import type { PredictionStatus } from './usePredictionEditor';

const STATUS_APPEARANCES: Record<PredictionStatus, { color: ColorName; icon?: IconName }> = {
  LOADING: { color: 'textMuted' },
  UNAVAILABLE: { color: 'textMuted', icon: 'cloud-offline-outline' },
  NONE: { color: 'pools' },
  SAVING: { color: 'textMuted' },
  QUEUED: { color: 'pools', icon: 'cloud-offline-outline' },
  COMPLETE: { color: 'predictions', icon: 'checkmark-circle' },
  PARTIAL: { color: 'pools' },
  CONFLICTING: { color: 'pools' },
  FAILED: { color: 'error', icon: 'alert-circle' },
  LOCKED: { color: 'textMuted', icon: 'lock-closed' },
};

interface PredictionCardHeaderProps {
  match: Match;
  status: PredictionStatus;
}

/** The time to the lock, and whether the prediction is saved. */
export function PredictionCardHeader({ match, status }: PredictionCardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { color, icon } = STATUS_APPEARANCES[status];
  const variant = isNarrow ? 'caption' : 'label';

  const scheduleText = useClockValue((now) => {
    if (!match.isKickoffConfirmed) return t('common.status.postponed');
    const kickoffTime = formatTime(match.kickoffUtc);
    if (!isMatchOpen(match, now)) return `${kickoffTime} · ${formatShortStageLabel(match, t)}`;
    const lockText = t('predictions.locksIn', { duration: formatDuration(match.kickoffUtc - now) });
    return isNarrow ? lockText : `${kickoffTime} · ${lockText}`;
  });

  // One line, so that a change of status never moves the steppers under the user's finger.
  return (
    <View style={styles.header}>
      <AppText
        variant={variant}
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.schedule}
      >
        {scheduleText}
      </AppText>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant={variant} color={color}>
        {t(`predictions.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  schedule: { flex: 1 },
});
