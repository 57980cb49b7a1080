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
    return { variant: 'success', message: 'Your credit goes towards your next fee.' };
  }
  if (balanceCents > 0 && balanceCents < minPaymentCents) {
    const minimum = formatCents(minPaymentCents, currency);
    return {
      message: `This is below the ${minimum} minimum payment, so there's nothing to do. We'll clear it, and it won't make you overdue.`,
    };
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
