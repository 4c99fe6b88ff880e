import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

import { type User, userSchema } from '../../../domain/accounts/user';
import type { Fixture } from '../../../domain/notifications/pushPayloads';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import {
  getPredictionId,
  type Prediction,
  predictionSchema,
} from '../../../domain/pools/prediction';
import type { Match } from '../../../domain/tournament/match';
import { teamSchema } from '../../../domain/tournament/team';
import { readDocuments } from '../common/documents';
import { listPrivatePoolIds } from '../common/profile';
import { getPredictionReference, getProfileReference } from '../pools/references';

export function readUsers(userIds: string[]): Promise<User[]> {
  return readDocuments(userIds.map(getProfileReference), userSchema);
}

export async function readFixture(match: Match): Promise<Fixture> {
  const paths = [`teams/${match.homeTeamId}`, `teams/${match.awayTeamId}`];
  const references = paths.map((path) => getFirestore().doc(path));
  const [home, away] = await readDocuments(references, teamSchema.pick({ names: true }));
  if (!home || !away) throw new Error(`matches/${match.id} requires ${paths.join(' and ')}`);
  return { match, teamNames: { home: home.names, away: away.names } };
}

/** Maps each user's id to their global prediction or, failing that, to one of a private pool. */
export async function readPredictions(
  users: User[],
  matchId: string,
): Promise<Map<string, Prediction>> {
  const getReference = (poolId: string, user: User): DocumentReference =>
    getPredictionReference(getPredictionId(poolId, matchId, user.id));

  const globalReferences = users.map((user) => getReference(GLOBAL_POOL_ID, user));
  const globalPredictions = await readDocuments(globalReferences, predictionSchema);

  const coveredUserIds = new Set(globalPredictions.map(({ userId }) => userId));
  const privateReferences = users
    .filter(({ id }) => !coveredUserIds.has(id))
    .flatMap((user) => listPrivatePoolIds(user).map((poolId) => getReference(poolId, user)));
  const privatePredictions = await readDocuments(privateReferences, predictionSchema);

  const predictions = [...globalPredictions, ...privatePredictions];
  return new Map(predictions.map((prediction) => [prediction.userId, prediction]));
}
