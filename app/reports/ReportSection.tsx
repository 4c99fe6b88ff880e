import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { getSourceKey, type ReportKind } from '../../domain/reports/aiReport';
import { getReportAvailability } from '../../domain/reports/availability';
import type { Match } from '../../domain/tournament/match';
import { useClockValue } from '../../hooks/useClock';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { ReportCard } from './ReportCard';
import { ReportSkeleton } from './ReportSkeleton';
import { ReportText } from './ReportText';
import { SummaryRequestCard } from './SummaryRequestCard';
import { UnavailableReportCard } from './UnavailableReportCard';
import { useReport } from './useReport';

interface ReportSectionProps {
  match: Match;
  kind: ReportKind;
}

function AvailableReport({ match, kind }: ReportSectionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { data: report, errorCode, retry } = useReport(match, kind);

  if (report) return <ReportText report={report} />;
  if (!isOnline) {
    return (
      <ReportCard icon="cloud-offline" accent="pools" title={t('reports.states.OFFLINE.title')}>
        <AppText color="textSecondary">{t('reports.states.OFFLINE.message')}</AppText>
      </ReportCard>
    );
  }
  if (errorCode !== null) {
    return (
      <Card>
        <ErrorState errorCode={errorCode} onRetry={retry} />
      </Card>
    );
  }
  if (report === undefined) return <ReportSkeleton kind={kind} label={t('common.loading')} />;
  if (kind === 'SUMMARY') {
    // The key starts a new request when the result is corrected during an earlier one.
    return <SummaryRequestCard key={getSourceKey(match, kind)} matchId={match.id} />;
  }
  return (
    <ReportCard icon="hourglass" title={t('reports.states.PENDING.title')}>
      <AppText color="textSecondary">{t('reports.states.PENDING.message')}</AppText>
    </ReportCard>
  );
}

/** The report's text, or the reason why there is none. */
export function ReportSection({ match, kind }: ReportSectionProps): ReactElement {
  const availability = useClockValue((now) => getReportAvailability(match, kind, now));
  if (availability === 'AVAILABLE') return <AvailableReport match={match} kind={kind} />;
  return <UnavailableReportCard match={match} reason={availability} />;
}
