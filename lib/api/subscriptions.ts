import {
  documentId,
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  query as buildQuery,
  type QuerySnapshot,
  type SnapshotMetadata,
  where,
} from 'firebase/firestore';
import type * as z from 'zod';

import { DomainError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';

const FIRST_SNAPSHOT_TIMEOUT_MS = 15 * SECOND_MS;

export type Unsubscribe = () => void;

export interface Observer<Value> {
  onData(value: Value, metadata: { hasPendingWrites: boolean }): void;
  onError(error: unknown): void;
}

interface SnapshotHandler<Snapshot> {
  next(snapshot: Snapshot): void;
  error(error: unknown): void;
  cancelTimeout(): void;
}

/** The document id is supplied as `id`. A pending server timestamp reads as its local estimate. */
export function parseSnapshot<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

// Without a connection Firestore reports an empty cached snapshot and no error. Cached snapshots
// are therefore dropped, and a timeout reports the failure while the listener keeps retrying.
function createSnapshotHandler<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  parseValue: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
): SnapshotHandler<Snapshot> {
  const timeoutId = setTimeout(() => {
    const message = `No server snapshot within ${FIRST_SNAPSHOT_TIMEOUT_MS} ms`;
    observer.onError(new DomainError('NETWORK_UNAVAILABLE', message));
  }, FIRST_SNAPSHOT_TIMEOUT_MS);
  return {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return;
      clearTimeout(timeoutId);
      try {
        observer.onData(parseValue(snapshot), snapshot.metadata);
      } catch (error) {
        observer.onError(error);
      }
    },
    error(error) {
      clearTimeout(timeoutId);
      observer.onError(error);
    },
    cancelTimeout: () => clearTimeout(timeoutId),
  };
}

/** Reports null while the document does not exist. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  const handler = createSnapshotHandler(
    (snapshot: DocumentSnapshot) => (snapshot.exists() ? parseSnapshot(snapshot, schema) : null),
    observer,
  );
  const unsubscribe = onSnapshot(reference, { includeMetadataChanges: true }, handler);
  return () => {
    handler.cancelTimeout();
    unsubscribe();
  };
}

export function subscribeToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  const handler = createSnapshotHandler(
    (snapshot: QuerySnapshot) => snapshot.docs.map((document) => parseSnapshot(document, schema)),
    observer,
  );
  const unsubscribe = onSnapshot(query, { includeMetadataChanges: true }, handler);
  return () => {
    handler.cancelTimeout();
    unsubscribe();
  };
}

/**
 * `subscribeToDocument` for a document that the server creates while the app listens. On the
 * emulator a document listener can miss a creation that overlaps another request; a query cannot.
 * The rules must allow `list`.
 */
export function subscribeToDocumentByQuery<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  const idQuery = buildQuery(reference.parent, where(documentId(), '==', reference.id));
  return subscribeToQuery(idQuery, schema, {
    onData: ([value], metadata) => observer.onData(value ?? null, metadata),
    onError: observer.onError,
  });
}
