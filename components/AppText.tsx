import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Given a spare line, both platforms break a long word instead of shrinking it to fit. */
function getLineLimit({
  adjustsFontSizeToFit,
  numberOfLines,
  children,
}: TextProps): number | undefined {
  const isSingleWord = typeof children === 'string' && !/[\s-]/.test(children);
  return adjustsFontSizeToFit && isSingleWord ? 1 : numberOfLines;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  // iOS does not shrink a fixed line height. When pixel rounding makes the frame slightly shorter
  // than the line, no font size fits and the text is drawn at 4 points.
  const isFittedOnIos = Platform.OS === 'ios' && textProps.adjustsFontSizeToFit;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
        isFittedOnIos && styles.naturalLineHeight,
      ]}
      {...textProps}
      numberOfLines={getLineLimit(textProps)}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  naturalLineHeight: { lineHeight: undefined },
});
