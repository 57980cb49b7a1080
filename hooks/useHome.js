import { queryOptions, useQuery } from '@tanstack/react-query';
import { getHome } from '../api/home';

const PENDING_PAYMENT_POLL_INTERVAL_MS = 5000;

export const homeQueryOptions = queryOptions({
  queryKey: ['home'],
  queryFn: getHome,
  refetchInterval: ({ state }) =>
    state.data?.pendingPayments.length > 0 ? PENDING_PAYMENT_POLL_INTERVAL_MS : false,
});

export function useHome() {
  return useQuery(homeQueryOptions);
}
