import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '../push';

jest.mock('expo-constants', () => ({ expoConfig: { android: {} } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;
const PUSH_DATA = { notificationId: 'notification-1', deepLink: 'pacewell://documents' };
const TAP_RESPONSE = { notification: { request: { content: { data: PUSH_DATA } } } };
const NATIVE_TOKEN = { type: Platform.OS, data: 'device-token' };
const EXPECTED_TOKEN = { platform: Platform.OS, token: 'device-token' };

beforeEach(() => {
  Constants.expoConfig.android.googleServicesFile = './google-services.json';
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

it('is unavailable without google-services.json on Android only', async () => {
  Constants.expoConfig.android.googleServicesFile = undefined;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await push.getPermission()).toBe(
    Platform.select({ android: 'unavailable', ios: 'granted' }),
  );
});

it('creates the Android channels before prompting', async () => {
  let channelIdsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await push.requestPermission();

  expect(channelIdsAtPrompt).toEqual(Platform.select({ android: ['account', 'news'], ios: [] }));
});

it('returns the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue(NATIVE_TOKEN);

  expect(await push.getToken()).toEqual(EXPECTED_TOKEN);
});

it('reports a changed token', () => {
  const listener = jest.fn();
  push.addTokenListener(listener);

  Notifications.addPushTokenListener.mock.lastCall[0](NATIVE_TOKEN);

  expect(listener).toHaveBeenCalledWith(EXPECTED_TOKEN);
});

it('reports the data of a tapped push', () => {
  const listener = jest.fn();
  push.addTapListener(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
});

it('reports the push that launched the app only once', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );

  push.addTapListener(listener);
  push.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

it('shows a banner for a push in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});
