import { deleteResource } from './deleteResource';
import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').PaymentMethod[]>} */
export async function listPaymentMethods() {
  return (await httpClient.get('/payment-methods')).items;
}

/**
 * @param {import('./schema').CardInput} card
 * @returns {Promise<import('./schema').PaymentMethod>}
 */
export function addPaymentMethod(card) {
  return httpClient.post('/payment-methods', card);
}

/** @returns {Promise<import('./schema').PaymentMethod>} */
export function setDefaultPaymentMethod(methodId) {
  return httpClient.put(`/payment-methods/${methodId}/default`);
}

export function removePaymentMethod(methodId) {
  return deleteResource(`/payment-methods/${methodId}`);
}
