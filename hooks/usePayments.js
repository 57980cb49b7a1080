import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { findCachedItem } from '../api/pagedCache';
import { getPayment, listPayments } from '../api/payments';
import { CURSOR_PAGINATION } from '../api/queryClient';
import { getPaymentKind } from '../utils/payments';
import { useHasElapsed } from './useHasElapsed';
import { useHome } from './useHome';
import { cacheUnlockCode } from './useUnlockCodes';

const POLL_INTERVAL_MS = 2000;
const POLL_DURATION_MS = 120_000;

/** @param {import('../api/schema').PaymentPurpose} [purpose] */
export function usePaymentHistory(purpose) {
  return useInfiniteQuery({
    queryKey: ['payments', { purpose }],
    queryFn: ({ pageParam }) => listPayments({ purpose, cursor: pageParam }),
    ...CURSOR_PAGINATION,
  });
}

/** Caches a new payment and its code, so that the result opens without another request. */
export function cachePayment(queryClient, payment) {
  queryClient.setQueryData(['payment', payment.id], payment);
  if (payment.unlockCode) cacheUnlockCode(queryClient, payment.unlockCode);
}

async function fetchPayment({ client: queryClient, queryKey }) {
  const [, paymentId] = queryKey;
  const payment = await getPayment(paymentId);
  const wasPending = queryClient.getQueryData(queryKey)?.status === 'pending';
  if (wasPending && payment.status !== 'pending') {
    cachePayment(queryClient, payment);
    queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== 'payment' });
  }
  return payment;
}

/** Polls while the payment is pending, for two minutes. It opens offline from the cached history. */
export function usePayment(paymentId) {
  const queryClient = useQueryClient();
  const hasPollingEnded = useHasElapsed(POLL_DURATION_MS);
  const paymentQuery = useQuery({
    queryKey: ['payment', paymentId],
    queryFn: fetchPayment,
    initialData: () => findCachedItem(queryClient, ['payments'], paymentId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && !hasPollingEnded ? POLL_INTERVAL_MS : false,
  });
  return { paymentQuery, hasPollingEnded };
}

/**
 * The pending payment that blocks the next one of `kind`.
 *
 * @param {'balance' | 'unlock'} kind
 */
export function usePendingPayment(kind) {
  return useHome().data?.pendingPayments.find((payment) => getPaymentKind(payment) === kind);
}

/**
 * Refreshes every query when Home's polling finds that a pending payment has settled. It also loads
 * that payment, whose cached copy would otherwise stay pending until it is opened online.
 */
export function useRefreshOnSettlement() {
  const queryClient = useQueryClient();
  const pendingPayments = useHome().data?.pendingPayments;
  const previousIdsRef = useRef([]);

  useEffect(() => {
    if (!pendingPayments) return;
    const pendingIds = pendingPayments.map(({ id }) => id);
    const settledIds = previousIdsRef.current.filter((id) => !pendingIds.includes(id));
    previousIdsRef.current = pendingIds;
    if (settledIds.length > 0) queryClient.invalidateQueries();
    for (const paymentId of settledIds) {
      queryClient.prefetchQuery({ queryKey: ['payment', paymentId], queryFn: fetchPayment });
    }
  }, [pendingPayments, queryClient]);
}
