import {
  askRequestSchema,
  type AskResponse,
  quotaRequestSchema,
} from '../../../domain/assistant/requests';
import {
  type Callable,
  createAuthenticatedCallable,
  createPublicCallable,
  emptyRequestSchema,
} from '../common/callable';
import type { FunctionGroup } from '../common/functionGroup';
import { askAssistant } from './askAssistant';
import type { AssistantModelServices } from './AssistantModel';
import { deleteChatMessages } from './chatHistory';
import { createAssistantCache } from './context/assistantCache';
import { readQuota } from './questionLimits';

export interface AssistantServices extends AssistantModelServices {
  /** The most questions that all users together may ask in one UTC day. */
  getDailyQuestionBudget(): number;
}

function createAskAssistant(services: AssistantServices): Callable<AskResponse> {
  const cache = createAssistantCache();
  return createPublicCallable(
    askRequestSchema,
    (request, context) =>
      askAssistant(request, context, {
        cache,
        model: services.assistantModel,
        dailyBudget: services.getDailyQuestionBudget(),
      }),
    // The timeout exceeds the model's, which leaves time for a refund.
    { secrets: services.assistantSecrets, timeoutSeconds: 120, memory: '512MiB' },
  );
}

export function createAssistantFunctions(services: AssistantServices): FunctionGroup {
  return {
    askAssistant: createAskAssistant(services),
    getAssistantQuota: createPublicCallable(
      quotaRequestSchema,
      ({ deviceId }, { userId, clientAddress }) => readQuota({ userId, deviceId, clientAddress }),
    ),
    clearChatHistory: createAuthenticatedCallable(emptyRequestSchema, (_request, userId) =>
      deleteChatMessages(userId),
    ),
  };
}
