export const LEDGER_ENTRY_KINDS = {
  opening_balance: { label: 'Opening balance', icon: 'flag-outline', variant: 'neutral' },
  enrolment_fee: { label: 'Enrolment fee', icon: 'clipboard-outline', variant: 'highlight' },
  monthly_fee: { label: 'Monthly fee', icon: 'car-sport-outline', variant: 'info' },
  charge: { label: 'Charge', icon: 'receipt-outline', variant: 'warning' },
  payment: { label: 'Payment', icon: 'checkmark', variant: 'success' },
  refund: { label: 'Refund', icon: 'arrow-undo-outline', variant: 'neutral' },
  credit: { label: 'Credit', icon: 'pricetag-outline', variant: 'success' },
  write_off: { label: 'Cleared by us', icon: 'sparkles-outline', variant: 'success' },
};
