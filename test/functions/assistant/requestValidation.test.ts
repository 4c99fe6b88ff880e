import { getFirestore } from 'firebase-admin/firestore';

import { createAssistantFunctions } from '../../../functions/src/assistant/createAssistantFunctions';
import { buildAskRequest, buildAssistantServices } from '../../support/assistantRequests';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';
import { invokeCallable } from '../../support/invokeCallable';

const functions = createAssistantFunctions(buildAssistantServices(new CannedAssistantModel()));
const historyMessage = { role: 'user', text: 'Hello', matchId: null };

it.each([
  ['askAssistant', 'no request', null],
  ['askAssistant', 'a blank question', buildAskRequest({ question: '  ' })],
  ['askAssistant', 'a numeric question', buildAskRequest({ question: 7 })],
  ['askAssistant', 'a question of 501 characters', buildAskRequest({ question: 'a'.repeat(501) })],
  ['askAssistant', 'a path as questionId', buildAskRequest({ questionId: '../users/user-2' })],
  ['askAssistant', 'an unknown language', buildAskRequest({ language: 'fr' })],
  [
    'askAssistant',
    'a system message',
    buildAskRequest({ history: [{ ...historyMessage, role: 'system' }] }),
  ],
  [
    'askAssistant',
    '7 history messages',
    buildAskRequest({ history: Array(7).fill(historyMessage) }),
  ],
  ['askAssistant', 'an unknown field', buildAskRequest({ isPremium: true })],
  ['getAssistantQuota', 'no deviceId', {}],
  ['getAssistantQuota', 'a numeric deviceId', { deviceId: 12345678 }],
  ['getAssistantQuota', 'a deviceId of 201 characters', { deviceId: 'a'.repeat(201) }],
  ['clearChatHistory', 'a userId', { userId: 'user-2' }],
  ['clearChatHistory', 'a string', 'a'.repeat(10_000)],
])('%s rejects %s without a write', async (functionName, _description, request) => {
  const result = invokeCallable(functions[functionName], request, { userId: 'user-1' });

  await expect(result).rejects.toMatchObject({ details: { code: 'INVALID_REQUEST' } });
  expect(await getFirestore().listCollections()).toEqual([]);
});
