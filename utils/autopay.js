import dayjs from 'dayjs';
import { formatCardLabel, getExpiryMonth } from './cards';
import { formatShortDate } from './dates';

// Leaves time to pay another way after a decline.
const SUGGESTED_DAYS_BEFORE_DUE = 2;
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };

/** `1st`, `22nd` */
export function formatOrdinalDay(day) {
  return `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`;
}

/** The day on which monthly fees are due: 0 for the last day of the month, null before billing. */
export function getMonthlyDueDay({ nextBillingDate }) {
  return nextBillingDate ? dayjs(nextBillingDate).date() - 1 : null;
}

export function describeMonthlyDueDay(dueDay) {
  if (dueDay === null) return null;
  return `Your bill is due ${dueDay === 0 ? 'at month end' : `on the ${formatOrdinalDay(dueDay)}`}`;
}

/**
 * The day of the last run that is safely before the due date or, if none is, of the earliest run.
 * @param {import('../api/schema').ChargeDayOption[]} options
 */
export function suggestChargeDay(options, { nextDueDate, nextBillingDate }) {
  if (!nextDueDate && !nextBillingDate) return 1;
  const dueDate = nextDueDate ? dayjs(nextDueDate) : dayjs(nextBillingDate).subtract(1, 'day');
  const sortedOptions = [...options].sort((first, second) =>
    dayjs(first.runDate).diff(second.runDate),
  );
  const safeOptions = sortedOptions.filter(
    ({ runDate }) => dueDate.diff(runDate, 'day') >= SUGGESTED_DAYS_BEFORE_DUE,
  );
  return (safeOptions.at(-1) ?? sortedOptions[0]).chargeDay;
}

/** Returns a message if `method` cannot be charged on `runDate`, otherwise null. */
export function getCardExpiryWarning(method, runDate) {
  if (!method || getExpiryMonth(method) >= runDate.slice(0, 7)) return null;
  const problem = method.isExpired ? 'has expired' : 'expires before this charge';
  return `${formatCardLabel(method)} ${problem}. Choose another card.`;
}

/** Returns a message if the current bill is due before `runDate`, otherwise null. */
export function getLateRunWarning(account, runDate, minPaymentCents) {
  const { balanceCents, pastDueCents, nextDueDate } = account;
  if (balanceCents < minPaymentCents || runDate <= nextDueDate) return null;
  const dueText = `${pastDueCents > 0 ? 'was' : 'is'} due ${formatShortDate(nextDueDate)}`;
  return `Your bill ${dueText}, before this charge. Please pay this one by hand.`;
}
