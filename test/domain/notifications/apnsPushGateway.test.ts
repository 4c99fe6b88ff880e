import { createApnsPushGateway } from '../../../functions/src/notifications/apnsPushGateway';
import { GOAL_PAYLOAD } from '../../support/notificationFixtures';

jest.mock('firebase-functions/logger');

const TOKEN = { platform: 'ios', value: 'a1b2c3' };

function createGateway(failure) {
  const send = jest.fn(async () => ({ sent: [], failed: failure ? [failure] : [] }));
  return { gateway: createApnsPushGateway({ send }, 'app.noventa'), send };
}

it('puts the target in a top-level body object', async () => {
  const { gateway, send } = createGateway();

  await gateway.send(TOKEN, GOAL_PAYLOAD);

  const [[notification]] = send.mock.calls;
  expect(JSON.parse(notification.compile())).toEqual({
    aps: {
      alert: { title: 'Goal! Mexico 1–0 South Africa', body: "Julián Quiñones 9'" },
      sound: 'default',
    },
    body: { screen: 'match', matchId: 'M001' },
  });
});

it('sets the headers of an alert whose collapse id fits in 64 bytes', async () => {
  const { gateway, send } = createGateway();

  await gateway.send(TOKEN, { ...GOAL_PAYLOAD, eventId: 'x'.repeat(100) });

  const [[notification]] = send.mock.calls;
  expect(notification.headers()).toMatchObject({
    'apns-topic': 'app.noventa',
    'apns-push-type': 'alert',
    'apns-collapse-id': expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

it.each([
  ['sent', undefined],
  ['unregistered', { status: 410, response: { reason: 'Unregistered' } }],
  ['rejected', { status: 400, response: { reason: 'BadDeviceToken' } }],
])('reports %s for the failure %j', async (expectedOutcome, failure) => {
  const { gateway } = createGateway(failure);

  expect(await gateway.send(TOKEN, GOAL_PAYLOAD)).toBe(expectedOutcome);
});

it.each([
  ['ServiceUnavailable', { status: 503, response: { reason: 'ServiceUnavailable' } }],
  ['apn write timeout', { error: new Error('apn write timeout') }],
])('rejects for a retry after %s', async (reason, failure) => {
  const { gateway } = createGateway(failure);

  await expect(gateway.send(TOKEN, GOAL_PAYLOAD)).rejects.toThrow(reason);
});
