import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type ColorName, RADIUS, SPACING } from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTheme } from '../../hooks/useTheme';

interface Statistic {
  label: string;
  value: string | number;
  color?: ColorName;
  /** Drawn instead of `value`, which screen readers still read. */
  graphic?: ReactElement;
}

/** Headline figures in one row, or two per row in a narrow layout. */
export function StatisticTiles({ statistics }: { statistics: Statistic[] }): ReactElement {
  const { colors } = useTheme();
  const flexBasis = useIsNarrowLayout() ? '40%' : 0;
  return (
    <View style={styles.tiles}>
      {statistics.map(({ label, value, color, graphic }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis, backgroundColor: colors.surfaceVariant }]}
        >
          {graphic ?? (
            <AppText variant="cardTitle" color={color}>
              {value}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
  },
});
