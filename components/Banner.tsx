import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Accent, ACCENT_FILLS, applyOpacity, RADIUS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface BannerProps {
  icon: IconName;
  message: string;
  accent?: Accent;
  onPress?(): void;
}

export function Banner({ icon, message, accent = 'pools', onPress }: BannerProps): ReactElement {
  const style = [styles.banner, { backgroundColor: applyOpacity(ACCENT_FILLS[accent], 0.15) }];
  const content = (
    <>
      <Icon name={icon} size={18} color={accent} />
      <AppText variant="label" color={accent} style={styles.message}>
        {message}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      aria-label={message}
      hitSlop={SPACING.xxs}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      <Icon name="chevron-forward" size={16} color={accent} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
  },
  message: { flex: 1 },
});
