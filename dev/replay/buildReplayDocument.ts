import type { FeedDocument, FeedMatch } from '../../domain/feed/feedDocument';
import { MINUTE_MS } from '../../domain/time';
import { getFinalResults } from '../../functions/src/tournament/finalResults';
import { replayMatch } from './replayMatch';

function shiftKickoff(result: FeedMatch, shiftMs: number): FeedMatch {
  const kickoffUtc = new Date(Date.parse(result.kickoffUtc) + shiftMs).toISOString();
  return { ...result, kickoffUtc, startedAt: kickoffUtc };
}

/** The feed document at `now` of a tournament whose kickoffs are all `shiftMs` later. */
export function buildReplayDocument(now: number, shiftMs = 0): FeedDocument {
  const finalResults = getFinalResults();
  return {
    ...finalResults,
    version: Math.floor((now - shiftMs) / MINUTE_MS),
    matches: finalResults.matches.map((result) => replayMatch(shiftKickoff(result, shiftMs), now)),
  };
}
