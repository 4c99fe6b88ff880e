import {
  answerCallable,
  buildCallableError,
  getButton,
  goOffline,
  pressButton,
  selectTab,
  stallCallable,
  stallFirestore,
  waitForProfile,
} from '../sceneSteps';

const PREMIUM_USER_ID = 'test-premium';

function failAnswers(context, code) {
  const body = `data: ${JSON.stringify(buildCallableError(code))}\n\n`;
  return answerCallable(context, 'askAssistant', { body });
}

function waitForQuota({ page, t }) {
  return page.getByLabel(t('assistant.questionsLeft', { count: 10 })).waitFor();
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
  { name: 'assistant-empty', path: 'assistant', prepare: waitForQuota },
  {
    name: 'assistant-consent',
    path: 'assistant',
    prepare: (context) => sendQuestion(context, context.t('assistant.prompts.topScorer')),
  },
  { name: 'assistant-match', path: 'assistant?matchId=M051', prepare: waitForQuota },
  {
    name: 'assistant-answer',
    path: 'assistant?matchId=M051',
    prepare: (context) =>
      askAndWaitForAnswer(context, context.t('assistant.prompts.matchPressing')),
  },
  { name: 'assistant-ranking', path: 'assistant', prepare: askAndWaitForAnswer },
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
    name: 'assistant-limit-empty',
    path: '',
    async prepare(context) {
      const result = { remainingQuestionCount: 0 };
      await answerCallable(context, 'getAssistantQuota', { json: { result } });
      await selectTab(context, 'common.tabs.Assistant');
    },
  },
  {
    name: 'assistant-history-error',
    path: '',
    userId: 'test-free',
    async prepare(context) {
      await waitForProfile(context);
      await stallFirestore(context);
      await selectTab(context, 'common.tabs.Assistant');
      await getButton(context, 'assistant.historyFailed').waitFor();
    },
  },
  {
    name: 'assistant-clear',
    path: 'assistant',
    async prepare(context) {
      await askAndWaitForAnswer(context);
      await pressButton(context, 'assistant.clear.action');
    },
  },
  { name: 'assistant-offline', path: 'assistant', prepare: goOffline },
];
