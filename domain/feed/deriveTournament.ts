import { resolveKnockoutTeams } from '../bracket/resolveKnockoutTeams';
import { indexById } from '../collections';
import { computeStandings } from '../standings/computeStandings';
import { compareByKickoff } from '../tournament/match';
import type { MatchDetails } from '../tournament/matchDetails';
import type { MatchEvent } from '../tournament/matchEvent';
import type { TournamentSnapshot } from '../tournament/snapshot';
import { deriveMatch, type MatchHistory } from './deriveMatch';
import { derivePlayers } from './derivePlayers';
import { deriveTeams } from './deriveTeams';
import type { FeedDocument, FeedMatch } from './feedDocument';

/** The documents of every tournament collection. Matches are in kickoff order. */
export interface Tournament extends TournamentSnapshot {
  events: MatchEvent[];
  matchDetails: MatchDetails[];
}

interface DerivedTournament {
  tournament: Tournament;
  /** The input for the next feed document of the same dataset. */
  historiesByMatchId: Record<string, MatchHistory>;
}

function hasDetails({ startedAt, lineups, referee }: FeedMatch): boolean {
  return startedAt !== null || lineups !== null || referee !== null;
}

function deriveMatchDetails(match: FeedMatch, updatedAt: number): MatchDetails {
  const { id, referee, attendance, lineups, teamStats, playerStats, shots, shootout } = match;
  return { id, referee, attendance, lineups, teamStats, playerStats, shots, shootout, updatedAt };
}

/** Derives the stored documents from a valid feed document. Each has `now` as its `updatedAt`. */
export function deriveTournament(
  document: FeedDocument,
  historiesByMatchId: Record<string, MatchHistory>,
  now: number,
): DerivedTournament {
  const playersById = indexById(document.players);
  const venuesById = indexById(document.venues);
  const derivedMatches = document.matches.map((match) =>
    deriveMatch(match, { playersById, venuesById, now }, historiesByMatchId[match.id]),
  );
  const matches = derivedMatches.map(({ match }) => match).sort(compareByKickoff);
  const finishedMatches = document.matches
    .filter(({ status }) => status === 'FINISHED')
    .sort((first, second) => Date.parse(first.kickoffUtc) - Date.parse(second.kickoffUtc));
  const teams = deriveTeams(document.teams, finishedMatches, now);
  const standingRows = computeStandings(teams, matches);

  return {
    tournament: {
      datasetId: document.datasetId,
      teams,
      players: derivePlayers(document.players, finishedMatches, now),
      matches: resolveKnockoutTeams(teams, matches),
      standings: standingRows.map((row) => ({ id: row.teamId, ...row, updatedAt: now })),
      events: derivedMatches.flatMap(({ events }) => events),
      matchDetails: document.matches
        .filter(hasDetails)
        .map((match) => deriveMatchDetails(match, now)),
    },
    historiesByMatchId: Object.fromEntries(
      derivedMatches.map(({ match, history }) => [match.id, history]),
    ),
  };
}
