import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import {
  type ChatMessage,
  chatMessageSchema,
  MAX_CHAT_MESSAGE_COUNT,
} from '../domain/assistant/chatMessage';
import type { AskResponse } from '../domain/assistant/requests';
import { indexById } from '../domain/collections';
import { type ErrorCode, errorCodeSchema } from '../domain/errors';
import type { CacheFormat } from '../lib/cache';
import { clearSession } from './session';

const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  matchId: z.string().nullable(),
});
export type Question = z.infer<typeof questionSchema>;

const assistantStateSchema = z.object({
  hasConsented: z.boolean(),
  /** Oldest first: the guest's messages, and a copy of the signed-in user's stored ones. */
  messages: z.array(chatMessageSchema),
  /** The question without an answer. It is being answered while `errorCode` is null. */
  pendingQuestion: questionSchema.extend({ errorCode: errorCodeSchema.nullable() }).nullable(),
  /** Null until the server has reported it. */
  remainingQuestionCount: z.int().nullable(),
});
type AssistantState = z.infer<typeof assistantStateSchema>;

// Neither a request nor the quota remains valid after a restart.
export const assistantCacheFormat: CacheFormat<AssistantState> = {
  version: 1,
  schema: assistantStateSchema.transform(({ pendingQuestion, ...state }) => ({
    ...state,
    pendingQuestion: pendingQuestion && {
      ...pendingQuestion,
      errorCode: pendingQuestion.errorCode ?? 'UNEXPECTED',
    },
    remainingQuestionCount: null,
  })),
};

const initialState: AssistantState = {
  hasConsented: false,
  messages: [],
  pendingQuestion: null,
  remainingQuestionCount: null,
};

/** An answer arrives in the response, in the stored history, or in both in either order. */
function replaceMessages(state: AssistantState, messages: ChatMessage[]): void {
  state.messages = Object.values(indexById(messages))
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(-MAX_CHAT_MESSAGE_COUNT);
  if (messages.some(({ questionId }) => questionId === state.pendingQuestion?.id)) {
    state.pendingQuestion = null;
  }
}

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    recordConsent(state) {
      state.hasConsented = true;
    },
    startQuestion(state, { payload }: PayloadAction<Question>) {
      state.pendingQuestion = { ...payload, errorCode: null };
    },
    failQuestion(state, { payload }: PayloadAction<{ questionId: string; errorCode: ErrorCode }>) {
      if (state.pendingQuestion?.id !== payload.questionId) return;
      state.pendingQuestion.errorCode = payload.errorCode;
      if (payload.errorCode === 'QUESTION_LIMIT_REACHED') state.remainingQuestionCount = 0;
    },
    receiveAnswer(state, { payload }: PayloadAction<AskResponse>) {
      replaceMessages(state, [...state.messages, ...payload.messages]);
      state.remainingQuestionCount = payload.remainingQuestionCount;
    },
    receiveHistory(state, { payload }: PayloadAction<ChatMessage[]>) {
      const guestMessages = state.messages.filter(({ userId }) => userId === null);
      replaceMessages(state, [...guestMessages, ...payload]);
    },
    clearMessages(state) {
      state.messages = [];
      state.pendingQuestion = null;
    },
    setRemainingQuestionCount(state, { payload }: PayloadAction<number | null>) {
      state.remainingQuestionCount = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
  selectors: {
    selectHasConsented: (state) => state.hasConsented,
    selectChatMessages: (state) => state.messages,
    selectPendingQuestion: (state) => state.pendingQuestion,
    selectIsAnswering: (state) => state.pendingQuestion?.errorCode === null,
    selectRemainingQuestionCount: (state) => state.remainingQuestionCount,
  },
});

export const {
  recordConsent,
  startQuestion,
  failQuestion,
  receiveAnswer,
  receiveHistory,
  clearMessages,
  setRemainingQuestionCount,
} = assistantSlice.actions;
export const {
  selectHasConsented,
  selectChatMessages,
  selectPendingQuestion,
  selectIsAnswering,
  selectRemainingQuestionCount,
} = assistantSlice.selectors;
