import { createFcmPushGateway } from '../../../functions/src/notifications/fcmPushGateway';
import { GOAL_PAYLOAD } from '../../support/notificationFixtures';

jest.mock('firebase-functions/logger');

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

  await gateway.send(TOKEN, GOAL_PAYLOAD);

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

  await Promise.all(Array.from({ length: 501 }, () => gateway.send(TOKEN, GOAL_PAYLOAD)));

  expect(sendEach.mock.calls.map(([messages]) => messages.length)).toEqual([500, 1]);
});

it('starts a new call for a later send', async () => {
  const { gateway, sendEach } = createGateway();
  await gateway.send(TOKEN, GOAL_PAYLOAD);

  await gateway.send(TOKEN, GOAL_PAYLOAD);

  expect(sendEach.mock.calls.map(([messages]) => messages.length)).toEqual([1, 1]);
});

it('reports the outcome of each message in a call', async () => {
  const { gateway } = createGateway({
    removed: 'messaging/registration-token-not-registered',
    malformed: 'messaging/invalid-argument',
  });

  const outcomes = await Promise.all(
    ['removed', 'valid', 'malformed'].map((value) =>
      gateway.send({ ...TOKEN, value }, GOAL_PAYLOAD),
    ),
  );

  expect(outcomes).toEqual(['unregistered', 'sent', 'rejected']);
});

it.each(['messaging/server-unavailable', 'messaging/message-rate-exceeded'])(
  'rejects for a retry after %s',
  async (code) => {
    const { gateway } = createGateway({ 'fcm-token': code });

    await expect(gateway.send(TOKEN, GOAL_PAYLOAD)).rejects.toEqual({ code });
  },
);
