import { collection, doc, onSnapshot, query, Timestamp, where } from 'firebase/firestore';
import type * as z from 'zod';

import { DomainError } from '../../domain/errors';
import {
  FEED_STATUS_PATH,
  feedStatusSchema,
  type FeedStatus,
} from '../../domain/tournament/feedStatus';
import { matchDetailsSchema, type MatchDetails } from '../../domain/tournament/matchDetails';
import { matchEventSchema, type MatchEvent } from '../../domain/tournament/matchEvent';
import type { FirebaseClient } from './client';
import {
  parseSnapshot,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from './subscriptions';

/** Reports an error whenever Firestore loses its connection, and data again when it returns. */
export function subscribeToFeedStatus(
  { firestore }: FirebaseClient,
  observer: Observer<FeedStatus>,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, FEED_STATUS_PATH),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        observer.onError(new DomainError('NETWORK_UNAVAILABLE', 'Firestore is unreachable'));
        return;
      }
      const result = feedStatusSchema.safeParse(snapshot.data());
      if (result.success) observer.onData(result.data, snapshot.metadata);
      else if (snapshot.exists()) observer.onError(result.error);
    },
    observer.onError,
  );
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
  return subscribeToDocument(doc(firestore, 'matchDetails', matchId), matchDetailsSchema, observer);
}
