import { getToday } from '../../utils/dates.js';
import { findAutopay } from '../autopay/autopay.repository.js';
import { sendAdvanceNotices, startAutopayRun } from '../autopay/autopayRuns.service.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { findPendingPayment } from '../payments/payments.repository.js';
import { chargePayment } from '../payments/payments.service.js';
import { checkDueDate } from './dueDates.service.js';
import { postMonthlyFees } from './monthlyFees.service.js';

/** Every step is idempotent. Stops at an autopay payment and resolves to it, otherwise to null. */
async function runBillingSteps(transaction, clientId, settings) {
  const today = getToday(settings.timeZone);
  const unbilledAccount = await lockAccount(transaction, clientId);
  const account = await postMonthlyFees(transaction, unbilledAccount, { settings, today });
  const autopay = await findAutopay(transaction, clientId);

  // Autopay and the due date check both wait for a pending payment to settle.
  if (!(await findPendingPayment(transaction, clientId, 'balance'))) {
    if (autopay?.enabled && autopay.nextRunDate <= today) {
      const payment = await startAutopayRun(transaction, account, autopay, today);
      if (payment) return payment;
    }
    await checkDueDate(transaction, account, autopay, { settings, today });
  }
  if (autopay?.enabled) await sendAdvanceNotices(transaction, autopay, today);
  return null;
}

/** Posts missed fees, runs autopay, marks the account overdue and sends notices, in that order. */
export async function billAccount(dependencies, clientId, settings) {
  const runSteps = () =>
    dependencies.database.runTransaction((transaction) =>
      runBillingSteps(transaction, clientId, settings),
    );

  // The processor is called between transactions, and the remaining steps use its result.
  let autopayPayment = await runSteps();
  while (autopayPayment) {
    await chargePayment(dependencies, autopayPayment.id);
    autopayPayment = await runSteps();
  }
}
