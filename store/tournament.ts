import { createSelector } from '@reduxjs/toolkit';

import {
  compareByKickoff,
  isMatchInPlay,
  type Match,
  matchSchema,
} from '../domain/tournament/match';
import { type Player, playerSchema } from '../domain/tournament/player';
import { standingRowSchema } from '../domain/tournament/standingRow';
import { type Team, teamSchema } from '../domain/tournament/team';
import type { RootState } from './rootReducer';
import { createSyncedCollection } from './syncedCollection';

export const teamCollection = createSyncedCollection('teams', teamSchema);
export const playerCollection = createSyncedCollection('players', playerSchema);
export const matchCollection = createSyncedCollection('matches', matchSchema);
export const standingCollection = createSyncedCollection('standings', standingRowSchema);

export function selectTeamsById(state: RootState): Record<string, Team> {
  return state.teams.documentsById;
}

export function selectPlayersById(state: RootState): Record<string, Player> {
  return state.players.documentsById;
}

export function selectMatchesById(state: RootState): Record<string, Match> {
  return state.matches.documentsById;
}

// Ids arrive from deep links, so an inherited key such as `constructor` must not match.
function findDocument<Document>(
  documentsById: Record<string, Document>,
  id: string | null,
): Document | undefined {
  return id !== null && Object.hasOwn(documentsById, id) ? documentsById[id] : undefined;
}

export function selectTeam(state: RootState, teamId: string | null): Team | undefined {
  return findDocument(selectTeamsById(state), teamId);
}

export function selectPlayer(state: RootState, playerId: string | null): Player | undefined {
  return findDocument(selectPlayersById(state), playerId);
}

export function selectMatch(state: RootState, matchId: string | null): Match | undefined {
  return findDocument(selectMatchesById(state), matchId);
}

export const selectTeams = createSelector([selectTeamsById], (teams) => Object.values(teams));

export const selectPlayers = createSelector([selectPlayersById], (players) =>
  Object.values(players),
);

/** All matches in kickoff order. */
export const selectMatches = createSelector([selectMatchesById], (matches) =>
  Object.values(matches).sort(compareByKickoff),
);

export const selectLiveMatches = createSelector([selectMatches], (matches) =>
  matches.filter(isMatchInPlay),
);

/** The tables of finished matches, ordered by group and rank. */
export const selectStandingRows = createSelector(
  [(state: RootState) => state.standings.documentsById],
  (rows) =>
    Object.values(rows).sort(
      (first, second) => first.group.localeCompare(second.group) || first.rank - second.rank,
    ),
);
