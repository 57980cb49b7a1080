const FAILED_STATUSES = ['failed', 'cancelled', 'cancelled_post_capture', 'expired'];
const CANCELLABLE_STATUSES = [
  'requires_payment_method',
  'requires_confirmation',
  'requires_capture',
  'requires_customer_action',
];

const FAILURE_CODES = {
  authentication_failed: 'AUTHENTICATION_REQUIRED',
  authentication_required: 'AUTHENTICATION_REQUIRED',
  credit_limit_exceeded: 'INSUFFICIENT_FUNDS',
  insufficient_funds: 'INSUFFICIENT_FUNDS',
  invalid_expiry_date: 'CARD_EXPIRED',
  invalid_card_number: 'INCORRECT_CARD_DETAILS',
  invalid_cvv: 'INCORRECT_CARD_DETAILS',
  pm_address_mismatch: 'INCORRECT_CARD_DETAILS',
  configuration_issue: 'PROCESSING_ERROR',
  downstream_technical_issue: 'PROCESSING_ERROR',
  issuer_unavailable: 'PROCESSING_ERROR',
  psp_acquirer_error: 'PROCESSING_ERROR',
  transaction_timed_out: 'PROCESSING_ERROR',
};

function getFailureCode(payment) {
  if (payment.status !== 'failed') return 'PROCESSING_ERROR';
  return (
    FAILURE_CODES[payment.error_details?.unified_details?.standardised_code] ?? 'CARD_DECLINED'
  );
}

/** Decides by `status` alone, because a pending payment can carry an error code too. */
export function convertToCharge(payment) {
  const { status, payment_id: processorRef } = payment;
  if (status === 'succeeded') return { status, processorRef };
  if (FAILED_STATUSES.includes(status)) {
    return { status: 'failed', processorRef, failureCode: getFailureCode(payment) };
  }
  return { status: 'pending', processorRef, isCancellable: CANCELLABLE_STATUSES.includes(status) };
}

export function convertToRefund({ status }) {
  return { status: ['succeeded', 'failed'].includes(status) ? status : 'pending' };
}
