import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').AccountDeletion>} */
export function getAccountDeletion() {
  return httpClient.get('/me/deletion-request');
}

/** @returns {Promise<import('./schema').AccountDeletion>} */
export function requestAccountDeletion() {
  return httpClient.post('/me/deletion-request');
}

/** @returns {Promise<import('./schema').AccountDeletion>} */
export function cancelAccountDeletion() {
  return httpClient.delete('/me/deletion-request');
}
