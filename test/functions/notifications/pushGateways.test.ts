import * as logger from 'firebase-functions/logger';

import { createApnsPushGateway } from '../../../functions/src/notifications/apnsPushGateway';
import { createFcmPushGateway } from '../../../functions/src/notifications/fcmPushGateway';

const PAYLOAD = {
  eventId: 'M001:goal:M001-E01',
  title: 'Goal! Mexico 1–0 South Africa',
  body: "Julián Quiñones 9'",
  target: { screen: 'match', matchId: 'M001' },
};

beforeEach(() => jest.spyOn(logger, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('FCM', () => {
  const TOKEN = { platform: 'android', value: 'fcm-token' };

  function createGateway(errorCodesByToken = {}) {
    const sendEach = jest.fn(async (messages) => ({
      responses: messages.map(({ token }) => {
        const code = errorCodesByToken[token];
        return code ? { success: false, error: { code } } : { success: true };
      }),
    }));
    return { gateway: createFcmPushGateway({ sendEach }), sendEach };
  }

  it('builds a message that collapses by event id', async () => {
    const { gateway, sendEach } = createGateway();

    await gateway.send(TOKEN, PAYLOAD);

    expect(sendEach).toHaveBeenCalledWith([
      {
        token: 'fcm-token',
        notification: { title: 'Goal! Mexico 1–0 South Africa', body: "Julián Quiñones 9'" },
        data: { screen: 'match', matchId: 'M001', tag: 'M001:goal:M001-E01' },
        android: {
          priority: 'high',
          ttl: 3_600_000,
          notification: { tag: 'M001:goal:M001-E01', channelId: 'matches' },
        },
      },
    ]);
  });

  it('groups concurrent sends into calls of at most 500 messages', async () => {
    const { gateway, sendEach } = createGateway();

    await Promise.all(Array.from({ length: 501 }, () => gateway.send(TOKEN, PAYLOAD)));

    expect(sendEach.mock.calls.map(([messages]) => messages.length)).toEqual([500, 1]);
  });

  it('starts a new call for a later send', async () => {
    const { gateway, sendEach } = createGateway();
    await gateway.send(TOKEN, PAYLOAD);

    await gateway.send(TOKEN, PAYLOAD);

    expect(sendEach.mock.calls.map(([messages]) => messages.length)).toEqual([1, 1]);
  });

  it('reports the outcome of each message in a call', async () => {
    const { gateway } = createGateway({
      removed: 'messaging/registration-token-not-registered',
      malformed: 'messaging/invalid-argument',
    });

    const outcomes = await Promise.all(
      ['removed', 'valid', 'malformed'].map((value) => gateway.send({ ...TOKEN, value }, PAYLOAD)),
    );

    expect(outcomes).toEqual(['unregistered', 'sent', 'rejected']);
  });

  it.each(['messaging/server-unavailable', 'messaging/message-rate-exceeded'])(
    'rejects for a retry after %s',
    async (code) => {
      const { gateway } = createGateway({ 'fcm-token': code });

      await expect(gateway.send(TOKEN, PAYLOAD)).rejects.toEqual({ code });
    },
  );
});

describe('APNs', () => {
  const TOKEN = { platform: 'ios', value: 'a1b2c3' };

  function createGateway(failure) {
    const send = jest.fn(async () => ({ sent: [], failed: failure ? [failure] : [] }));
    return { gateway: createApnsPushGateway({ send }, 'app.noventa'), send };
  }

  it('puts the target in a top-level body object', async () => {
    const { gateway, send } = createGateway();

    await gateway.send(TOKEN, PAYLOAD);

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

    await gateway.send(TOKEN, { ...PAYLOAD, eventId: 'x'.repeat(100) });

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

    expect(await gateway.send(TOKEN, PAYLOAD)).toBe(expectedOutcome);
  });

  it.each([
    ['ServiceUnavailable', { status: 503, response: { reason: 'ServiceUnavailable' } }],
    ['apn write timeout', { error: new Error('apn write timeout') }],
  ])('rejects for a retry after %s', async (reason, failure) => {
    const { gateway } = createGateway(failure);

    await expect(gateway.send(TOKEN, PAYLOAD)).rejects.toThrow(reason);
  });
});
