import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { CLIENT_ID } from '../../dev/fake-api/fixtureValues';
import { createFakeCalendar } from './calendar';
import CentreMap from './CentreMap';
import DatePicker from './DatePicker';
import { createFakeDocumentFiles } from './documentFiles';
import { createFakePush } from './push';
import VideoPlayer from './VideoPlayer';

function createFakeSessionStore(initialSession) {
  let storedSession = initialSession;
  return {
    loadSession: async () => storedSession,
    async saveSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}

function createFakeKeyValueStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
    clear: async () => values.clear(),
  };
}

/** The storage and native services of one phone. Reuse them to restart the app on that phone. */
export function createTestAdapters({ isSignedIn = true } = {}) {
  return {
    calendar: createFakeCalendar(),
    createUuid: randomUUID,
    documentFiles: createFakeDocumentFiles(),
    keyValueStore: createFakeKeyValueStore(),
    push: createFakePush(),
    sessionStore: createFakeSessionStore(
      isSignedIn ? { token: 'stored-token', clientId: CLIENT_ID } : null,
    ),
    temporaryFiles: {
      saveFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      shareFile: jest.fn(),
      deleteAllFiles: jest.fn(),
    },
    CentreMap,
    DatePicker,
    SheetTextInput: TextInput,
    VideoPlayer,
  };
}
