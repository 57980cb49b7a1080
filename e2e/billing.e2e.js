import { TEST_CARDS } from '../server/dev/gateways/testCards.js';
import { findAutopay } from '../server/src/features/autopay/autopay.repository.js';
import { getNextRunDate } from '../server/src/features/billing/billingSchedule.js';
import { listPaymentMethods } from '../server/src/features/paymentMethods/paymentMethods.repository.js';
import { getToday } from '../server/src/utils/dates.js';
import { createAutopay } from '../server/test/factories/autopay.js';
import { createClient } from '../server/test/factories/clients.js';
import { createPayer } from '../server/test/factories/payments.js';
import { fillCardForm, openCardOptions } from './support/cards.js';
import { expect, test } from './support/fixtures.js';

const MASTERCARD_NUMBER = '5555555555554444';

async function createAutopayClient() {
  const client = await createPayer();
  await createAutopay(client.method, { nextRunDate: getNextRunDate(getToday('utc'), 15) });
  return client;
}

async function requestVisaRemoval(app, page) {
  await openCardOptions(page, 'Visa ending 4242');
  await app.pressButton('Remove Visa ending 4242');
}

test('acceptance check 7: removing the autopay method', async ({ app, page, server }) => {
  const client = await createAutopayClient();
  await app.launchAs(client);
  await app.pressButton('Cards');

  await requestVisaRemoval(app, page);

  await expect(page.getByText('Switch autopay to another card first')).toBeVisible();
  await expect(app.getButton('Switch autopay card')).toBeVisible();
  expect(await listPaymentMethods(server.dependencies.database, client.id)).toHaveLength(1);
});

test('removes the autopay card after switching to a new one', async ({ app, page, server }) => {
  const client = await createAutopayClient();
  await app.launchAs(client);
  await app.pressButton('Cards');
  await requestVisaRemoval(app, page);

  await app.pressButton('Switch autopay card');
  await app.pressButton('Change card, now Visa ending 4242');
  await page.getByRole('dialog').getByRole('button', { name: 'Add a card' }).click();
  await fillCardForm(app, MASTERCARD_NUMBER);
  await app.pressButton('Save card');
  await app.pressButton('Save autopay');
  await app.getText('Back to your cards').click();
  await requestVisaRemoval(app, page);
  await app.pressButton('Remove card');

  await expect(app.getText('Visa 4242 removed')).toBeVisible();
  expect(await listPaymentMethods(server.dependencies.database, client.id)).toMatchObject([
    { last4: '4444', isDefault: true, isUsedByAutopay: true },
  ]);
});

test('adds a card and caches only its last four digits', async ({ app, page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.launchAs(await createClient());
  await app.pressButton('Cards');

  await app.pressButton('Add a card');
  await fillCardForm(app, TEST_CARDS.success.number);
  await app.pressButton('Save card');

  await expect(app.getButton('Visa ending 4242, expiry 08/45, Default')).toBeVisible();
  await expect.poll(readStorage).toContain('last4');
  expect(await readStorage()).not.toMatch(/4242 ?4242/);
});

test('turns autopay on with a chosen charge day', async ({ app, page, server }) => {
  const client = await createPayer();
  await app.launchAs(client);
  await app.pressButton('Autopay');

  await page.getByRole('switch', { name: 'Pay automatically' }).click();
  await page.getByRole('radio', { name: '12th' }).click();
  await app.pressButton('Turn on autopay');

  await expect(app.getText('Autopay turned on')).toBeVisible();
  expect(await findAutopay(server.dependencies.database, client.id)).toMatchObject({
    methodId: client.method.id,
    chargeDay: 12,
  });
});
