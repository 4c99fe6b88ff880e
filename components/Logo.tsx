import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_GEOMETRY } from '../constants/logo';
import { ACCENT_FILLS, type TextVariant } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const { trackPath, arcPath, digitsPath, ringWidth, digitWidth } = LOGO_GEOMETRY;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      strokeLinecap="round"
    >
      <Path d={trackPath} stroke={colors.textPrimary} strokeOpacity={0.2} strokeWidth={ringWidth} />
      <Path d={arcPath} stroke={ACCENT_FILLS.primary} strokeWidth={ringWidth} />
      <Path d={digitsPath} stroke={colors.textPrimary} strokeWidth={digitWidth} />
    </Svg>
  );
}

export function Wordmark({ variant }: { variant: TextVariant }): ReactElement {
  return (
    <AppText role="heading" variant={variant} numberOfLines={1} allowFontScaling={false}>
      Noven
      <AppText variant={variant} color="primary">
        ta
      </AppText>
    </AppText>
  );
}
