import { useState } from 'react';
import { formatCents } from '../utils/money';
import { addCurrencySymbol, getAmountError, parseAmountCents } from '../utils/paymentAmount';

/** The state of the amount field, which follows the balance until it is edited. */
export function usePaymentAmount(account, minPaymentCents) {
  const [typedText, setTypedText] = useState(null);
  const text = typedText ?? formatCents(account.balanceCents, account.currency);
  const cents = parseAmountCents(text, account.currency);

  return {
    text,
    cents,
    error: getAmountError(cents, account, minPaymentCents),
    setText: (nextText) => setTypedText(addCurrencySymbol(nextText, account.currency)),
    setCents: (nextCents) => setTypedText(formatCents(nextCents, account.currency)),
  };
}
