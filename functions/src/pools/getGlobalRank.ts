import type { Query } from 'firebase-admin/firestore';

import { DomainError } from '../../../domain/errors';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import type { GlobalRankResponse } from '../../../domain/pools/requests';
import { getMembershipReference, queryLeaderboard } from './references';

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Counts each side of the caller once, since `count()` is billed per 1,000 index entries. */
export async function getGlobalRank(userId: string): Promise<GlobalRankResponse> {
  const membership = await getMembershipReference(GLOBAL_POOL_ID, userId).get();
  if (!membership.exists) {
    throw new DomainError('UNAUTHENTICATED', `${membership.ref.path} does not exist`);
  }

  const leaderboard = queryLeaderboard(GLOBAL_POOL_ID);
  const [precedingCount, followingCount] = await Promise.all([
    countDocuments(leaderboard.endBefore(membership)),
    countDocuments(leaderboard.startAfter(membership)),
  ]);
  const rank = precedingCount + 1;
  return { rank, memberCount: rank + followingCount };
}
