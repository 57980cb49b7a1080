import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').PaymentDetails>} */
export function createPayment({ idempotencyKey, amountCents, methodId }) {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return httpClient.post('/payments', { amountCents, methodId }, { headers });
}

/** @returns {Promise<{ items: import('./schema').Payment[], nextCursor: string | null }>} */
export function listPayments({ purpose, cursor }) {
  return httpClient.get('/payments', { params: { purpose, cursor } });
}

/** @returns {Promise<import('./schema').PaymentDetails>} */
export function getPayment(paymentId) {
  return httpClient.get(`/payments/${paymentId}`);
}

/** @returns {Promise<import('./schema').PaymentDetails | null>} */
export async function findAttemptedPayment(idempotencyKey) {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await httpClient.get('/payment-attempt', { headers })).payment;
}

/** The argument of `useShareFile` for a payment's PDF receipt. */
export function getReceiptFile({ id, receiptNo }) {
  return { path: `/payments/${id}/receipt`, fileName: `Receipt-${receiptNo}.pdf` };
}
