import { isMatchOpen } from '../pools/prediction';
import { HOUR_MS } from '../time';
import type { Match } from '../tournament/match';
import type { ReportKind } from './aiReport';

/** How long before kickoff the pre-match analysis becomes available. */
export const PREMATCH_WINDOW_MS = 24 * HOUR_MS;

export type UnavailabilityReason =
  'CANCELLED' | 'TEAMS_UNDECIDED' | 'TOO_EARLY' | 'STARTED' | 'UNFINISHED';

export function getReportAvailability(
  match: Match,
  kind: ReportKind,
  now: number,
): 'AVAILABLE' | UnavailabilityReason {
  if (match.status === 'CANCELLED') return 'CANCELLED';
  if (kind === 'SUMMARY') return match.status === 'FINISHED' ? 'AVAILABLE' : 'UNFINISHED';
  if (match.homeTeamId === null || match.awayTeamId === null) return 'TEAMS_UNDECIDED';
  if (!isMatchOpen(match, now)) return 'STARTED';
  const isInWindow = match.isKickoffConfirmed && match.kickoffUtc - now <= PREMATCH_WINDOW_MS;
  return isInWindow ? 'AVAILABLE' : 'TOO_EARLY';
}

/** The report that Match Detail offers: the analysis until kickoff, the summary after full time. */
export function getOfferedReportKind(match: Match, now: number): ReportKind | null {
  if (match.status === 'FINISHED') return 'SUMMARY';
  return isMatchOpen(match, now) ? 'PREMATCH' : null;
}
