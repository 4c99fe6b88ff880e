import { onSchedule } from 'firebase-functions/scheduler';

import { hasActivePremium } from '../../../domain/accounts/user';
import { DomainError } from '../../../domain/errors';
import { type SummaryRequest, summaryRequestSchema } from '../../../domain/reports/aiReport';
import { getReportAvailability } from '../../../domain/reports/availability';
import type { AssistantModelServices } from '../assistant/AssistantModel';
import { createAuthenticatedCallable } from '../common/callable';
import type { FunctionGroup } from '../common/functionGroup';
import { requireProfile } from '../common/profile';
import type { TaskQueue } from '../common/taskQueue';
import { updateForecasts } from '../forecast/updateForecasts';
import { createTournamentCache } from '../tournament/tournamentCache';
import { ensureReport } from './ensureReport';
import { createReportScheduler } from './reportScheduler';

export interface ReportServices extends AssistantModelServices {
  taskQueue: TaskQueue;
}

export function createReportFunctions({
  assistantModel,
  assistantSecrets,
  taskQueue,
}: ReportServices): FunctionGroup {
  const tournamentCache = createTournamentCache();
  const scheduler = createReportScheduler(assistantModel, taskQueue);
  const options = { secrets: assistantSecrets, timeoutSeconds: 300, memory: '512MiB' } as const;

  async function generateReports(): Promise<void> {
    const snapshot = await tournamentCache.getSnapshot();
    await updateForecasts(snapshot.matches);
    await scheduler.runDueJobs(snapshot);
  }

  async function requestMatchSummary(
    { matchId, language }: SummaryRequest,
    userId: string,
  ): Promise<void> {
    if (!hasActivePremium(await requireProfile(userId), Date.now())) {
      throw new DomainError(
        'PREMIUM_REQUIRED',
        `users/${userId}: premiumUntil is not in the future`,
      );
    }
    const snapshot = await tournamentCache.getSnapshot();
    const match = snapshot.matches.find(({ id }) => id === matchId);
    if (!match) throw new DomainError('NOT_FOUND', `matches/${matchId} does not exist`);
    if (getReportAvailability(match, 'SUMMARY', Date.now()) !== 'AVAILABLE') {
      throw new DomainError(
        'REPORT_NOT_AVAILABLE',
        `matches/${matchId}: status is ${match.status}`,
      );
    }
    await ensureReport(assistantModel, snapshot, { match, kind: 'SUMMARY', language });
  }

  return {
    generateReports: onSchedule({ ...options, schedule: '* * * * *' }, generateReports),
    requestMatchSummary: createAuthenticatedCallable(
      summaryRequestSchema,
      requestMatchSummary,
      options,
    ),
  };
}
