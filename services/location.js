import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

async function ensurePermission() {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== Location.PermissionStatus.UNDETERMINED) return permission;
  return Location.requestForegroundPermissionsAsync();
}

// expo-location has no timeout option, and waits indefinitely when there is no signal.
function readCurrentLocation() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`no position within timeoutMs=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    // Closing Android's settings dialog foregrounds the app, which would open the dialog again.
    const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
    Location.getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Asks for permission the first time. The status is `unavailable` when location services are off or
 * there is no signal.
 *
 * @returns {Promise<{ status: 'found' | 'denied' | 'unavailable', position?: { lat, lng } }>}
 */
export async function locateDevice() {
  try {
    if (!(await ensurePermission()).granted) return { status: 'denied' };
    const lastLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    const { coords } = lastLocation ?? (await readCurrentLocation());
    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}
