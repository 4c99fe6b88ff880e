import { findNextMatch, hasTeam, type Match, type Stage } from '../tournament/match';
import { hasUnknownQualifier } from './resolveKnockoutTeams';

/** A final position, or the stage in which the team was eliminated. */
export type TournamentFinish =
  'CHAMPION' | 'RUNNER_UP' | 'THIRD_PLACE' | 'FOURTH_PLACE' | Exclude<Stage, 'THIRD' | 'FINAL'>;

/** Returns null while the team has a match left or may get one. `matches` are in kickoff order. */
export function getTournamentFinish(
  matches: readonly Match[],
  teamId: string,
): TournamentFinish | null {
  const lastMatch = matches.filter((match) => hasTeam(match, teamId)).at(-1);
  if (lastMatch?.status !== 'FINISHED' || findNextMatch(matches, teamId)) return null;

  const hasWon = lastMatch.winnerTeamId === teamId;
  if (lastMatch.stage === 'FINAL') return hasWon ? 'CHAMPION' : 'RUNNER_UP';
  if (lastMatch.stage === 'THIRD') return hasWon ? 'THIRD_PLACE' : 'FOURTH_PLACE';
  if (lastMatch.stage !== 'GROUP') return hasWon ? null : lastMatch.stage;
  return hasUnknownQualifier(matches) ? null : 'GROUP';
}
