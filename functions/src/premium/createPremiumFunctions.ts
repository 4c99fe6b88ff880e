import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface PremiumServices {
  taskQueue: TaskQueue;
}

export function createPremiumFunctions(services: PremiumServices): FunctionGroup {
  void services;
  return {};
}
