// Checks the output of `npm run export:phone`, and the permissions that the native projects declare.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/phone';
const MAX_BUNDLE_BYTES = 7_000_000;

const EXPECTED_IOS_PERMISSIONS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and its build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sizeBytes = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);

  assert.equal(path.extname(bundlePath), '.hbc', `${platform} bundle is not Hermes bytecode`);
  assert.ok(sources.includes('/services/nativeAdapters.js'), `${platform} has no native adapters`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source)),
    [],
  );
  assert.ok(sizeBytes <= MAX_BUNDLE_BYTES, `${platform} sizeBytes=${sizeBytes} exceeds the limit`);
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode, no dev code`);
}

function listLibraryPermissions(packageName) {
  const manifestPath = path.join(
    'node_modules',
    packageName,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(
    /<uses-permission\s+android:name="(.+?)"/g,
  );
  return Array.from(matches, ([, permission]) => permission);
}

/** Merges the app's manifest with those of its npm dependencies, as the Android build does. */
function listAndroidPermissions(appManifest) {
  const { dependencies } = readJson('package.json');
  const permissions = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
  for (const { $: attributes } of appManifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((permission) => permission.replace('android.permission.', ''));
}

function checkPermissions() {
  const commandArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const config = JSON.parse(execFileSync(process.execPath, commandArguments));
  const { ios, android } = config._internal.modResults;

  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  const androidPermissions = listAndroidPermissions(android.manifest.manifest);

  assert.deepEqual(
    { ios: iosPermissions.sort(), android: androidPermissions.sort() },
    { ios: EXPECTED_IOS_PERMISSIONS, android: EXPECTED_ANDROID_PERMISSIONS },
  );
  console.log('The app and its libraries declare only the expected permissions.');
}

checkBundle('ios');
checkBundle('android');
checkPermissions();
