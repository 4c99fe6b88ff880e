import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { User } from '../../domain/accounts/user';
import { getFollowId } from '../../domain/follows/follow';
import { GLOBAL_POOL_ID } from '../../domain/pools/pool';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import type { Match } from '../../domain/tournament/match';
import { buildProfile } from '../../functions/src/accounts/ensureProfile';
import { buildInvite } from '../../functions/src/pools/invites';
import { buildMembership } from '../../functions/src/pools/memberships';
import {
  getInviteReference,
  getMembershipReference,
  getPoolReference,
  getPredictionReference,
  getProfileReference,
} from '../../functions/src/pools/references';
import { TEST_LOGINS } from '../testLogins';
import { commitWrites, type DocumentWrite } from './commitWrites';
import {
  DEMO_FANS,
  DEMO_FOLLOWS,
  DEMO_POOLS,
  type DemoFan,
  type DemoPool,
  getDemoPoolIds,
} from './demoFans';
import { buildDemoPredictions } from './demoPredictions';

interface DemoTournament {
  /** The replay's shifted matches as they stand at `now`. */
  matches: readonly Match[];
  now: number;
}

const PREMIUM_DURATION_MS = 30 * DAY_MS;

async function createTestLoginAccounts(): Promise<void> {
  const { errors } = await getAuth().importUsers(
    TEST_LOGINS.map(({ userId, email }) => ({
      uid: userId,
      email,
      emailVerified: true,
      providerData: [{ providerId: 'google.com', uid: userId, email }],
    })),
  );
  if (errors.length > 0) throw new Error(`importUsers failed: ${JSON.stringify(errors)}`);
}

function buildDemoProfile({ userId, displayName }: DemoFan, createdAt: number, now: number): User {
  const isPremium = TEST_LOGINS.some(
    (login) => login.userId === userId && login.role === 'premium',
  );
  return {
    ...buildProfile(userId, { language: 'en' }),
    displayName,
    isPremium,
    premiumUntil: isPremium ? now + PREMIUM_DURATION_MS : null,
    poolIds: getDemoPoolIds(userId),
    createdAt,
  };
}

function buildMembershipWrite(poolId: string, profile: User, joinedAt: number): DocumentWrite {
  const reference = getMembershipReference(poolId, profile.id);
  return { reference, fields: buildMembership(poolId, profile, joinedAt) };
}

function buildProfileWrites(profile: User): DocumentWrite[] {
  return [
    { reference: getProfileReference(profile.id), fields: profile },
    buildMembershipWrite(GLOBAL_POOL_ID, profile, profile.createdAt),
  ];
}

function buildPoolWrites(demoPool: DemoPool, profiles: User[], createdAt: number): DocumentWrite[] {
  const { memberIds, ...pool } = demoPool;
  const members = profiles.filter(({ id }) => memberIds.includes(id));
  return [
    {
      reference: getPoolReference(pool.id),
      fields: { ...pool, isGlobal: false, memberCount: members.length, createdAt },
    },
    { reference: getInviteReference(pool.inviteCode), fields: buildInvite(pool.id) },
    ...members.map((member) =>
      buildMembershipWrite(pool.id, member, createdAt + memberIds.indexOf(member.id) * MINUTE_MS),
    ),
  ];
}

/** Creates the test logins and the demo fans, with their pools and unscored predictions. */
export async function seedDemoData({ matches, now }: DemoTournament): Promise<void> {
  const firstSignUpAt = Math.min(now, ...matches.map(({ kickoffUtc }) => kickoffUtc)) - 7 * DAY_MS;
  const profiles = DEMO_FANS.map((fan, index) =>
    buildDemoProfile(fan, firstSignUpAt + index * MINUTE_MS, now),
  );

  await createTestLoginAccounts();
  await commitWrites([
    ...profiles.flatMap(buildProfileWrites),
    ...DEMO_POOLS.flatMap((pool) => buildPoolWrites(pool, profiles, firstSignUpAt + DAY_MS)),
    ...DEMO_FOLLOWS.map((follow) => ({
      reference: getFirestore().doc(`follows/${getFollowId(follow.userId, follow.targetId)}`),
      fields: follow,
    })),
    ...buildDemoPredictions(matches, now).map(({ id, ...fields }) => ({
      reference: getPredictionReference(id),
      fields,
    })),
  ]);
}
