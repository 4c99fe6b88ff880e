import { createAccountBackend } from '../../support/accountBackend';
import { invokeCallable } from '../../support/invokeCallable';
import { readAllDocuments } from '../../support/seed';

const SECRET = 'a'.repeat(64);
const OVERSIZED_TEXT = 'a'.repeat(100_000);

const { functions, taskQueue } = createAccountBackend();

it.each([
  ['ensureProfile', 'missing', null],
  ['ensureProfile', 'mistyped', { language: 7 }],
  ['ensureProfile', 'oversized', { language: 'en', timeZone: OVERSIZED_TEXT }],
  ['ensureProfile', 'unknown', { language: 'en', isPremium: true }],
  ['requestSignInLink', 'missing', { language: 'en' }],
  ['requestSignInLink', 'mistyped', { email: ['fan@example.com'], language: 'en' }],
  ['requestSignInLink', 'oversized', { email: `${OVERSIZED_TEXT}@example.com`, language: 'en' }],
  ['requestSignInLink', 'multi-address', { email: 'a@example.com,b@example.com', language: 'en' }],
  ['requestSignInLink', 'multi-line', { email: 'a@example.com\nb@example.com', language: 'en' }],
  ['verifySignInLink', 'missing', { verifier: SECRET }],
  ['verifySignInLink', 'mistyped', { code: 123456, verifier: SECRET }],
  ['verifySignInLink', 'oversized', { token: OVERSIZED_TEXT, verifier: SECRET }],
  ['deleteMyData', 'mistyped', 'everything'],
  ['deleteMyData', 'oversized', { reason: OVERSIZED_TEXT }],
  ['deleteMyData', 'unknown', { userId: 'user-2' }],
])('%s rejects %s input without a write', async (functionName, _kind, request) => {
  const call = invokeCallable(functions[functionName], request, { userId: 'user-1' });

  await expect(call).rejects.toMatchObject({ details: { code: 'INVALID_REQUEST' } });
  expect(await readAllDocuments()).toEqual({});
  expect(taskQueue.pendingTasks).toEqual([]);
});

it.each([
  ['ensureProfile', { language: 'en' }],
  ['deleteMyData', {}],
])('%s rejects a guest', async (functionName, request) => {
  const call = invokeCallable(functions[functionName], request);

  await expect(call).rejects.toMatchObject({ details: { code: 'UNAUTHENTICATED' } });
});
