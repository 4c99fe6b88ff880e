import type { FunctionGroup } from '../shared/functionGroup';
import type { TaskQueue } from '../shared/taskQueue';

export interface ReportServices {
  taskQueue: TaskQueue;
}

export function createReportFunctions(services: ReportServices): FunctionGroup {
  void services;
  return {};
}
