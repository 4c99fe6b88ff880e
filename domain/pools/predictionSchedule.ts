import { DAY_MS, MINUTE_MS } from '../time';
import { isMatchInPlay, isMatchUpcoming, type Match } from '../tournament/match';
import type { Membership } from './membership';
import { isMatchOpen } from './prediction';

const LOCKED_MATCH_VISIBILITY_MS = 15 * MINUTE_MS;

/** The matches on Predict. Each stays briefly after its kickoff, so that the lock is seen. */
export function listMatchesToPredict(matches: readonly Match[], now: number): Match[] {
  return matches.filter((match) => {
    if (match.homeTeamId === null || match.awayTeamId === null) return false;
    if (match.startedAt === null) return isMatchUpcoming(match);
    return isMatchInPlay(match) && now - match.startedAt < LOCKED_MATCH_VISIBILITY_MS;
  });
}

/** The open matches that lock within 24 hours of the next lock. `matches` is in kickoff order. */
export function listNextMatchesToLock(matches: readonly Match[], now: number): Match[] {
  const openMatches = matches.filter(
    (match) => match.isKickoffConfirmed && isMatchOpen(match, now),
  );
  const [firstMatch] = openMatches;
  if (!firstMatch) return [];
  return openMatches.filter(({ kickoffUtc }) => kickoffUtc < firstMatch.kickoffUtc + DAY_MS);
}

export function hasStartedOrBeenCancelled({ startedAt, status }: Match): boolean {
  return startedAt !== null || status === 'CANCELLED';
}

/** The matches that `member` could have scored in, latest first. `matches` is in kickoff order. */
export function listMemberResultMatches(matches: readonly Match[], member: Membership): Match[] {
  return matches
    .filter(hasStartedOrBeenCancelled)
    .filter(({ id, kickoffUtc }) => kickoffUtc >= member.joinedAt || id in member.pointsByMatch)
    .reverse();
}

export function hasFinalFinished(matches: readonly Match[]): boolean {
  return matches.some(({ stage, status }) => stage === 'FINAL' && status === 'FINISHED');
}
