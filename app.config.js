// Each upload to a store needs a higher number than the last.
const BUILD_NUMBER = 1;
const NAVY = '#0E1D3B';

// This is a function because Expo CLI first loads the module before it sets NODE_ENV or reads .env.
module.exports = function createAppConfig() {
  const applicationId = process.env.APPLICATION_ID ?? 'app.pacewell.driver';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must be an https:// URL in a release build`);
  }

  return {
    name: 'Pacewell',
    slug: 'pacewell',
    scheme: 'pacewell',
    version: require('./package.json').version,
    orientation: 'portrait',
    // Android applies this through expo-system-ui.
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    // Metro's cache would keep an earlier build's values if the app read these from process.env.
    extra: { apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      // A restored backup holds secure store data that the new phone's keystore cannot decrypt.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Pacewell uses the camera to photograph your ID and documents.',
          photosPermission: 'Pacewell uploads only the photos that you choose.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Pacewell uses your location to list the nearest centres.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location and Reanimated link Core Motion, so App Store Connect requires this text.
          motionUsagePermission: 'Pacewell does not read your motion or fitness activity.',
        },
      ],
      [
        'expo-calendar',
        {
          writeOnlyAccess: true,
          calendarPermission: 'Pacewell adds your appointment to your calendar.',
          writeOnlyCalendarPermission: 'Pacewell adds your appointment to your calendar.',
          remindersPermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1A56DB' }],
      '@react-native-community/datetimepicker',
      '@rnmapbox/maps',
      'expo-video',
    ],
  };
};
