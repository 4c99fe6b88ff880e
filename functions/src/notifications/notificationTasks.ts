import type { NotificationEvent } from '../../../domain/notifications/notificationEvent';
import type { Match } from '../../../domain/tournament/match';
import type { TaskQueue } from '../common/taskQueue';

/** The match as it stood when `events` happened. */
interface MatchUpdate {
  match: Match;
  events: NotificationEvent[];
}

export interface FollowerScan extends MatchUpdate {
  /** The query cursor. Null for the first scan. */
  afterUserId: string | null;
}

export interface NotificationPage extends MatchUpdate {
  userIds: string[];
}

export interface ReminderPage {
  scheduledAt: number;
  userIds: string[];
}

export const SCAN_SIZE = 5000;
export const PAGE_SIZE = 500;
export const TASK_TIMEOUT_SECONDS = 60;

export function enqueueFollowerScan(taskQueue: TaskQueue, scan: FollowerScan): Promise<void> {
  return taskQueue.enqueue('scanFollowers', scan);
}

export function enqueueNotificationPage(
  taskQueue: TaskQueue,
  page: NotificationPage,
): Promise<void> {
  return taskQueue.enqueue('sendNotificationPage', page);
}

export function enqueueReminderPage(taskQueue: TaskQueue, page: ReminderPage): Promise<void> {
  return taskQueue.enqueue('sendReminderPage', page);
}
