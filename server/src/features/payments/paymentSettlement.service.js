import { enqueueJob } from '../../jobs/jobQueue.js';
import { findDevice } from '../devices/devices.repository.js';
import { lockAccount, postLedgerEntry } from '../ledger/ledger.service.js';
import { formatCardLabel } from '../paymentMethods/cards.js';
import { findRefundByPayment } from '../refunds/refunds.repository.js';
import { recordRefund } from '../refunds/refunds.service.js';
import { issueUnlockCode } from '../unlockCodes/unlockCodes.service.js';
import { notifyPaymentEvent } from './paymentNotifications.service.js';
import { findPayment, markPaymentChargedLate, updatePaymentResult } from './payments.repository.js';

async function applyToBalance(transaction, payment) {
  await notifyPaymentEvent(transaction, payment, 'succeeded');
  await postLedgerEntry(transaction, {
    clientId: payment.clientId,
    kind: 'payment',
    amountCents: -payment.amountCents,
    description: formatCardLabel(payment.card),
    paymentId: payment.id,
  });
}

async function fulfilUnlockPurchase(transaction, payment) {
  const device = await findDevice(transaction, payment.clientId, payment.deviceId);
  if (device.status === 'active') {
    await notifyPaymentEvent(transaction, payment, 'codeIssued');
    await issueUnlockCode(transaction, payment);
  } else {
    await notifyPaymentEvent(transaction, payment, 'codeNotIssued');
    await recordRefund(transaction, payment.id, 'device_not_active');
  }
}

async function settlePendingPayment(transaction, payment, result) {
  await updatePaymentResult(transaction, payment.id, result);
  if (result.status === 'failed') {
    await notifyPaymentEvent(transaction, { ...payment, ...result }, 'failed');
    return;
  }
  await enqueueJob(transaction, 'send_receipt_email', { paymentId: payment.id });
  if (payment.purpose === 'unlock') await fulfilUnlockPurchase(transaction, payment);
  else await applyToBalance(transaction, payment);
}

// The client was told that the payment failed, and may have paid again.
async function refundLateSuccess(transaction, payment, { processorRef }) {
  if (await findRefundByPayment(transaction, payment.id)) return;
  await markPaymentChargedLate(transaction, payment.id, processorRef);
  await recordRefund(transaction, payment.id, 'late_success');
}

/**
 * Applies a charge result once, whichever of the request, the webhook and reconciliation reports
 * it first. Every effect commits in one transaction.
 *
 * @param {import('../../gateways/paymentProcessor.js').Charge & { recheckUntil?: Date }} result
 */
export async function settlePayment(database, { id, clientId }, result) {
  if (result.status === 'pending') return;
  await database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    const payment = await findPayment(transaction, id);
    if (payment.status === 'pending') {
      await settlePendingPayment(transaction, payment, result);
    } else if (payment.status === 'failed' && result.status === 'succeeded') {
      await refundLateSuccess(transaction, payment, result);
    }
  });
}
