import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { Animated } from 'react-native';

import { DURATION_MS } from '../../../constants/theme';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsMotionReduced } from '../../../store/device';

interface SlidingRowProps {
  index: number;
  children: ReactNode;
}

/** Slides from its previous position when `index` changes. The list's rows have equal heights. */
export function SlidingRow({ index, children }: SlidingRowProps): ReactElement {
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const translateY = useAnimatedNumber(0);
  const previousIndexRef = useRef(index);
  const heightRef = useRef(0);

  useLayoutEffect(() => {
    const offset = (previousIndexRef.current - index) * heightRef.current;
    previousIndexRef.current = index;
    if (offset === 0 || isMotionReduced) return;
    translateY.setValue(offset);
    Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS.reorder,
      useNativeDriver: true,
    }).start();
  }, [index, isMotionReduced, translateY]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => {
        heightRef.current = nativeEvent.layout.height;
      }}
      style={{ transform: [{ translateY }] }}
    >
      {children}
    </Animated.View>
  );
}
