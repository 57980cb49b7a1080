import { loadServerConfig } from '../src/config.js';

/** The settings of development and tests, which need no secrets or gateway addresses. */
export function createDevConfig({ databaseUrl, port = 4000 }) {
  return {
    ...loadServerConfig({
      DATABASE_URL: databaseUrl,
      PORT: port,
      PUBLIC_URL: `http://localhost:${port}`,
      SECRET_KEY: 'development-secret-key-0123456789',
      TRUSTED_PROXY_COUNT: 0,
      LOG_LEVEL: 'warn',
    }),
    kannel: { callbackSecret: 'development-callback-secret' },
  };
}
