import { type ReactElement, useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { ACCENT_FILLS, DURATION_MS, RADIUS, SPACING } from '../constants/theme';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectIsMotionReduced } from '../store/device';
import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const duration = useAppSelector(selectIsMotionReduced) ? 0 : DURATION_MS.fade;
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const translateX = useAnimatedNumber(thumbOffset);

  useEffect(() => {
    Animated.timing(translateX, { toValue: thumbOffset, duration, useNativeDriver: true }).start();
  }, [translateX, thumbOffset, duration]);

  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hitSlop={SPACING.sm}
      onPress={() => onChange(!isOn)}
      style={[styles.track, { backgroundColor: isOn ? ACCENT_FILLS.primary : colors.outline }]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onDark, transform: [{ translateX }] }]}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
