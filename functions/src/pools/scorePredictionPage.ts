import { isEqual } from 'es-toolkit';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import {
  getMembershipId,
  type Membership,
  membershipSchema,
} from '../../../domain/pools/membership';
import { type Prediction, predictionSchema } from '../../../domain/pools/prediction';
import {
  computeFinalPoints,
  computeTotals,
  isPredictionCounted,
} from '../../../domain/pools/scoring';
import { type Match, matchSchema } from '../../../domain/tournament/match';
import { encodeDocument, parseDocument, readDocuments } from '../common/documents';
import { getMatchReference, getMembershipReference, getPredictionReference } from './references';

/** Predictions per transaction. Each costs at most two writes. */
export const SCORING_PAGE_SIZE = 250;

export const scoringPageSchema = z.object({
  matchId: z.string(),
  predictionIds: z.array(z.string()).max(SCORING_PAGE_SIZE),
});
export type ScoringPage = z.infer<typeof scoringPageSchema>;

interface MemberPrediction {
  prediction: Prediction;
  membership: Membership;
}

/** Omits whoever has left the pool or deleted their data since the page was listed. */
async function readMemberPredictions(
  transaction: Transaction,
  predictionIds: string[],
): Promise<MemberPrediction[]> {
  const predictions = await readDocuments(
    predictionIds.map(getPredictionReference),
    predictionSchema,
    transaction,
  );
  const memberships = await readDocuments(
    predictions.map(({ poolId, userId }) => getMembershipReference(poolId, userId)),
    membershipSchema,
    transaction,
  );
  const membershipsById = new Map(
    memberships.map((member) => [getMembershipId(member.poolId, member.userId), member]),
  );
  return predictions.flatMap((prediction) => {
    const membership = membershipsById.get(getMembershipId(prediction.poolId, prediction.userId));
    return membership ? { prediction, membership } : [];
  });
}

function writePoints(
  transaction: Transaction,
  match: Match,
  { prediction, membership }: MemberPrediction,
): void {
  const points = computeFinalPoints(prediction, match);
  const lockedAt = match.startedAt;
  if (points !== prediction.points || lockedAt !== prediction.lockedAt) {
    transaction.update(getPredictionReference(prediction.id), encodeDocument({ points, lockedAt }));
  }

  const pointsByMatch = { ...membership.pointsByMatch };
  if (points !== null && isPredictionCounted(prediction, match)) pointsByMatch[match.id] = points;
  else delete pointsByMatch[match.id];
  if (isEqual(pointsByMatch, membership.pointsByMatch)) return;
  transaction.update(getMembershipReference(membership.poolId, membership.userId), {
    // Sending the whole map would make each write grow with the member's history.
    [`pointsByMatch.${match.id}`]: pointsByMatch[match.id] ?? FieldValue.delete(),
    ...computeTotals(pointsByMatch),
  });
}

/**
 * Scores against the match as it is stored now, and writes totals instead of increments, so pages
 * can run repeatedly, concurrently and in any order.
 */
export function scorePredictionPage({ matchId, predictionIds }: ScoringPage): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const match = parseDocument(await transaction.get(getMatchReference(matchId)), matchSchema);
    if (!match) return;
    for (const memberPrediction of await readMemberPredictions(transaction, predictionIds)) {
      writePoints(transaction, match, memberPrediction);
    }
  });
}
