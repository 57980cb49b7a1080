import { randomUUID } from 'node:crypto';
import { FAKE_WEBHOOK_HEADERS } from '../../dev/gateways/fakePaymentProcessor.js';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { createPayer } from '../factories/payments.js';
import { createStaff } from '../factories/staff.js';
import { requestAnonymously, requestAs } from '../support/api.js';

/** @param payer From `createPayer`. */
export function postPayment(payer, { idempotencyKey = randomUUID(), ...overrides } = {}) {
  return requestAs(payer)
    .post('/payments')
    .set('Idempotency-Key', idempotencyKey)
    .send({ amountCents: 5000, methodId: payer.method.id, ...overrides });
}

/** Creates a payer and posts a payment of the whole balance with `card`, from TEST_CARDS. */
export async function startPayment(card) {
  const payer = await createPayer({ card });
  return { payer, payment: (await postPayment(payer)).body };
}

export function postUnlockPurchase(payer, { idempotencyKey = randomUUID(), ...overrides } = {}) {
  return requestAs(payer)
    .post('/unlock-codes')
    .set('Idempotency-Key', idempotencyKey)
    .send({
      deviceId: payer.device.id,
      methodId: payer.method.id,
      expectedFeeCents: PROGRAM_SETTINGS.unlockFeeCents,
      ...overrides,
    });
}

export async function getPayment(payer, payment) {
  return (await requestAs(payer).get(`/payments/${payment.id}`)).body;
}

export function postWebhook(event, headers = FAKE_WEBHOOK_HEADERS) {
  return requestAnonymously().post('/webhooks/payments').set(headers).send(event);
}

export async function postRefund(payment) {
  return requestAs(await createStaff()).post(`/staff/payments/${payment.id}/refund`);
}

export async function postFailure(payment) {
  return requestAs(await createStaff()).post(`/staff/payments/${payment.id}/fail`);
}
