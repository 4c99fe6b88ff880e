import { doc, getDoc, updateDoc } from 'firebase/firestore';
import * as z from 'zod';

import type { EnsureProfileRequest } from '../../domain/accounts/ensureProfileRequest';
import { type User, userSchema } from '../../domain/accounts/user';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import { type Observer, subscribeToDocument, type Unsubscribe } from './subscriptions';

/** The fields that the rules let a profile's owner write. */
export type ProfileUpdate = Partial<
  Pick<
    User,
    'displayName' | 'language' | 'theme' | 'timeZone' | 'notificationsOn' | 'notificationTypes'
  >
>;

// The Firestore SDK keeps applying a pending update after the document's deletion, which gives a
// snapshot with only the updated fields.
const deletedProfileSchema = z.object({ createdAt: z.never().optional() }).transform(() => null);
const profileSnapshotSchema = z.union([userSchema, deletedProfileSchema]);

export function subscribeToProfile(
  { firestore }: FirebaseClient,
  userId: string,
  observer: Observer<User | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'users', userId), profileSnapshotSchema, observer);
}

export async function readProfilePushToken(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<string | null> {
  const snapshot = await getDoc(doc(firestore, 'users', userId));
  return snapshot.get('pushToken') ?? null;
}

/** Resolves when the server acknowledges the write, so it stays pending while offline. */
export function updateProfile(
  { firestore }: FirebaseClient,
  userId: string,
  fields: ProfileUpdate,
): Promise<void> {
  return updateDoc(doc(firestore, 'users', userId), fields);
}

export function ensureProfile(
  firebase: FirebaseClient,
  request: EnsureProfileRequest,
): Promise<void> {
  return callFunction(firebase, 'ensureProfile', request);
}

export function deleteMyData(firebase: FirebaseClient): Promise<void> {
  return callFunction(firebase, 'deleteMyData');
}
