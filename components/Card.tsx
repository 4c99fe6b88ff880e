import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { IsOnSurfaceContext } from '../hooks/useControlColor';
import { useTheme } from '../hooks/useTheme';

export function Card({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps}>
      <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
