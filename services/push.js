import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The server names one of these channel ids in each Android push.
const ANDROID_CHANNELS = {
  account: { name: 'Account notices', importance: Notifications.AndroidImportance.HIGH },
  news: { name: 'News', importance: Notifications.AndroidImportance.LOW },
};

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels() {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

// Android 13 reports `status: 'denied'` before the first prompt, so `status` cannot be used.
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertToken({ data, type }) {
  return { token: data, platform: type };
}

export const push = {
  /** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'unavailable'>} */
  async getPermission() {
    const hasFirebaseConfig = Boolean(Constants.expoConfig.android.googleServicesFile);
    if (Platform.OS === 'android' && !hasFirebaseConfig) return 'unavailable';
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows its prompt only after a channel exists.
    await createAndroidChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /** Resolves to this phone's APNs or FCM token. */
  async getToken() {
    await createAndroidChannels();
    return convertToken(await Notifications.getDevicePushTokenAsync());
  },

  /** `listener` must not call getToken, which emits this event. */
  addTokenListener(listener) {
    return Notifications.addPushTokenListener((token) => listener(convertToken(token)));
  },

  addReceivedListener(listener) {
    return Notifications.addNotificationReceivedListener(() => listener());
  },

  /**
   * Calls `listener({ notificationId, deepLink })` for each tapped push, starting with one that
   * was tapped while there was no listener: at launch, or while signed out.
   */
  addTapListener(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) handleResponse(pendingResponse);
    return Notifications.addNotificationResponseReceivedListener(handleResponse);
  },
};
