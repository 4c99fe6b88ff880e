import { createHash } from 'node:crypto';

import teams from '../../data/2026/teams.json';
import { getPredictionId, isMatchOpen, type Prediction } from '../../domain/pools/prediction';
import { HOUR_MS } from '../../domain/time';
import { compareByKickoff, type Match, type Score } from '../../domain/tournament/match';
import { DEMO_FANS, getDemoPoolIds } from './demoFans';

/** The fields that a client writes. Scoring adds the rest. */
type DemoPrediction = Omit<Prediction, 'points' | 'lockedAt'>;

/** With this seed the lead of Sunday League changes twice during the `group-stage` preset. */
const RANDOM_SEED = 51;
/** Seeding time grows with this count, since each match costs one scoring transaction. */
const STARTED_MATCH_COUNT = 14;
const FAVOURITE_GOAL_SAMPLES = [1, 1, 1, 2, 2, 2, 3, 4];
const OPPONENT_GOAL_SAMPLES = [0, 0, 0, 0, 1, 1, 1, 2];

const worldRankingByTeamId = new Map<string | null, number>(
  teams.map(({ id, worldRanking }) => [id, worldRanking]),
);

function sampleGoalCount(samples: number[], key: string): number {
  const randomByte = createHash('sha256').update(`${RANDOM_SEED}:${key}`).digest().readUInt8();
  return samples[randomByte % samples.length] ?? 0;
}

/** A repeatable score that tends to favour the higher-ranked team. It never reads the result. */
function generateScore(userId: string, match: Match): Score {
  const favouriteGoals = sampleGoalCount(FAVOURITE_GOAL_SAMPLES, `${userId}:${match.id}:favourite`);
  const opponentGoals = sampleGoalCount(OPPONENT_GOAL_SAMPLES, `${userId}:${match.id}:opponent`);
  const homeRanking = worldRankingByTeamId.get(match.homeTeamId) ?? Infinity;
  const awayRanking = worldRankingByTeamId.get(match.awayTeamId) ?? Infinity;
  return homeRanking < awayRanking
    ? { home: favouriteGoals, away: opponentGoals }
    : { home: opponentGoals, away: favouriteGoals };
}

function predictInAllPools(userId: string, match: Match, now: number): DemoPrediction[] {
  const score = generateScore(userId, match);
  const updatedAt = Math.min(now, match.kickoffUtc) - HOUR_MS;
  return getDemoPoolIds(userId).map((poolId) => {
    const id = getPredictionId(poolId, match.id, userId);
    return { id, userId, poolId, matchId: match.id, ...score, updatedAt };
  });
}

/** Every demo fan's predictions for the latest started matches and the next open ones. */
export function buildDemoPredictions(matches: readonly Match[], now: number): DemoPrediction[] {
  const sortedMatches = [...matches].sort(compareByKickoff);
  const startedMatches = sortedMatches.filter(({ startedAt }) => startedAt !== null);
  const openMatches = sortedMatches.filter((match) => isMatchOpen(match, now));

  return DEMO_FANS.flatMap(({ userId, upcomingPredictionCount }) => {
    const predictedMatches = [
      ...startedMatches.slice(-STARTED_MATCH_COUNT),
      ...openMatches.slice(0, upcomingPredictionCount),
    ];
    return predictedMatches.flatMap((match) => predictInAllPools(userId, match, now));
  });
}
