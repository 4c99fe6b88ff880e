import { once } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { hasActivePremium, type User } from '../../../domain/accounts/user';
import type { AskRequest, AskResponse } from '../../../domain/assistant/requests';
import type { TournamentSnapshot } from '../../../domain/tournament/snapshot';
import type { CallContext } from '../common/callable';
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

interface QuestionSources {
  profile: User | null;
  snapshot: TournamentSnapshot;
  cache: AssistantCache;
}

function createQuestionData(
  { language, timeZone }: AskRequest,
  { profile, snapshot, cache }: QuestionSources,
): QuestionData {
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
  // The snapshot loads during the reservation. Its failure is raised below, where it is refunded.
  const pendingSnapshot = cache.getSnapshot();
  const [reservation] = await Promise.all([
    reserveQuestion({ userId, clientAddress, deviceId: request.deviceId }, dailyBudget),
    Promise.allSettled([pendingSnapshot]),
  ]);
  let hasModelStarted = false;

  function sendChunk(chunk: string): void {
    hasModelStarted = true;
    if (chunk === '') return;
    response?.sendChunk(chunk).catch(() => logger.debug('The client disconnected during a chunk'));
  }

  try {
    const snapshot = await pendingSnapshot;
    const data = createQuestionData(request, { profile: reservation.profile, snapshot, cache });
    const answer = await generateAnswer(request, data, { model, onChunk: sendChunk });
    const messages = createChatMessages(userId, request, answer);
    if (userId !== null) await saveChatMessages(userId, messages);
    return { messages, remainingQuestionCount: reservation.remainingQuestionCount };
  } catch (error) {
    // Only the message is logged: the model client's error object holds the whole prompt.
    const reason = String(error instanceof Error ? (error.cause ?? error) : error);
    logger.warn('askAssistant failed, and the question is refunded', { reason });
    await refundQuestion(reservation, { hasModelStarted });
    throw error;
  }
}
