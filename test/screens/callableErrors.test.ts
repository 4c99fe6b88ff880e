import { callFunction } from '../../lib/api/callFunction';
import { getErrorCode } from '../../lib/api/errors';
import { createTestClient } from '../support/testClient';

let firebase;
let fetchSpy;

beforeEach(async () => {
  firebase = await createTestClient();
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});

afterEach(() => fetchSpy.mockRestore());

it('maps a request without a response to NETWORK_UNAVAILABLE', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  const errorCode = await callFunction(firebase, 'joinPool').catch(getErrorCode);

  expect(errorCode).toBe('NETWORK_UNAVAILABLE');
});

it('maps HTTP status 500 to UNEXPECTED', async () => {
  fetchSpy.mockResolvedValue(Response.json({ error: { status: 'INTERNAL' } }, { status: 500 }));

  const errorCode = await callFunction(firebase, 'joinPool').catch(getErrorCode);

  expect(errorCode).toBe('UNEXPECTED');
});
