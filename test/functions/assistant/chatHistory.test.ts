import { createAssistantFunctions } from '../../../functions/src/assistant/createAssistantFunctions';
import { seedChatMessage } from '../../support/assistantDocuments';
import { buildAskRequest, buildAssistantServices } from '../../support/assistantRequests';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';
import { invokeCallable } from '../../support/invokeCallable';
import { listDocumentIds, readFields, seedUser } from '../../support/seed';

const signedIn = { userId: 'user-1' };
const model = new CannedAssistantModel('In one hour.');
const functions = createAssistantFunctions(buildAssistantServices(model));

function askQuestion(overrides, options) {
  return invokeCallable(functions.askAssistant, buildAskRequest(overrides), options);
}

it("stores a signed-in user's exchange", async () => {
  await seedUser();

  await askQuestion({ questionId: 'q1' }, signedIn);

  expect(await readFields('chatMessages/user-1_q1_question')).toMatchObject({
    userId: 'user-1',
    role: 'user',
    text: 'When do Mexico play?',
  });
  expect(await readFields('chatMessages/user-1_q1_answer')).toMatchObject({
    userId: 'user-1',
    role: 'assistant',
    text: 'In one hour.',
  });
});

it('stores the answer after the client has disconnected', async () => {
  await seedUser();

  await askQuestion(
    {},
    { ...signedIn, response: { sendChunk: async () => false, signal: AbortSignal.abort() } },
  );

  expect(await listDocumentIds('chatMessages')).toHaveLength(2);
});

it('stores a retried question once', async () => {
  await seedUser();
  await askQuestion({ questionId: 'q1' }, signedIn);

  await askQuestion({ questionId: 'q1' }, signedIn);

  expect(await listDocumentIds('chatMessages')).toHaveLength(2);
});

it('stores nothing for a guest', async () => {
  await askQuestion();

  expect(await listDocumentIds('chatMessages')).toEqual([]);
});

it("clears only the caller's messages", async () => {
  await Promise.all([seedChatMessage(), seedChatMessage({ id: 'message-2', userId: 'user-2' })]);

  await invokeCallable(functions.clearChatHistory, {}, signedIn);

  expect(await listDocumentIds('chatMessages')).toEqual(['message-2']);
});
