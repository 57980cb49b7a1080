import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { createHyperswitchProcessor } from '../../src/gateways/hyperswitchProcessor.js';
import { startStubHttpServer } from '../support/stubHttpServer.js';

const WEBHOOK_SECRET = 'webhook-secret';
const CARD = {
  clientId: 'client-1',
  currency: 'USD',
  holderName: 'Dana Okafor',
  number: TEST_CARDS.success.number,
  expMonth: 8,
  expYear: 2029,
  cvc: '123',
};
const AUTOPAY_CHARGE = {
  chargeId: 'charge-1',
  clientId: 'client-1',
  amountCents: 5000,
  currency: 'USD',
  processorRef: 'pm_1',
  isOffSession: true,
};
const CLIENT_CHARGE = { ...AUTOPAY_CHARGE, isOffSession: false };

function createPaymentReply(status, fields) {
  return { body: { payment_id: 'charge-1', status, ...fields } };
}

function createErrorReply(status, code, message = 'Error') {
  return { status, body: { error: { type: 'invalid_request', code, message } } };
}

async function startProcessor(...replies) {
  const { url, requests } = await startStubHttpServer(...replies);
  const processor = createHyperswitchProcessor({
    url,
    apiKey: 'key',
    webhookSecret: WEBHOOK_SECRET,
  });
  return { processor, requests };
}

describe('saveCard', () => {
  it('sends a zero-amount mandate setup with the card fields as strings', async () => {
    const { processor, requests } = await startProcessor(
      createPaymentReply('succeeded', { payment_method_id: 'pm_1' }),
    );

    await processor.saveCard(CARD);

    expect(requests[0]).toMatchObject({
      headers: { 'api-key': 'key' },
      body: {
        amount: 0,
        payment_type: 'setup_mandate',
        setup_future_usage: 'off_session',
        customer_acceptance: { acceptance_type: 'online' },
        payment_method_data: { card: { card_exp_month: '08', card_exp_year: '2029' } },
      },
    });
  });

  it.each([
    ['succeeded', { status: 'succeeded', processorRef: 'pm_1' }],
    ['failed', { status: 'failed', failureCode: 'CARD_DECLINED' }],
  ])('reports a %s setup', async (status, expectedResult) => {
    const { processor } = await startProcessor(
      createPaymentReply(status, { payment_method_id: 'pm_1' }),
    );

    expect(await processor.saveCard(CARD)).toEqual(expectedResult);
  });

  it('keeps an error message that quotes the card out of its rejection', async () => {
    const { processor } = await startProcessor(createErrorReply(400, 'IR_06', CARD.number));

    const error = await processor.saveCard(CARD).catch((rejection) => rejection);

    expect(error.message).toBe('Hyperswitch replied to POST with status=400 code=IR_06');
  });
});

describe('createCharge', () => {
  it("charges a present client with their card's payment token", async () => {
    const methods = [1, 2].map((index) => ({
      payment_method_id: `pm_${index}`,
      payment_token: `token_${index}`,
    }));
    const { processor, requests } = await startProcessor(
      { body: { customer_payment_methods: methods } },
      createPaymentReply('succeeded'),
    );

    await processor.createCharge({ ...CLIENT_CHARGE, processorRef: 'pm_2' });

    expect(requests).toMatchObject([
      { path: '/customers/client-1/payment_methods' },
      { body: { payment_id: 'charge-1', amount: 5000, confirm: true, payment_token: 'token_2' } },
    ]);
  });

  it('charges autopay off session with the saved method id', async () => {
    const { processor, requests } = await startProcessor(createPaymentReply('succeeded'));

    await processor.createCharge(AUTOPAY_CHARGE);

    expect(requests[0].body).toMatchObject({
      off_session: true,
      recurring_details: { type: 'payment_method_id', data: 'pm_1' },
    });
  });

  it('fails when Hyperswitch has neither the card nor the payment', async () => {
    const { processor } = await startProcessor(createErrorReply(404, 'HE_02'));

    expect((await processor.createCharge(CLIENT_CHARGE)).status).toBe('failed');
  });

  it('maps a standardised decline code', async () => {
    const errorDetails = { unified_details: { standardised_code: 'insufficient_funds' } };
    const { processor } = await startProcessor(
      createPaymentReply('failed', { error_details: errorDetails }),
    );

    expect((await processor.createCharge(AUTOPAY_CHARGE)).failureCode).toBe('INSUFFICIENT_FUNDS');
  });

  it('returns the first payment for a duplicate id', async () => {
    const { processor } = await startProcessor(
      createErrorReply(400, 'HE_01'),
      createPaymentReply('succeeded'),
    );

    expect((await processor.createCharge(AUTOPAY_CHARGE)).status).toBe('succeeded');
  });

  it('cancels a payment that requires a 3-D Secure challenge', async () => {
    const { processor, requests } = await startProcessor(
      createPaymentReply('requires_customer_action'),
      createPaymentReply('cancelled'),
    );

    const charge = await processor.createCharge(AUTOPAY_CHARGE);

    expect(requests[1].path).toBe('/payments/charge-1/cancel');
    expect(charge).toMatchObject({ status: 'failed', failureCode: 'AUTHENTICATION_REQUIRED' });
  });

  it.each([
    ['an error with HTTP 200', createErrorReply(200, 'CE_00')],
    ['a busy payment', createErrorReply(422, 'HE_00')],
    ['a gateway error page', { status: 502, body: '<html>Bad Gateway</html>' }],
  ])('rejects for %s, whose result is unknown', async (description, reply) => {
    const { processor } = await startProcessor(reply);

    await expect(processor.createCharge(AUTOPAY_CHARGE)).rejects.toThrow('Hyperswitch replied');
  });
});

