import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext';

// An older key could return last month's receipt for this month's payment of the same amount.
const MAX_ATTEMPT_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * Holds one idempotency key until a payment is known for it. The key is in the persisted query
 * cache, so it outlives the screen and the app process, and is erased at sign-out.
 *
 * @param {'balance' | 'unlock'} kind
 */
export function usePaymentAttempt(kind) {
  const queryClient = useQueryClient();
  const { createUuid } = useAdapters();
  const queryKey = ['paymentAttempt', kind];
  const attempt = useQuery({ queryKey, queryFn: skipToken }).data;

  useEffect(() => {
    queryClient.setQueryData(['paymentAttempt', kind], (storedAttempt) =>
      storedAttempt?.sentAtMs > Date.now() - MAX_ATTEMPT_AGE_MS ? storedAttempt : null,
    );
  }, [queryClient, kind]);

  /** Returns the key. It reads the cache, because a double tap precedes the next render. */
  function openAttempt() {
    const idempotencyKey = queryClient.getQueryData(queryKey)?.idempotencyKey ?? createUuid();
    queryClient.setQueryData(queryKey, { idempotencyKey, sentAtMs: Date.now() });
    return idempotencyKey;
  }

  function closeAttempt() {
    queryClient.setQueryData(queryKey, null);
  }

  return { idempotencyKey: attempt?.idempotencyKey, openAttempt, closeAttempt };
}
