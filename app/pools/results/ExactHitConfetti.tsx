import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ACCENT_FILLS } from '../../../constants/theme';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useAppSelector } from '../../../hooks/useStore';
import { playSuccessHaptic } from '../../../lib/device/haptics';
import { selectIsMotionReduced } from '../../../store/device';

const ANIMATION_DURATION_MS = 2200;
const PARTICLE_COUNT = 40;
const PARTICLE_COLORS = Object.values(ACCENT_FILLS);

function Particle({ index, progress }: { index: number; progress: Animated.Value }): ReactElement {
  const { height } = useWindowDimensions();
  const [{ startY, endX, rotationDegrees }] = useState(() => ({
    startY: -20 - Math.random() * 300,
    endX: (Math.random() - 0.5) * 120,
    rotationDegrees: (Math.random() - 0.5) * 1440,
  }));
  const inputRange = [0, 1];
  const rotationRange = ['0deg', `${rotationDegrees}deg`];
  return (
    <Animated.View
      style={[
        styles.particle,
        {
          left: `${(index / PARTICLE_COUNT) * 100}%`,
          backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
          opacity: progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] }),
          transform: [
            { translateX: progress.interpolate({ inputRange, outputRange: [0, endX] }) },
            {
              translateY: progress.interpolate({
                inputRange,
                outputRange: [startY, startY + height],
              }),
            },
            { rotate: progress.interpolate({ inputRange, outputRange: rotationRange }) },
          ],
        },
      ]}
    />
  );
}

function ConfettiAnimation(): ReactElement {
  const progress = useAnimatedNumber(0);

  useEffect(() => {
    playSuccessHaptic();
    Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

/** Plays over its parent when `exactHits` rises above its first value, once the screen is focused. */
export function ExactHitConfetti({ exactHits }: { exactHits: number }): ReactElement | null {
  const isFocused = useIsFocused();
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const [initialExactHits] = useState(exactHits);
  const [displayedExactHits, setDisplayedExactHits] = useState(exactHits);
  if (isFocused && exactHits > displayedExactHits) setDisplayedExactHits(exactHits);

  if (isMotionReduced || displayedExactHits === initialExactHits) return null;
  return <ConfettiAnimation key={displayedExactHits} />;
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: 0, width: 8, height: 14, borderRadius: 2 },
});
