import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Accent, ACCENT_FILLS, type ColorName, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../hooks/useControlColor';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type ButtonVariant = 'filled' | 'secondary' | 'link';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** The fill of a filled button, and the label colour of a link. */
  accent?: Accent;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  accent = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const appearances: Record<ButtonVariant, { backgroundColor: string; labelColor: ColorName }> = {
    filled: { backgroundColor: ACCENT_FILLS[accent], labelColor: 'onAccent' },
    secondary: { backgroundColor: controlColor, labelColor: 'textPrimary' },
    link: { backgroundColor: 'transparent', labelColor: accent },
  };
  const { backgroundColor, labelColor } = appearances[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="button" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
