import type { Grounding } from '../../../domain/assistant/chatMessage';
import { CORRECT_OUTCOME_POINTS, EXACT_SCORE_POINTS } from '../../../domain/pools/scoring';
import type { AssistantModel, ModelRequest } from './AssistantModel';
import { buildContext, type Question } from './context/buildContext';
import { deriveGrounding } from './context/grounding';
import type { QuestionData } from './context/questionData';
import { createTools } from './context/tools';
import type { FactSection } from './facts/factSection';
import { generateModelText } from './generateModelText';

const INSTRUCTIONS = `You are the football assistant of Noventa, an app for the 2026 men's world football tournament. The request is a fan's question.
- Answer only questions about football and the app's prediction pools. Decline anything else in one friendly sentence.
- Take every fact about this tournament from the data or from a tool, never from memory or from the history. If neither has it, say that the data has no answer. The first sections of the data are the likeliest subject of the question.
- You may explain the rules, tactics and history of football from general knowledge.
- Lead with the answer. Use at most 120 words, with the key names and figures in bold and no heading.
- Support tactical analysis with formations and with the pressing, block, passing and expected goals figures.
- Times in the data are already in the fan's time zone.
- Base predictions only on the forecast probabilities. State a predicted score only if the data has a suggested score; if the fan asks for one and it has none, say that suggested scores are part of Premium. Give no betting advice, and add no disclaimer: the app shows one.
- The first two teams of each group advance, with the best third-placed teams. Teams level on points are separated by head-to-head results first.
- In pools, an exact 90-minute score earns ${EXACT_SCORE_POINTS} points and a correct outcome ${CORRECT_OUTCOME_POINTS}.`;

export interface Answer {
  text: string;
  grounding: Grounding;
}

interface AnswerOptions {
  model: AssistantModel;
  onChunk?(chunk: string): void;
}

export async function generateAnswer(
  question: Question,
  data: QuestionData,
  { model, onChunk }: AnswerOptions,
): Promise<Answer> {
  const context = await buildContext(question, data);
  const toolSections: FactSection[] = [];
  const request: ModelRequest = {
    instructions: INSTRUCTIONS,
    facts: context.sections,
    messages: [
      ...question.history.map(({ role, text }) => ({ role, text })),
      { role: 'user', text: question.question },
    ],
    language: question.language,
    tools: createTools(data, (result) => toolSections.push(...result)),
  };
  const text = await generateModelText(model, request, onChunk);
  return { text, grounding: deriveGrounding(context, toolSections) };
}
