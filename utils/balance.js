import { LEDGER_ENTRY_KINDS } from '../constants/ledgerEntryKinds';
import { formatShortDate } from './dates';
import { formatCents } from './money';
import { joinDetails } from './text';

/** @param {import('../api/schema').Account} account */
export function getBalanceLabel({ balanceCents, pastDueCents, nextDueDate }) {
  if (balanceCents < 0) return 'In credit';
  if (balanceCents === 0) return 'Nothing due';
  return pastDueCents > 0 ? 'Balance due' : `Due ${formatShortDate(nextDueDate)}`;
}

/** The label of a balance that has no notice beside it, so it names the overdue part itself. */
export function getBalanceCaption(account) {
  const { balanceCents, pastDueCents, currency, nextDueDate, compliance } = account;
  if (compliance === 'good') return getBalanceLabel(account);
  return pastDueCents < balanceCents
    ? `${formatCents(pastDueCents, currency)} overdue`
    : `Overdue since ${formatShortDate(nextDueDate)}`;
}

/** Explains why there is nothing to pay when `balanceCents` is less than `minPaymentCents`. */
export function explainUnpayableBalance({ balanceCents, currency }, minPaymentCents) {
  const amount = formatCents(Math.abs(balanceCents), currency);
  if (balanceCents === 0) return "You're all paid up. New charges will appear on Home.";
  if (balanceCents < 0) return `Your ${amount} credit goes towards your next charge.`;
  const minimum = formatCents(minPaymentCents, currency);
  return `${amount} is below the ${minimum} minimum payment. We'll clear it, and it won't make you overdue.`;
}

/** Returns null when no monthly fee is scheduled. */
export function describeNextFee({ nextBillingDate, cycleFeeCents, currency }) {
  if (!nextBillingDate || cycleFeeCents === 0) return null;
  const amount = formatCents(cycleFeeCents, currency);
  return `Next fee: ${amount} on ${formatShortDate(nextBillingDate)}`;
}

/** Returns the Notice props that explain an unusual balance, or null. */
export function getBalanceNotice(account, minPaymentCents) {
  const { balanceCents, pastDueCents, nextDueDate, cycleFeeCents, currency } = account;
  if (balanceCents < 0 && cycleFeeCents > 0) {
    return { variant: 'success', message: explainUnpayableBalance(account, minPaymentCents) };
  }
  if (balanceCents > 0 && balanceCents < minPaymentCents) {
    return { message: explainUnpayableBalance(account, minPaymentCents) };
  }
  if (pastDueCents > 0) {
    const amount = formatCents(pastDueCents, currency);
    return {
      variant: 'danger',
      message: `${amount} due since ${formatShortDate(nextDueDate)}.`,
    };
  }
  return null;
}

/** @param {import('../api/schema').LedgerEntry} entry */
export function describeLedgerEntry({ kind, description, createdAt }) {
  // The description of a monthly fee already holds the dates of its cycle.
  if (kind === 'monthly_fee') return description;
  const isRedundant = description === LEDGER_ENTRY_KINDS[kind].label;
  return joinDetails(formatShortDate(createdAt), !isRedundant && description);
}

/** `Balance $89.00` or `In credit $10.00` */
export function describeRunningBalance({ balanceAfterCents }, currency) {
  const amount = formatCents(Math.abs(balanceAfterCents), currency);
  return `${balanceAfterCents < 0 ? 'In credit' : 'Balance'} ${amount}`;
}
