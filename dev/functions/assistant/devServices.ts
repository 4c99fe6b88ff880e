import type { AssistantServices } from '../../../functions/src/assistant/createAssistantFunctions';
import { createConfiguredModel } from '../../../functions/src/assistant/model/createConfiguredModel';
import { modelSettingsSchema } from '../../../functions/src/assistant/model/modelSettings';
import { FakeAssistantModel } from './FakeAssistantModel';

const DAILY_QUESTION_BUDGET = 5000;

export function createDevAssistantServices(): AssistantServices {
  const settings = modelSettingsSchema.parse(process.env);
  return {
    assistantModel: settings ? createConfiguredModel(() => settings) : new FakeAssistantModel(),
    assistantSecrets: [],
    getDailyQuestionBudget: () => DAILY_QUESTION_BUDGET,
  };
}
