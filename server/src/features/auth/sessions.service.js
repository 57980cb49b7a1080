import { createBatchedLookup } from '../../db/batchedLookup.js';
import { UnauthorizedError } from '../../http/errors.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { ProgramNotConfiguredError } from '../programSettings/programSettings.service.js';
import { findActiveSessions, insertSession, updateSessionExpiry } from './sessions.repository.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

function getSessionExpiry() {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

/** Resolves to the session's bearer token, of which only the hash is stored. */
export async function createSession(database, clientId) {
  const token = generateToken();
  await insertSession(database, {
    clientId,
    tokenHash: hashToken(token),
    expiresAt: getSessionExpiry(),
  });
  return token;
}

/** Returns a function that resolves a token to its client, and extends the session once a day. */
export function createSessionAuthenticator(database) {
  // Every client request needs this lookup, so concurrent requests share a round trip.
  const findSession = createBatchedLookup((tokenHashes) =>
    findActiveSessions(database, tokenHashes),
  );

  return async function authenticateSession(token) {
    const session = await findSession(hashToken(token));
    if (!session) throw new UnauthorizedError('bearer token is not an active client session');
    if (!session.isProgramConfigured) throw new ProgramNotConfiguredError();

    const expiresAt = getSessionExpiry();
    if (expiresAt - session.expiresAt >= DAY_MS) {
      await updateSessionExpiry(database, session.id, expiresAt);
    }
    return { id: session.clientId, state: session.clientState, sessionId: session.id };
  };
}
