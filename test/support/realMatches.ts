import finalSnapshot from '../../data/snapshots/final.json';
import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';

const AFTER_FINAL = '2026-07-20T12:00Z';

export function getFinalMatch(matchId) {
  return finalSnapshot.matches.find(({ id }) => id === matchId);
}

/** The stored documents of one match as they stood at `isoInstant`. */
export function getMatchDocuments(matchId, isoInstant = AFTER_FINAL) {
  const { matches, events, matchDetails } = buildTournamentAt(isoInstant);
  return {
    match: matches.find(({ id }) => id === matchId),
    events: events.filter((event) => event.matchId === matchId),
    details: matchDetails.find(({ id }) => id === matchId),
  };
}
