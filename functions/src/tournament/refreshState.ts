import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { matchHistorySchema } from '../../../domain/feed/deriveMatch';

const REFRESH_STATE_PATH = 'refreshState/current';

/** Server-only. It lets a refresh find the changed documents without reading any of them. */
const refreshStateSchema = z.object({
  feedDatasetId: z.string(),
  feedVersion: z.int(),
  /** The id in `feedStatus`. It also changes when the feed removes a team or a player. */
  publishedDatasetId: z.string(),
  /** The `updatedAt` of the latest commit. */
  updatedAt: z.number(),
  /** When a document to which every open app listens last changed. */
  lastSyncedChangeAt: z.number(),
  hashesByPath: z.record(z.string(), z.string()),
  historiesByMatchId: z.record(z.string(), matchHistorySchema),
});
export type RefreshState = z.infer<typeof refreshStateSchema>;

const EMPTY_REFRESH_STATE: RefreshState = {
  feedDatasetId: '',
  feedVersion: 0,
  publishedDatasetId: '',
  updatedAt: 0,
  lastSyncedChangeAt: 0,
  hashesByPath: {},
  historiesByMatchId: {},
};

export async function readRefreshState(transaction: Transaction): Promise<RefreshState> {
  const snapshot = await transaction.get(getFirestore().doc(REFRESH_STATE_PATH));
  if (!snapshot.exists) return EMPTY_REFRESH_STATE;
  return refreshStateSchema.parse(JSON.parse(snapshot.get('json')));
}

export function writeRefreshState(transaction: Transaction, state: RefreshState): void {
  // Stored as one string, because Firestore would index each of the thousands of map entries.
  transaction.set(getFirestore().doc(REFRESH_STATE_PATH), { json: JSON.stringify(state) });
}
