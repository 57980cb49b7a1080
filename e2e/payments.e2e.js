import { TEST_CARDS } from '../server/dev/gateways/testCards.js';
import { addDays, addDuration, formatDateTime, getToday } from '../server/src/utils/dates.js';
import { createPaymentMethod } from '../server/test/factories/paymentMethods.js';
import { createPayer } from '../server/test/factories/payments.js';
import { expect, test } from './support/fixtures.js';

function listChargedAmounts(server, payer) {
  return [...server.dependencies.paymentProcessor.charges.values()]
    .filter(({ clientId }) => clientId === payer.id)
    .map(({ amountCents }) => amountCents);
}

async function openPaymentForm(app, payer) {
  await app.launchAs(payer);
  await app.pressButton('Pay now');
}

test('acceptance check 4: balance payment', async ({ app }) => {
  const dueDate = addDays(getToday('utc'), -5);
  await openPaymentForm(app, await createPayer({ dueDate, compliance: 'overdue' }));

  await app.pressButton('Pay $50.00');

  await expect(app.getText('Payment received')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('$0.00')).toBeVisible();
  await expect(app.getText('Good standing')).toBeVisible();
  await app.openTab('Payments');
  await expect(app.getButton(/^Balance, \$50.00, Paid/)).toBeVisible();
});

test('acceptance check 5: overpayment', async ({ app }) => {
  await openPaymentForm(app, await createPayer({ balanceCents: 2000 }));

  await app.getField('Amount').fill('30');

  await expect(app.getText('Amount exceeds balance')).toBeVisible();
  await expect(app.getButton('Pay $30.00')).toBeDisabled();
});

test('acceptance check 6: unlock code', async ({ app, server, timezoneId }) => {
  const payer = await createPayer();
  await app.launchAs(payer);

  await app.pressButton('Unlock code');
  await app.pressButton('Pay $35.00 and get code');

  await expect(app.getText('Your unlock code')).toBeVisible();
  const { code, issuedAt } = await server.dependencies.database.queryRow(
    'SELECT code, issued_at FROM unlock_codes WHERE client_id = $1',
    [payer.id],
  );
  const expiry = formatDateTime(addDuration(issuedAt, { hours: 72 }), timezoneId);
  await expect(app.getText(`${code.slice(0, 4)} ${code.slice(4)}`)).toBeVisible();
  await expect(app.getText(`Expires ${expiry.replace(/ \S+$/, '')}`)).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('Payments');
  await expect(app.getButton(/^Unlock code, \$35.00, Paid/)).toBeVisible();
});

test('acceptance check 9: offline payment', async ({ app }) => {
  await app.launchAs(await createPayer());
  await expect(app.getButton('Pay now')).toBeVisible();
  await app.setOffline(true);

  await app.pressButton('Pay now');

  await expect(app.getText('Reconnect to make a payment.')).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getButton('Pay $50.00')).toBeDisabled();
});

test('a declined payment is made again with another card', async ({ app, page }) => {
  const payer = await createPayer({ card: TEST_CARDS.declined });
  await createPaymentMethod(payer);
  await openPaymentForm(app, payer);
  await app.pressButton('Pay $50.00');

  await app.pressButton('Try again');
  await page.getByRole('radio', { name: /ending 4242/ }).click();
  await app.pressButton('Pay $50.00');

  await expect(app.getText('Payment received')).toBeVisible();
});

test('a pending payment is on Home after a restart, and then settles', async ({ app }) => {
  await openPaymentForm(app, await createPayer({ card: TEST_CARDS.delayed }));
  await app.pressButton('Pay $50.00');
  await expect(app.getButton('Back to Home')).toBeVisible();

  await app.launch();
  await app.pressButton(/payment in progress/);

  await expect(app.getText('Payment received')).toBeVisible({ timeout: 30_000 });
});

test('a lost reply, a restart and a retry make one charge', async ({ app, page, server }) => {
  const payer = await createPayer();
  await page.route(`${server.apiUrl}/payment-attempt`, (route) => route.abort());
  await openPaymentForm(app, payer);
  await page.route(`${server.apiUrl}/payments`, (route) => route.fetch().then(() => route.abort()));
  await app.getField('Amount').fill('20');
  await app.pressButton('Pay $20.00');
  await expect(app.getText(/We couldn't confirm your payment/)).toBeVisible();
  await page.unroute(`${server.apiUrl}/payments`);

  await app.launch();
  await app.pressButton('Pay now');
  await app.getField('Amount').fill('25');
  await app.pressButton('Pay $25.00');

  await expect(app.getText(/the payment you started earlier/)).toBeVisible();
  expect(listChargedAmounts(server, payer)).toEqual([2000]);
});
