import { useInfiniteQuery } from '@tanstack/react-query';
import { CURSOR_PAGINATION } from '../api/queryClient';
import { listUnlockCodes } from '../api/unlockCodes';
import { homeQueryOptions } from './useHome';

const UNLOCK_CODES_KEY = ['unlockCodes'];
const EMPTY_PAGES = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function useUnlockCodes() {
  return useInfiniteQuery({
    queryKey: UNLOCK_CODES_KEY,
    queryFn: ({ pageParam }) => listUnlockCodes(pageParam),
    ...CURSOR_PAGINATION,
  });
}

function prependCode(unlockCodes, unlockCode) {
  return [unlockCode, ...unlockCodes.filter(({ id }) => id !== unlockCode.id)];
}

/** Adds a new code to the cached history and Home, because the connection can drop at any time. */
export function cacheUnlockCode(queryClient, unlockCode) {
  queryClient.setQueryData(UNLOCK_CODES_KEY, ({ pages, pageParams } = EMPTY_PAGES) => {
    const [firstPage, ...otherPages] = pages;
    const items = prependCode(firstPage.items, unlockCode);
    return { pages: [{ ...firstPage, items }, ...otherPages], pageParams };
  });

  const { id, code, expiresAt, vehicle } = unlockCode;
  const summary = { id, code, expiresAt, vehicleModel: vehicle.model };
  queryClient.setQueryData(
    homeQueryOptions.queryKey,
    (home) => home && { ...home, unlockCodes: prependCode(home.unlockCodes, summary) },
  );
}
