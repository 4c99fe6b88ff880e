import { formatFactSections } from '../../functions/src/assistant/facts/factSection';
import { generateAnswer } from '../../functions/src/assistant/generateAnswer';
import { buildQuestionData } from './buildQuestionData';
import { CannedAssistantModel } from './CannedAssistantModel';

export const BEFORE_KICKOFF = '2026-06-11T16:00Z';
export const LIVE_GROUP_MATCHES = '2026-06-24T22:36Z';
export const AFTER_GROUPS = '2026-06-28T12:00Z';
export const BEFORE_SEMI_FINALS = '2026-07-13T12:00Z';
export const AFTER_FINAL = '2026-07-20T12:00Z';

/** Returns the answer's grounding, the model's context, and the output of any `toolCall`. */
export async function askQuestion(text, options = {}) {
  const { instant = AFTER_FINAL, language = 'en', timeZone = 'America/Sao_Paulo' } = options;
  const { history = [], matchId = null, isPremium = false, toolCall } = options;
  const model = new CannedAssistantModel();
  let toolOutput;
  model.onRequest = async ({ tools }) => {
    if (toolCall) toolOutput = await tools[toolCall.name].run(toolCall.input);
  };
  const data = { ...buildQuestionData(instant, language, timeZone), isPremium };
  const { grounding } = await generateAnswer({ question: text, matchId, history, language }, data, {
    model,
  });
  const sections = model.requests[0].facts;
  return { ...grounding, sections, context: formatFactSections(sections), toolOutput };
}
