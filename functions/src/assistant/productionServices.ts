import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import { registerStartupCheck } from '../shared/startupChecks';
import type { AssistantServices } from './createAssistantFunctions';
import { createConfiguredModel } from './model/createConfiguredModel';
import { parseModelSettings } from './model/modelSettings';

const baseUrl = defineString('ASSISTANT_BASE_URL', { default: '' });
const modelName = defineString('ASSISTANT_MODEL', { default: '' });
const toolsEnabled = defineString('ASSISTANT_TOOLS_ENABLED', { default: 'true' });
const dailyBudget = defineString('ASSISTANT_DAILY_BUDGET', { default: '5000' });
const apiKey = defineSecret('ASSISTANT_API_KEY');

const dailyBudgetSchema = z
  .string()
  .regex(/^\d+$/, 'ASSISTANT_DAILY_BUDGET must be a whole number')
  .transform(Number);

function getModelVariables(): Record<string, string> {
  return {
    ASSISTANT_BASE_URL: baseUrl.value(),
    ASSISTANT_MODEL: modelName.value(),
    ASSISTANT_TOOLS_ENABLED: toolsEnabled.value(),
  };
}

function getDailyQuestionBudget(): number {
  return dailyBudgetSchema.parse(dailyBudget.value());
}

export function createAssistantServices(): AssistantServices {
  registerStartupCheck(() => parseModelSettings(getModelVariables()));
  registerStartupCheck(getDailyQuestionBudget);
  return {
    assistantModel: createConfiguredModel(() =>
      parseModelSettings({ ...getModelVariables(), ASSISTANT_API_KEY: apiKey.value() }),
    ),
    assistantSecrets: [apiKey],
    getDailyQuestionBudget,
  };
}
