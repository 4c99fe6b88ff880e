import type { AssistantServices } from '../../../functions/src/assistant/createAssistantFunctions';

export function createDevAssistantServices(): Omit<AssistantServices, 'taskQueue'> {
  return {};
}
