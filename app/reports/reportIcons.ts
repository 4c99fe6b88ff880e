import type { IconName } from '../../components/Icon';
import type { ReportKind } from '../../domain/reports/aiReport';

export const REPORT_ICONS: Record<ReportKind, IconName> = {
  PREMATCH: 'analytics',
  SUMMARY: 'newspaper',
};
