import * as logger from 'firebase-functions/logger';

import { DomainError } from '../../../domain/errors';
import { LANGUAGES } from '../../../domain/language';
import type { ReportKind } from '../../../domain/reports/aiReport';
import { getReportAvailability } from '../../../domain/reports/availability';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import type { Match } from '../../../domain/tournament/match';
import type { TournamentSnapshot } from '../../../domain/tournament/snapshot';
import type { AssistantModel } from '../assistant/AssistantModel';
import type { TaskQueue } from '../common/taskQueue';
import { enqueueSummaryNotification } from '../notifications/summaryNotification';
import { ensureReport } from './ensureReport';

// A run starts no job after this time, so that a backlog of analyses cannot delay a new summary.
const RUN_TIME_BUDGET_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** One report in every language. */
interface ReportJob {
  match: Match;
  kind: ReportKind;
}

interface JobState {
  failureCount: number;
  /** On the clock of `performance.now()`. Infinity once the job has succeeded. */
  nextAttemptTime: number;
}

const INITIAL_JOB_STATE: JobState = { failureCount: 0, nextAttemptTime: 0 };

/** Summaries come first. Those of older and backfilled matches are generated on request. */
function listDueJobs(matches: readonly Match[], now: number): ReportJob[] {
  const recentMatches = matches.filter(
    ({ isBackfilled, updatedAt }) => !isBackfilled && now - updatedAt < DAY_MS,
  );
  return [
    ...recentMatches.map((match): ReportJob => ({ match, kind: 'SUMMARY' })),
    ...matches.map((match): ReportJob => ({ match, kind: 'PREMATCH' })),
  ].filter(({ match, kind }) => getReportAvailability(match, kind, now) === 'AVAILABLE');
}

/** Exponential backoff: the next run, then 1, 3, 7 and 15 minutes. */
function computeRetryState({ failureCount }: JobState): JobState {
  const delayMs = Math.min((2 ** failureCount - 1) * MINUTE_MS, MAX_RETRY_DELAY_MS);
  return { failureCount: failureCount + 1, nextAttemptTime: performance.now() + delayMs };
}

function isModelUnconfigured(error: unknown): boolean {
  return error instanceof DomainError && error.code === 'ASSISTANT_UNAVAILABLE';
}

export function createReportScheduler(
  model: AssistantModel,
  taskQueue: TaskQueue,
): { runDueJobs(snapshot: TournamentSnapshot): Promise<void> } {
  // This state only saves reads and spaces retries. Jobs are idempotent, so it may be lost.
  const jobStates = new Map<string, JobState>();

  async function runJob(snapshot: TournamentSnapshot, job: ReportJob): Promise<void> {
    // Every language must settle, since an instance loses its CPU when the invocation returns.
    const results = await Promise.allSettled(
      LANGUAGES.map((language) => ensureReport(model, snapshot, { ...job, language })),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    if (job.kind === 'SUMMARY') await enqueueSummaryNotification(taskQueue, job.match.id);
  }

  async function runDueJobs(snapshot: TournamentSnapshot): Promise<void> {
    const startTime = performance.now();
    for (const job of listDueJobs(snapshot.matches, Date.now())) {
      if (performance.now() - startTime > RUN_TIME_BUDGET_MS) return;
      // With `updatedAt` in the key, each write to a match has its reports checked again.
      const jobKey = `${job.match.id}_${job.kind}_${job.match.updatedAt}`;
      const state = jobStates.get(jobKey) ?? INITIAL_JOB_STATE;
      if (state.nextAttemptTime > startTime) continue;
      try {
        await runJob(snapshot, job);
        jobStates.set(jobKey, { ...state, nextAttemptTime: Infinity });
      } catch (error) {
        jobStates.set(jobKey, computeRetryState(state));
        if (!isModelUnconfigured(error)) logger.error(`Report job ${jobKey} failed`, error);
      }
    }
  }

  return { runDueJobs };
}
