import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { requestMatchSummary } from '../../lib/api/reports';
import { selectLanguage } from '../../store/settings';
import { ReportCard } from './ReportCard';
import { ReportSkeleton } from './ReportSkeleton';

/** Requests the summary on mount. The text itself arrives through the parent's listener. */
export function SummaryRequestCard({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const language = useAppSelector(selectLanguage);
  const { runAction, errorCode } = useAsyncAction();

  const requestSummary = useCallback(() => {
    void runAction(() => requestMatchSummary(firebase, { matchId, language }));
  }, [runAction, firebase, matchId, language]);
  useEffect(requestSummary, [requestSummary]);

  if (errorCode === null) {
    return <ReportSkeleton kind="SUMMARY" label={t('reports.text.generating')} />;
  }
  return (
    <ReportCard icon="alert-circle" accent="error" title={t('reports.states.FAILED.title')}>
      <AppText color="textSecondary">{t('reports.states.FAILED.message')}</AppText>
      <Button label={t('common.retry')} onPress={requestSummary} />
    </ReportCard>
  );
}
