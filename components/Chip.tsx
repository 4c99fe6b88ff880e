import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Accent, ACCENT_FILLS, type ColorName, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../hooks/useControlColor';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The fill while selected. */
  accent?: Accent;
  /** The label colour while not selected. */
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isDisabled,
  accent = 'primary',
  color = 'textSecondary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const controlColor = useControlColor();
  const labelColor = isSelected ? 'onAccent' : color;
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? ACCENT_FILLS[accent] : controlColor }]}
    >
      {icon && <Icon name={icon} size={14} color={labelColor} />}
      <AppText variant="label" color={labelColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={labelColor} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 36,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
