import { TEST_CARDS } from '../../server/dev/gateways/testCards.js';
import { getNextRunDate } from '../../server/src/features/billing/billingSchedule.js';
import { getToday } from '../../server/src/utils/dates.js';
import { createAutopay } from '../../server/test/factories/autopay.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createLedgerEntry } from '../../server/test/factories/ledger.js';
import { createPaymentMethod } from '../../server/test/factories/paymentMethods.js';
import { createPayer } from '../../server/test/factories/payments.js';
import { fillCardForm, openCardOptions } from '../support/cards.js';
import { expect, getSeededClient, test } from '../support/screenshotFixtures.js';

async function createClientWithCards(sample) {
  const today = getToday('utc');
  const [expYear, expMonth] = today.split('-').map(Number);
  const client = await createClient({ balanceCents: sample.amountCents, dueDate: today });
  const method = await createPaymentMethod(client, { expYear, expMonth });
  await createPaymentMethod(client, { number: '5555555555554444', expYear: expYear - 1 });
  await createPaymentMethod(client, { number: '378282246310005' });
  await createAutopay(method, { nextRunDate: getNextRunDate(today, 1) });
  return client;
}

async function openArea(app, client, tileLabel) {
  await app.launchAs(client);
  await app.pressButton(tileLabel);
}

async function openBalance(app, client) {
  await openArea(app, client, /Balance details/);
  await expect(app.getText('Charges and payments')).toBeVisible();
}

test('payment methods', async ({ app, page, sample, captureScreen }) => {
  await openArea(app, await createClientWithCards(sample), 'Cards');
  await expect(app.getButton('Add a card')).toBeVisible();
  await captureScreen('billing-cards');
  await openCardOptions(page, 'American Express ending 0005');
  await captureScreen('billing-cards-options');
  await app.pressButton('Remove American Express ending 0005');
  await captureScreen('billing-cards-remove');
  await app.pressButton('Keep this card');
  await openCardOptions(page, 'Visa ending 4242');
  await app.pressButton('Remove Visa ending 4242');
  await captureScreen('billing-cards-removal-refused');
  await app.pressButton('Switch autopay card');
  await expect(app.getText('Charge day')).toBeVisible();
  await captureScreen('billing-autopay-switch-card');
  await app.pressButton('Save autopay');
  await app.getText('Back to your cards').click();
  await app.setOffline(true);
  await captureScreen('billing-cards-offline');
});

test('card sheet', async ({ app, page, captureScreen }) => {
  await openArea(app, await createPayer(), 'Cards');
  await app.pressButton('Add a card');
  await captureScreen('billing-card-sheet');
  await app.pressButton('Save card');
  await captureScreen('billing-card-sheet-invalid');
  await fillCardForm(app, TEST_CARDS.refusedOnSave.number);
  await app.pressButton('Save card');
  await expect(page.getByText("Your bank didn't recognise")).toBeVisible();
  await captureScreen('billing-card-sheet-refused');
});

test('no cards', async ({ app, captureScreen }) => {
  await openArea(app, await createClient(), 'Cards');
  await expect(app.getText('No cards yet')).toBeVisible();
  await captureScreen('billing-cards-empty');
  await app.launch();
  await app.pressButton('Autopay');
  await expect(app.getText('How it works')).toBeVisible();
  await captureScreen('billing-autopay-off', { isFullLength: true });
  await app.pressButton('Set up autopay');
  await captureScreen('billing-autopay-no-card', { isFullLength: true });
});

test('autopay', async ({ app, page, captureScreen }) => {
  await openArea(app, await getSeededClient('active'), 'Autopay');
  await expect(app.getText('Charge day')).toBeVisible();
  await captureScreen('billing-autopay', { isFullLength: true });
  await page.getByRole('switch').click();
  await captureScreen('billing-autopay-turn-off');
  await app.pressButton('Keep autopay on');
  await app.setOffline(true);
  await captureScreen('billing-autopay-offline');
});

test('autopay warnings', async ({ app, sample, captureScreen }) => {
  await openArea(app, await createClientWithCards(sample), 'Autopay');
  await expect(app.getText('Charge day')).toBeVisible();
  await captureScreen('billing-autopay-warnings', { isFullLength: true });
  await app.pressButton('Change card, now Visa ending 4242');
  await captureScreen('billing-autopay-card-picker');
  await openArea(app, await getSeededClient('overdue'), 'Autopay');
  await expect(app.getText('Charge day')).toBeVisible();
  await captureScreen('billing-autopay-declined');
});

test('autopay, closed account', async ({ app, captureScreen }) => {
  await openArea(app, await createClient({ state: 'closed' }), 'Autopay');
  await expect(app.getButton('View your program')).toBeVisible();
  await captureScreen('billing-autopay-closed');
});

test('balance', async ({ app, captureScreen }) => {
  await openBalance(app, await getSeededClient('overdue'));
  await captureScreen('billing-balance-overdue');
  await openBalance(app, await getSeededClient('active'));
  await captureScreen('billing-balance');
  await app.setOffline(true);
  await captureScreen('billing-balance-offline');
});

test('unusual balances', async ({ app, sample, captureScreen }) => {
  await openBalance(app, await createClient());
  await captureScreen('billing-balance-empty');
  const client = await createPayer({ balanceCents: sample.amountCents });
  await createLedgerEntry(client, { amountCents: 40 - sample.amountCents });
  await openBalance(app, client);
  await captureScreen('billing-balance-below-minimum', { isFullLength: true });
  await createLedgerEntry(client, { amountCents: -1040, description: 'Late start of visit' });
  await openBalance(app, client);
  await captureScreen('billing-balance-credit', { isFullLength: true });
});

for (const [name, apiPath, buttonName] of [
  ['cards', '/payment-methods', 'Cards'],
  ['autopay', '/autopay', 'Autopay'],
  ['balance', '/account', /Balance details/],
]) {
  test(`${name}, without data`, async ({ app, captureQueryStates }) => {
    const client = await createClient();
    await captureQueryStates(`billing-${name}`, apiPath, () => openArea(app, client, buttonName));
  });
}
