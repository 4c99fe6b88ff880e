import { chunk } from 'es-toolkit';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { getPredictionId } from '../../domain/pools/prediction';
import { DAY_MS } from '../../domain/time';
import { encodeDocument } from '../../functions/src/common/documents';
import { buildInvite } from '../../functions/src/pools/invites';
import { buildMembership } from '../../functions/src/pools/memberships';
import { buildUser } from './builders';
import { seedDocument } from './seed';

const POOL_CREATED_AT = Date.UTC(2026, 5, 1);

async function mergeDocuments(entries) {
  for (const batchEntries of chunk(entries, 500)) {
    const batch = getFirestore().batch();
    for (const [path, fields] of batchEntries) {
      batch.set(getFirestore().doc(path), encodeDocument(fields), { merge: true });
    }
    await batch.commit();
  }
}

/** `user-1` to `user-${userCount}`. */
export function buildUserIds(userCount) {
  return Array.from({ length: userCount }, (_, index) => `user-${index + 1}`);
}

/** The `poolIds` of a user in `privatePoolCount` pools, none of which is seeded. */
export function buildPoolIds(privatePoolCount) {
  return ['global', ...Array.from({ length: privatePoolCount }, (_, index) => `other-${index}`)];
}

/** Seeds a profile and a membership of `poolId` for each user, who join in the given order. */
export function seedMembers(poolId, userIds) {
  const poolIds = FieldValue.arrayUnion('global', poolId);
  return mergeDocuments(
    userIds.flatMap((id, index) => {
      const profile = buildUser({ id, poolIds });
      return [
        [`users/${id}`, profile],
        [`memberships/${poolId}_${id}`, buildMembership(poolId, profile, POOL_CREATED_AT + index)],
      ];
    }),
  );
}

/** Seeds a private pool with its invite and members. The first member is the owner. */
export async function seedPool({ id = 'pool-1', inviteCode = 'K7PX2M', memberIds }) {
  await seedDocument(`pools/${id}`, {
    id,
    name: 'Sunday League',
    ownerId: memberIds[0],
    inviteCode,
    isGlobal: false,
    memberCount: memberIds.length,
    createdAt: POOL_CREATED_AT,
  });
  await seedDocument(`inviteCodes/${inviteCode}`, buildInvite(id));
  await seedMembers(id, memberIds);
}

/** Each prediction defaults to 2–1 for M001, by user-1 in pool-1, written a day ago. */
export function seedPredictions(overridesList) {
  const defaults = { userId: 'user-1', poolId: 'pool-1', matchId: 'M001', home: 2, away: 1 };
  return mergeDocuments(
    overridesList.map((overrides) => {
      const prediction = { ...defaults, updatedAt: Date.now() - DAY_MS, ...overrides };
      const { poolId, matchId, userId } = prediction;
      return [`predictions/${getPredictionId(poolId, matchId, userId)}`, prediction];
    }),
  );
}

export function seedPrediction(overrides = {}) {
  return seedPredictions([overrides]);
}
