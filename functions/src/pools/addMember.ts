import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { User } from '../../../domain/accounts/user';
import { DomainError } from '../../../domain/errors';
import { GLOBAL_POOL_ID, MAX_POOLS_PER_USER } from '../../../domain/pools/pool';
import {
  getPredictionId,
  isMatchOpen,
  type Prediction,
  predictionSchema,
} from '../../../domain/pools/prediction';
import { matchSchema } from '../../../domain/tournament/match';
import { encodeDocument, parseDocuments, readDocuments } from '../common/documents';
import { listPrivatePoolIds } from '../common/profile';
import { buildMembership } from './memberships';
import {
  getMatchReference,
  getMembershipReference,
  getPredictionReference,
  getProfileReference,
  queryPoolPredictions,
} from './references';

interface NewMember {
  profile: User;
  /** Copied into the pool, so that nobody predicts a match twice. */
  openPredictions: Prediction[];
}

export function assertBelowPoolLimit(profile: User): void {
  const poolCount = listPrivatePoolIds(profile).length;
  if (poolCount >= MAX_POOLS_PER_USER) {
    throw new DomainError(
      'POOL_LIMIT_REACHED',
      `users/${profile.id} is in ${poolCount} private pools`,
    );
  }
}

/**
 * Reads outside a transaction, so that a join locks no match. A copy keeps its `updatedAt`, so it
 * scores as its source does even when the match starts before the copy is committed.
 */
export async function readOpenGlobalPredictions(userId: string): Promise<Prediction[]> {
  const snapshot = await queryPoolPredictions(GLOBAL_POOL_ID).where('userId', '==', userId).get();
  const unscoredPredictions = parseDocuments(snapshot, predictionSchema).filter(
    ({ points }) => points === null,
  );
  if (unscoredPredictions.length === 0) return [];

  const now = Date.now();
  const references = unscoredPredictions.map(({ matchId }) => getMatchReference(matchId));
  const matches = await readDocuments(references, matchSchema);
  const openMatchIds = matches.filter((match) => isMatchOpen(match, now)).map(({ id }) => id);
  return unscoredPredictions.filter(({ matchId }) => openMatchIds.includes(matchId));
}

/** Writes the member's side of a join. The caller checks the limits and counts the member. */
export function addMember(
  transaction: Transaction,
  poolId: string,
  { profile, openPredictions }: NewMember,
): void {
  const membership = buildMembership(poolId, profile, Date.now());
  transaction.set(getMembershipReference(poolId, profile.id), encodeDocument(membership));
  transaction.update(getProfileReference(profile.id), { poolIds: FieldValue.arrayUnion(poolId) });
  for (const { userId, matchId, home, away, updatedAt } of openPredictions) {
    transaction.set(
      getPredictionReference(getPredictionId(poolId, matchId, userId)),
      encodeDocument({ userId, poolId, matchId, home, away, updatedAt }),
    );
  }
}
