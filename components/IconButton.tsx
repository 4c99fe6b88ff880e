import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';
import { useControlColor } from '../hooks/useControlColor';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const DIAMETER = 40;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  color?: ColorName;
  backgroundColor?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  isDisabled,
}: IconButtonProps): ReactElement {
  const controlColor = useControlColor();
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_SIZE - DIAMETER) / 2}
      pressedScale={0.9}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: backgroundColor ?? controlColor }]}
    >
      <Icon name={icon} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
