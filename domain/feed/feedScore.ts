import { isMatchInPlay, type Score } from '../tournament/match';
import type { FeedMatch } from './feedDocument';

/** Returns null unless the match is finished, or in play with a reported score. */
export function getFeedRunningScore(match: FeedMatch): Score | null {
  if (match.status === 'FINISHED') return match.score.extraTime ?? match.score.regulation;
  return isMatchInPlay(match) ? match.score.current : null;
}

export function countBySide(match: FeedMatch, items: readonly { teamId: string }[]): Score {
  return {
    home: items.filter(({ teamId }) => teamId === match.homeTeamId).length,
    away: items.filter(({ teamId }) => teamId === match.awayTeamId).length,
  };
}
