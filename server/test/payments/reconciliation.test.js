import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { createPayer } from '../factories/payments.js';
import { getAsStaff } from '../support/api.js';
import { getBalanceCents, listNotifications, listRows } from '../support/queries.js';
import { advanceTime, paymentProcessor, runDueJobs, runJob } from '../support/testServer.js';
import {
  getPayment,
  postFailure,
  postPayment,
  postWebhook,
  startPayment,
} from './paymentRequests.js';

function stubChargeLookup(charge) {
  return vi.spyOn(paymentProcessor, 'findCharge').mockResolvedValue(charge);
}

async function reconcileAfter(duration) {
  advanceTime(duration);
  await runJob('reconcile_payments');
}

describe('a charge that succeeds and then times out', () => {
  it('leaves the payment pending', async () => {
    const { payment } = await startPayment(TEST_CARDS.timeoutAfterCharge);

    expect(payment.status).toBe('pending');
  });

  it('ends with one charge and balance 0, although the client pays with a new key', async () => {
    const createCharge = vi.spyOn(paymentProcessor, 'createCharge');
    const { payer } = await startPayment(TEST_CARDS.timeoutAfterCharge);
    await postPayment(payer);

    await reconcileAfter({ minutes: 1 });

    expect(createCharge).toHaveBeenCalledOnce();
    expect(await getBalanceCents(payer)).toBe(0);
  });

  it('is settled after 5 seconds, without the cron job', async () => {
    const { payer, payment } = await startPayment(TEST_CARDS.timeoutAfterCharge);

    advanceTime({ seconds: 5 });
    await runDueJobs();

    expect((await getPayment(payer, payment)).status).toBe('succeeded');
  });
});

describe('a pending charge', () => {
  it('is polled until it settles', async () => {
    const { payer } = await startPayment(TEST_CARDS.delayed);
    advanceTime({ seconds: 5 });
    await runDueJobs();

    advanceTime({ seconds: 5 });
    await runDueJobs();

    expect(await getBalanceCents(payer)).toBe(0);
  });

  it('is left to the cron job after its first minute', async () => {
    await startPayment(TEST_CARDS.timeoutBeforeCharge);

    advanceTime({ minutes: 1 });
    await runDueJobs();

    expect(await listRows('graphile_worker.jobs')).toEqual([]);
  });

  it('that fails leaves the balance unchanged throughout', async () => {
    const { payer } = await startPayment(TEST_CARDS.delayed);
    const pendingBalanceCents = await getBalanceCents(payer);
    stubChargeLookup({ status: 'failed', failureCode: 'CARD_DECLINED' });

    await reconcileAfter({ minutes: 1 });

    expect([pendingBalanceCents, await getBalanceCents(payer)]).toEqual([5000, 5000]);
  });

  it('that fails posts one notification, however often the failure is reported', async () => {
    const { payer, payment } = await startPayment(TEST_CARDS.delayed);
    stubChargeLookup({ status: 'failed', failureCode: 'CARD_DECLINED' });

    await reconcileAfter({ minutes: 1 });
    await postWebhook({ chargeId: payment.id });

    expect(await listNotifications(payer)).toMatchObject([{ title: "Payment didn't go through" }]);
  });

  it('stays pending for as long as the processor is processing it', async () => {
    const { payer, payment } = await startPayment(TEST_CARDS.delayed);
    stubChargeLookup({ status: 'pending' });

    await reconcileAfter({ days: 1 });

    expect((await getPayment(payer, payment)).status).toBe('pending');
  });

  it.each([
    [299, 'pending'],
    [300, 'failed'],
  ])('that is cancellable is, after %i seconds, %s', async (seconds, expectedStatus) => {
    const { payer, payment } = await startPayment(TEST_CARDS.delayed);
    stubChargeLookup({ status: 'pending', isCancellable: true });

    await reconcileAfter({ seconds });

    expect((await getPayment(payer, payment)).status).toBe(expectedStatus);
  });
});

describe('a charge that the processor has no record of', () => {
  it.each([
    [299, { status: 'pending', failureCode: null }],
    [300, { status: 'failed', failureCode: 'NOT_CONFIRMED' }],
  ])('is, after %i seconds, %o', async (seconds, expectedPayment) => {
    const { payer, payment } = await startPayment(TEST_CARDS.timeoutBeforeCharge);

    await reconcileAfter({ seconds });

    expect(await getPayment(payer, payment)).toMatchObject(expectedPayment);
  });

  it('stays pending while the processor is unreachable', async () => {
    const { payer, payment } = await startPayment(TEST_CARDS.timeoutBeforeCharge);
    vi.spyOn(paymentProcessor, 'findCharge').mockRejectedValue(new Error('timeout'));

    await reconcileAfter({ hours: 1 });

    expect((await getPayment(payer, payment)).status).toBe('pending');
  });
});

