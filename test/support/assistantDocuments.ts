import { seedDocument } from './seed';

export function getUtcDate() {
  return new Date().toISOString().slice(0, 10);
}

export function seedQuestionCount(userId, count, date = getUtcDate()) {
  return seedDocument(`aiUsage/${userId}_${date}`, { userId, date, count });
}

export function seedChatMessage(overrides) {
  const message = {
    id: 'message-1',
    questionId: 'question-1',
    userId: 'user-1',
    role: 'assistant',
    text: 'An earlier answer.',
    matchId: null,
    grounding: null,
    createdAt: Date.now(),
    ...overrides,
  };
  return seedDocument(`chatMessages/${message.id}`, message);
}
