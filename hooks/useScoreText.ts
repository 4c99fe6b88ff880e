import { getRunningScore, isMatchUpcoming, type Match } from '../domain/tournament/match';
import { useFormatters } from './useFormatters';

/** The score, else the confirmed kickoff time of an upcoming match, else a dash. */
export function useScoreText(match: Match): string {
  const { formatTime } = useFormatters();
  const score = getRunningScore(match);
  if (score) return `${score.home} – ${score.away}`;
  return isMatchUpcoming(match) && match.isKickoffConfirmed ? formatTime(match.kickoffUtc) : '–';
}
