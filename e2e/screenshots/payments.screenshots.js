import { TEST_CARDS } from '../../server/dev/gateways/testCards.js';
import { refundPayment } from '../../server/src/features/refunds/refunds.service.js';
import { addDays, addDuration, getToday } from '../../server/src/utils/dates.js';
import { createAutopay } from '../../server/test/factories/autopay.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createLedgerEntry } from '../../server/test/factories/ledger.js';
import { createPaymentMethod } from '../../server/test/factories/paymentMethods.js';
import { createPayer, createPayment } from '../../server/test/factories/payments.js';
import { expect, test } from '../support/screenshotFixtures.js';

const FULL_LENGTH = { isFullLength: true };
const PAY_BUTTON_NAME = /^Pay \$/;

async function openPaymentForm(app, client) {
  await app.launchAs(client);
  await app.pressButton('Pay now');
}

async function openHistory(app, client) {
  await app.launchAs(client);
  await app.openTab('Payments');
}

function createPastPayment(method, dayCount, overrides) {
  const createdAt = addDuration(new Date(), { days: -dayCount });
  return createPayment(method, { createdAt, ...overrides });
}

test('payments, form and receipt', async ({ app, sample, captureScreen }) => {
  const payer = await createPayer({ balanceCents: sample.amountCents });
  await createPaymentMethod(payer, { brand: 'mastercard', last4: '4444' });
  await openPaymentForm(app, payer);
  await expect(app.getButton(PAY_BUTTON_NAME)).toBeEnabled();
  await captureScreen('payments-form');
  await app.getField('Amount').fill(String((sample.amountCents + 3100) / 100));
  await captureScreen('payments-form-exceeds-balance');
  await app.getText('Other amount').click();
  await app.getText('Full balance').click();
  await app.setOffline(true);
  await captureScreen('payments-form-offline');
  await app.setOffline(false);
  await app.pressButton(PAY_BUTTON_NAME);
  await expect(app.getText('Your payments are in good standing.')).toBeVisible();
  await captureScreen('payments-receipt', FULL_LENGTH);
  await app.setOffline(true);
  await captureScreen('payments-receipt-offline');
});

test('payments, overdue without a card', async ({ app, sample, captureScreen }) => {
  const dueDate = addDays(getToday('utc'), -20);
  const client = await createClient({ balanceCents: 8900, dueDate, compliance: 'overdue' });
  await createLedgerEntry(client, { amountCents: sample.amountCents });
  await openHistory(app, client);
  await expect(app.getText('No payments yet')).toBeVisible();
  await captureScreen('payments-history-empty', FULL_LENGTH);
  await app.pressButton('Make a payment');
  await expect(app.getText('Add a card to pay.')).toBeVisible();
  await captureScreen('payments-form-no-card');
});

test('payments, below the minimum', async ({ app, captureScreen }) => {
  await openPaymentForm(app, await createPayer({ balanceCents: 40 }));
  await expect(app.getText('Nothing to pay')).toBeVisible();
  await captureScreen('payments-form-below-minimum');
});

test('payments, unconfirmed and declined', async ({ app, server, sample, captureScreen }) => {
  const card = TEST_CARDS.insufficientFunds;
  await openPaymentForm(app, await createPayer({ card, balanceCents: sample.amountCents }));
  await expect(app.getButton(PAY_BUTTON_NAME)).toBeEnabled();
  server.setFaultMode('500');
  await app.pressButton(PAY_BUTTON_NAME);
  await expect(app.getText(/We couldn't confirm/)).toBeVisible();
  await captureScreen('payments-form-unconfirmed');
  server.setFaultMode('none');
  await app.pressButton(PAY_BUTTON_NAME);
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen('payments-declined', FULL_LENGTH);
});

test('payments, slow and pending', async ({ app, server, sample, captureScreen }) => {
  const card = TEST_CARDS.timeoutBeforeCharge;
  await openPaymentForm(app, await createPayer({ card, balanceCents: sample.amountCents }));
  await expect(app.getButton(PAY_BUTTON_NAME)).toBeEnabled();
  server.setFaultMode('slow');
  await app.pressButton(PAY_BUTTON_NAME);
  await captureScreen('payments-sending');
  server.setFaultMode('none');
  await expect(app.getButton('Back to Home')).toBeVisible();
  await captureScreen('payments-pending', FULL_LENGTH);
  await app.pressButton('Back to Home');
  await app.pressButton('Pay now');
  await expect(app.getButton('View payment')).toBeVisible();
  await captureScreen('payments-form-blocked');
  await app.pressButton('Back');
  await app.pressButton(/Balance details/);
  await expect(app.getText('Charges and payments')).toBeVisible();
  await captureScreen('billing-balance-pending');
});

test('payments, history', async ({ app, server, sample, captureScreen }) => {
  const { amountCents } = sample;
  const { method, device, ...client } = await createPayer({ balanceCents: amountCents });
  const unlockFields = { purpose: 'unlock', deviceId: device.id, amountCents: 3500 };
  await createAutopay(method, { nextRunDate: `${addDays(getToday('utc'), 31).slice(0, 8)}18` });
  const refundedPayment = await createPastPayment(method, 36, unlockFields);
  await refundPayment(server.dependencies, refundedPayment.id);
  await createPastPayment(method, 22, { amountCents, status: 'failed', isAutopay: true });
  await createPastPayment(method, 21, { amountCents });
  await createPastPayment(method, 3, unlockFields);

  await openHistory(app, client);
  await expect(app.getButton(/Refunded/)).toBeAttached();
  await captureScreen('payments-history', FULL_LENGTH);
  await app.pressButton(/Refunded/);
  await expect(app.getText(/no longer works/)).toBeVisible();
  await captureScreen('payments-refunded', FULL_LENGTH);
  await app.pressButton('Done');
  await app.getText('Enrolment').click();
  await expect(app.getText('No enrolment payments')).toBeVisible();
  await captureScreen('payments-history-filtered');
});

test('payments, as a prospect', async ({ app, captureScreen }) => {
  await openHistory(app, await createClient({ state: 'prospect' }));
  await expect(app.getText('Finish your enrolment first')).toBeVisible();
  await captureScreen('payments-history-prospect');
});

test('payments, history without data', async ({ app, captureQueryStates }) => {
  const payer = await createPayer();
  await captureQueryStates('payments-history', '/payments', () => openHistory(app, payer));
});

test('payments, form without cards data', async ({ app, captureQueryStates }) => {
  const payer = await createPayer();
  await captureQueryStates('payments-form', '/payment-methods', () => openPaymentForm(app, payer));
});

test('payments, receipt without data', async ({ app, captureQueryStates }) => {
  const payer = await createPayer();
  const payment = await createPayment(payer.method, { status: 'pending' });
  await captureQueryStates('payments-receipt', `/payments/${payment.id}`, async () => {
    await app.launchAs(payer);
    await app.pressButton(/payment in progress/);
  });
});
