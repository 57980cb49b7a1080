import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { getBalanceCents } from '../support/queries.js';
import { getPayment, postWebhook, startPayment } from './paymentRequests.js';

it('settles a pending payment', async () => {
  const { payer, payment } = await startPayment(TEST_CARDS.timeoutAfterCharge);

  await postWebhook({ chargeId: payment.id });

  expect(await getBalanceCents(payer)).toBe(0);
});

it("takes the status from the processor's record, not from the event", async () => {
  const { payer, payment } = await startPayment(TEST_CARDS.delayed);

  await postWebhook({ chargeId: payment.id, status: 'succeeded' });

  expect((await getPayment(payer, payment)).status).toBe('pending');
});

it('refuses an invalid signature', async () => {
  const response = await postWebhook({ chargeId: randomUUID() }, { 'x-fake-signature': 'other' });

  expect(response.status).toBe(401);
});

it.each([
  ['an unknown payment', { chargeId: randomUUID() }],
  ['an unknown refund', { refundId: randomUUID() }],
  ['an id that is not a UUID', { chargeId: 'pay_mbabizu24mvu3mela5' }],
  ['no id', {}],
])('acknowledges an event with %s', async (description, event) => {
  const response = await postWebhook(event);

  expect(response.status).toBe(204);
});
