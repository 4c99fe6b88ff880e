import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldMessage } from '../../components/FieldMessage';
import { ACCENT_FILLS, RADIUS, SPACING } from '../../constants/theme';
import { SIGN_IN_CODE_LENGTH } from '../../domain/accounts/emailSignIn';
import { useControlColor } from '../../hooks/useControlColor';
import { useTheme } from '../../hooks/useTheme';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  errorMessage?: string;
  /** Receives digits only. */
  onChange(code: string): void;
}

/** One cell for each digit, below an invisible input that takes typing, paste and autofill. */
export function CodeField({ code, errorMessage, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const backgroundColor = useControlColor();
  const [isFocused, setIsFocused] = useState(false);

  // `maxLength` would cut a pasted "123 456" before its space is removed.
  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Digits that do not fit start a new code, so that a wrong one can be typed or pasted over.
    const startIndex = digits.length > SIGN_IN_CODE_LENGTH ? code.length : 0;
    const newCode = digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
    if (newCode !== code) onChange(newCode);
  }

  function getBorderColor(index: number): string {
    if (errorMessage) return colors.error;
    return isFocused && index === code.length ? ACCENT_FILLS.primary : colors.outline;
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted" style={styles.caption}>
        {t('accounts.code.label')}
      </AppText>
      <View>
        <View aria-hidden style={styles.cells}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[styles.cell, { backgroundColor, borderColor: getBorderColor(index) }]}
            >
              <AppText variant="screenTitle">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('accounts.code.label')}
          value={code}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage hint={t('accounts.code.hint')} errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.row,
  },
  // iOS delivers no touch to a view whose opacity is 0.01 or less. With tiny text, every tap lands
  // after the last digit.
  input: { opacity: 0.02, fontSize: 1 },
});
