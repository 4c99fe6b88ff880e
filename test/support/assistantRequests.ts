import { randomUUID } from 'node:crypto';

import type { AskRequest } from '../../domain/assistant/requests';
import type { AssistantModel } from '../../functions/src/assistant/AssistantModel';
import type { AssistantServices } from '../../functions/src/assistant/createAssistantFunctions';

export function buildAskRequest(overrides: Partial<AskRequest> = {}): AskRequest {
  return {
    questionId: randomUUID(),
    question: 'When do Mexico play?',
    matchId: null,
    history: [],
    language: 'en',
    timeZone: 'UTC',
    deviceId: 'test-device-0001',
    ...overrides,
  };
}

export function buildAssistantServices(
  assistantModel: AssistantModel,
  dailyBudget = 1000,
): AssistantServices {
  return { assistantModel, assistantSecrets: [], getDailyQuestionBudget: () => dailyBudget };
}
