import { setTimeout } from 'node:timers/promises';

import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import devFunctions from '../functions/index';

const SCHEDULED_FUNCTION_NAMES = [
  'refreshTournament',
  'generateReports',
  'sendPredictionReminders',
] as const;
type ScheduledFunctionName = (typeof SCHEDULED_FUNCTION_NAMES)[number];

/** The emulator never fires an `onSchedule` function, so its handler runs in this process. */
export async function runScheduledFunction(functionName: ScheduledFunctionName): Promise<void> {
  const scheduledFunction = devFunctions[functionName] as ScheduleFunction;
  await scheduledFunction.run({ scheduleTime: new Date().toISOString() });
}

/** Starts every scheduled function in the first second of each minute, until `signal` aborts. */
export async function runScheduler(signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    for (const functionName of SCHEDULED_FUNCTION_NAMES) {
      runScheduledFunction(functionName).catch((error: unknown) => {
        if (!signal.aborted) console.error(`${functionName} failed`, error);
      });
    }
    await setTimeout(MINUTE_MS - (Date.now() % MINUTE_MS) + SECOND_MS);
  }
}
