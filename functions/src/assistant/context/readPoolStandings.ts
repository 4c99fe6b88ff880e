import type { User } from '../../../../domain/accounts/user';
import { getMembershipId, membershipSchema } from '../../../../domain/pools/membership';
import { GLOBAL_POOL_ID, poolSchema } from '../../../../domain/pools/pool';
import { rankMembers } from '../../../../domain/pools/ranking';
import { parseDocuments, readDocument } from '../../common/documents';
import { listPrivatePoolIds } from '../../common/profile';
import { getGlobalRank } from '../../pools/getGlobalRank';
import { queryLeaderboard, queryPoolMemberships } from '../../pools/references';
import type { PoolStanding } from '../facts/describePools';

const LEADER_COUNT = 5;

async function readPrivateStanding(poolId: string, userId: string): Promise<PoolStanding | null> {
  const [pool, memberships] = await Promise.all([
    readDocument(`pools/${poolId}`, poolSchema),
    queryPoolMemberships(poolId).get(),
  ]);
  const members = rankMembers(parseDocuments(memberships, membershipSchema));
  const ownMember = members.find((member) => member.userId === userId);
  if (!pool || !ownMember) return null;
  return { name: pool.name, ownMember, leaders: members.slice(0, LEADER_COUNT) };
}

async function readGlobalStanding(userId: string): Promise<PoolStanding | null> {
  const membership = await readDocument(
    `memberships/${getMembershipId(GLOBAL_POOL_ID, userId)}`,
    membershipSchema,
  );
  if (!membership) return null;
  const leaderQuery = queryLeaderboard(GLOBAL_POOL_ID).limit(LEADER_COUNT);
  const [{ rank }, leaders] = await Promise.all([getGlobalRank(userId), leaderQuery.get()]);
  return {
    name: null,
    ownMember: { ...membership, rank },
    leaders: rankMembers(parseDocuments(leaders, membershipSchema)),
  };
}

/** The user's private pools, and then the global pool. */
export async function readPoolStandings(profile: User): Promise<PoolStanding[]> {
  const standings = await Promise.all([
    ...listPrivatePoolIds(profile).map((poolId) => readPrivateStanding(poolId, profile.id)),
    readGlobalStanding(profile.id),
  ]);
  return standings.filter((standing) => standing !== null);
}
