import type { TournamentServices } from './createTournamentFunctions';

export function createTournamentServices(): Omit<TournamentServices, 'taskQueue'> {
  return {};
}
