import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../constants/theme';
import type { ReportKind } from '../../domain/reports/aiReport';
import { ReportCard } from './ReportCard';
import { REPORT_ICONS } from './reportIcons';

const LINE_WIDTHS = ['100%', '94%', '62%', '98%', '90%', '44%'] as const;

export function ReportSkeleton({ kind, label }: { kind: ReportKind; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ReportCard icon={REPORT_ICONS[kind]} title={t(`reports.text.titles.${kind}`)} subtitle={label}>
      <View accessible role="progressbar" aria-label={label} style={styles.lines}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.md, paddingVertical: SPACING.xs } });
