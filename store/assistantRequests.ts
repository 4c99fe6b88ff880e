import { buildRequestHistory } from '../domain/assistant/requests';
import { askAssistant, clearChatHistory, getAssistantQuota } from '../lib/api/assistant';
import { getErrorCode } from '../lib/api/errors';
import { getDeviceTimeZone } from '../lib/device/locale';
import {
  clearMessages,
  failQuestion,
  type Question,
  receiveAnswer,
  selectChatMessages,
  selectRemainingQuestionCount,
  setRemainingQuestionCount,
  startQuestion,
} from './assistant';
import type { AppThunk } from './createStore';
import { selectUserId } from './session';
import { selectLanguage } from './settings';

interface AnswerListener {
  /** Chunks bypass the store, which is written to the device on each change. */
  onChunk(chunk: string): void;
  onAnswer(): void;
}

export function sendQuestion(
  question: Question,
  { onChunk, onAnswer }: AnswerListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase, deviceIdProvider }) => {
    const userId = selectUserId(getState());
    dispatch(startQuestion(question));
    try {
      const request = {
        questionId: question.id,
        question: question.text,
        matchId: question.matchId,
        history: buildRequestHistory(selectChatMessages(getState())),
        language: selectLanguage(getState()),
        timeZone: getDeviceTimeZone(),
        deviceId: await deviceIdProvider.getDeviceId(),
      };
      const response = await askAssistant(firebase, request, onChunk);
      const hasSignedOut = userId !== null && selectUserId(getState()) !== userId;
      if (hasSignedOut) return;
      dispatch(receiveAnswer(response));
      onAnswer();
    } catch (error) {
      dispatch(failQuestion({ questionId: question.id, errorCode: getErrorCode(error) }));
    }
  };
}

/** A failure only hides the counter, since the server enforces the limit. */
export function refreshQuota(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase, deviceIdProvider }) => {
    const initialCount = selectRemainingQuestionCount(getState());
    const quota = await deviceIdProvider
      .getDeviceId()
      .then((deviceId) => getAssistantQuota(firebase, deviceId))
      .catch(() => null);
    // An answer that arrived in the meantime carried a newer count.
    if (selectRemainingQuestionCount(getState()) !== initialCount) return;
    dispatch(setRemainingQuestionCount(quota?.remainingQuestionCount ?? null));
  };
}

export function clearConversation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    if (selectUserId(getState()) !== null) await clearChatHistory(firebase);
    dispatch(clearMessages());
  };
}
