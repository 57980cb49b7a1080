import { describe, expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { updateClientState } from '../../src/features/clients/clients.repository.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayer } from '../factories/payments.js';
import { requestAs } from '../support/api.js';
import { getAccount, getBalanceCents, listNotifications, listRows } from '../support/queries.js';
import { database, listSentMessages, paymentProcessor, runDueJobs } from '../support/testServer.js';
import { postPayment, postUnlockPurchase } from './paymentRequests.js';

describe('a successful payment', () => {
  it('replies with the receipt', async () => {
    const response = await postPayment(await createPayer(), { amountCents: 2000 }).expect(201);

    expect(response.body).toMatchObject({
      status: 'succeeded',
      amountCents: 2000,
      balanceAfterCents: 3000,
      card: { brand: 'visa', last4: '4242' },
      receiptNo: expect.stringMatching(/^PW-2027-\d{6}$/),
    });
  });

  it('returns an overdue account to good standing when it covers the balance', async () => {
    const payer = await createPayer({ dueDate: '2027-01-01', compliance: 'overdue' });

    await postPayment(payer);

    expect(await getAccount(payer)).toMatchObject({ balanceCents: 0, compliance: 'good' });
  });

  it("charges the card with the payment's id as the processor's idempotency key", async () => {
    const payer = await createPayer();

    const { body: payment } = await postPayment(payer);

    expect([...paymentProcessor.charges.values()]).toMatchObject([
      {
        chargeId: payment.id,
        amountCents: 5000,
        currency: 'USD',
        processorRef: payer.method.processorRef,
        isOffSession: false,
      },
    ]);
  });

  it('is committed as pending before the processor is called', async () => {
    let committedPayments;
    vi.spyOn(paymentProcessor, 'createCharge').mockImplementation(async () => {
      committedPayments = await listRows('payments');
      return { status: 'succeeded' };
    });

    await postPayment(await createPayer());

    expect(committedPayments).toMatchObject([{ status: 'pending' }]);
  });

  it('posts a notification that links to the receipt', async () => {
    const payer = await createPayer();

    const { body: payment } = await postPayment(payer);

    expect(await listNotifications(payer)).toMatchObject([
      { kind: 'payment', title: 'Payment received', deepLink: `pacewell://payments/${payment.id}` },
    ]);
  });

  it.each([
    ['enrolled_pending', 'enrolment'],
    ['installed', 'balance'],
    ['suspended', 'balance'],
    ['closed', 'balance'],
  ])('from a client in state %s has purpose %s', async (state, purpose) => {
    const response = await postPayment(await createPayer({ state }));

    expect(response.body).toMatchObject({ status: 'succeeded', purpose });
  });
});

describe('a declined payment', () => {
  it('replies with the failure code', async () => {
    const response = await postPayment(await createPayer({ card: TEST_CARDS.insufficientFunds }));

    expect(response.body).toMatchObject({ status: 'failed', failureCode: 'INSUFFICIENT_FUNDS' });
  });

  it('leaves the balance unchanged', async () => {
    const payer = await createPayer({ card: TEST_CARDS.declined });

    await postPayment(payer);

    expect(await getBalanceCents(payer)).toBe(5000);
  });

  it('emails the reason', async () => {
    await postPayment(await createPayer({ card: TEST_CARDS.declined }));

    await runDueJobs();

    expect(listSentMessages('email')).toMatchObject([
      { subject: "Payment didn't go through", text: expect.stringContaining('bank declined') },
    ]);
  });

  it('does not block a payment with another card', async () => {
    const payer = await createPayer({ card: TEST_CARDS.declined });
    const otherMethod = await createPaymentMethod(payer);
    await postPayment(payer);

    const response = await postPayment(payer, { methodId: otherMethod.id });

    expect(response.body.status).toBe('succeeded');
  });
});

describe('validation', () => {
  it.each([
    [99, 'AMOUNT_BELOW_MINIMUM'],
    [5001, 'AMOUNT_EXCEEDS_BALANCE'],
    [-100, 'VALIDATION_FAILED'],
    [100.5, 'VALIDATION_FAILED'],
    ['5000', 'VALIDATION_FAILED'],
    [2 ** 40, 'VALIDATION_FAILED'],
  ])('refuses amountCents=%j with %s', async (amountCents, code) => {
    const response = await postPayment(await createPayer(), { amountCents });

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it('accepts the minimum amount', async () => {
    const response = await postPayment(await createPayer(), { amountCents: 100 });

    expect(response.body.status).toBe('succeeded');
  });

  it('refuses a prospect', async () => {
    const response = await postPayment(await createPayer({ state: 'prospect' }));

    expect(response.body.code).toBe('STATE_NOT_ALLOWED');
  });

  it("refuses another client's card", async () => {
    const otherPayer = await createPayer();

    const response = await postPayment(await createPayer(), { methodId: otherPayer.method.id });

    expect(response.status).toBe(404);
  });

  it.each([
    ['a removed', { removedAt: new Date(0) }, 'NOT_FOUND'],
    ['an expired', { expMonth: 12, expYear: 2026 }, 'CARD_EXPIRED'],
  ])('refuses %s card', async (description, overrides, code) => {
    const payer = await createPayer();
    const method = await createPaymentMethod(payer, overrides);

    const response = await postPayment(payer, { methodId: method.id });

    expect(response.body.code).toBe(code);
  });

  it('ignores a deviceId, so that a client cannot set the price of an unlock code', async () => {
    const payer = await createPayer();

    const response = await postPayment(payer, { amountCents: 100, deviceId: payer.device.id });

    expect(response.body).toMatchObject({ purpose: 'balance', unlockCode: null });
  });
});

describe('idempotency', () => {
  const idempotencyKey = 'first-attempt';

  it('requires an Idempotency-Key header', async () => {
    const payer = await createPayer();

    const response = await requestAs(payer)
      .post('/payments')
      .send({ amountCents: 5000, methodId: payer.method.id });

    expect(response.body.errors).toHaveProperty('idempotency-key');
  });

  it('returns the first payment for a repeated request, although the balance is now 0', async () => {
    const payer = await createPayer();
    const firstResponse = await postPayment(payer, { idempotencyKey });

    const secondResponse = await postPayment(payer, { idempotencyKey });

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('makes one payment and one charge for concurrent requests with one key', async () => {
    const payer = await createPayer();
    const createCharge = vi.spyOn(paymentProcessor, 'createCharge');

    await Promise.all([1, 2].map(() => postPayment(payer, { idempotencyKey }).expect(201)));

    expect(await listRows('payments')).toHaveLength(1);
    expect(createCharge).toHaveBeenCalledOnce();
  });

  it('charges the balance once for concurrent requests with different keys', async () => {
    const payer = await createPayer();

    await Promise.all([1, 2, 3, 4].map(() => postPayment(payer)));

    expect(paymentProcessor.charges.size).toBe(1);
  });

  it("refuses the same key with a different body, and gives the first payment's id", async () => {
    const payer = await createPayer();
    const { body: payment } = await postPayment(payer, { idempotencyKey, amountCents: 1000 });

    const response = await postPayment(payer, { idempotencyKey, amountCents: 2000 });

    expect(response.body).toMatchObject({ code: 'IDEMPOTENCY_KEY_REUSED', paymentId: payment.id });
  });

  it('refuses the key of an unlock purchase', async () => {
    const payer = await createPayer();
    await postUnlockPurchase(payer, { idempotencyKey });

    const response = await postPayment(payer, { idempotencyKey, amountCents: 3500 });

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it('scopes a key to its client', async () => {
    await postPayment(await createPayer(), { idempotencyKey });

    await postPayment(await createPayer(), { idempotencyKey });

    expect(paymentProcessor.charges.size).toBe(2);
  });
});

describe('the lookup of an attempt', () => {
  const idempotencyKey = 'first-attempt';
  const getAttempt = (payer) =>
    requestAs(payer).get('/payment-attempt').set('Idempotency-Key', idempotencyKey);

  it('returns the payment that the key created', async () => {
    const payer = await createPayer();
    const { body: payment } = await postPayment(payer, { idempotencyKey });

    const response = await getAttempt(payer);

    expect(response.body).toEqual({ payment });
  });

  it('returns null for a key that only another client has used', async () => {
    await postPayment(await createPayer(), { idempotencyKey });

    const response = await getAttempt(await createPayer());

    expect(response.body).toEqual({ payment: null });
  });
});

describe('a pending payment', () => {
  it('blocks a new key, and the refusal carries its id', async () => {
    const payer = await createPayer({ card: TEST_CARDS.delayed });
    const { body: payment } = await postPayment(payer);

    const response = await postPayment(payer);

    expect(response.body).toMatchObject({ code: 'PAYMENT_PENDING', paymentId: payment.id });
  });

  it('for enrolment blocks a balance payment after installation', async () => {
    const payer = await createPayer({ card: TEST_CARDS.delayed, state: 'enrolled_pending' });
    await postPayment(payer);
    await updateClientState(database, payer.id, 'installed');

    const response = await postPayment(payer);

    expect(response.body.code).toBe('PAYMENT_PENDING');
  });

  it('for the balance does not block an unlock purchase', async () => {
    const payer = await createPayer({ card: TEST_CARDS.delayed });
    await postPayment(payer);

    const response = await postUnlockPurchase(payer);

    expect(response.status).toBe(201);
  });
});
