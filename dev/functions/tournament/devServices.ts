import type { TournamentServices } from '../../../functions/src/tournament/createTournamentFunctions';
import { replayFeed } from '../../replay/replayFeed';

export function createDevTournamentServices(): TournamentServices {
  return { tournamentFeed: replayFeed };
}
