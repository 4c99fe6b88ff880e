import { memoize, once } from 'es-toolkit';

import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';
import { simulateTitleProbabilities } from '../../domain/forecast/simulateTitleProbabilities';
import type { Language } from '../../domain/language';
import { compareByKickoff } from '../../domain/tournament/match';
import type { QuestionData } from '../../functions/src/assistant/context/questionData';
import { createFactScope } from '../../functions/src/assistant/facts/factScope';

const loadTournament = memoize((isoInstant: string) => {
  const tournament = buildTournamentAt(isoInstant);
  tournament.matches.sort(compareByKickoff);
  const getTitleProbabilities = once(() =>
    simulateTitleProbabilities(tournament.teams, tournament.matches),
  );
  return { tournament, getTitleProbabilities };
});

/** The real tournament at `isoInstant` as a guest's question sees it, without Firestore. */
export function buildQuestionData(
  isoInstant: string,
  language: Language,
  timeZone: string,
): QuestionData {
  const { tournament, getTitleProbabilities } = loadTournament(isoInstant);
  return {
    scope: createFactScope(tournament, language, timeZone),
    now: Date.parse(isoInstant),
    isPremium: false,
    getMatchContent: async (match) => ({
      events: tournament.events.filter(({ matchId }) => matchId === match.id),
      details: tournament.matchDetails.find(({ id }) => id === match.id) ?? null,
    }),
    getTitleProbabilities,
    getPoolStandings: async () => null,
  };
}
