import {
  answerCallable,
  buildCallableError,
  getButton,
  goOffline,
  pressButton,
  stallCallable,
} from '../sceneSteps';

const PREMIUM_USER_ID = 'test-premium';

function failAnswers(context, code) {
  const body = `data: ${JSON.stringify(buildCallableError(code))}\n\n`;
  return answerCallable(context, 'askAssistant', { body });
}

async function sendQuestion({ page, t }, text) {
  await page.getByLabel(t('assistant.input.label')).fill(text);
  await pressButton({ page, t }, 'assistant.input.send');
}

async function sendFirstQuestion({ page, t }, text = t('assistant.prompts.topScorer')) {
  await sendQuestion({ page, t }, text);
  await pressButton({ page, t }, 'assistant.consent.agree');
}

async function askAndWaitForAnswer({ page, t }, text) {
  const response = page.waitForResponse('**/askAssistant', { timeout: 90_000 });
  await sendFirstQuestion({ page, t }, text);
  await response;
  await getButton({ page, t }, 'assistant.clear.action')
    .and(page.locator(':not([aria-disabled])'))
    .waitFor();
}

export const scenes = [
  {
    name: 'assistant-empty',
    path: 'assistant',
    prepare: ({ page, t }) =>
      page.getByLabel(t('assistant.questionsLeft', { count: 10 })).waitFor(),
  },
  {
    name: 'assistant-consent',
    path: 'assistant',
    prepare: (context) => sendQuestion(context, context.t('assistant.prompts.topScorer')),
  },
  { name: 'assistant-match', path: 'assistant?matchId=M051' },
  {
    name: 'assistant-answer',
    path: 'assistant?matchId=M051',
    prepare: (context) =>
      askAndWaitForAnswer(context, context.t('assistant.prompts.matchPressing')),
  },
  {
    name: 'assistant-ranking',
    path: 'assistant',
    prepare: (context) => askAndWaitForAnswer(context, context.t('assistant.prompts.topScorer')),
  },
  {
    name: 'assistant-premium-forecast',
    path: 'assistant?matchId=M053',
    userId: PREMIUM_USER_ID,
    prepare: (context) =>
      askAndWaitForAnswer(
        context,
        context.t('assistant.prompts.matchForecast', { home: 'CZE', away: 'MEX' }),
      ),
  },
  {
    name: 'assistant-loading',
    path: 'assistant',
    async prepare(context) {
      await stallCallable(context, 'askAssistant');
      await sendFirstQuestion(context);
    },
  },
  {
    name: 'assistant-error',
    path: 'assistant',
    async prepare(context) {
      await failAnswers(context, 'ASSISTANT_FAILED');
      await sendFirstQuestion(context);
    },
  },
  {
    name: 'assistant-limit',
    path: 'assistant',
    async prepare(context) {
      await failAnswers(context, 'QUESTION_LIMIT_REACHED');
      await sendFirstQuestion(context);
    },
  },
  {
    name: 'assistant-offline',
    path: 'assistant',
    prepare: goOffline,
  },
];
