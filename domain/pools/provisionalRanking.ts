import { HOUR_MS, MINUTE_MS } from '../time';
import { getRunningScore, isMatchInPlay, type Match, type Score } from '../tournament/match';
import type { Membership } from './membership';
import type { Prediction } from './prediction';
import { type RankedMember, rankMembers } from './ranking';
import { computeFinalPoints, computeTotals, isPredictionCounted, scorePrediction } from './scoring';

const MAX_SCORING_DELAY_MS = 5 * MINUTE_MS;
const MAX_MATCH_DURATION_MS = 6 * HOUR_MS;

export interface ScoredPrediction {
  matchId: string;
  /** Null when the member made no prediction. */
  score: Score | null;
  points: number;
}

export interface MemberPrediction extends ScoredPrediction {
  member: Membership;
}

export interface LeaderboardEntry extends RankedMember {
  /** The number of positions gained; negative when positions were lost. */
  rankChange: number;
  /** One item per match that a provisional ranking counts. */
  livePredictions: ScoredPrediction[];
}

/** The score that predictions are judged on. It stops changing after 90 minutes. */
export function getCountedScore(match: Match): Score | null {
  return match.regulationScore ?? getRunningScore(match);
}

/** The final points, or during play the points if `match` ended now. Null without a score. */
export function computeCurrentPoints(prediction: Prediction, match: Match): number | null {
  if (!isMatchInPlay(match)) return computeFinalPoints(prediction, match);
  const score = getCountedScore(match);
  if (score === null) return null;
  return isPredictionCounted(prediction, match) ? scorePrediction(prediction, score) : 0;
}

/**
 * The matches in play, and those that the server may still be scoring. Without the latter, a
 * ranking would fall back to the old totals between full time and the scoring.
 */
export function listProvisionalMatches(matches: readonly Match[], now: number): Match[] {
  return matches.filter((match) => {
    if (match.startedAt === null) return false;
    const hasJustFinished =
      match.status === 'FINISHED' &&
      now - match.updatedAt < MAX_SCORING_DELAY_MS &&
      now - match.startedAt < MAX_MATCH_DURATION_MS;
    return isMatchInPlay(match) || hasJustFinished;
  });
}

/** Whether `match` can still change the totals of the pool that holds `predictions`. */
export function isMatchUnscored(match: Match, predictions: readonly Prediction[]): boolean {
  return predictions.some(
    ({ matchId, points }) => matchId === match.id && (points === null || isMatchInPlay(match)),
  );
}

function scoreMemberPrediction(
  member: Membership,
  match: Match,
  predictions: readonly Prediction[],
): ScoredPrediction {
  const prediction = predictions.find(
    ({ userId, matchId }) => userId === member.userId && matchId === match.id,
  );
  if (!prediction) return { matchId: match.id, score: null, points: 0 };
  const score = { home: prediction.home, away: prediction.away };
  return { matchId: match.id, score, points: computeCurrentPoints(prediction, match) ?? 0 };
}

/** Each member's prediction for `match`: by its points, then by rank, with missing ones last. */
export function listMemberPredictions(
  members: readonly Membership[],
  match: Match,
  predictions: readonly Prediction[],
): MemberPrediction[] {
  const getSortKey = ({ score, points }: ScoredPrediction): number => (score ? points : -1);
  return rankMembers(members)
    .map((member) => ({ member, ...scoreMemberPrediction(member, match, predictions) }))
    .sort(
      (first, second) =>
        getSortKey(second) - getSortKey(first) || first.member.rank - second.member.rank,
    );
}

function replacePoints(member: Membership, pointsByMatch: Membership['pointsByMatch']): Membership {
  return { ...member, ...computeTotals(pointsByMatch), pointsByMatch };
}

/** Ranks `members`, with each one's change from the ranking of `previousMembers`. */
export function buildLeaderboard(
  members: readonly Membership[],
  previousMembers: readonly Membership[] = members,
): LeaderboardEntry[] {
  const previousRanks = new Map(
    rankMembers(previousMembers).map(({ userId, rank }) => [userId, rank]),
  );
  return rankMembers(members).map((member) => ({
    ...member,
    rankChange: (previousRanks.get(member.userId) ?? member.rank) - member.rank,
    livePredictions: [],
  }));
}

/** The stored totals, with the changes that the matches of the latest scored kickoff caused. */
export function buildConfirmedLeaderboard(
  members: readonly Membership[],
  matches: readonly Match[],
): LeaderboardEntry[] {
  const scoredMatches = matches.filter(({ id }) =>
    members.some(({ pointsByMatch }) => id in pointsByMatch),
  );
  const latestKickoff = Math.max(...scoredMatches.map(({ kickoffUtc }) => kickoffUtc));
  const latestMatches = scoredMatches.filter(({ kickoffUtc }) => kickoffUtc === latestKickoff);

  const previousMembers = members.map((member) => {
    const pointsByMatch = { ...member.pointsByMatch };
    for (const { id } of latestMatches) delete pointsByMatch[id];
    return replacePoints(member, pointsByMatch);
  });
  return buildLeaderboard(members, previousMembers);
}

/** The ranking if `liveMatches` ended now, with the changes from the stored totals. */
export function buildProvisionalLeaderboard(
  members: readonly Membership[],
  liveMatches: readonly Match[],
  predictions: readonly Prediction[],
): LeaderboardEntry[] {
  const listLivePredictions = (member: Membership): ScoredPrediction[] =>
    liveMatches.map((match) => scoreMemberPrediction(member, match, predictions));

  const provisionalMembers = members.map((member) => {
    const pointsByMatch = { ...member.pointsByMatch };
    for (const { matchId, points } of listLivePredictions(member)) {
      pointsByMatch[matchId] = points;
    }
    return replacePoints(member, pointsByMatch);
  });
  return buildLeaderboard(provisionalMembers, members).map((entry) => ({
    ...entry,
    livePredictions: listLivePredictions(entry),
  }));
}
