import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { AppText } from './AppText';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** The line under a form field. */
export function FieldMessage({ hint, errorMessage }: FieldMessageProps): ReactElement | null {
  useErrorAnnouncement(errorMessage);

  if (errorMessage !== undefined) {
    return (
      <AppText role="alert" aria-live="polite" variant="label" color="error" style={styles.message}>
        {errorMessage}
      </AppText>
    );
  }
  if (hint === undefined) return null;
  return (
    <AppText variant="footnote" color="textMuted" style={styles.message}>
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.xs } });
