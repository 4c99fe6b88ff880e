import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import { readSettings } from '../common/readSettings';
import { registerStartupCheck } from '../common/startupChecks';
import type { AssistantServices } from './createAssistantFunctions';
import { createConfiguredModel } from './model/createConfiguredModel';
import { modelSettingsSchema } from './model/modelSettings';

const MODEL_PARAMETERS = [
  defineString('ASSISTANT_BASE_URL', { default: '' }),
  defineString('ASSISTANT_MODEL', { default: '' }),
  defineString('ASSISTANT_TOOLS_ENABLED', { default: 'true' }),
];
const MODEL_SECRETS = [defineSecret('ASSISTANT_API_KEY')];
const BUDGET_PARAMETERS = [defineString('ASSISTANT_DAILY_BUDGET', { default: '5000' })];

const budgetSchema = z.object({
  ASSISTANT_DAILY_BUDGET: z.string().regex(/^\d+$/).transform(Number),
});

function getDailyQuestionBudget(): number {
  return readSettings(BUDGET_PARAMETERS, budgetSchema).ASSISTANT_DAILY_BUDGET;
}

export function createAssistantServices(): AssistantServices {
  registerStartupCheck(() => readSettings(MODEL_PARAMETERS, modelSettingsSchema));
  registerStartupCheck(getDailyQuestionBudget);
  return {
    assistantModel: createConfiguredModel(() =>
      readSettings([...MODEL_PARAMETERS, ...MODEL_SECRETS], modelSettingsSchema),
    ),
    assistantSecrets: MODEL_SECRETS,
    getDailyQuestionBudget,
  };
}
