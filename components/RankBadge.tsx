import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, MEDAL_COLORS, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

export function RankBadge({ rank }: { rank: number }): ReactElement {
  const { colors } = useTheme();
  const medalColor = MEDAL_COLORS[rank - 1];
  const backgroundColor = medalColor ?? applyOpacity(colors.outline, 0.4);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="label" color={medalColor ? 'onAccent' : 'textSecondary'}>
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
