import { collection, doc, limit, orderBy, query, updateDoc, where } from 'firebase/firestore';

import { getMembershipId, type Membership, membershipSchema } from '../../domain/pools/membership';
import { type Pool, poolSchema } from '../../domain/pools/pool';
import { MAX_LEADERBOARD_SIZE, RANKING_ORDER } from '../../domain/pools/ranking';
import type {
  CreatePoolRequest,
  CreatePoolResponse,
  GlobalRankResponse,
  JoinPoolRequest,
  JoinPoolResponse,
  PoolRequest,
  RegenerateInviteCodeResponse,
  RemoveMemberRequest,
} from '../../domain/pools/requests';
import { SECOND_MS } from '../../domain/time';
import { applyTimeout } from '../timeout';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from './subscriptions';

const RENAME_TIMEOUT_MS = 15 * SECOND_MS;

export function subscribeToPool(
  { firestore }: FirebaseClient,
  poolId: string,
  observer: Observer<Pool | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'pools', poolId), poolSchema, observer);
}

/** Every member of a private pool, or the top of the global pool. */
export function subscribeToMembers(
  { firestore }: FirebaseClient,
  poolId: string,
  observer: Observer<Membership[]>,
): Unsubscribe {
  const membersQuery = query(
    collection(firestore, 'memberships'),
    where('poolId', '==', poolId),
    ...RANKING_ORDER.map(({ field, direction }) => orderBy(field, direction)),
    limit(MAX_LEADERBOARD_SIZE),
  );
  return subscribeToQuery(membersQuery, membershipSchema, observer);
}

export function subscribeToMembership(
  { firestore }: FirebaseClient,
  { poolId, userId }: Pick<Membership, 'poolId' | 'userId'>,
  observer: Observer<Membership | null>,
): Unsubscribe {
  const reference = doc(firestore, 'memberships', getMembershipId(poolId, userId));
  return subscribeToDocument(reference, membershipSchema, observer);
}

export function createPool(
  firebase: FirebaseClient,
  request: CreatePoolRequest,
): Promise<CreatePoolResponse> {
  return callFunction(firebase, 'createPool', request);
}

export function joinPool(
  firebase: FirebaseClient,
  request: JoinPoolRequest,
): Promise<JoinPoolResponse> {
  return callFunction(firebase, 'joinPool', request);
}

export function leavePool(firebase: FirebaseClient, request: PoolRequest): Promise<void> {
  return callFunction(firebase, 'leavePool', request);
}

export function renamePool(
  { firestore }: FirebaseClient,
  poolId: string,
  name: string,
): Promise<void> {
  const write = updateDoc(doc(firestore, 'pools', poolId), { name });
  return applyTimeout(write, RENAME_TIMEOUT_MS, 'NETWORK_UNAVAILABLE');
}

export function regenerateInviteCode(
  firebase: FirebaseClient,
  request: PoolRequest,
): Promise<RegenerateInviteCodeResponse> {
  return callFunction(firebase, 'regenerateInviteCode', request);
}

export function removeMember(
  firebase: FirebaseClient,
  request: RemoveMemberRequest,
): Promise<void> {
  return callFunction(firebase, 'removeMember', request);
}

export function deletePool(firebase: FirebaseClient, request: PoolRequest): Promise<void> {
  return callFunction(firebase, 'deletePool', request);
}

export function getGlobalRank(firebase: FirebaseClient): Promise<GlobalRankResponse> {
  return callFunction(firebase, 'getGlobalRank');
}
