import { collection, deleteDoc, doc, query, setDoc, where } from 'firebase/firestore';

import { type Follow, followSchema, getFollowId } from '../../domain/follows/follow';
import type { FirebaseClient } from './client';
import { type Observer, subscribeToQuery, type Unsubscribe } from './subscriptions';

export function subscribeToFollows(
  { firestore }: FirebaseClient,
  userId: string,
  observer: Observer<Follow[]>,
): Unsubscribe {
  const followsQuery = query(collection(firestore, 'follows'), where('userId', '==', userId));
  return subscribeToQuery(followsQuery, followSchema, observer);
}

export function writeFollow({ firestore }: FirebaseClient, follow: Follow): Promise<void> {
  return setDoc(doc(firestore, 'follows', getFollowId(follow.userId, follow.targetId)), follow);
}

export function deleteFollow({ firestore }: FirebaseClient, follow: Follow): Promise<void> {
  return deleteDoc(doc(firestore, 'follows', getFollowId(follow.userId, follow.targetId)));
}
