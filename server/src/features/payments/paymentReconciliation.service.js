import { ConflictError, requireRecord } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/jobQueue.js';
import { addDuration, hasPassed } from '../../utils/dates.js';
import { findPayment } from './payments.repository.js';
import { settlePayment } from './paymentSettlement.service.js';

const POLL_INTERVAL = { seconds: 5 };
// After this, the cron job's check each minute is frequent enough.
const POLL_DURATION = { minutes: 1 };
const STALE_CHARGE_AGE = { minutes: 5 };
const STAFF_FAILURE_AGE = { minutes: 15 };
const RECHECK_DURATION = { days: 7 };

function hasReachedAge(payment, age) {
  return hasPassed(addDuration(payment.createdAt, age));
}

function createUnconfirmedFailure() {
  const recheckUntil = addDuration(new Date(), RECHECK_DURATION);
  return { status: 'failed', failureCode: 'NOT_CONFIRMED', recheckUntil };
}

async function fetchChargeResult(paymentProcessor, payment) {
  const charge = await paymentProcessor.findCharge(payment.id);
  const isStale = hasReachedAge(payment, STALE_CHARGE_AGE);
  // A missing record proves nothing while the charge request can still be in transit.
  if (!charge) return isStale ? createUnconfirmedFailure() : { status: 'pending' };
  return charge.isCancellable && isStale ? paymentProcessor.cancelCharge(payment.id) : charge;
}

/**
 * Settles a pending payment from the processor's record, or detects the late success of a failed
 * one. An error is logged, and the next run tries again.
 */
export async function reconcilePayment({ database, logger, paymentProcessor }, paymentId) {
  const payment = await findPayment(database, paymentId);
  if (payment?.status !== 'pending' && payment?.status !== 'failed') return;
  try {
    await settlePayment(database, payment, await fetchChargeResult(paymentProcessor, payment));
  } catch (error) {
    logger.warn({ err: error, paymentId }, 'payment reconciliation failed');
  }
}

export async function scheduleReconciliation(database, paymentId) {
  const runAt = addDuration(new Date(), POLL_INTERVAL);
  await enqueueJob(database, 'reconcile_new_payment', { paymentId }, { runAt });
}

/** Polls during a payment's first minute, because it blocks the client's next payment. */
export async function reconcileNewPayment(dependencies, paymentId) {
  const { database } = dependencies;
  const payment = await findPayment(database, paymentId);
  if (payment.status !== 'pending') return;
  await reconcilePayment(dependencies, paymentId);
  if (!hasReachedAge(payment, POLL_DURATION)) await scheduleReconciliation(database, paymentId);
}

/** Resolves to the failed payment. A result from the processor takes precedence. */
export async function failUnresolvedPayment(dependencies, paymentId) {
  const { database } = dependencies;
  const payment = requireRecord(await findPayment(database, paymentId), `paymentId=${paymentId}`);
  if (payment.status === 'pending' && !hasReachedAge(payment, STAFF_FAILURE_AGE)) {
    throw new ConflictError(
      'PAYMENT_TOO_RECENT',
      `paymentId=${paymentId} is less than ${STAFF_FAILURE_AGE.minutes} minutes old`,
    );
  }

  await reconcilePayment(dependencies, paymentId);
  await settlePayment(database, payment, createUnconfirmedFailure());
  const settledPayment = await findPayment(database, paymentId);
  if (settledPayment.status !== 'failed') {
    throw new ConflictError(
      'PAYMENT_NOT_PENDING',
      `paymentId=${paymentId} has status=${settledPayment.status}`,
    );
  }
  return settledPayment;
}
