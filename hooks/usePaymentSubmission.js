import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { createPayment, findAttemptedPayment } from '../api/payments';
import { buyUnlockCode } from '../api/unlockCodes';
import { ROUTES } from '../constants/routes';
import { playErrorHaptic, playSuccessHaptic, showErrorToast } from '../services/feedback';
import { isOutcomeUnknown } from '../utils/payments';
import { usePaymentAttempt } from './usePaymentAttempt';
import { cachePayment } from './usePayments';
import { useReplaceScreen } from './useReplaceScreen';

const LOOKUP_INTERVAL_MS = 3000;
const MAX_LOOKUP_COUNT = 20;

const PAYMENT_REQUESTS = {
  balance: createPayment,
  unlock: async (request) => (await buyUnlockCode(request)).payment,
};

export function playResultHaptic({ status }) {
  if (status === 'succeeded') playSuccessHaptic();
  if (status === 'failed') playErrorHaptic();
}

/** Looks for the payment of a request whose reply was lost. It never sends the request again. */
function useAttemptLookup(idempotencyKey, isEnabled) {
  return useQuery({
    queryKey: ['attemptedPayment', idempotencyKey],
    queryFn: () => findAttemptedPayment(idempotencyKey),
    enabled: Boolean(idempotencyKey) && isEnabled,
    refetchInterval: ({ state }) =>
      state.dataUpdateCount + state.errorUpdateCount < MAX_LOOKUP_COUNT && LOOKUP_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    retry: false,
    meta: { isMemoryOnly: true },
  });
}

/**
 * Sends a payment and replaces the screen with its result, so Back never returns to the pay button.
 * Every retry has the same idempotency key, even with another amount or card, so the server makes
 * at most one charge.
 *
 * @param {'balance' | 'unlock'} kind
 */
export function usePaymentSubmission(kind) {
  const navigation = useNavigation();
  const replaceScreen = useReplaceScreen();
  const queryClient = useQueryClient();
  const { idempotencyKey, openAttempt, closeAttempt } = usePaymentAttempt(kind);

  function saveResult(payment) {
    cachePayment(queryClient, payment);
    closeAttempt();
  }

  function showResult(payment, { isEarlierPayment = false } = {}) {
    playResultHaptic(payment);
    if (payment.unlockCode) {
      replaceScreen(ROUTES.UNLOCK_CODE, { unlockCodeId: payment.unlockCode.id });
    } else {
      replaceScreen(ROUTES.PAYMENT, { paymentId: payment.id, isEarlierPayment });
    }
  }

  function showConflictingPayment({ problem }) {
    if (!problem.paymentId) return;
    closeAttempt();
    replaceScreen(ROUTES.PAYMENT, { paymentId: problem.paymentId, isEarlierPayment: true });
  }

  function reportUnseenError(error) {
    if (navigation.isFocused() || error.problem.paymentId) return;
    showErrorToast(
      isOutcomeUnknown(error)
        ? "We couldn't confirm your payment. Check it under Payments."
        : "Your payment didn't go through. Please try again.",
    );
  }

  // These callbacks also run after the screen unmounts. The callbacks of `mutate` do not.
  const mutation = useMutation({
    mutationFn: ({ method, ...request }) =>
      PAYMENT_REQUESTS[kind]({ ...request, methodId: method.id }),
    onSuccess: saveResult,
    onError: reportUnseenError,
  });
  const isReplyLost = mutation.isError && isOutcomeUnknown(mutation.error);
  const lookup = useAttemptLookup(idempotencyKey, mutation.isIdle || isReplyLost);

  const handleRecoveredPayment = useEffectEvent((payment) => {
    saveResult(payment);
    queryClient.invalidateQueries();
    showResult(payment, { isEarlierPayment: mutation.isIdle });
  });

  useEffect(() => {
    if (lookup.data) handleRecoveredPayment(lookup.data);
  }, [lookup.data]);

  /** @param {{ amountCents: number, method: object, deviceId?: string }} request */
  function submitPayment(request) {
    Keyboard.dismiss();
    mutation.mutate(
      { ...request, idempotencyKey: openAttempt() },
      { onSuccess: (payment) => showResult(payment), onError: showConflictingPayment },
    );
  }

  const isFirstLookupRunning = isReplyLost && lookup.isFetching && !lookup.isFetched;
  const isInProgress = mutation.isPending || mutation.isSuccess || isFirstLookupRunning;
  const { amountCents, method } = mutation.variables ?? {};
  return {
    submitPayment,
    sentPayment: isInProgress ? { amountCents, card: method } : null,
    error: idempotencyKey && !lookup.data ? mutation.error : null,
  };
}
