import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').UnlockPurchase>} */
export function buyUnlockCode({ idempotencyKey, deviceId, methodId, amountCents }) {
  const body = { deviceId, methodId, expectedFeeCents: amountCents };
  return httpClient.post('/unlock-codes', body, { headers: { 'Idempotency-Key': idempotencyKey } });
}

/** @returns {Promise<{ items: import('./schema').UnlockCode[], nextCursor: string | null }>} */
export function listUnlockCodes(cursor) {
  return httpClient.get('/unlock-codes', { params: { cursor } });
}
