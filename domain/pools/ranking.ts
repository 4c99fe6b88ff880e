import type { Membership } from './membership';

/** The most memberships that `firestore.rules` lets one query return. */
export const MAX_LEADERBOARD_SIZE = 100;

/** The `orderBy` clauses that make a Firestore query return members as `rankMembers` does. */
export const RANKING_ORDER = [
  { field: 'points', direction: 'desc' },
  { field: 'exactHits', direction: 'desc' },
  { field: 'joinedAt', direction: 'asc' },
] as const;

type RankingFields = Pick<Membership, 'userId' | 'points' | 'exactHits' | 'joinedAt'>;

export type RankedMember<Member = Membership> = Member & { rank: number };

// Firestore breaks a remaining tie by document id, which within one pool is by userId.
function compareMembers(first: RankingFields, second: RankingFields): number {
  return (
    second.points - first.points ||
    second.exactHits - first.exactHits ||
    first.joinedAt - second.joinedAt ||
    (first.userId < second.userId ? -1 : 1)
  );
}

/** Sorts by points, exact hits and earliest `joinedAt`. Ranks start at 1 and are never shared. */
export function rankMembers<Member extends RankingFields>(
  members: readonly Member[],
): RankedMember<Member>[] {
  return [...members].sort(compareMembers).map((member, index) => ({ ...member, rank: index + 1 }));
}
