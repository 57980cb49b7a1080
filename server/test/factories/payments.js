import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { addDuration } from '../../src/utils/dates.js';
import { generateDigits } from '../../src/utils/tokens.js';
import { createClient } from './clients.js';
import { createDevice } from './devices.js';
import { createRow } from './factoryContext.js';
import { createPaymentMethod } from './paymentMethods.js';

/** A client who owes 5000 cents, with a saved `method` from TEST_CARDS and an active `device`. */
export async function createPayer({ card = TEST_CARDS.success, ...overrides } = {}) {
  const client = await createClient({ balanceCents: 5000, ...overrides });
  return {
    ...client,
    method: await createPaymentMethod(client, { number: card.number }),
    device: await createDevice(client),
  };
}

/** Inserts only the payment row: no charge at the processor and no ledger entry. */
export function createPayment(method, overrides = {}) {
  const { status = 'succeeded', createdAt = new Date() } = overrides;
  return createRow('payments', {
    clientId: method.clientId,
    methodId: method.id,
    amountCents: 8900,
    purpose: 'balance',
    status,
    failureCode: status === 'failed' ? 'CARD_DECLINED' : null,
    receiptNo: `PW-2027-9${generateDigits(8)}`,
    idempotencyKey: randomUUID(),
    createdAt,
    settledAt: status === 'pending' ? null : createdAt,
    ...overrides,
  });
}

export async function createUnlockCode(device, method, overrides = {}) {
  const { issuedAt = new Date() } = overrides;
  const payment = await createPayment(method, {
    purpose: 'unlock',
    deviceId: device.id,
    amountCents: 3500,
    createdAt: issuedAt,
  });
  return createRow('unlock_codes', {
    clientId: device.clientId,
    deviceId: device.id,
    paymentId: payment.id,
    code: generateDigits(8),
    issuedAt,
    expiresAt: addDuration(issuedAt, { hours: 72 }),
    ...overrides,
  });
}
