const NAVY = '#0E1D3B';
const applicationId = process.env.APPLICATION_ID ?? 'app.pacewell.driver';

module.exports = {
  name: 'Pacewell',
  slug: 'pacewell',
  scheme: 'pacewell',
  version: require('./package.json').version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // A restored backup holds secure store data that the new phone's keystore cannot decrypt.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
        motionUsagePermission: false,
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
