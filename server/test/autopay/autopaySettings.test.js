import { expect, it } from 'vitest';
import { createAutopayPayer, listNotificationTitles } from '../billing/billingSupport.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayer } from '../factories/payments.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import { listSentMessages, runDueJobs, START_TIME } from '../support/testServer.js';
import { putAutopay } from './autopayRequests.js';

it('is off for a client who has never turned it on', async () => {
  const response = await requestAs(await createPayer()).get('/autopay');

  expect(response.body).toMatchObject({ enabled: false, methodId: null, nextRunAt: null });
});

it.each([
  [12, '2027-01-12', '2027-01-12T05:00:00.000Z'],
  [11, '2027-02-11', '2027-02-11T05:00:00.000Z'],
])('schedules charge day %i for %s', async (chargeDay, nextRunDate, nextRunAt) => {
  const response = await putAutopay(await createPayer(), { chargeDay });

  expect(response.body).toMatchObject({ enabled: true, nextRunDate, nextRunAt });
});

it('previews the run and the amount for each charge day', async () => {
  const payer = await createPayer({ nextBillingDate: '2027-01-21' });

  const response = await requestAs(payer).get('/autopay');

  expect(response.body.chargeDayOptions.slice(19, 21)).toEqual([
    { chargeDay: 20, runDate: '2027-01-20', expectedAmountCents: 5000 },
    { chargeDay: 21, runDate: '2027-01-21', expectedAmountCents: 13_900 },
  ]);
});

it('records the consent text that the client was shown, with the time', async () => {
  const payer = await createPayer();
  const { consentText } = (await requestAs(payer).get('/autopay')).body;

  await putAutopay(payer);

  expect(await listRows('autopay')).toMatchObject([
    { consentText, consentedAt: new Date(START_TIME) },
  ]);
});

it('emails a confirmation', async () => {
  await putAutopay(await createPayer());
  await runDueJobs();

  expect(listSentMessages('email')).toMatchObject([
    { subject: 'Autopay is on', text: expect.stringMatching(/Visa 4242.*Jan 15, 2027/) },
  ]);
});

it('confirms once when the request is repeated', async () => {
  const payer = await createPayer();

  await putAutopay(payer);
  await putAutopay(payer);

  expect(await listNotificationTitles(payer)).toEqual(['Autopay is on']);
});

it("keeps today's run when only the card changes", async () => {
  const payer = await createAutopayPayer({ nextRunDate: '2027-01-11' });
  const { id: methodId } = await createPaymentMethod(payer);

  const response = await putAutopay(payer, { methodId, chargeDay: 11 });

  expect(response.body).toMatchObject({ methodId, nextRunDate: '2027-01-11' });
});

it('clears the card and the next run when turned off', async () => {
  const payer = await createAutopayPayer({ nextRunDate: '2027-01-15' });

  const response = await putAutopay(payer, { enabled: false });

  expect(response.body).toMatchObject({ enabled: false, methodId: null, nextRunDate: null });
});

it.each([0, 29, 1.5, '15', null])('rejects chargeDay=%j', async (chargeDay) => {
  const response = await putAutopay(await createPayer(), { chargeDay });

  expect(Object.keys(response.body.errors)).toEqual(['chargeDay']);
});

it('refuses an expired card', async () => {
  const payer = await createPayer();
  const { id: methodId } = await createPaymentMethod(payer, { expYear: 2026 });

  const response = await putAutopay(payer, { methodId });

  expect(response.body.code).toBe('CARD_EXPIRED');
});

it("replies 404 for another client's card", async () => {
  const otherPayer = await createPayer();

  const response = await putAutopay(await createPayer(), { methodId: otherPayer.method.id });

  expect(response.status).toBe(404);
});

it.each(['prospect', 'closed'])('refuses a client in state %s', async (state) => {
  const response = await putAutopay(await createPayer({ state }));

  expect(response.body.code).toBe('STATE_NOT_ALLOWED');
});
