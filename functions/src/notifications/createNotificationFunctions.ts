import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface NotificationServices {
  taskQueue: TaskQueue;
}

export function createNotificationFunctions(services: NotificationServices): FunctionGroup {
  void services;
  return {};
}
