import type { AssistantServices } from './createAssistantFunctions';

export function createAssistantServices(): Omit<AssistantServices, 'taskQueue'> {
  return {};
}