describe('findCharge', () => {
  it.each([
    ['succeeded', { status: 'succeeded' }],
    ['failed', { status: 'failed' }],
    ['cancelled_post_capture', { status: 'failed' }],
    ['expired', { status: 'failed' }],
    ['requires_capture', { status: 'pending', isCancellable: true }],
    ['processing', { status: 'pending', isCancellable: false }],
    ['conflicted', { status: 'pending', isCancellable: false }],
  ])('decides a %s payment by its status and not its error code', async (status, expected) => {
    const { processor } = await startProcessor(createPaymentReply(status, { error_code: 'E1' }));

    expect(await processor.findCharge('charge-1')).toMatchObject(expected);
  });

  it('fails a payment that it finds waiting for a 3-D Secure challenge', async () => {
    const { processor } = await startProcessor(
      createPaymentReply('requires_customer_action'),
      createPaymentReply('cancelled'),
    );

    expect((await processor.findCharge('charge-1')).failureCode).toBe('AUTHENTICATION_REQUIRED');
  });

  it('resolves to null for an unknown payment', async () => {
    const { processor } = await startProcessor(createErrorReply(404, 'HE_02'));

    expect(await processor.findCharge('charge-1')).toBeNull();
  });

  it('rejects for a 404 that does not come from Hyperswitch', async () => {
    const { processor } = await startProcessor({ status: 404, body: 'Not Found' });

    await expect(processor.findCharge('charge-1')).rejects.toThrow('status=404');
  });
});

describe('createRefund', () => {
  const REFUND = { refundId: 'refund-1', chargeId: 'charge-1' };

  it('sends our refund id with the payment id', async () => {
    const { processor, requests } = await startProcessor({ body: { status: 'succeeded' } });

    await processor.createRefund(REFUND);

    expect(requests[0].body).toEqual({ refund_id: 'refund-1', payment_id: 'charge-1' });
  });

  it('reports a refund under review as pending', async () => {
    const { processor } = await startProcessor({ body: { status: 'review' } });

    expect(await processor.createRefund(REFUND)).toEqual({ status: 'pending' });
  });
});

describe('deleteCard', () => {
  it('accepts a card that is already deleted', async () => {
    const { processor, requests } = await startProcessor(createErrorReply(404, 'HE_02'));

    await processor.deleteCard('pm_1');

    expect(requests).toMatchObject([{ method: 'DELETE', path: '/payment_methods/pm_1' }]);
  });
});

describe('parseWebhook', () => {
  function createWebhook(type, secret) {
    const object = { payment_id: 'charge-1', refund_id: 'refund-1' };
    const rawBody = Buffer.from(JSON.stringify({ content: { type, object } }));
    const signature = createHmac('sha512', secret).update(rawBody).digest('hex');
    return { rawBody, headers: { 'x-webhook-signature-512': signature } };
  }

  it.each([
    ['payment_details', { chargeId: 'charge-1' }],
    ['refund_details', { refundId: 'refund-1' }],
    ['dispute_details', {}],
  ])('reads the subject of a signed %s event', async (type, expectedEvent) => {
    const { processor } = await startProcessor();

    expect(processor.parseWebhook(createWebhook(type, WEBHOOK_SECRET))).toEqual(expectedEvent);
  });

  it('refuses an event signed with another secret', async () => {
    const { processor } = await startProcessor();

    expect(processor.parseWebhook(createWebhook('payment_details', 'other'))).toBeNull();
  });
});
