import {
  collection,
  doc,
  getDocsFromServer,
  type Query,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';

import { getPredictionId, type Prediction, predictionSchema } from '../../domain/pools/prediction';
import type { ScoresByPool } from '../../domain/pools/predictionEditing';
import type { FirebaseClient } from './client';
import { combineSubscriptions } from './combineSubscriptions';
import { type Observer, parseSnapshot, subscribeToQuery, type Unsubscribe } from './subscriptions';

/** The rules require the caller's `userId`, or a private `poolId` and matches that have started. */
export interface PredictionFilter {
  matchIds: readonly string[];
  userId?: string;
  poolId?: string;
}

export type PredictionTarget = Pick<Prediction, 'userId' | 'matchId'>;

function createMatchQuery(
  { firestore }: FirebaseClient,
  matchId: string,
  { userId, poolId }: Omit<PredictionFilter, 'matchIds'>,
): Query {
  const constraints = [where('matchId', '==', matchId)];
  if (userId !== undefined) constraints.push(where('userId', '==', userId));
  if (poolId !== undefined) constraints.push(where('poolId', '==', poolId));
  return query(collection(firestore, 'predictions'), ...constraints);
}

export async function fetchPredictions(
  firebase: FirebaseClient,
  { userId, matchId }: PredictionTarget,
): Promise<Prediction[]> {
  const { docs } = await getDocsFromServer(createMatchQuery(firebase, matchId, { userId }));
  return docs.map((document) => parseSnapshot(document, predictionSchema));
}

/** Runs one query per match. Firestore shares equal queries, so screens also share their reads. */
export function subscribeToPredictions(
  firebase: FirebaseClient,
  filter: PredictionFilter,
  observer: Observer<Prediction[]>,
): Unsubscribe {
  return combineSubscriptions<Prediction[]>(
    filter.matchIds,
    (matchId, matchObserver) =>
      subscribeToQuery(
        createMatchQuery(firebase, matchId, filter),
        predictionSchema,
        matchObserver,
      ),
    {
      onData: (predictionLists, metadata) => observer.onData(predictionLists.flat(), metadata),
      onError: observer.onError,
    },
  );
}

/** Writes one match's predictions atomically. Resolves when the server has accepted them. */
export function savePredictions(
  { firestore }: FirebaseClient,
  { userId, matchId }: PredictionTarget,
  scoresByPool: ScoresByPool,
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const [poolId, { home, away }] of Object.entries(scoresByPool)) {
    const reference = doc(firestore, 'predictions', getPredictionId(poolId, matchId, userId));
    batch.set(reference, { userId, poolId, matchId, home, away, updatedAt: serverTimestamp() });
  }
  return batch.commit();
}
