import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getAccount, listLedgerEntries } from '../api/ledger';
import { CURSOR_PAGINATION } from '../api/queryClient';

export function useAccount() {
  // A payment can settle on the server at any time, so the balance is refetched on each mount.
  return useQuery({ queryKey: ['account'], queryFn: getAccount, staleTime: 0 });
}

export function useLedgerEntries() {
  return useInfiniteQuery({
    queryKey: ['ledgerEntries'],
    queryFn: ({ pageParam }) => listLedgerEntries(pageParam),
    staleTime: 0,
    ...CURSOR_PAGINATION,
  });
}
