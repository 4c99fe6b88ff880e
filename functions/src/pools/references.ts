import { type DocumentReference, getFirestore, type Query } from 'firebase-admin/firestore';

import { getMembershipId } from '../../../domain/pools/membership';
import { RANKING_ORDER } from '../../../domain/pools/ranking';

export function getProfileReference(userId: string): DocumentReference {
  return getFirestore().doc(`users/${userId}`);
}

export function getPoolReference(poolId: string): DocumentReference {
  return getFirestore().doc(`pools/${poolId}`);
}

export function getMembershipReference(poolId: string, userId: string): DocumentReference {
  return getFirestore().doc(`memberships/${getMembershipId(poolId, userId)}`);
}

export function getPredictionReference(predictionId: string): DocumentReference {
  return getFirestore().doc(`predictions/${predictionId}`);
}

export function getMatchReference(matchId: string): DocumentReference {
  return getFirestore().doc(`matches/${matchId}`);
}

export function getInviteReference(inviteCode: string): DocumentReference {
  return getFirestore().doc(`inviteCodes/${inviteCode}`);
}

export function queryPoolMemberships(poolId: string): Query {
  return getFirestore().collection('memberships').where('poolId', '==', poolId);
}

export function queryLeaderboard(poolId: string): Query {
  let query = queryPoolMemberships(poolId);
  for (const { field, direction } of RANKING_ORDER) query = query.orderBy(field, direction);
  return query;
}

export function queryPoolPredictions(poolId: string): Query {
  return getFirestore().collection('predictions').where('poolId', '==', poolId);
}
