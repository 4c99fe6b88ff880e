import { createHash } from 'node:crypto';

import teams from '../../data/2026/teams.json';

const FAN_COUNT = 200;
export const POOL_COUNT = 10;

/** A repeatable pseudo-random integer from 0 to `limit` − 1. */
function sampleInteger(key, limit) {
  return createHash('sha256').update(key).digest().readUInt32BE() % limit;
}

/** Two teams and a player. Some fans follow both sides of a match, or a team and its player. */
function buildFollows(index) {
  const [firstTeamId, secondTeamId, playerTeamId] = [index, index + 1, index * 7].map(
    (teamIndex) => teams[teamIndex % teams.length].id,
  );
  return [
    { targetType: 'TEAM', targetId: firstTeamId, teamId: firstTeamId, notify: true },
    { targetType: 'TEAM', targetId: secondTeamId, teamId: secondTeamId, notify: index % 3 !== 0 },
    { targetType: 'PLAYER', targetId: `${playerTeamId}-10`, teamId: playerTeamId, notify: true },
  ];
}

export const FANS = Array.from({ length: FAN_COUNT }, (_, index) => ({
  userId: `fan-${index}`,
  language: ['en', 'pt', 'es'][index % 3],
  poolIndex: index % POOL_COUNT,
  isPremium: index % 5 === 0,
  hasPushToken: index % 17 !== 0,
  hasNotificationsOn: index % 13 !== 0,
  hasHalfTimeOn: index % 7 !== 0,
  follows: buildFollows(index),
}));

/** Returns null for a skipped match. A quarter to all of the fans predict each match. */
export function getPredictedScore({ userId }, matchId) {
  const participationPercent = [25, 25, 50, 100][sampleInteger(matchId, 4)];
  const key = `${userId}:${matchId}`;
  if (sampleInteger(key, 100) >= participationPercent) return null;
  return { home: sampleInteger(`${key}:home`, 4), away: sampleInteger(`${key}:away`, 3) };
}
