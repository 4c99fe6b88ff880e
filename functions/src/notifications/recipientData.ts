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
import { readDocuments } from '../shared/readDocuments';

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

export function listPrivatePoolIds({ poolIds }: User): string[] {
  return poolIds.filter((poolId) => poolId !== GLOBAL_POOL_ID);
}

/** Maps each user's id to their global prediction or, failing that, to one of a private pool. */
export async function readPredictions(
  users: User[],
  matchId: string,
): Promise<Map<string, Prediction>> {
  const getPath = (poolId: string, user: User): string =>
    `predictions/${getPredictionId(poolId, matchId, user.id)}`;

  const globalPaths = users.map((user) => getPath(GLOBAL_POOL_ID, user));
  const globalPredictions = await readDocuments(globalPaths, predictionSchema);

  const coveredUserIds = new Set(globalPredictions.map(({ userId }) => userId));
  const privatePaths = users
    .filter(({ id }) => !coveredUserIds.has(id))
    .flatMap((user) => listPrivatePoolIds(user).map((poolId) => getPath(poolId, user)));
  const privatePredictions = await readDocuments(privatePaths, predictionSchema);

  const predictions = [...globalPredictions, ...privatePredictions];
  return new Map(predictions.map((prediction) => [prediction.userId, prediction]));
}
