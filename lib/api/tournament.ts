import { collection, doc, onSnapshot, query, Timestamp, where } from 'firebase/firestore';
import type * as z from 'zod';

import { DomainError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';
import {
  FEED_STATUS_PATH,
  type FeedStatus,
  feedStatusSchema,
} from '../../domain/tournament/feedStatus';
import { type MatchDetails, matchDetailsSchema } from '../../domain/tournament/matchDetails';
import { type MatchEvent, matchEventSchema } from '../../domain/tournament/matchEvent';
import type { FirebaseClient } from './client';
import {
  type Observer,
  parseSnapshot,
  subscribeToDocumentByQuery,
  subscribeToQuery,
  type Unsubscribe,
} from './subscriptions';

// A restarted listener first reports the cached document, so a cached snapshot alone is no failure.
const RECONNECT_TIMEOUT_MS = 5 * SECOND_MS;

/** Reports an error when Firestore stays disconnected, and data again when it reconnects. */
export function subscribeToFeedStatus(
  { firestore }: FirebaseClient,
  observer: Observer<FeedStatus>,
): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function reportDisconnection(): void {
    const message = `Firestore did not reconnect within ${RECONNECT_TIMEOUT_MS} ms`;
    observer.onError(new DomainError('NETWORK_UNAVAILABLE', message));
  }

  const unsubscribe = onSnapshot(
    doc(firestore, FEED_STATUS_PATH),
    { includeMetadataChanges: true },
    (snapshot) => {
      clearTimeout(timeoutId);
      if (snapshot.metadata.fromCache) {
        timeoutId = setTimeout(reportDisconnection, RECONNECT_TIMEOUT_MS);
        return;
      }
      const result = feedStatusSchema.safeParse(snapshot.data());
      if (result.success) observer.onData(result.data, snapshot.metadata);
      else if (snapshot.exists()) observer.onError(result.error);
    },
    observer.onError,
  );
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

interface ChangeQuery<Value> {
  collectionName: string;
  schema: z.ZodType<Value>;
  /** Only documents whose `updatedAt` is greater are read. */
  cursor: number;
}

/** Reports each document once per change, so that unchanged documents keep their identity. */
export function subscribeToChangedDocuments<Value>(
  { firestore }: FirebaseClient,
  { collectionName, schema, cursor }: ChangeQuery<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  const isNewer = where('updatedAt', '>', Timestamp.fromMillis(cursor));
  // A cached snapshot can be incomplete, so its changes are held until the server confirms them.
  const changedIds = new Set<string>();
  return onSnapshot(
    query(collection(firestore, collectionName), isNewer),
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges()) changedIds.add(change.doc.id);
      if (snapshot.metadata.fromCache || changedIds.size === 0) return;
      try {
        const changedDocuments = snapshot.docs.filter(({ id }) => changedIds.has(id));
        const values = changedDocuments.map((document) => parseSnapshot(document, schema));
        changedIds.clear();
        observer.onData(values, snapshot.metadata);
      } catch (error) {
        observer.onError(error);
      }
    },
    observer.onError,
  );
}

export function subscribeToMatchEvents(
  { firestore }: FirebaseClient,
  matchId: string,
  observer: Observer<MatchEvent[]>,
): Unsubscribe {
  const eventsQuery = query(collection(firestore, 'events'), where('matchId', '==', matchId));
  return subscribeToQuery(eventsQuery, matchEventSchema, observer);
}

export function subscribeToMatchDetails(
  { firestore }: FirebaseClient,
  matchId: string,
  observer: Observer<MatchDetails | null>,
): Unsubscribe {
  return subscribeToDocumentByQuery(
    doc(firestore, 'matchDetails', matchId),
    matchDetailsSchema,
    observer,
  );
}
