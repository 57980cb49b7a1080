import { LIMITS } from '../../limits.js';
import { addDays, formatDate } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import { getNextRunDate } from '../billing/billingSchedule.js';
import { findAccount } from '../ledger/accounts.repository.js';
import { formatCardLabel, isCardExpired } from '../paymentMethods/cards.js';
import { findPaymentMethod } from '../paymentMethods/paymentMethods.repository.js';
import { recordPayment } from '../payments/payments.service.js';
import { markCardChecked, markRunAnnounced, updateNextRunDate } from './autopay.repository.js';
import { sendAutopayNotice } from './autopay.service.js';
import { estimateChargeCents } from './chargeEstimate.js';

export const CARD_CHECK_LEAD_DAYS = 14;
export const RUN_NOTICE_LEAD_DAYS = 10;

/**
 * Advances the schedule past `today`, so that missed runs are not replayed and a decline is not
 * retried. Resolves to the pending payment, or to null if the balance is too small to charge.
 */
export async function startAutopayRun(transaction, account, autopay, today) {
  await updateNextRunDate(transaction, account.clientId, getNextRunDate(today, autopay.chargeDay));
  if (account.balanceCents < LIMITS.minPaymentCents) return null;
  return recordPayment(transaction, account, {
    amountCents: account.balanceCents,
    methodId: autopay.methodId,
    // A client's Idempotency-Key cannot contain a colon, so this key cannot collide with one.
    idempotencyKey: `autopay:${autopay.nextRunDate}`,
    isAutopay: true,
  });
}

async function checkCardExpiry(transaction, { clientId, methodId, nextRunDate }) {
  await markCardChecked(transaction, clientId);
  const method = await findPaymentMethod(transaction, clientId, methodId);
  if (!isCardExpired(method, nextRunDate)) return;
  await sendAutopayNotice(transaction, clientId, {
    title: 'Update your autopay card',
    body:
      `${formatCardLabel(method)} expires before your next autopay on ` +
      `${formatDate(nextRunDate)}. Choose another card so that the payment goes through.`,
  });
}

async function announceRun(transaction, { clientId, methodId, nextRunDate }) {
  await markRunAnnounced(transaction, clientId);
  const account = await findAccount(transaction, clientId);
  const amountCents = estimateChargeCents(account, nextRunDate);
  if (amountCents === 0) return;
  const method = await findPaymentMethod(transaction, clientId, methodId);
  await sendAutopayNotice(transaction, clientId, {
    title: 'Your autopay is coming up',
    body:
      `On ${formatDate(nextRunDate)} we will charge your full balance to ` +
      `${formatCardLabel(method)}. We expect it to be ${formatCents(amountCents, account.currency)}.`,
  });
}

/** Sends each advance notice of the next run once. */
export async function sendAdvanceNotices(transaction, autopay, today) {
  const isRunWithin = (dayCount) =>
    autopay.nextRunDate > today && autopay.nextRunDate <= addDays(today, dayCount);

  if (!autopay.isCardChecked && isRunWithin(CARD_CHECK_LEAD_DAYS)) {
    await checkCardExpiry(transaction, autopay);
  }
  if (!autopay.isRunAnnounced && isRunWithin(RUN_NOTICE_LEAD_DAYS)) {
    await announceRun(transaction, autopay);
  }
}
