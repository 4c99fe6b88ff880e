import { useEffect } from 'react';
import { Animated } from 'react-native';

import { DURATION_MS } from '../constants/theme';
import { selectIsForeground, selectIsMotionReduced } from '../store/device';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useAppSelector } from './useStore';

const MIN_OPACITY = 0.4;

export function usePulseOpacity(): Animated.Value {
  const opacity = useAnimatedNumber(1);
  const isForeground = useAppSelector(selectIsForeground);
  const isMotionReduced = useAppSelector(selectIsMotionReduced);

  useEffect(() => {
    if (!isForeground || isMotionReduced) {
      opacity.setValue(1);
      return undefined;
    }
    const createFade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: DURATION_MS.pulse, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([createFade(MIN_OPACITY), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isForeground, isMotionReduced]);

  return opacity;
}
