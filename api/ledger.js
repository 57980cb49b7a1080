import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Account>} */
export function getAccount() {
  return httpClient.get('/account');
}

/** @returns {Promise<{ items: import('./schema').LedgerEntry[], nextCursor: string | null }>} */
export function listLedgerEntries(cursor) {
  return httpClient.get('/ledger-entries', { params: { cursor } });
}
