import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives a reinstall and this file does not, so its absence marks a first run.
function getInstallMarker() {
  return new File(Paths.document, 'install-marker');
}

function deleteSession() {
  return SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS);
}

async function loadSession() {
  try {
    if (!getInstallMarker().exists) await deleteSession();
    return JSON.parse(await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS));
  } catch {
    // Android throws when its keystore can no longer decrypt the value. Signing in replaces it.
    return null;
  }
}

async function saveSession(session) {
  await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS);
  getInstallMarker().create({ overwrite: true });
}

export const sessionStore = { loadSession, saveSession, deleteSession };
