import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import {
  type AbuseReportRequest,
  MAX_REPORTED_TEXT_LENGTH,
} from '../domain/moderation/abuseReport';
import { truncateText } from '../domain/text';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { useToast } from '../hooks/useToast';
import { submitAbuseReport } from '../lib/api/moderation';
import { AppText } from './AppText';
import { ConfirmationSheet } from './ConfirmationSheet';

interface AbuseReportSheetProps {
  subject: AbuseReportRequest;
  onClose(): void;
}

/** Confirms and submits an abuse report. Guests may use it too. */
export function AbuseReportSheet({ subject, onClose }: AbuseReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firebase } = useServices();
  const { showSuccess } = useToast();

  async function submitReport(): Promise<void> {
    const text = truncateText(subject.text, MAX_REPORTED_TEXT_LENGTH);
    await submitAbuseReport(firebase, { ...subject, text });
    showSuccess(t('moderation.submitted'));
  }

  return (
    <ConfirmationSheet
      title={t(`moderation.titles.${subject.kind}`)}
      message={t('moderation.message')}
      confirmLabel={t('moderation.submit')}
      onConfirm={submitReport}
      onClose={onClose}
    >
      <View style={[styles.excerpt, { backgroundColor: colors.surfaceVariant }]}>
        <AppText variant="rowLabel" numberOfLines={3}>
          {subject.text}
        </AppText>
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({ excerpt: { padding: SPACING.md, borderRadius: RADIUS.row } });
