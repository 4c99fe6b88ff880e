import { useState, type ComponentPropsWithRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { ACCENT_FILLS, MAX_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../hooks/useControlColor';
import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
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
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;
  useErrorAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted" style={styles.caption}>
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
      {errorMessage !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="label"
          color="error"
          style={styles.caption}
        >
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="footnote" color="textMuted" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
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
