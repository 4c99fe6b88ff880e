import type { ReactElement } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useAppSelector } from '../hooks/useStore';
import { selectIsMotionReduced } from '../store/device';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: dims and shrinks while pressed. Its default role is button. */
export function SpringPressable({
  pressedScale = 0.97,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const pressProgress = useAnimatedNumber(0);

  function animatePress(toValue: number): void {
    Animated.spring(pressProgress, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  const opacity = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [pressableProps.disabled ? DISABLED_OPACITY : 1, PRESSED_OPACITY],
  });
  const scale = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, isMotionReduced ? 1 : pressedScale],
  });

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, { opacity, transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}
