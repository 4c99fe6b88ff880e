import * as z from 'zod';

import { instantSchema } from '../time';

/** The number of messages that the app keeps and shows. */
export const MAX_CHAT_MESSAGE_COUNT = 60;

const answerCardSchema = z.object({ type: z.enum(['MATCH', 'TEAM', 'PLAYER']), id: z.string() });
/** A reference to a tournament document. The app draws the card from its own data. */
export type AnswerCard = z.infer<typeof answerCardSchema>;

const groundingSchema = z.object({
  cards: z.array(answerCardSchema),
  /** The most specific data retrieved for the question; null when it matched none. */
  source: z.enum(['MATCH', 'POOLS', 'TOURNAMENT']).nullable(),
  usesForecast: z.boolean(),
});
/** What the server retrieved for an answer. It never depends on the answer's text. */
export type Grounding = z.infer<typeof groundingSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  /** Shared by a question and its answer. */
  questionId: z.string(),
  /** Null for a guest, whose messages exist only on the device. */
  userId: z.string().nullable(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  matchId: z.string().nullable(),
  /** Null for a question. */
  grounding: groundingSchema.nullable(),
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
