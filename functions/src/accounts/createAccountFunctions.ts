import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface AccountServices {
  taskQueue: TaskQueue;
}

export function createAccountFunctions(services: AccountServices): FunctionGroup {
  void services;
  return {};
}
