import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface AssistantServices {
  taskQueue: TaskQueue;
}

export function createAssistantFunctions(services: AssistantServices): FunctionGroup {
  void services;
  return {};
}
