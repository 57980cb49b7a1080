import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { getAsStaff } from '../support/api.js';
import { getAccount, getBalanceCents, listNotifications, listRows } from '../support/queries.js';
import { paymentProcessor, runJob } from '../support/testServer.js';
import { getPayment, postRefund, postWebhook, startPayment } from './paymentRequests.js';

it('marks the payment refunded', async () => {
  const { payer, payment } = await startPayment(TEST_CARDS.success);

  await postRefund(payment);

  expect((await getPayment(payer, payment)).status).toBe('refunded');
});

it('returns the amount to the balance, due in 35 days', async () => {
  const { payer, payment } = await startPayment(TEST_CARDS.success);

  await postRefund(payment);

  expect(await getAccount(payer)).toMatchObject({ balanceCents: 5000, nextDueDate: '2027-02-15' });
});

it('describes the payment and the refund in the ledger by their card', async () => {
  const { payment } = await startPayment(TEST_CARDS.success);

  await postRefund(payment);

  const descriptions = (await listRows('ledger_entries')).map((entry) => entry.description);
  expect(descriptions.filter((description) => description === 'Visa 4242')).toHaveLength(2);
});

it('notifies the client', async () => {
  const { payer, payment } = await startPayment(TEST_CARDS.success);

  await postRefund(payment);

  expect((await listNotifications(payer)).at(-1)).toMatchObject({
    title: 'Payment refunded',
    body: 'We refunded $50.00 to Visa 4242 and added it back to your balance.',
  });
});

it('refunds once for concurrent requests', async () => {
  const { payer, payment } = await startPayment(TEST_CARDS.success);

  await Promise.all([1, 2, 3].map(() => postRefund(payment)));

  expect([paymentProcessor.refunds.size, await getBalanceCents(payer)]).toEqual([1, 5000]);
});

it.each([
  ['failed', TEST_CARDS.declined],
  ['pending', TEST_CARDS.delayed],
])('refuses a %s payment', async (status, card) => {
  const { payment } = await startPayment(card);

  const response = await postRefund(payment);

  expect(response.body.code).toBe('PAYMENT_NOT_REFUNDABLE');
});

it('replies 404 for an unknown payment', async () => {
  const response = await postRefund({ id: randomUUID() });

  expect(response.status).toBe(404);
});

describe('a refund that times out', () => {
  async function startRefund() {
    const { payer, payment } = await startPayment(TEST_CARDS.success);
    vi.spyOn(paymentProcessor, 'createRefund').mockRejectedValueOnce(new Error('timeout'));
    return { payer, refund: (await postRefund(payment)).body };
  }

  it('stays pending and leaves the balance unchanged', async () => {
    const { payer, refund } = await startRefund();

    expect([refund.status, await getBalanceCents(payer)]).toEqual(['pending', 0]);
  });

  it('is sent again by the cron job, under the same id', async () => {
    const { refund } = await startRefund();

    await runJob('reconcile_refunds');

    expect([...paymentProcessor.refunds.keys()]).toEqual([refund.id]);
  });

  it('is settled by the webhook', async () => {
    const { payer, refund } = await startRefund();
    vi.spyOn(paymentProcessor, 'findRefund').mockResolvedValue({ status: 'succeeded' });

    await postWebhook({ refundId: refund.id });

    expect(await getBalanceCents(payer)).toBe(5000);
  });
});

describe('a refund that the processor refuses', () => {
  async function startRefusedRefund() {
    const started = await startPayment(TEST_CARDS.success);
    vi.spyOn(paymentProcessor, 'createRefund').mockResolvedValueOnce({ status: 'failed' });
    return { ...started, refund: (await postRefund(started.payment)).body };
  }

  it('leaves the payment succeeded', async () => {
    const { payer, payment } = await startRefusedRefund();

    expect((await getPayment(payer, payment)).status).toBe('succeeded');
  });

  it('is listed as unresolved', async () => {
    const { payment } = await startRefusedRefund();

    const { body: page } = await getAsStaff('/staff/refunds/unresolved');

    expect(page.items).toMatchObject([{ paymentId: payment.id, status: 'failed' }]);
  });

  it('is retried under a new id when staff repeat the request', async () => {
    const { payment, refund } = await startRefusedRefund();

    const response = await postRefund(payment);

    expect(response.body.status).toBe('succeeded');
    expect(response.body.id).not.toBe(refund.id);
  });
});
