import { deriveTournament, type Tournament } from '../../../domain/feed/deriveTournament';
import type { FeedDocument } from '../../../domain/feed/feedDocument';
import { computeSha256 } from '../common/hash';
import type { RefreshState } from './refreshState';

const SYNCED_COLLECTION_NAMES = ['teams', 'players', 'matches', 'standings'] as const;
const COLLECTION_NAMES = [...SYNCED_COLLECTION_NAMES, 'events', 'matchDetails'] as const;
const HASH_LENGTH = 16;

interface StoredDocument {
  path: string;
  fields: object;
  hash: string;
}

export interface RefreshPlan {
  changedDocuments: StoredDocument[];
  deletedPaths: string[];
  nextState: RefreshState;
}

function computeContentHash(fields: object): string {
  return computeSha256(JSON.stringify({ ...fields, updatedAt: undefined })).slice(0, HASH_LENGTH);
}

function listStoredDocuments(tournament: Tournament): StoredDocument[] {
  return COLLECTION_NAMES.flatMap((collectionName) =>
    tournament[collectionName].map((fields) => ({
      path: `${collectionName}/${fields.id}`,
      fields,
      hash: computeContentHash(fields),
    })),
  );
}

function isSyncedPath(path: string): boolean {
  return SYNCED_COLLECTION_NAMES.some((collectionName) => path.startsWith(`${collectionName}/`));
}

// Predictions and points refer to matches, so a match is CANCELLED and never removed.
function assertNoMatchRemoved(document: FeedDocument, storedMatchIds: string[]): void {
  const matchIds = new Set(document.matches.map(({ id }) => id));
  const removedMatchId = storedMatchIds.find((matchId) => !matchIds.has(matchId));
  if (removedMatchId !== undefined) {
    throw new Error(`Invalid feed document\nmatches: ${removedMatchId} is missing`);
  }
}

/** Lists the writes that bring the tournament collections from `state` to `document`. */
export function planRefresh(document: FeedDocument, state: RefreshState, now: number): RefreshPlan {
  const isSameDataset = document.datasetId === state.feedDatasetId;
  const storedHistories = isSameDataset ? state.historiesByMatchId : {};
  assertNoMatchRemoved(document, Object.keys(storedHistories));

  // An app's cursor is the greatest updatedAt it has seen, so each commit needs a greater one.
  const updatedAt = Math.max(now, state.updatedAt + 1);
  const { tournament, historiesByMatchId } = deriveTournament(document, storedHistories, updatedAt);
  const documents = listStoredDocuments(tournament);
  const hashesByPath = Object.fromEntries(documents.map(({ path, hash }) => [path, hash]));
  const changedDocuments = documents.filter(({ path, hash }) => state.hashesByPath[path] !== hash);
  const deletedPaths = Object.keys(state.hashesByPath).filter((path) => !(path in hashesByPath));
  const hasSyncedChange = changedDocuments.some(({ path }) => isSyncedPath(path));

  let publishedDatasetId = isSameDataset ? state.publishedDatasetId : document.datasetId;
  // A query by updatedAt reports no deletion. Another dataset id makes each app reload instead.
  if (deletedPaths.some(isSyncedPath)) publishedDatasetId = `${document.datasetId}.${updatedAt}`;

  const nextState = {
    feedDatasetId: document.datasetId,
    feedVersion: document.version,
    publishedDatasetId,
    updatedAt,
    lastSyncedChangeAt: hasSyncedChange ? now : state.lastSyncedChangeAt,
    hashesByPath,
    historiesByMatchId,
  };
  return { changedDocuments, deletedPaths, nextState };
}
