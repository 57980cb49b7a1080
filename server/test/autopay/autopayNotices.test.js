import { expect, it } from 'vitest';
import {
  createAutopayPayer,
  listNotificationTitles,
  runBillingOn,
} from '../billing/billingSupport.js';
import { createAutopay } from '../factories/autopay.js';
import { createClient } from '../factories/clients.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { listNotifications } from '../support/queries.js';

const NOTICE_TITLE = 'Your autopay is coming up';

async function createClientWithCardExpiry(expMonth) {
  const client = await createClient();
  const method = await createPaymentMethod(client, { expMonth, expYear: 2027 });
  await createAutopay(method, { nextRunDate: '2027-02-15' });
  return client;
}

it('warns once, 14 days ahead, about a card that expires before the run', async () => {
  const client = await createClientWithCardExpiry(1);

  await runBillingOn('2027-01-31', '2027-02-01', '2027-02-01', '2027-02-02', '2027-02-14');

  expect(await listNotifications(client)).toMatchObject([
    { title: 'Update your autopay card', createdAt: new Date('2027-02-01T15:00Z') },
  ]);
});

it('does not warn about a card that expires in the month of the run', async () => {
  const client = await createClientWithCardExpiry(2);

  await runBillingOn('2027-02-01');

  expect(await listNotifications(client)).toEqual([]);
});

it('announces the run once, 10 days ahead', async () => {
  const payer = await createAutopayPayer({ nextRunDate: '2027-01-25' });

  await runBillingOn('2027-01-14', '2027-01-15', '2027-01-15', '2027-01-16');

  expect(await listNotifications(payer)).toMatchObject([
    { title: NOTICE_TITLE, createdAt: new Date('2027-01-15T15:00Z') },
  ]);
});

it('includes a fee that posts before the run in the expected amount', async () => {
  const payer = await createAutopayPayer({
    nextRunDate: '2027-01-25',
    nextBillingDate: '2027-01-21',
  });

  await runBillingOn('2027-01-15');

  const [notification] = await listNotifications(payer);
  expect(notification.body).toMatch(/Jan 25, 2027.*\$139\.00/);
});

it('announces the run of each month', async () => {
  const payer = await createAutopayPayer({
    nextRunDate: '2027-01-25',
    nextBillingDate: '2027-01-21',
  });

  await runBillingOn('2027-01-15', '2027-01-25', '2027-02-15');

  const titles = await listNotificationTitles(payer);
  expect(titles.filter((title) => title === NOTICE_TITLE)).toHaveLength(2);
});
