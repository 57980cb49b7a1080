import { expect, it } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { startBilling } from '../../src/features/billing/billing.service.js';
import { addDays } from '../../src/utils/dates.js';
import {
  createAutopayPayer,
  listEntriesOfKind,
  listNotificationTitles,
  OVERDUE_TITLE,
  runBillingAt,
  runBillingOn,
} from '../billing/billingSupport.js';
import { createLedgerEntry } from '../factories/ledger.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayer } from '../factories/payments.js';
import { postPayment } from '../payments/paymentRequests.js';
import { getAccount, getBalanceCents, listRows } from '../support/queries.js';
import {
  advanceTime,
  database,
  listSentMessages,
  paymentProcessor,
  runDueJobs,
  runJob,
  setTime,
} from '../support/testServer.js';
import { putAutopay } from './autopayRequests.js';

const nextRunDate = '2027-01-15';

async function runBillingDaily(firstDate, lastDate) {
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) await runBillingOn(date);
}

async function installWithAutopay(installationDate, chargeDay) {
  setTime(`${installationDate}T15:00Z`);
  const payer = await createPayer({ balanceCents: 0 });
  await database.runTransaction((transaction) => startBilling(transaction, payer.id));
  await putAutopay(payer, { chargeDay });
  return payer;
}

it('charges the full balance off session on the charge day', async () => {
  await createAutopayPayer({ nextRunDate, nextBillingDate: nextRunDate });

  await runBillingOn('2027-01-14', '2027-01-15');

  expect([...paymentProcessor.charges.values()]).toMatchObject([
    { amountCents: 13_900, isOffSession: true },
  ]);
});

it.each([0, 99, -500])('skips the run at a balance of %i cents', async (balanceCents) => {
  await createAutopayPayer({ nextRunDate, balanceCents });

  await runBillingOn(nextRunDate);

  expect(await listRows('payments')).toEqual([]);
});

it('advances the schedule after a skipped run', async () => {
  await createAutopayPayer({ nextRunDate, balanceCents: 0 });

  await runBillingOn(nextRunDate);

  expect(await listRows('autopay')).toMatchObject([{ nextRunDate: '2027-02-15' }]);
});

it('runs once on a charge day that spans two UTC dates', async () => {
  const payer = await createAutopayPayer({ nextRunDate });

  await runBillingAt('2027-01-15T15:00Z');
  await createLedgerEntry(payer, { amountCents: 2500 });
  await runBillingAt('2027-01-16T02:00Z');

  expect(await listRows('payments')).toMatchObject([{ amountCents: 5000, isAutopay: true }]);
});

it('charges once and advances one month when six workers run concurrently', async () => {
  await createAutopayPayer({ nextRunDate });

  await Promise.all(Array.from({ length: 6 }, () => runBillingOn(nextRunDate)));

  expect(paymentProcessor.charges.size).toBe(1);
  expect(await listRows('autopay')).toMatchObject([{ nextRunDate: '2027-02-15' }]);
});

it('reports a decline once and does not retry it', async () => {
  const payer = await createAutopayPayer({ nextRunDate, card: TEST_CARDS.declined });

  await runBillingAt('2027-01-15T15:00Z');
  await runBillingAt('2027-01-15T15:01Z');
  await runDueJobs();

  expect(paymentProcessor.charges.size).toBe(1);
  expect(await listNotificationTitles(payer)).toEqual(["Autopay didn't go through"]);
  expect(listSentMessages('email')).toHaveLength(1);
});

it('marks a past-due account overdue in the run whose charge is declined', async () => {
  const card = TEST_CARDS.declined;
  const payer = await createAutopayPayer({ nextRunDate, card, dueDate: '2027-01-14' });

  await runBillingOn(nextRunDate);

  expect((await getAccount(payer)).compliance).toBe('overdue');
});

it('charges once when a timed-out payment is followed by a new key and an autopay run', async () => {
  const payer = await createAutopayPayer({ nextRunDate, card: TEST_CARDS.timeoutAfterCharge });
  setTime('2027-01-15T15:00Z');
  await postPayment(payer);

  await postPayment(payer);
  await runJob('run_daily_billing');
  await runJob('reconcile_payments');
  await runJob('run_daily_billing');

  expect(paymentProcessor.charges.size).toBe(1);
  expect(await getBalanceCents(payer)).toBe(0);
});

it('runs after the pending payment that it waited for has failed', async () => {
  const payer = await createAutopayPayer({ nextRunDate });
  const method = await createPaymentMethod(payer, {
    number: TEST_CARDS.timeoutBeforeCharge.number,
  });
  setTime('2027-01-15T15:00Z');
  await postPayment(payer, { methodId: method.id });
  await runJob('run_daily_billing');

  advanceTime({ hours: 1 });
  await runJob('reconcile_payments');
  await runJob('run_daily_billing');

  expect(await getBalanceCents(payer)).toBe(0);
});

it.each([
  ['2027-01-14', 14],
  ['2027-01-30', 28],
])('is never overdue after installation on %s with charge day %i', async (date, chargeDay) => {
  const payer = await installWithAutopay(date, chargeDay);

  await runBillingDaily(date, '2027-04-05');

  expect(await listEntriesOfKind('payment')).toHaveLength(2);
  expect(await listNotificationTitles(payer)).not.toContain(OVERDUE_TITLE);
});

it('is never overdue when the charge day moves past the due day after a run', async () => {
  const payer = await createAutopayPayer({
    dueDate: '2027-01-20',
    nextBillingDate: '2027-01-21',
    nextRunDate: '2027-01-18',
  });
  await runBillingOn('2027-01-18');

  const response = await putAutopay(payer, { chargeDay: 25 });
  await runBillingDaily('2027-01-19', '2027-03-22');

  expect(response.body.nextRunDate).toBe('2027-01-25');
  expect(await listNotificationTitles(payer)).not.toContain(OVERDUE_TITLE);
});

it('posts one fee and one payment per cycle for 13 months, and is never overdue', async () => {
  const payer = await installWithAutopay('2027-01-30', 28);

  await runBillingDaily('2027-01-30', '2028-02-29');

  const entries = await database.queryRows(
    'SELECT kind, amount_cents FROM ledger_entries ORDER BY sequence_number',
  );
  const expectedCycle = [
    { kind: 'monthly_fee', amountCents: 8900 },
    { kind: 'payment', amountCents: -8900 },
  ];
  expect(entries).toEqual(Array(13).fill(expectedCycle).flat());
  expect(await listNotificationTitles(payer)).not.toContain(OVERDUE_TITLE);
});
