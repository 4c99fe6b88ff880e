import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { type IllustrationName, ILLUSTRATIONS } from '../constants/illustrations';
import { ACCENT_FILLS, ACCENT_GRADIENTS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 88 }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const gradientUrl = `url(#${gradientId})`;
  const { accent, fillPath, strokePath, detailPath } = ILLUSTRATIONS[name];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-14 -14 92 92"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={16}
          y1={8}
          x2={48}
          y2={56}
        >
          <Stop offset={0} stopColor={ACCENT_GRADIENTS[accent].start} />
          <Stop offset={1} stopColor={ACCENT_GRADIENTS[accent].end} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-14}
        y={-14}
        width={92}
        height={92}
        rx={26}
        fill={ACCENT_FILLS[accent]}
        fillOpacity={0.2}
      />
      <Path d={fillPath} fill={gradientUrl} stroke={gradientUrl} strokeWidth={4} />
      {strokePath && <Path d={strokePath} stroke={gradientUrl} strokeWidth={5} />}
      {detailPath && <Path d={detailPath} stroke={colors.surface} strokeWidth={3.5} />}
    </Svg>
  );
}
