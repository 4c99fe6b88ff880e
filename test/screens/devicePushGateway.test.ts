import * as Notifications from 'expo-notifications';

import { createDevicePushGateway } from '../../lib/device/devicePushGateway';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Android 13 reports this both before the first prompt and after the first refusal.
const ANDROID_PROMPTABLE_STATE = { status: 'denied', canAskAgain: true };

let pushGateway;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  pushGateway = createDevicePushGateway();
});

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [ANDROID_PROMPTABLE_STATE, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the system state %j to %s', async (systemState, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(systemState);

  expect(await pushGateway.getPermission()).toBe(expectedPermission);
});

it('does not prompt again after a refusal', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_PROMPTABLE_STATE);
  await pushGateway.requestPermission();

  const permission = await pushGateway.requestPermission();

  expect(permission).toBe('denied');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('returns the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2c3' });

  expect(await pushGateway.register()).toEqual({ platform: 'ios', value: 'a1b2c3' });
});

it('reports a changed token', () => {
  const handler = jest.fn();
  pushGateway.onTokenChange(handler);
  const [[emitToken]] = Notifications.addPushTokenListener.mock.calls;

  emitToken({ type: 'android', data: 'instance:token' });

  expect(handler).toHaveBeenCalledWith({ platform: 'android', value: 'instance:token' });
});

it('displays a notification that arrives in the foreground', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('consumes the tap that launched the app', () => {
  const data = { screen: 'match', matchId: 'M001', tag: 'M001:kickoff' };
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(data));
  const handler = jest.fn();

  pushGateway.onReceive(handler);

  expect(handler).toHaveBeenCalledWith({ screen: 'match', matchId: 'M001' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  [{ screen: 'predict' }, 1],
  [{ screen: 'unknown' }, 0],
])('reports a tap with the data %j %i times', (data, expectedCount) => {
  const handler = jest.fn();
  pushGateway.onReceive(handler);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(buildResponse(data));

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
