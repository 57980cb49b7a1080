import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { setCredentials } from '../api/httpClient';
import { useAdapters } from './AdaptersContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { sessionStore, keyValueStore, temporaryFiles } = useAdapters();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  // Undefined until the stored session is read, then null while signed out.
  const [session, setSession] = useState(undefined);
  const [hasSessionExpired, setHasSessionExpired] = useState(false);
  const isReady = session !== undefined && !isRestoringCache;

  const startSession = useCallback(
    async ({ token, clientId, isNewClient }) => {
      await sessionStore.saveSession({ token, clientId });
      setHasSessionExpired(false);
      setSession({ token, clientId, isNewClient });
    },
    [sessionStore],
  );

  const clearSession = useCallback(async () => {
    setCredentials(null);
    setSession(null);
    await sessionStore.deleteSession();
    await temporaryFiles.deleteAllFiles();
  }, [sessionStore, temporaryFiles]);

  /** Signs out on this phone. Unlike a session expiry, it also erases drafts. */
  const endSession = useCallback(async () => {
    await clearSession();
    await keyValueStore.clear();
  }, [clearSession, keyValueStore]);

  useEffect(() => {
    sessionStore.loadSession().then(setSession);
  }, [sessionStore]);

  // A layout effect runs before the screens' effects send their first requests.
  useLayoutEffect(() => {
    function handleUnauthorized() {
      setHasSessionExpired(true);
      clearSession();
    }
    setCredentials(session ? { token: session.token, onUnauthorized: handleUnauthorized } : null);
  }, [session, clearSession]);

  // This runs after the signed-in screens unmount, so none of them recreates a removed query.
  useEffect(() => {
    if (isReady && !session) {
      queryClient.removeQueries({ predicate: (query) => !query.meta?.isPublic });
    }
  }, [isReady, session, queryClient]);

  const value = useMemo(
    () => ({ session, hasSessionExpired, startSession, endSession }),
    [session, hasSessionExpired, startSession, endSession],
  );
  return isReady ? <SessionContext value={value}>{children}</SessionContext> : null;
}

export function useSession() {
  return use(SessionContext);
}
