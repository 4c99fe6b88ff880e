import { setTimeout } from 'node:timers/promises';

import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '../../../domain/time';
import {
  FEED_STATUS_PATH,
  feedStatusSchema,
  isMatchInPlayOrDue,
  MAX_KICKOFF_DELAY_MS,
} from '../../../domain/tournament/feedStatus';
import { matchSchema } from '../../../domain/tournament/match';
import { parseDocuments, readDocument } from '../common/documents';
import { refreshTournament } from './refreshTournament';
import type { TournamentFeed } from './TournamentFeed';

export const LIVE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const IDLE_REFRESH_INTERVAL_MINUTES = 10;

async function hasMatchInPlayOrDue(now: number): Promise<boolean> {
  const matches = getFirestore().collection('matches');
  const snapshots = await Promise.all([
    matches.where('status', 'in', ['LIVE', 'HALFTIME']).limit(1).get(),
    matches
      .where('kickoffUtc', '>', Timestamp.fromMillis(now - MAX_KICKOFF_DELAY_MS))
      .where('kickoffUtc', '<=', Timestamp.fromMillis(now))
      .get(),
  ]);
  return snapshots
    .flatMap((snapshot) => parseDocuments(snapshot, matchSchema))
    .some((match) => isMatchInPlayOrDue(match, now));
}

async function isIdleRefreshDue(scheduleTime: number): Promise<boolean> {
  if (new Date(scheduleTime).getUTCMinutes() % IDLE_REFRESH_INTERVAL_MINUTES === 0) return true;
  const feedStatus = await readDocument(FEED_STATUS_PATH, feedStatusSchema);
  return feedStatus === null || feedStatus.hasRefreshFailed;
}

// A failure is logged and not thrown, so that the run's second refresh still happens.
async function attemptRefresh(feed: TournamentFeed): Promise<void> {
  try {
    await refreshTournament(feed, Date.now());
  } catch (error) {
    logger.error('Tournament refresh failed', error);
  }
}

/** Cloud Scheduler runs at most once a minute, so a run refreshes twice during play. */
export async function runScheduledRefresh(
  feed: TournamentFeed,
  scheduleTime: number,
): Promise<void> {
  const startTime = Date.now();
  if (await hasMatchInPlayOrDue(startTime)) {
    await attemptRefresh(feed);
    await setTimeout(Math.max(0, startTime + LIVE_REFRESH_INTERVAL_MS - Date.now()));
    await attemptRefresh(feed);
  } else if (await isIdleRefreshDue(scheduleTime)) {
    await attemptRefresh(feed);
  }
}
