import { useInfiniteQuery } from '@tanstack/react-query';
import { CURSOR_PAGINATION } from '../api/queryClient';
import { listUnlockCodes } from '../api/unlockCodes';
import { INSTALLED_STATES } from '../constants/clientStates';
import { homeQueryOptions, useHome } from './useHome';
import { useProgramSettings } from './useProgramSettings';

const UNLOCK_CODES_KEY = ['unlockCodes'];
const EMPTY_PAGES = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function useUnlockCodes() {
  return useInfiniteQuery({
    queryKey: UNLOCK_CODES_KEY,
    queryFn: ({ pageParam }) => listUnlockCodes(pageParam),
    ...CURSOR_PAGINATION,
  });
}

/**
 * The history query, with one code as its `data`: null if the code does not exist. Home can learn
 * of a code before the history does, and then supplies its digits and expiry.
 */
export function useUnlockCode(unlockCodeId) {
  const { data, error, isError, fetchStatus, refetch } = useUnlockCodes();
  const homeCodes = useHome().data?.unlockCodes ?? [];
  const unlockCode = [...(data ?? []), ...homeCodes].find(({ id }) => id === unlockCodeId);
  const isMissing = !unlockCode && fetchStatus === 'idle' && !isError;
  return { data: isMissing ? null : unlockCode, error, isError, refetch };
}

/** Whether the program sells codes and the client's state allows a purchase. */
export function useCanBuyUnlockCode() {
  const clientState = useHome().data?.client.state;
  const unlockFeeCents = useProgramSettings().data?.unlockFeeCents;
  return INSTALLED_STATES.includes(clientState) && unlockFeeCents !== null;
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
