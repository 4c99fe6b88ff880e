import * as z from 'zod';

import { languageSchema } from '../language';
import { documentIdSchema, truncateText } from '../text';
import type { ChatMessage } from './chatMessage';
import type { AssistantQuota } from './quota';

export const MAX_QUESTION_LENGTH = 500;
const MAX_HISTORY_MESSAGE_COUNT = 6;
const MAX_HISTORY_TEXT_LENGTH = 1000;

const historyMessageSchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  text: z.string().max(MAX_HISTORY_TEXT_LENGTH),
  matchId: documentIdSchema.nullable(),
});
export type HistoryMessage = z.infer<typeof historyMessageSchema>;

/** `deviceId` selects a guest's quota, and is ignored for a signed-in user. */
export const quotaRequestSchema = z.strictObject({ deviceId: z.string().min(8).max(200) });

export const askRequestSchema = quotaRequestSchema.extend({
  /** Chosen by the app, so that a retried question is stored once. */
  questionId: z.string().regex(/^[\w-]{1,40}$/),
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  /** The match from whose screen the question was asked. */
  matchId: documentIdSchema.nullable(),
  history: z.array(historyMessageSchema).max(MAX_HISTORY_MESSAGE_COUNT),
  language: languageSchema,
  timeZone: z.string().max(64),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

export interface AskResponse extends AssistantQuota {
  /** The question and its answer. */
  messages: ChatMessage[];
}

/** The latest messages, shortened to the bounds of `askRequestSchema`. */
export function buildRequestHistory(messages: readonly ChatMessage[]): HistoryMessage[] {
  return messages.slice(-MAX_HISTORY_MESSAGE_COUNT).map(({ role, text, matchId }) => ({
    role,
    text: truncateText(text, MAX_HISTORY_TEXT_LENGTH),
    matchId,
  }));
}
