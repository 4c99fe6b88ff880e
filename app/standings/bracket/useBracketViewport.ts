import { useCallback, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import {
  clampTransform,
  computeFocusTransform,
  getOffsetRange,
  type Rectangle,
  type ViewportBounds,
  type ViewportTransform,
  zoomTransform,
} from '../../../domain/bracket/viewport';

interface BracketViewport {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  zoomByFactor(factor: number): void;
  showWholeContent(): void;
}

/**
 * Pinch and pan on the UI thread. The viewport returns to `focusArea` when that area moves and
 * when `focusRequestCount` changes.
 */
export function useBracketViewport(
  bounds: ViewportBounds,
  focusArea: Rectangle,
  focusRequestCount: number,
): BracketViewport {
  const { content, viewport } = bounds;
  const focus = computeFocusTransform(focusArea, bounds);
  const x = useSharedValue(focus.x);
  const y = useSharedValue(focus.y);
  const scale = useSharedValue(focus.scale);

  const getTransform = (): ViewportTransform => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const setTransform = (transform: ViewportTransform): void => {
    'worklet';
    x.set(transform.x);
    y.set(transform.y);
    scale.set(transform.scale);
  };

  // withTiming and withDecay follow the system's reduced-motion setting.
  const animateTransform = useCallback(
    (transform: ViewportTransform) => {
      x.set(withTiming(transform.x));
      y.set(withTiming(transform.y));
      scale.set(withTiming(transform.scale));
    },
    [x, y, scale],
  );

  useEffect(() => {
    animateTransform({ x: focus.x, y: focus.y, scale: focus.scale });
  }, [animateTransform, focus.x, focus.y, focus.scale, focusRequestCount]);

  const pan = Gesture.Pan()
    .withTestId('bracketPan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const moved = { x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() };
      setTransform(clampTransform(moved, bounds));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const rangeX = getOffsetRange(content.width * scale.get(), viewport.width);
      const rangeY = getOffsetRange(content.height * scale.get(), viewport.height);
      x.set(withDecay({ velocity: velocityX, clamp: rangeX }));
      y.set(withDecay({ velocity: velocityY, clamp: rangeY }));
    });

  const pinch = Gesture.Pinch()
    .withTestId('bracketPinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = { factor: scaleChange, focalPoint: { x: focalX, y: focalY } };
      setTransform(zoomTransform(getTransform(), zoom, bounds));
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle,
    zoomByFactor(factor) {
      const focalPoint = { x: viewport.width / 2, y: viewport.height / 2 };
      animateTransform(zoomTransform(getTransform(), { factor, focalPoint }, bounds));
    },
    showWholeContent: () => animateTransform(clampTransform({ x: 0, y: 0, scale: 0 }, bounds)),
  };
}
