const STORE_KEY_PREFIX = 'store/';

export const sessionStore = {
  loadSession: async () => JSON.parse(localStorage.getItem('session')),
  saveSession: async (session) => localStorage.setItem('session', JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem('session'),
};

export const keyValueStore = {
  getItem: async (key) => localStorage.getItem(STORE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(STORE_KEY_PREFIX + key),
  async clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(STORE_KEY_PREFIX)) localStorage.removeItem(key);
    }
  },
};
