import { useState } from 'react';
import { Animated } from 'react-native';

/** An `Animated.Value` with a stable identity. react-native-web lacks `useAnimatedValue`. */
export function useAnimatedNumber(initialValue: number): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  return animatedValue;
}
