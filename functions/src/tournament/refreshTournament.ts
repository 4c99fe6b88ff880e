import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { FeedDocument } from '../../../domain/feed/feedDocument';
import { parseFeedDocument } from '../../../domain/feed/parseFeedDocument';
import { MINUTE_MS } from '../../../domain/time';
import {
  FEED_STATUS_PATH,
  type FeedStatus,
  feedStatusSchema,
  isMatchInPlayOrDue,
} from '../../../domain/tournament/feedStatus';
import { encodeDocument, parseDocument } from '../common/documents';
import { planRefresh, type RefreshPlan } from './planRefresh';
import { readRefreshState, type RefreshState, writeRefreshState } from './refreshState';
import type { TournamentFeed } from './TournamentFeed';

// The app reports delayed data after 3 minutes without a change while a match is in play or due.
const HEARTBEAT_INTERVAL_MS = 2 * MINUTE_MS;

async function readFeedStatus(transaction: Transaction): Promise<FeedStatus | null> {
  return parseDocument(
    await transaction.get(getFirestore().doc(FEED_STATUS_PATH)),
    feedStatusSchema,
  );
}

// Each write is one read for every open app, so callers write only what an app must learn.
function writeFeedStatus(transaction: Transaction, feedStatus: FeedStatus): void {
  transaction.set(getFirestore().doc(FEED_STATUS_PATH), encodeDocument(feedStatus));
}

function applyPlan(transaction: Transaction, plan: RefreshPlan): RefreshState {
  const firestore = getFirestore();
  for (const { path, fields } of plan.changedDocuments) {
    transaction.set(firestore.doc(path), encodeDocument(fields));
  }
  for (const path of plan.deletedPaths) transaction.delete(firestore.doc(path));
  writeRefreshState(transaction, plan.nextState);
  return plan.nextState;
}

/** Throws when the feed went back to an earlier version. */
function isNewDocument(document: FeedDocument, state: RefreshState, now: number): boolean {
  if (document.datasetId !== state.feedDatasetId) return true;
  // An overlapping refresh that started later and committed first is no fault of the feed.
  const isSuperseded = state.updatedAt > now;
  if (document.version < state.feedVersion && !isSuperseded) {
    throw new Error(`Feed version ${document.version} is older than version ${state.feedVersion}`);
  }
  return document.version > state.feedVersion;
}

function isHeartbeatDue(document: FeedDocument, lastWriteAt: number, now: number): boolean {
  if (now - lastWriteAt < HEARTBEAT_INTERVAL_MS) return false;
  return document.matches.some((match) =>
    isMatchInPlayOrDue({ ...match, kickoffUtc: Date.parse(match.kickoffUtc) }, now),
  );
}

// One transaction orders overlapping refreshes, and keeps a score, its events and the tables in step.
function commitDocument(document: FeedDocument, now: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const storedState = await readRefreshState(transaction);
    const feedStatus = await readFeedStatus(transaction);
    const state = isNewDocument(document, storedState, now)
      ? applyPlan(transaction, planRefresh(document, storedState, now))
      : storedState;

    const datasetId = state.publishedDatasetId;
    const isStatusCurrent = feedStatus?.datasetId === datasetId && !feedStatus.hasRefreshFailed;
    const lastWriteAt = Math.max(state.lastSyncedChangeAt, feedStatus?.updatedAt ?? 0);
    if (!isStatusCurrent || isHeartbeatDue(document, lastWriteAt, now)) {
      writeFeedStatus(transaction, { datasetId, hasRefreshFailed: false, updatedAt: now });
    }
  });
}

function recordRefreshFailure(now: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const feedStatus = await readFeedStatus(transaction);
    if (feedStatus?.hasRefreshFailed) return;
    const datasetId = feedStatus?.datasetId ?? '';
    writeFeedStatus(transaction, { datasetId, hasRefreshFailed: true, updatedAt: now });
  });
}

/**
 * Brings the tournament collections up to date with `feed`. After a failure the stored tournament
 * is unchanged, `feedStatus` reports the failure, and the promise rejects.
 */
export async function refreshTournament(feed: TournamentFeed, now: number): Promise<void> {
  try {
    await commitDocument(parseFeedDocument(await feed.fetchDocument()), now);
  } catch (error) {
    await recordRefreshFailure(now);
    throw error;
  }
}
