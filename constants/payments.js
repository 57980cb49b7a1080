export const PAYMENT_PURPOSES = {
  balance: { label: 'Balance', icon: 'wallet-outline', variant: 'info' },
  unlock: { label: 'Unlock code', icon: 'key-outline', variant: 'warning' },
  enrolment: { label: 'Enrolment', icon: 'clipboard-outline', variant: 'highlight' },
};

export const PAYMENT_STATUS_TAGS = {
  pending: { label: 'Pending', variant: 'warning', icon: 'time' },
  succeeded: { label: 'Paid', variant: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', variant: 'danger', icon: 'close-circle' },
  refunded: { label: 'Refunded', variant: 'neutral', icon: 'arrow-undo-circle' },
};

/** Short forms for a list row. ERROR_MESSAGES has the full reason and the next step. */
export const PAYMENT_FAILURE_LABELS = {
  AUTHENTICATION_REQUIRED: 'Bank check needed',
  CARD_DECLINED: 'Card declined',
  CARD_EXPIRED: 'Card expired',
  INCORRECT_CARD_DETAILS: 'Card not accepted',
  INSUFFICIENT_FUNDS: 'Not enough funds',
  NOT_CONFIRMED: 'Not confirmed',
  PROCESSING_ERROR: 'Not processed',
};
