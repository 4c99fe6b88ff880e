import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { ACCENT_FILLS, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { MAX_QUESTION_LENGTH } from '../../domain/assistant/requests';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsAnswering } from '../../store/assistant';
import { selectIsOnline } from '../../store/device';

const CONTROL_HEIGHT = 48;
const LINE_HEIGHT = 20;
const VERTICAL_PADDING = (CONTROL_HEIGHT - LINE_HEIGHT) / 2;
const MAX_VISIBLE_LINE_COUNT = 4;

interface QuestionInputProps {
  /** A change replaces the native input. */
  inputKey: number;
  text: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function QuestionInput({
  inputKey,
  text,
  onChangeText,
  onSubmit,
}: QuestionInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isOnline = useAppSelector(selectIsOnline);
  const isAnswering = useAppSelector(selectIsAnswering);
  const canSubmit = isOnline && !isAnswering && text.trim() !== '';
  // An explicit height collapses the field to one line when a sent question is cleared from it.
  const singleLineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + 2 * VERTICAL_PADDING;

  return (
    <View style={styles.row}>
      <View
        style={[styles.field, { backgroundColor: colors.surface }, !isOnline && styles.disabled]}
      >
        <TextInput
          key={inputKey}
          aria-label={t('assistant.input.label')}
          aria-disabled={!isOnline}
          placeholder={t('assistant.input.placeholder')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={canSubmit ? onSubmit : undefined}
          editable={isOnline}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          blurOnSubmit
          returnKeyType="send"
          enablesReturnKeyAutomatically
          autoComplete="off"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.assistant}
          style={[
            styles.input,
            { color: colors.textPrimary },
            text === '' && { height: singleLineHeight },
          ]}
        />
        <AppText
          variant="caption"
          color={text.length === MAX_QUESTION_LENGTH ? 'pools' : 'textMuted'}
          style={styles.counter}
        >
          {text.length}/{MAX_QUESTION_LENGTH}
        </AppText>
      </View>
      <SpringPressable
        aria-label={t('assistant.input.send')}
        disabled={!canSubmit}
        pressedScale={0.9}
        onPress={onSubmit}
        style={styles.sendButton}
      >
        <Icon name="arrow-up" size={22} color="onAccent" />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  disabled: { opacity: 0.6 },
  input: {
    flex: 1,
    maxHeight: MAX_VISIBLE_LINE_COUNT * LINE_HEIGHT + 2 * VERTICAL_PADDING,
    paddingHorizontal: 0,
    paddingVertical: VERTICAL_PADDING,
    fontSize: TYPOGRAPHY.body.fontSize,
    lineHeight: LINE_HEIGHT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  counter: { marginBottom: SPACING.lg },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: ACCENT_FILLS.assistant,
  },
});
