import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { PITCH_COLORS } from '../../../constants/theme';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';

const STRIPE_COUNT = 5;
const PENALTY_AREA_DEPTH = 76;
const LINE_WIDTH = 2;

/** The grass and lines, filling the parent. */
export function PitchMarkings(): ReactElement {
  const { width, height, onLayout } = useMeasuredSize();
  const stripeHeight = height / (2 * STRIPE_COUNT);
  const penaltyArea = { x: width / 4, width: width / 2, height: PENALTY_AREA_DEPTH };
  return (
    <View aria-hidden onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.grass]}>
      <Svg width={width} height={height}>
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <Rect
            key={index}
            y={(2 * index + 1) * stripeHeight}
            width={width}
            height={stripeHeight}
            fill={PITCH_COLORS.stripe}
          />
        ))}
        <G fill="none" stroke={PITCH_COLORS.line} strokeWidth={LINE_WIDTH}>
          <Line x1={0} y1={height / 2} x2={width} y2={height / 2} />
          <Circle cx={width / 2} cy={height / 2} r={width / 8} />
          <Rect {...penaltyArea} y={-LINE_WIDTH} />
          <Rect {...penaltyArea} y={height - PENALTY_AREA_DEPTH + LINE_WIDTH} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ grass: { backgroundColor: PITCH_COLORS.grass } });
