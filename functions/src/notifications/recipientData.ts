import { chunk } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { userSchema, type User } from '../../../domain/accounts/user';
import type { Fixture } from '../../../domain/notifications/pushPayloads';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import {
  getPredictionId,
  predictionSchema,
  type Prediction,
} from '../../../domain/pools/prediction';
import type { Match } from '../../../domain/tournament/match';
import { teamSchema } from '../../../domain/tournament/team';
import { parseDocuments } from '../shared/documents';
import { readDocuments } from '../shared/readDocuments';

const MAX_IN_FILTER_SIZE = 30;

export function readUsers(userIds: string[]): Promise<User[]> {
  const paths = userIds.map((userId) => `users/${userId}`);
  return readDocuments(paths, userSchema);
}

export async function readFixture(match: Match): Promise<Fixture> {
  const paths = [`teams/${match.homeTeamId}`, `teams/${match.awayTeamId}`];
  const [home, away] = await readDocuments(paths, teamSchema.pick({ names: true }));
  if (!home || !away) throw new Error(`matches/${match.id} requires ${paths.join(' and ')}`);
  return { match, teamNames: { home: home.names, away: away.names } };
}

export function isInPrivatePool({ poolIds }: User): boolean {
  return poolIds.some((poolId) => poolId !== GLOBAL_POOL_ID);
}

async function queryPredictions(userIds: string[], matchId: string): Promise<Prediction[]> {
  const matchPredictions = getFirestore().collection('predictions').where('matchId', '==', matchId);
  const snapshots = await Promise.all(
    chunk(userIds, MAX_IN_FILTER_SIZE).map((ids) =>
      matchPredictions.where('userId', 'in', ids).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => parseDocuments(snapshot, predictionSchema));
}

/** Maps each user's id to their global prediction or, failing that, to one of a private pool. */
export async function readPredictions(
  users: User[],
  matchId: string,
): Promise<Map<string, Prediction>> {
  const paths = users.map(
    ({ id }) => `predictions/${getPredictionId(GLOBAL_POOL_ID, matchId, id)}`,
  );
  const globalPredictions = await readDocuments(paths, predictionSchema);
  const predictionsByUserId = new Map(
    globalPredictions.map((prediction) => [prediction.userId, prediction]),
  );

  const remainingUserIds = users
    .filter((user) => !predictionsByUserId.has(user.id) && isInPrivatePool(user))
    .map(({ id }) => id);
  for (const prediction of await queryPredictions(remainingUserIds, matchId)) {
    predictionsByUserId.set(prediction.userId, prediction);
  }
  return predictionsByUserId;
}
