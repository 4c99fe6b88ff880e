import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { User } from '../../../domain/accounts/user';
import { indexById } from '../../../domain/collections';
import { acceptsNotification } from '../../../domain/notifications/audience';
import { buildReminderPayload } from '../../../domain/notifications/pushPayloads';
import {
  computeNextCheckTime,
  listDueMatches,
  type ReminderState,
} from '../../../domain/notifications/reminderSchedule';
import { instantSchema } from '../../../domain/time';
import type { Match } from '../../../domain/tournament/match';
import { encodeDocument, readDocuments } from '../common/documents';
import { listPrivatePoolIds } from '../common/profile';
import { deliverOnce } from './deliveryRecords';
import { queryUpcomingMatches } from './enqueueDueReminders';
import type { ReminderPage } from './notificationTasks';
import type { PushGateway } from './PushGateway';
import { readFixture, readPredictions, readUsers } from './recipientData';
import { type Push, sendPushes } from './sendPushes';

const reminderSchema = z.object({
  id: z.string(),
  /** Null while the user has no push token. */
  nextCheckAt: instantSchema.nullable(),
  lastSentAt: instantSchema.nullable().default(null),
});
type Reminder = z.infer<typeof reminderSchema>;

type DueUser = User & ReminderState;

async function readDueUsers(userIds: string[], now: number): Promise<DueUser[]> {
  const references = userIds.map((userId) => getFirestore().doc(`reminders/${userId}`));
  const reminders = await readDocuments(references, reminderSchema);
  const dueRemindersById = indexById(
    reminders.filter(({ nextCheckAt }) => nextCheckAt !== null && nextCheckAt <= now),
  );
  const users = await readUsers(Object.keys(dueRemindersById));
  return users.map((user) => ({
    ...user,
    lastSentAt: dueRemindersById[user.id]?.lastSentAt ?? null,
  }));
}

async function isPoolParticipant(user: User): Promise<boolean> {
  if (listPrivatePoolIds(user).length > 0) return true;
  const predictions = getFirestore().collection('predictions').where('userId', '==', user.id);
  return !(await predictions.select().limit(1).get()).empty;
}

async function filterRecipients(users: User[], match: Match): Promise<User[]> {
  const predictionsByUserId = await readPredictions(users, match.id);
  const candidates = users.filter(({ id }) => !predictionsByUserId.has(id));
  const participantFlags = await Promise.all(candidates.map(isPoolParticipant));
  return candidates.filter((_user, index) => participantFlags[index]);
}

/** Builds at most one push per user, for the first due match that they have not predicted. */
async function buildPushes(users: DueUser[], matches: Match[], now: number): Promise<Push[]> {
  const subscribers = users.filter((user) => acceptsNotification(user, 'reminder'));
  const dueMatchesByUser = new Map(
    subscribers.map((user) => [user, listDueMatches(matches, user, now)]),
  );
  const pushesByUserId = new Map<string, Push>();
  for (const match of matches) {
    const dueUsers = subscribers.filter(
      (user) => !pushesByUserId.has(user.id) && dueMatchesByUser.get(user)?.includes(match),
    );
    if (dueUsers.length === 0) continue;
    const fixture = await readFixture(match);
    for (const user of await filterRecipients(dueUsers, match)) {
      pushesByUserId.set(user.id, { user, payload: buildReminderPayload(fixture, user) });
    }
  }
  return [...pushesByUserId.values()];
}

/** Skips a document that an account deletion has removed in the meantime. */
function updateReminders(reminders: Reminder[]): Promise<void> {
  const collection = getFirestore().collection('reminders');
  return getFirestore().runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...reminders.map(({ id }) => collection.doc(id)));
    reminders.forEach(({ id, ...fields }, index) => {
      if (snapshots[index]?.exists) transaction.update(collection.doc(id), encodeDocument(fields));
    });
  });
}

async function sendReminders(pushGateway: PushGateway, userIds: string[]): Promise<void> {
  const now = Date.now();
  const users = await readDueUsers(userIds, now);
  const matches = await queryUpcomingMatches(now);
  const pushes = await buildPushes(users, matches, now);
  const failedUserIds = await sendPushes(pushGateway, pushes);

  const recipientIds = new Set(pushes.map(({ user }) => user.id));
  // A user whose send failed stays due, so the next scheduled run tries again.
  const reminders = users
    .filter(({ id }) => !failedUserIds.includes(id))
    .map(({ id, timeZone, pushToken, lastSentAt }) => {
      const state = { timeZone, lastSentAt: recipientIds.has(id) ? now : lastSentAt };
      const nextCheckAt = pushToken === null ? null : computeNextCheckTime(matches, state, now);
      return { id, nextCheckAt, lastSentAt: state.lastSentAt };
    });
  if (reminders.length > 0) await updateReminders(reminders);
}

export function sendReminderPage(pushGateway: PushGateway, page: ReminderPage): Promise<void> {
  const { scheduledAt, userIds } = page;
  return deliverOnce([`reminders:${scheduledAt}`, ...userIds], () =>
    sendReminders(pushGateway, userIds),
  );
}
