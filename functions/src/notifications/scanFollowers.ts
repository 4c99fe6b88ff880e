import { chunk, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { followSchema } from '../../../domain/follows/follow';
import { parseDocuments } from '../common/documents';
import type { TaskQueue } from '../common/taskQueue';
import { deliverOnce } from './deliveryRecords';
import {
  enqueueFollowerScan,
  enqueueNotificationPage,
  type FollowerScan,
  PAGE_SIZE,
  SCAN_SIZE,
} from './notificationTasks';

const followerSchema = followSchema.pick({ userId: true });

/** Returns one user id per follow. The cursor is a user id, so no user is in two scans. */
async function queryFollowerIds({ match, afterUserId }: FollowerScan): Promise<string[]> {
  const follows = await getFirestore()
    .collection('follows')
    .where('teamId', 'in', [match.homeTeamId, match.awayTeamId])
    .where('notify', '==', true)
    .orderBy('userId')
    .startAfter(afterUserId ?? '')
    .select('userId')
    .limit(SCAN_SIZE)
    .get();
  return parseDocuments(follows, followerSchema).map(({ userId }) => userId);
}

/** Splits the next followers of a match into pages, which are then sent in parallel. */
export function scanFollowers(taskQueue: TaskQueue, scan: FollowerScan): Promise<void> {
  const { match, events, afterUserId } = scan;
  // Recording the scan keeps a repeated trigger from paging a changed set of followers anew.
  return deliverOnce(['scan', afterUserId ?? '', ...events.map(({ id }) => id)], async () => {
    const followerIds = await queryFollowerIds(scan);
    const enqueues = chunk(uniq(followerIds), PAGE_SIZE).map((userIds) =>
      enqueueNotificationPage(taskQueue, { match, events, userIds }),
    );
    const lastUserId = followerIds[SCAN_SIZE - 1];
    if (lastUserId !== undefined) {
      enqueues.push(enqueueFollowerScan(taskQueue, { ...scan, afterUserId: lastUserId }));
    }
    await Promise.all(enqueues);
  });
}
