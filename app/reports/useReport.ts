import { useCallback } from 'react';

import {
  type AiReport,
  getReportId,
  getSourceKey,
  type ReportKind,
} from '../../domain/reports/aiReport';
import type { Match } from '../../domain/tournament/match';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { type Subscribe, type Subscription, useSubscription } from '../../hooks/useSubscription';
import { subscribeToReport } from '../../lib/api/reports';
import { selectLanguage } from '../../store/settings';

/** Requires Premium. `data` is null while the report in the app's language is missing or obsolete. */
export function useReport(match: Match, kind: ReportKind): Subscription<AiReport | null> {
  const { firebase } = useServices();
  const language = useAppSelector(selectLanguage);
  const reportId = getReportId({ matchId: match.id, kind, language });
  const subscription = useSubscription(
    useCallback<Subscribe<AiReport | null>>(
      (observer) => subscribeToReport(firebase, reportId, observer),
      [firebase, reportId],
    ),
  );
  const { data: report } = subscription;
  const isObsolete = report && report.sourceKey !== getSourceKey(match, kind);
  return isObsolete ? { ...subscription, data: null } : subscription;
}
