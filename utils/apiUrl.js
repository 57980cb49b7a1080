const DEVELOPMENT_API_PORT = 4000;

/** A development build defaults to the computer that runs Metro. A release build requires HTTPS. */
export function resolveApiUrl({ configuredUrl, metroHost = 'localhost', isDevelopment }) {
  if (isDevelopment && !configuredUrl) {
    return `http://${metroHost.split(':')[0]}:${DEVELOPMENT_API_PORT}`;
  }
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${configuredUrl} must be an https:// URL in a release`);
  }
  return configuredUrl.replace(/\/$/, '');
}
