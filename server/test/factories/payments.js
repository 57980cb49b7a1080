import { randomUUID } from 'node:crypto';
import { addDuration } from '../../src/utils/dates.js';
import { generateDigits } from '../../src/utils/tokens.js';
import { createRow } from './factoryContext.js';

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
