import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getFollowId } from '../../domain/follows/follow';
import { DAY_MS } from '../../domain/time';
import { encodeDocument } from '../../functions/src/common/documents';
import { invokeCallable } from '../support/invokeCallable';
import { seedDocument } from '../support/seed';
import { FANS, POOL_COUNT } from './fans';

export function getPushTokenValue({ userId }) {
  return `push-token-of-${userId}`;
}

async function registerFan(functions, fan) {
  const { userId } = fan;
  await getAuth().createUser({ uid: userId });
  await invokeCallable(functions.ensureProfile, { language: fan.language }, { userId });
  if (fan.hasPushToken) {
    const token = { platform: 'android', value: getPushTokenValue(fan) };
    await invokeCallable(functions.registerPushToken, token, { userId });
  }
  const profileFields = {
    premiumUntil: fan.isPremium ? Date.now() + DAY_MS : null,
    notificationsOn: fan.hasNotificationsOn,
    'notificationTypes.halfTime': fan.hasHalfTimeOn,
  };
  await getFirestore().doc(`users/${userId}`).update(encodeDocument(profileFields));
  for (const follow of fan.follows) {
    await seedDocument(`follows/${getFollowId(userId, follow.targetId)}`, { ...follow, userId });
  }
}

async function registerPool(functions, poolIndex) {
  const [owner, ...members] = FANS.filter((fan) => fan.poolIndex === poolIndex);
  await registerFan(functions, owner);
  const { poolId, inviteCode } = await invokeCallable(
    functions.createPool,
    { name: `Pool ${poolIndex}` },
    { userId: owner.userId },
  );
  for (const member of members) {
    await registerFan(functions, member);
    await invokeCallable(functions.joinPool, { code: inviteCode }, { userId: member.userId });
  }
  return poolId;
}

/** Signs every fan up and into a pool through the callables. Returns the pool ids by pool index. */
export async function registerFans(functions) {
  const poolIds = [];
  // One at a time: concurrent transactions with queries time out on the emulator's locks.
  for (let poolIndex = 0; poolIndex < POOL_COUNT; poolIndex += 1) {
    poolIds.push(await registerPool(functions, poolIndex));
  }
  return poolIds;
}
