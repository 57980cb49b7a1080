const TIMEOUT_MS = 15_000;
const INVALID_TOKEN_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/;

// expo-notifications exposes `data.body` to the app: an object on iOS, a JSON string on Android.
function buildIosFields({ title, text, notificationId, deepLink }, iosBundleId) {
  return {
    platform: 1,
    topic: iosBundleId,
    push_type: 'alert',
    title,
    message: text,
    sound: 'default',
    data: { body: { notificationId, deepLink } },
  };
}

// On Android, `topic` would broadcast the message to every subscriber of that topic.
function buildAndroidFields({ title, text, channelId, notificationId, deepLink }) {
  return {
    platform: 2,
    priority: 'high',
    data: { title, message: text, channelId, body: JSON.stringify({ notificationId, deepLink }) },
  };
}

/** Gorush reports delivery errors only when it runs with `core.sync: true`. */
export function createGorushPushSender({ url, token: bearerToken, iosBundleId }) {
  async function postNotification(notification) {
    const response = await fetch(`${url}/api/push`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Gorush replied with status=${response.status}`);
    return response.json();
  }

  return {
    /**
     * Resolves to `{ isTokenInvalid }`, and rejects on any other delivery error.
     *
     * @param {{ token: string, platform: 'ios' | 'android', title: string, text: string,
     *   channelId: string, notificationId: string, deepLink: string }} push
     */
    async sendPush(push) {
      const { logs } = await postNotification({
        tokens: [push.token],
        notif_id: push.notificationId,
        ...(push.platform === 'ios' ? buildIosFields(push, iosBundleId) : buildAndroidFields(push)),
      });

      const deliveryError = logs?.find((log) => log.error)?.error;
      if (!deliveryError) return { isTokenInvalid: false };
      if (INVALID_TOKEN_PATTERN.test(deliveryError)) return { isTokenInvalid: true };
      throw new Error(`Gorush delivery failed for platform=${push.platform}: ${deliveryError}`);
    },
  };
}
