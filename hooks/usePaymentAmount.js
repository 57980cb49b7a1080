import { useState } from 'react';
import { formatCents } from '../utils/money';
import { addCurrencySymbol, getAmountError, parseAmountCents } from '../utils/paymentAmount';

/** The state of the amount field. Until it is edited, it is the balance or a lower `initialCents`. */
export function usePaymentAmount(account, minPaymentCents, initialCents = account.balanceCents) {
  const [typedText, setTypedText] = useState(null);
  const defaultCents = Math.min(initialCents, account.balanceCents);
  const text = typedText ?? formatCents(defaultCents, account.currency);
  const cents = parseAmountCents(text, account.currency);

  return {
    text,
    cents,
    error: getAmountError(cents, account, minPaymentCents),
    setText: (nextText) => setTypedText(addCurrencySymbol(nextText, account.currency)),
    setCents: (nextCents) => setTypedText(formatCents(nextCents, account.currency)),
  };
}
