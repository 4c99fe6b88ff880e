import { getFunctions } from 'firebase-admin/functions';
import type { TaskQueueOptions } from 'firebase-functions/tasks';

export interface TaskQueue {
  /** Runs the task queue function `functionName` with `payload`, at least once. */
  enqueue(functionName: string, payload: object): Promise<void>;
}

// The default retryConfig is exhausted within a second, which is shorter than any outage.
export const TASK_OPTIONS: TaskQueueOptions = {
  retryConfig: { maxAttempts: 20, minBackoffSeconds: 2, maxBackoffSeconds: 300 },
  timeoutSeconds: 300,
};

// A page of documents takes about 20 MiB. By default, 80 requests would share 256 MiB.
export const PAGE_INSTANCE_OPTIONS = { memory: '512MiB', concurrency: 4 } as const;

export const cloudTaskQueue: TaskQueue = {
  enqueue: (functionName, payload) => getFunctions().taskQueue(functionName).enqueue(payload),
};
