import { once } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { hasActivePremium, type User } from '../../../domain/accounts/user';
import type { AskRequest, AskResponse } from '../../../domain/assistant/requests';
import type { CallContext } from '../shared/callable';
import type { AssistantModel } from './AssistantModel';
import { createChatMessages, saveChatMessages } from './chatHistory';
import type { AssistantCache } from './context/assistantCache';
import type { QuestionData } from './context/questionData';
import { readPoolStandings } from './context/readPoolStandings';
import { createFactScope } from './facts/factScope';
import { generateAnswer } from './generateAnswer';
import { refundQuestion, reserveQuestion } from './questionLimits';

interface AskDependencies {
  model: AssistantModel;
  cache: AssistantCache;
  dailyBudget: number;
}

async function loadQuestionData(
  { language, timeZone }: AskRequest,
  profile: User | null,
  cache: AssistantCache,
): Promise<QuestionData> {
  const snapshot = await cache.getSnapshot();
  const now = Date.now();
  return {
    scope: createFactScope(snapshot, language, timeZone),
    now,
    isPremium: hasActivePremium(profile, now),
    getMatchContent: cache.getMatchContent,
    getTitleProbabilities: () => cache.getTitleProbabilities(snapshot),
    getPoolStandings: once(async () => profile && readPoolStandings(profile)),
  };
}

/** The answer is completed and counted even if the client disconnects, so that history has it. */
export async function askAssistant(
  request: AskRequest,
  { userId, clientAddress, response }: CallContext,
  { model, cache, dailyBudget }: AskDependencies,
): Promise<AskResponse> {
  const reservation = await reserveQuestion(
    { userId, clientAddress, deviceId: request.deviceId },
    dailyBudget,
  );
  let hasModelOutput = false;

  function sendChunk(chunk: string): void {
    hasModelOutput = true;
    response?.sendChunk(chunk).catch(() => logger.debug('The client disconnected during a chunk'));
  }

  try {
    const data = await loadQuestionData(request, reservation.profile, cache);
    const answer = await generateAnswer(request, data, { model, onChunk: sendChunk });
    const messages = createChatMessages(userId, request, answer);
    if (userId !== null) await saveChatMessages(userId, messages);
    return { messages, remainingQuestionCount: reservation.remainingQuestionCount };
  } catch (error) {
    // Only the message is logged: the model client's error object holds the whole prompt.
    const reason = String(error instanceof Error ? (error.cause ?? error) : error);
    logger.warn('askAssistant failed, and the question is refunded', { reason });
    await refundQuestion(reservation, { hasModelOutput });
    throw error;
  }
}
