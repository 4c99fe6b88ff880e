import type { TournamentServices } from '../../../functions/src/tournament/createTournamentFunctions';

export function createDevTournamentServices(): Omit<TournamentServices, 'taskQueue'> {
  return {};
}
