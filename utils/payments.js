import { INSTALLED_STATES } from '../constants/clientStates';
import { PAYMENT_PURPOSES } from '../constants/payments';
import { ROUTES } from '../constants/routes';
import { joinDetails } from './text';

const REFUND_REASONS = {
  device_not_active: "Your device was no longer active, so we couldn't issue a code.",
  late_success: 'Your bank took this payment after it had failed.',
};

const REFUND_PROGRESS = {
  pending: "We're refunding it to your card.",
  succeeded: 'Your bank may take a few days to show the refund.',
  failed: "The refund didn't go through. Call us and we'll put it right.",
};

/** `Balance · Autopay` */
export function formatPurpose({ purpose, isAutopay }) {
  return joinDetails(PAYMENT_PURPOSES[purpose].label, isAutopay && 'Autopay');
}

/** Enrolment and balance payments both draw on the balance, so they are one kind. */
export function getPaymentKind({ purpose }) {
  return purpose === 'unlock' ? 'unlock' : 'balance';
}

/** Without a reply, or after a 5xx, the server may or may not have charged the card. */
export function isOutcomeUnknown(error) {
  return error.status === undefined || error.status >= 500;
}

/** Null for a payment without a refund. */
export function describeRefund({ purpose, refundStatus, refundReason }) {
  if (!refundStatus) return null;
  const isReversed = refundReason === 'staff_request' && refundStatus === 'succeeded';
  const effect =
    purpose === 'unlock'
      ? 'Its unlock code no longer works.'
      : 'The amount was added back to your balance.';
  const explanation = isReversed ? effect : REFUND_REASONS[refundReason];
  return [explanation, REFUND_PROGRESS[refundStatus]].filter(Boolean).join(' ');
}

/** The `{ name, params }` of the route on which a failed payment can be made again, or null. */
export function getRetryRoute({ status, purpose, amountCents }, home) {
  if (status !== 'failed' || !home) return null;
  if (purpose === 'unlock') {
    return INSTALLED_STATES.includes(home.client.state) ? { name: ROUTES.BUY_UNLOCK_CODE } : null;
  }
  if (home.account.balanceCents <= 0) return null;
  return { name: ROUTES.MAKE_PAYMENT, params: { amountCents } };
}
