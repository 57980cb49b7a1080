import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').AccountRecord>} */
export function createAccountRecord() {
  return httpClient.post('/account-records');
}

export function getAccountRecordPath(recordId) {
  return `/account-records/${recordId}/file`;
}
