import * as z from 'zod';

import { matchSchema } from './match';
import { playerSchema } from './player';
import { standingRowSchema } from './standingRow';
import { teamSchema } from './team';

/** The public tournament collections, without events and match details. */
export const tournamentSnapshotSchema = z.object({
  datasetId: z.string(),
  teams: z.array(teamSchema),
  players: z.array(playerSchema),
  matches: z.array(matchSchema),
  standings: z.array(standingRowSchema),
});
export type TournamentSnapshot = z.infer<typeof tournamentSnapshotSchema>;
