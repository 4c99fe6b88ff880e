import { getFunctions } from 'firebase-admin/functions';
import type { TaskQueueOptions } from 'firebase-functions/tasks';

export interface TaskQueue {
  /** Runs the task queue function `functionName` with `payload`, at least once. */
  enqueue(functionName: string, payload: object): Promise<void>;
}

// The default retry configuration is exhausted within a second, which no outage is shorter than.
export const TASK_OPTIONS: TaskQueueOptions = {
  retryConfig: { maxAttempts: 20, minBackoffSeconds: 2, maxBackoffSeconds: 300 },
  timeoutSeconds: 300,
};

export const cloudTaskQueue: TaskQueue = {
  enqueue: (functionName, payload) => getFunctions().taskQueue(functionName).enqueue(payload),
};
