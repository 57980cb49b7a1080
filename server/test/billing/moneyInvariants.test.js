import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { addClientSession } from '../factories/clients.js';
import { createLedgerEntry } from '../factories/ledger.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { postPayment, postRefund } from '../payments/paymentRequests.js';
import { getBalanceCents, listRows } from '../support/queries.js';
import {
  advanceTime,
  logLines,
  paymentProcessor,
  resetTestState,
  runJob,
} from '../support/testServer.js';
import { createAutopayPayer } from './billingSupport.js';

const SEED = 20_270_111;
const TIMEOUT_MS = 180_000;

const cardArbitrary = fc.constantFrom(
  TEST_CARDS.success,
  TEST_CARDS.declined,
  TEST_CARDS.delayed,
  TEST_CARDS.timeoutAfterCharge,
  TEST_CARDS.timeoutBeforeCharge,
);

const OPERATIONS = {
  postCharge: (payer, { amountCents }) => createLedgerEntry(payer, { amountCents }),
  postCredit: (payer, { amountCents }) => createLedgerEntry(payer, { amountCents: -amountCents }),
  async payBalance(payer, { amountCents, card }) {
    const method = await createPaymentMethod(payer, { number: card.number });
    await postPayment(await addClientSession(payer), { amountCents, methodId: method.id });
  },
  async refundPayment() {
    const payment = (await listRows('payments')).find(({ status }) => status === 'succeeded');
    if (payment) await postRefund(payment);
  },
  async runBilling(payer, { dayCount }) {
    advanceTime({ days: dayCount });
    await runJob('run_daily_billing');
  },
  async runReconciliation() {
    advanceTime({ minutes: 6 });
    await runJob('reconcile_payments');
    await runJob('reconcile_refunds');
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
    amountCents: fc.integer({ min: 1, max: 6000 }),
    card: cardArbitrary,
    dayCount: fc.integer({ min: 0, max: 40 }),
  }),
  { minLength: 10, maxLength: 25 },
);

async function sumColumn(tableName, propertyName) {
  return (await listRows(tableName)).reduce((total, row) => total + row[propertyName], 0);
}

async function assertBalanceMatchesLedger(payer) {
  const balanceCents = await getBalanceCents(payer);
  expect(await sumColumn('ledger_entries', 'amountCents')).toBe(balanceCents);
  expect(await sumColumn('unsettled_debits', 'unsettledCents')).toBe(Math.max(balanceCents, 0));
}

async function assertPaymentsMatchCharges() {
  const refundedIds = [...paymentProcessor.refunds.values()].map((refund) => refund.chargeId);
  const charges = [...paymentProcessor.charges.values()].filter(
    ({ status, chargeId }) => status === 'succeeded' && !refundedIds.includes(chargeId),
  );
  const payments = (await listRows('payments')).filter(({ status }) => status === 'succeeded');
  expect(new Map(payments.map(({ id, amountCents }) => [id, amountCents]))).toEqual(
    new Map(charges.map(({ chargeId, amountCents }) => [chargeId, amountCents])),
  );
}

it(
  'keeps the balance, the ledger and the processor consistent',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(cardArbitrary, stepsArbitrary, async (card, steps) => {
      const payer = await createAutopayPayer({
        card,
        nextBillingDate: '2027-01-21',
        nextRunDate: '2027-01-18',
      });

      for (const step of steps) {
        await OPERATIONS[step.operationName](payer, step);
        await assertBalanceMatchesLedger(payer);
      }
      await OPERATIONS.runReconciliation();

      await assertBalanceMatchesLedger(payer);
      await assertPaymentsMatchCharges();
    });

    await fc.assert(property.beforeEach(resetTestState), { seed: SEED, numRuns: 25 });
    expect(logLines.filter((line) => line.includes('account billing failed'))).toEqual([]);
  },
);
