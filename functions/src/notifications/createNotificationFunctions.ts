import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { SecretParam } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';

import { detectNotificationEvents } from '../../../domain/notifications/notificationEvent';
import { pushTokenSchema } from '../../../domain/notifications/push';
import { MINUTE_MS } from '../../../domain/time';
import { matchSchema } from '../../../domain/tournament/match';
import { createAuthenticatedCallable, createPublicCallable } from '../common/callable';
import { parseDocument } from '../common/documents';
import type { FunctionGroup } from '../common/functionGroup';
import { PAGE_INSTANCE_OPTIONS, TASK_OPTIONS, type TaskQueue } from '../common/taskQueue';
import { enqueueDueReminders } from './enqueueDueReminders';
import {
  type FollowerScan,
  type NotificationPage,
  type ReminderPage,
  TASK_TIMEOUT_SECONDS,
} from './notificationTasks';
import type { PushGateway } from './PushGateway';
import { registerPushToken, unregisterPushToken } from './pushTokens';
import { scanFollowers } from './scanFollowers';
import { sendNotificationPage } from './sendNotificationPage';
import { sendReminderPage } from './sendReminderPage';

export interface NotificationServices {
  taskQueue: TaskQueue;
  pushGateway: PushGateway;
  pushSecrets: SecretParam[];
}

// A trigger is retried for up to a day, but a live notification is out of date within minutes.
const MAX_TRIGGER_AGE_MS = 10 * MINUTE_MS;

// Nine attempts span about 8 minutes.
const SCAN_TASK_OPTIONS: TaskQueueOptions = {
  retryConfig: { ...TASK_OPTIONS.retryConfig, maxAttempts: 9 },
  timeoutSeconds: TASK_TIMEOUT_SECONDS,
};

export function createNotificationFunctions(services: NotificationServices): FunctionGroup {
  const { taskQueue, pushGateway, pushSecrets } = services;
  const pageTaskOptions: TaskQueueOptions = {
    ...SCAN_TASK_OPTIONS,
    ...PAGE_INSTANCE_OPTIONS,
    secrets: pushSecrets,
  };

  return {
    dispatchNotification: onDocumentUpdated(
      { document: 'matches/{matchId}', retry: true, timeoutSeconds: TASK_TIMEOUT_SECONDS },
      async ({ data, time }) => {
        if (Date.now() - Date.parse(time) > MAX_TRIGGER_AGE_MS) return;
        const before = data && parseDocument(data.before, matchSchema);
        const after = data && parseDocument(data.after, matchSchema);
        if (!before || !after) return;
        const events = detectNotificationEvents(before, after);
        if (events.length === 0) return;
        await scanFollowers(taskQueue, { match: after, events, afterUserId: null });
      },
    ),
    scanFollowers: onTaskDispatched<FollowerScan>(SCAN_TASK_OPTIONS, ({ data }) =>
      scanFollowers(taskQueue, data),
    ),
    sendNotificationPage: onTaskDispatched<NotificationPage>(pageTaskOptions, ({ data }) =>
      sendNotificationPage(services, data),
    ),
    sendPredictionReminders: onSchedule({ schedule: '*/5 * * * *', timeoutSeconds: 240 }, () =>
      enqueueDueReminders(taskQueue, Date.now()),
    ),
    sendReminderPage: onTaskDispatched<ReminderPage>(pageTaskOptions, ({ data }) =>
      sendReminderPage(pushGateway, data),
    ),
    registerPushToken: createAuthenticatedCallable(pushTokenSchema, registerPushToken),
    // The token itself is the credential, so a device can withdraw it after an offline sign-out.
    unregisterPushToken: createPublicCallable(pushTokenSchema, unregisterPushToken),
  };
}
