import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface PoolServices {
  taskQueue: TaskQueue;
}

export function createPoolFunctions(services: PoolServices): FunctionGroup {
  void services;
  return {};
}
