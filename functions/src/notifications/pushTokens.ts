import { getFirestore, type Query } from 'firebase-admin/firestore';

import type { PushToken } from '../../../domain/notifications/push';
import { encodeDocument } from '../common/documents';
import { requireProfile } from '../common/profile';

const CLEARED_TOKEN_FIELDS = { pushToken: null, pushPlatform: null };

function buildTokenOwnerQuery(token: PushToken): Query {
  return getFirestore().collection('users').where('pushToken', '==', token.value);
}

/** Moves `token` from any other account to `userId`, and starts that user's reminder checks. */
export function registerPushToken(token: PushToken, userId: string): Promise<void> {
  const firestore = getFirestore();
  return firestore.runTransaction(async (transaction) => {
    await requireProfile(userId, transaction);
    const owners = await transaction.get(buildTokenOwnerQuery(token));
    for (const owner of owners.docs) {
      if (owner.id !== userId) transaction.update(owner.ref, CLEARED_TOKEN_FIELDS);
    }
    transaction.update(firestore.doc(`users/${userId}`), {
      pushToken: token.value,
      pushPlatform: token.platform,
    });
    const reminder = encodeDocument({ userId, nextCheckAt: Date.now() });
    transaction.set(firestore.doc(`reminders/${userId}`), reminder, { merge: true });
  });
}

export function unregisterPushToken(token: PushToken): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const owners = await transaction.get(buildTokenOwnerQuery(token));
    for (const owner of owners.docs) transaction.update(owner.ref, CLEARED_TOKEN_FIELDS);
  });
}
