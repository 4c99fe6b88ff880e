import { getRunningScore, hasTeam, type Match } from './match';

export type Outcome = 'WIN' | 'DRAW' | 'LOSS';

/** A finished match from one team's side. A shoot-out decides `outcome` but adds no goals. */
export interface TeamResult {
  matchId: string;
  opponentId: string | null;
  goalsFor: number;
  goalsAgainst: number;
  outcome: Outcome;
}

function getOutcome({ winnerTeamId }: Match, teamId: string): Outcome {
  if (winnerTeamId === null) return 'DRAW';
  return winnerTeamId === teamId ? 'WIN' : 'LOSS';
}

/** Returns null unless `match` is a finished match of the team. */
export function getTeamResult(match: Match, teamId: string): TeamResult | null {
  const score = getRunningScore(match);
  if (match.status !== 'FINISHED' || !score || !hasTeam(match, teamId)) return null;
  const isHome = match.homeTeamId === teamId;
  return {
    matchId: match.id,
    opponentId: isHome ? match.awayTeamId : match.homeTeamId,
    goalsFor: isHome ? score.home : score.away,
    goalsAgainst: isHome ? score.away : score.home,
    outcome: getOutcome(match, teamId),
  };
}

export function listTeamResults(matches: readonly Match[], teamId: string): TeamResult[] {
  return matches.flatMap((match) => getTeamResult(match, teamId) ?? []);
}
