import { simulateTitleProbabilities } from '../../../../domain/forecast/simulateTitleProbabilities';
import { MINUTE_MS, SECOND_MS } from '../../../../domain/time';
import type { Match } from '../../../../domain/tournament/match';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import { createTournamentCache, type TournamentCache } from '../../tournament/tournamentCache';
import { type MatchContent, readMatchContent } from '../facts/matchContent';

// Events and details can change while the match document does not, so entries also expire.
const FINISHED_CONTENT_TTL_MS = 10 * MINUTE_MS;
const UNFINISHED_CONTENT_TTL_MS = 30 * SECOND_MS;
// The title simulation blocks the event loop, so the match clock alone rarely repeats it.
const SIMULATION_INTERVAL_MINUTES = 10;

/** The data that the questions to one function instance share. */
export interface AssistantCache extends TournamentCache {
  getMatchContent(match: Match): Promise<MatchContent>;
  getTitleProbabilities(snapshot: TournamentSnapshot): Record<string, number>;
}

function createMatchContentCache(): AssistantCache['getMatchContent'] {
  const entries = new Map<
    string,
    { content: MatchContent; updatedAt: number; expiresAt: number }
  >();
  return async ({ id, status, updatedAt }) => {
    const entry = entries.get(id);
    if (entry?.updatedAt === updatedAt && entry.expiresAt > Date.now()) return entry.content;
    const content = await readMatchContent(id);
    const ttlMs = status === 'FINISHED' ? FINISHED_CONTENT_TTL_MS : UNFINISHED_CONTENT_TTL_MS;
    entries.set(id, { content, updatedAt, expiresAt: Date.now() + ttlMs });
    return content;
  };
}

function getResultKey(match: Match): string {
  const { status, homeTeamId, awayTeamId, homeGoals, awayGoals, winnerTeamId, minute } = match;
  const intervalIndex = Math.floor((minute ?? 0) / SIMULATION_INTERVAL_MINUTES);
  return [status, homeTeamId, awayTeamId, homeGoals, awayGoals, winnerTeamId, intervalIndex].join();
}

function createTitleProbabilityCache(): AssistantCache['getTitleProbabilities'] {
  let entry: { resultsKey: string; probabilities: Record<string, number> } | undefined;
  return ({ teams, matches }) => {
    const resultsKey = matches.map(getResultKey).join();
    if (entry?.resultsKey !== resultsKey) {
      entry = { resultsKey, probabilities: simulateTitleProbabilities(teams, matches) };
    }
    return entry.probabilities;
  };
}

export function createAssistantCache(): AssistantCache {
  return {
    ...createTournamentCache(),
    getMatchContent: createMatchContentCache(),
    getTitleProbabilities: createTitleProbabilityCache(),
  };
}
