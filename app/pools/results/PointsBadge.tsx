import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ACCENT_FILLS, applyOpacity, type ColorName, RADIUS } from '../../../constants/theme';
import { CORRECT_OUTCOME_POINTS, EXACT_SCORE_POINTS } from '../../../domain/pools/scoring';
import { useTheme } from '../../../hooks/useTheme';

const APPEARANCES_BY_POINTS: Record<number, { backgroundColor: string; color: ColorName }> = {
  [EXACT_SCORE_POINTS]: { backgroundColor: ACCENT_FILLS.live, color: 'onAccent' },
  [CORRECT_OUTCOME_POINTS]: {
    backgroundColor: applyOpacity(ACCENT_FILLS.live, 0.2),
    color: 'live',
  },
};

export function PointsBadge({ points }: { points: number }): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, color } = APPEARANCES_BY_POINTS[points] ?? {
    backgroundColor: colors.surfaceVariant,
    color: 'textMuted',
  };
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="button" color={color}>
        {points > 0 ? `+${points}` : points}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