describe('a late success', () => {
  async function startUnconfirmedPayment() {
    const started = await startPayment(TEST_CARDS.timeoutBeforeCharge);
    await reconcileAfter({ minutes: 5 });
    return started;
  }

  async function recheckAfter(duration) {
    advanceTime(duration);
    await runJob('recheck_failed_payments');
    await runDueJobs();
  }

  it('within 7 days is refunded', async () => {
    const { payer, payment } = await startUnconfirmedPayment();
    await recheckAfter({ days: 6 });
    stubChargeLookup({ status: 'succeeded' });

    await recheckAfter({ days: 1 });

    expect(await getPayment(payer, payment)).toMatchObject({
      status: 'refunded',
      refundReason: 'late_success',
    });
  });

  it('leaves the balance unchanged', async () => {
    const { payer } = await startUnconfirmedPayment();
    stubChargeLookup({ status: 'succeeded' });

    await recheckAfter({ hours: 1 });

    expect(await getBalanceCents(payer)).toBe(5000);
  });

  it('is refunded once when webhooks report it concurrently', async () => {
    const { payment } = await startUnconfirmedPayment();
    stubChargeLookup({ status: 'succeeded' });

    await Promise.all([1, 2, 3].map(() => postWebhook({ chargeId: payment.id })));
    await runDueJobs();

    expect(paymentProcessor.refunds.size).toBe(1);
  });

  it('is not rechecked after 7 days', async () => {
    await startUnconfirmedPayment();
    await recheckAfter({ days: 7, hours: 1 });
    const findCharge = stubChargeLookup(null);

    await recheckAfter({ hours: 1 });

    expect(findCharge).not.toHaveBeenCalled();
  });
});

describe('the cron job', () => {
  it('settles every other payment when one lookup fails', async () => {
    await Promise.all(Array.from({ length: 14 }, () => startPayment(TEST_CARDS.delayed)));
    vi.spyOn(paymentProcessor, 'findCharge').mockRejectedValueOnce(new Error('timeout'));

    await reconcileAfter({ minutes: 1 });

    expect((await getAsStaff('/staff/payments/unresolved')).body.items).toHaveLength(1);
  });
});

describe('staff', () => {
  it('list only pending payments as unresolved', async () => {
    const { payment } = await startPayment(TEST_CARDS.delayed);
    await postPayment(await createPayer());

    const { body: page } = await getAsStaff('/staff/payments/unresolved');

    expect(page.items).toMatchObject([{ id: payment.id }]);
  });

  it('cannot fail a payment in its first 15 minutes', async () => {
    const { payment } = await startPayment(TEST_CARDS.delayed);
    advanceTime({ minutes: 14 });

    const response = await postFailure(payment);

    expect(response.body.code).toBe('PAYMENT_TOO_RECENT');
  });

  it('fail an unresolved payment while the processor is unreachable', async () => {
    const { payment } = await startPayment(TEST_CARDS.delayed);
    vi.spyOn(paymentProcessor, 'findCharge').mockRejectedValue(new Error('timeout'));
    advanceTime({ minutes: 15 });

    const response = await postFailure(payment);

    expect(response.body).toMatchObject({ status: 'failed', failureCode: 'NOT_CONFIRMED' });
  });

  it('cannot fail a payment that the processor has charged', async () => {
    const { payment } = await startPayment(TEST_CARDS.timeoutAfterCharge);
    advanceTime({ minutes: 15 });

    const response = await postFailure(payment);

    expect(response.body.code).toBe('PAYMENT_NOT_PENDING');
  });

  it('fail a payment whose late success is then refunded', async () => {
    const { payment } = await startPayment(TEST_CARDS.delayed);
    vi.spyOn(paymentProcessor, 'findCharge').mockResolvedValueOnce({ status: 'pending' });
    advanceTime({ minutes: 15 });
    await postFailure(payment);

    await runJob('recheck_failed_payments');
    await runDueJobs();

    expect([...paymentProcessor.refunds.values()]).toMatchObject([{ chargeId: payment.id }]);
  });

  it('get a 404 for an unknown payment', async () => {
    const response = await postFailure({ id: randomUUID() });

    expect(response.status).toBe(404);
  });
});
