import { createSelector } from '@reduxjs/toolkit';

import { computeLiveStandings } from '../domain/standings/computeStandings';
import { computeQualificationZones } from '../domain/standings/qualificationZone';
import { rankThirdPlacedTeams } from '../domain/standings/thirdPlacedTeams';
import { isMatchInPlay } from '../domain/tournament/match';
import type { StandingRow } from '../domain/tournament/standingRow';
import type { RootState } from './rootReducer';
import { selectMatches, selectStandingRows, selectTeams } from './tournament';

export const selectGroups = createSelector([selectStandingRows], (rows) => [
  ...new Set(rows.map((row) => row.group)),
]);

/** The team's row in the table of finished matches. */
export function selectStandingRow(state: RootState, teamId: string): StandingRow | undefined {
  return selectStandingRows(state).find((row) => row.teamId === teamId);
}

/** The stored tables or, while a group match is in play, the tables with its running score. */
export const selectLiveStandingRows = createSelector(
  [selectTeams, selectMatches, selectStandingRows],
  (teams, matches, storedRows): StandingRow[] => {
    const isLive = matches.some((match) => match.stage === 'GROUP' && isMatchInPlay(match));
    return isLive ? computeLiveStandings(teams, matches) : storedRows;
  },
);

export const selectThirdPlacedRows = createSelector(
  [selectTeams, selectLiveStandingRows],
  rankThirdPlacedTeams,
);

export const selectQualificationZones = createSelector(
  [selectTeams, selectMatches, selectLiveStandingRows],
  computeQualificationZones,
);
