import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface TournamentServices {
  taskQueue: TaskQueue;
}

export function createTournamentFunctions(services: TournamentServices): FunctionGroup {
  void services;
  return {};
}
