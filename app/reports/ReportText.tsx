import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AbuseReportSheet } from '../../components/AbuseReportSheet';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { MarkdownText } from '../../components/MarkdownText';
import { SPACING } from '../../constants/theme';
import type { AiReport } from '../../domain/reports/aiReport';
import { useFormatters } from '../../hooks/useFormatters';
import { ReportCard } from './ReportCard';
import { REPORT_ICONS } from './reportIcons';

export function ReportText({ report }: { report: AiReport }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, kind, text, createdAt } = report;

  return (
    <ReportCard
      icon={REPORT_ICONS[kind]}
      title={t(`reports.text.titles.${kind}`)}
      subtitle={`${t('reports.text.author')} · ${formatShortDate(createdAt)}`}
    >
      <MarkdownText text={text} />
      <Divider />
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted" style={styles.source}>
          {t('reports.text.source')}
        </AppText>
        <IconButton
          icon="flag-outline"
          label={t('reports.text.report')}
          color="textMuted"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <AbuseReportSheet
          subject={{ kind: 'AI_REPORT', targetId: id, text }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  source: { flex: 1 },
});
