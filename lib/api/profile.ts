import { doc, updateDoc } from 'firebase/firestore';

import type { EnsureProfileRequest } from '../../domain/accounts/ensureProfileRequest';
import { userSchema, type User } from '../../domain/accounts/user';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import { subscribeToDocument, type Observer, type Unsubscribe } from './subscriptions';

/** The fields that the rules let a profile's owner write. */
type ProfileUpdate = Partial<
  Pick<
    User,
    'displayName' | 'language' | 'theme' | 'timeZone' | 'notificationsOn' | 'notificationTypes'
  >
>;

export function subscribeToProfile(
  { firestore }: FirebaseClient,
  userId: string,
  observer: Observer<User | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'users', userId), userSchema, observer);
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
