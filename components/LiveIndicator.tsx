import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { ACCENT_FILLS, RADIUS } from '../constants/theme';
import { usePulseOpacity } from '../hooks/usePulseOpacity';
import { AppText } from './AppText';

/** A pulsing dot beside a green label. */
export function LiveIndicator({ label }: { label: string }): ReactElement {
  const opacity = usePulseOpacity();
  return (
    <View style={styles.indicator}>
      <Animated.View style={[styles.dot, { opacity }]} />
      <AppText variant="label" color="live">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: ACCENT_FILLS.live },
});
