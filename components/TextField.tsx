import { type ComponentPropsWithRef, type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { ACCENT_FILLS, MAX_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../hooks/useControlColor';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput>, FieldMessageProps {
  label: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const backgroundColor = useControlColor();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? ACCENT_FILLS.primary : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={ACCENT_FILLS.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary, backgroundColor, borderColor }, style]}
        {...inputProps}
      />
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.row,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: 17,
    fontWeight: '700',
  },
});
