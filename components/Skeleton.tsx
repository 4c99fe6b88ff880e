import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';

import { applyOpacity, RADIUS, SPACING } from '../constants/theme';
import { usePulseOpacity } from '../hooks/usePulseOpacity';
import { useTheme } from '../hooks/useTheme';
import { ListCard } from './ListCard';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = RADIUS.pill,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = usePulseOpacity();
  const backgroundColor = applyOpacity(colors.outline, 0.6);
  return <Animated.View style={{ width, height, borderRadius, opacity, backgroundColor }} />;
}

/** The loading state of a `ListCard`. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={28} height={28} />
            <View style={styles.title}>
              <Skeleton width={index % 2 === 0 ? '70%' : '50%'} />
            </View>
            <Skeleton width={32} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
