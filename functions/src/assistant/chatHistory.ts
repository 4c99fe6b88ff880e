import { getFirestore } from 'firebase-admin/firestore';

import type { ChatMessage } from '../../../domain/assistant/chatMessage';
import type { AskRequest } from '../../../domain/assistant/requests';
import { deleteQueryResults } from '../common/deleteQueryResults';
import { encodeDocument } from '../common/documents';
import { requireProfile } from '../common/profile';
import type { Answer } from './generateAnswer';

export function createChatMessages(
  userId: string | null,
  { questionId, question, matchId }: AskRequest,
  answer: Answer,
): ChatMessage[] {
  const idPrefix = `${userId ?? 'guest'}_${questionId}`;
  const sharedFields = { questionId, userId, matchId };
  const now = Date.now();
  return [
    {
      ...sharedFields,
      id: `${idPrefix}_question`,
      role: 'user',
      text: question,
      grounding: null,
      createdAt: now - 1,
    },
    { ...sharedFields, id: `${idPrefix}_answer`, role: 'assistant', ...answer, createdAt: now },
  ];
}

/** Rejects without a write if the account was deleted while the answer was generated. */
export function saveChatMessages(userId: string, messages: ChatMessage[]): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireProfile(userId, transaction);
    for (const message of messages) {
      transaction.set(getFirestore().doc(`chatMessages/${message.id}`), encodeDocument(message));
    }
  });
}

export function deleteChatMessages(userId: string): Promise<void> {
  return deleteQueryResults(
    getFirestore().collection('chatMessages').where('userId', '==', userId),
  );
}
