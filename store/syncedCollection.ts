import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { indexById } from '../domain/collections';
import type { CacheFormat } from '../lib/cache';

export interface SyncedDocument {
  id: string;
  updatedAt: number;
}

type SyncedCollectionName = 'teams' | 'players' | 'matches' | 'standings';

interface SyncedCollectionState<Document> {
  /** Null while the documents come from the bundled snapshot. */
  datasetId: string | null;
  /** The greatest `updatedAt` received from the dataset. */
  cursor: number;
  documentsById: Record<string, Document>;
}

interface DocumentChanges<Document> {
  datasetId: string;
  documents: Document[];
}

/** A Firestore collection that is mirrored on the device and updated incrementally. */
export interface SyncedCollection<Document> {
  name: SyncedCollectionName;
  schema: z.ZodType<Document>;
  cacheFormat: CacheFormat<SyncedCollectionState<Document>>;
  reducer: Reducer<SyncedCollectionState<Document>>;
  /** Merges the documents into the same dataset, or replaces the documents of another one. */
  applyChanges(changes: DocumentChanges<Document>): UnknownAction;
}

export function createUnsyncedState<Document extends SyncedDocument>(
  documents: Document[],
): SyncedCollectionState<Document> {
  return { datasetId: null, cursor: 0, documentsById: indexById(documents) };
}

export function createSyncedCollection<Document extends SyncedDocument>(
  name: SyncedCollectionName,
  schema: z.ZodType<Document>,
): SyncedCollection<Document> {
  const applyChanges = createAction<DocumentChanges<Document>>(`${name}/applyChanges`);
  const emptyState = createUnsyncedState<Document>([]);
  const stateSchema = z.object({
    datasetId: z.string().nullable(),
    cursor: z.number(),
    documentsById: z.record(z.string(), schema),
  });

  const reducer: Reducer<SyncedCollectionState<Document>> = (state = emptyState, action) => {
    if (!applyChanges.match(action)) return state;
    const { datasetId, documents } = action.payload;
    const baseState = datasetId === state.datasetId ? state : emptyState;
    return {
      datasetId,
      cursor: Math.max(baseState.cursor, ...documents.map(({ updatedAt }) => updatedAt)),
      documentsById: { ...baseState.documentsById, ...indexById(documents) },
    };
  };

  return { name, schema, cacheFormat: { version: 1, schema: stateSchema }, reducer, applyChanges };
}
