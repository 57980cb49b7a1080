import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { getEnrolmentDraft, updateEnrolmentDraft } from '../api/enrolment';
import { homeQueryOptions } from '../hooks/useHome';
import { useIsOffline } from '../hooks/useIsOffline';
import { PROFILE_QUERY_KEY } from '../hooks/useProfile';
import { useStoredObject } from '../hooks/useStoredObject';
import { useSession } from './SessionContext';

const DRAFT_QUERY_KEY = ['enrolmentDraft'];
const SYNC_DEBOUNCE_MS = 800;
const SYNC_RETRY_DELAY_MS = 10_000;

const EnrolmentDraftContext = createContext(null);

/** Keeps a field that changed again while the request was in flight. */
function omitSyncedChanges(changes, syncedChanges) {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => syncedChanges[name] !== value),
  );
}

function useDraftSync(onSynced) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: updateEnrolmentDraft,
    // Mutations in one scope run in order, so an older change cannot overwrite a newer one.
    scope: { id: 'enrolmentDraft' },
    meta: { skipsInvalidation: true },
    async onSuccess(serverDraft, syncedChanges) {
      // A reply that arrives after sign-out must not return the draft to the cache.
      if (queryClient.getQueryData(DRAFT_QUERY_KEY)?.clientId !== serverDraft.clientId) return;
      await queryClient.cancelQueries({ queryKey: DRAFT_QUERY_KEY });
      queryClient.setQueryData(DRAFT_QUERY_KEY, serverDraft);
      onSynced(syncedChanges);
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: homeQueryOptions.queryKey });
      queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    },
  });
}

/**
 * The draft is the server's copy overlaid with the changes that the server has not confirmed.
 * Those are stored per client, outside the query cache, so that they outlive a session expiry.
 */
export function EnrolmentDraftProvider({ children }) {
  const { clientId } = useSession().session;
  const isOffline = useIsOffline();
  const clientState = useQuery({ ...homeQueryOptions, select: (home) => home.client.state }).data;
  const isProspect = clientState === 'prospect';
  const [changes, setChanges] = useStoredObject(`enrolment-draft-${clientId}`);
  const hasChanges = Object.keys(changes ?? {}).length > 0;

  const {
    data: serverDraft,
    error,
    refetch,
  } = useQuery({
    queryKey: DRAFT_QUERY_KEY,
    queryFn: getEnrolmentDraft,
    enabled: isProspect,
  });
  const {
    mutate,
    mutateAsync,
    isPending,
    isError: hasSyncFailed,
  } = useDraftSync((syncedChanges) =>
    setChanges((current) => omitSyncedChanges(current, syncedChanges)),
  );

  const canSync = isProspect && Boolean(serverDraft) && !isOffline && !isPending;
  useEffect(() => {
    if (!canSync || !hasChanges) return undefined;
    const delayMs = hasSyncFailed ? SYNC_RETRY_DELAY_MS : SYNC_DEBOUNCE_MS;
    const timeoutId = setTimeout(() => mutate(changes), delayMs);
    return () => clearTimeout(timeoutId);
  }, [canSync, hasChanges, hasSyncFailed, changes, mutate]);

  // The enrolment was submitted on another phone, so these changes can never be sent.
  useEffect(() => {
    if (clientState && !isProspect && hasChanges) setChanges({});
  }, [clientState, isProspect, hasChanges, setChanges]);

  const isLoaded = serverDraft && changes;
  const draft = isLoaded && { step: serverDraft.step, ...serverDraft.answersJson, ...changes };
  const unsyncedStatus = isOffline || hasSyncFailed ? 'local' : 'syncing';
  const value = {
    draftQuery: { data: draft, isError: Boolean(error), error, refetch },
    syncStatus: hasChanges ? unsyncedStatus : 'synced',
    updateDraft: (fields) => setChanges((current) => ({ ...current, ...fields })),
    async syncDraft() {
      if (hasChanges) await mutateAsync(changes);
    },
  };
  return <EnrolmentDraftContext value={value}>{children}</EnrolmentDraftContext>;
}

/** `draftQuery.data` is `{ step, ...answers }`, and `updateDraft` takes any of those fields. */
export function useEnrolmentDraft() {
  return use(EnrolmentDraftContext);
}
