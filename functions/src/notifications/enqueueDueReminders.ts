import { chunk } from 'es-toolkit';
import { getFirestore, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { REMINDER_HORIZON_MS } from '../../../domain/notifications/reminderSchedule';
import { isMatchUpcoming, type Match, matchSchema } from '../../../domain/tournament/match';
import { parseDocuments } from '../common/documents';
import type { TaskQueue } from '../common/taskQueue';
import { enqueueReminderPage, PAGE_SIZE, SCAN_SIZE } from './notificationTasks';

/** The matches that lock within the reminder horizon, in kickoff order. */
export async function queryUpcomingMatches(now: number): Promise<Match[]> {
  const snapshot = await getFirestore()
    .collection('matches')
    .where('kickoffUtc', '>', Timestamp.fromMillis(now))
    .where('kickoffUtc', '<=', Timestamp.fromMillis(now + REMINDER_HORIZON_MS))
    .orderBy('kickoffUtc')
    .get();
  return parseDocuments(snapshot, matchSchema).filter(
    (match) => isMatchUpcoming(match) && match.isKickoffConfirmed,
  );
}

/** Reads only the users whose `nextCheckAt` has passed, and none while no match is near. */
export async function enqueueDueReminders(taskQueue: TaskQueue, now: number): Promise<void> {
  if ((await queryUpcomingMatches(now)).length === 0) return;

  const dueReminders = getFirestore()
    .collection('reminders')
    .where('nextCheckAt', '<=', Timestamp.fromMillis(now))
    .orderBy('nextCheckAt')
    .limit(SCAN_SIZE);
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor ? dueReminders.startAfter(cursor) : dueReminders).get();
    const dueUserIds = docs.map(({ id }) => id);
    await Promise.all(
      chunk(dueUserIds, PAGE_SIZE).map((userIds) =>
        enqueueReminderPage(taskQueue, { scheduledAt: now, userIds }),
      ),
    );
    cursor = docs[SCAN_SIZE - 1];
  } while (cursor);
}
