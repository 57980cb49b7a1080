import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';

export const QUERY_CACHE_KEY = 'query-cache';

const STALE_TIME_MS = 30_000;
const PERSIST_THROTTLE_MS = 250;

/** Spread into the options of an infinite query on a `{ items, nextCursor }` route. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
  select: (data) => data.pages.flatMap((page) => page.items),
};

function shouldRetryQuery(failureCount, error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return failureCount === 0 && !isClientError;
}

/**
 * Every mutation invalidates every query, so that no screen keeps a stale figure. That includes a
 * failed one: a refusal can mean stale data, and a timeout can hide a success. A frequent mutation
 * opts out with `meta: { skipsInvalidation: true }`.
 */
export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
      // By default an offline mutation is paused, kept with its variables and sent on reconnection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled(data, error, variables, context, mutation) {
        if (!mutation.meta?.skipsInvalidation) queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

/** Stores every query that has data, whatever its age or last refresh result, and no mutation. */
export function createPersistOptions(keyValueStore) {
  return {
    persister: createAsyncStoragePersister({
      storage: keyValueStore,
      key: QUERY_CACHE_KEY,
      throttleTime: PERSIST_THROTTLE_MS,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isMemoryOnly,
      shouldDehydrateMutation: () => false,
    },
  };
}
