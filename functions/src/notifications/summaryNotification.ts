import { createStatusEvent } from '../../../domain/notifications/notificationEvent';
import { matchSchema } from '../../../domain/tournament/match';
import { readDocument } from '../common/documents';
import type { TaskQueue } from '../common/taskQueue';
import { enqueueFollowerScan } from './notificationTasks';

/** Notifies the Premium followers of a match that its summary is ready, once per match. */
export async function enqueueSummaryNotification(
  taskQueue: TaskQueue,
  matchId: string,
): Promise<void> {
  const match = await readDocument(`matches/${matchId}`, matchSchema);
  if (!match || match.isBackfilled) return;
  const events = [createStatusEvent(matchId, 'summary')];
  await enqueueFollowerScan(taskQueue, { match, events, afterUserId: null });
}
