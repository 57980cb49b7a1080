import { LIMITS } from '../../limits.js';
import { addDays, formatDate } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import { updateCompliance, updateRemindedDueDate } from '../ledger/accounts.repository.js';
import { postLedgerEntry } from '../ledger/ledger.service.js';
import { sumUnsettledCents } from '../ledger/unsettledDebits.repository.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';

export const DUE_REMINDER_LEAD_DAYS = 3;

async function resolvePastDueAmount(transaction, account, { settings, today }) {
  const { clientId, nextDueDate, compliance } = account;
  const pastDueCents = await sumUnsettledCents(transaction, clientId, addDays(today, -1));

  // The next fee posts on the day that a remainder becomes past due, so the comparison uses the
  // past-due amount instead of the balance.
  if (pastDueCents < LIMITS.minPaymentCents) {
    await postLedgerEntry(transaction, {
      clientId,
      kind: 'write_off',
      amountCents: -pastDueCents,
      description: 'Too small to pay by card',
    });
  } else if (compliance === 'good') {
    await updateCompliance(transaction, clientId, 'overdue');
    await createNotification(transaction, {
      clientId,
      kind: 'account',
      title: 'Your payment is overdue',
      body:
        `${formatCents(pastDueCents, settings.currency)} has been due since ` +
        `${formatDate(nextDueDate)}. Pay it to return to good standing, or call us for help.`,
      deepLink: DEEP_LINKS.makePayment,
      isEmailed: true,
    });
  }
}

function needsReminder(account, autopay, today) {
  const { balanceCents, nextDueDate, remindedDueDate } = account;
  const isCoveredByAutopay = autopay?.enabled && autopay.nextRunDate <= nextDueDate;
  return (
    nextDueDate <= addDays(today, DUE_REMINDER_LEAD_DAYS) &&
    nextDueDate !== remindedDueDate &&
    balanceCents >= LIMITS.minPaymentCents &&
    !isCoveredByAutopay
  );
}

async function sendDueReminder(transaction, { clientId, nextDueDate }, { currency }) {
  const dueCents = await sumUnsettledCents(transaction, clientId, nextDueDate);
  await updateRemindedDueDate(transaction, clientId, nextDueDate);
  await createNotification(transaction, {
    clientId,
    kind: 'payment',
    title: 'A payment is due soon',
    body: `Please pay ${formatCents(dueCents, currency)} in the app by ${formatDate(nextDueDate)}.`,
    deepLink: DEEP_LINKS.makePayment,
    isEmailed: true,
  });
}

/** Writes off a small past-due amount, marks the account overdue, or sends the reminder. */
export async function checkDueDate(transaction, account, autopay, { settings, today }) {
  if (account.nextDueDate === null) return;
  if (account.nextDueDate < today) {
    await resolvePastDueAmount(transaction, account, { settings, today });
  } else if (needsReminder(account, autopay, today)) {
    await sendDueReminder(transaction, account, settings);
  }
}
