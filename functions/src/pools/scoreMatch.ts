import { chunk } from 'es-toolkit';
import { FieldPath, getFirestore, type Query } from 'firebase-admin/firestore';
import * as z from 'zod';

import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import type { TaskQueue } from '../common/taskQueue';
import { scorePredictionPage, SCORING_PAGE_SIZE, type ScoringPage } from './scorePredictionPage';

/** Prediction ids that one invocation lists. */
const SCAN_SIZE = 4 * SCORING_PAGE_SIZE;

/** A position in a match's predictions: those of private pools, then those of the global pool. */
export const predictionScanSchema = z.object({
  matchId: z.string(),
  poolType: z.enum(['PRIVATE', 'GLOBAL']),
  cursor: z.object({ poolId: z.string(), predictionId: z.string() }).nullable(),
});
type PredictionScan = z.infer<typeof predictionScanSchema>;

function queryMatchPredictions(matchId: string): Query {
  return getFirestore().collection('predictions').where('matchId', '==', matchId).select('poolId');
}

function buildScanQuery({ matchId, poolType, cursor }: PredictionScan): Query {
  const predictions = queryMatchPredictions(matchId).limit(SCAN_SIZE);
  if (poolType === 'GLOBAL') {
    const query = predictions.where('poolId', '==', GLOBAL_POOL_ID).orderBy(FieldPath.documentId());
    return cursor ? query.startAfter(cursor.predictionId) : query;
  }
  const query = predictions
    .where('poolId', '!=', GLOBAL_POOL_ID)
    .orderBy('poolId')
    .orderBy(FieldPath.documentId());
  return cursor ? query.startAfter(cursor.poolId, cursor.predictionId) : query;
}

/** Enqueues the next pages of `scan`, which run in parallel, and a task that continues the scan. */
export async function enqueueScoringPages(
  taskQueue: TaskQueue,
  scan: PredictionScan,
): Promise<void> {
  const { matchId } = scan;
  const { docs } = await buildScanQuery(scan).get();
  const pages = chunk(docs, SCORING_PAGE_SIZE).map((documents): ScoringPage => ({
    matchId,
    predictionIds: documents.map(({ id }) => id),
  }));
  await Promise.all(pages.map((page) => taskQueue.enqueue('scorePredictionPage', page)));

  const lastDocument = docs.at(-1);
  if (lastDocument && docs.length === SCAN_SIZE) {
    const cursor = { poolId: lastDocument.get('poolId'), predictionId: lastDocument.id };
    await taskQueue.enqueue('enqueueScoringPages', { ...scan, cursor });
  } else if (scan.poolType === 'PRIVATE') {
    await taskQueue.enqueue('enqueueScoringPages', { matchId, poolType: 'GLOBAL', cursor: null });
  }
}

/** Scores up to one page of predictions at once, and hands a larger job to the task queue. */
export async function scoreMatch(taskQueue: TaskQueue, matchId: string): Promise<void> {
  const { docs } = await queryMatchPredictions(matchId)
    .limit(SCORING_PAGE_SIZE + 1)
    .get();
  if (docs.length > SCORING_PAGE_SIZE) {
    await enqueueScoringPages(taskQueue, { matchId, poolType: 'PRIVATE', cursor: null });
  } else if (docs.length > 0) {
    await scorePredictionPage({ matchId, predictionIds: docs.map(({ id }) => id) });
  }
}
