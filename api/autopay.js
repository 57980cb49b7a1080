import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Autopay>} */
export function getAutopay() {
  return httpClient.get('/autopay');
}

/**
 * @param {import('./schema').AutopayInput} autopay
 * @returns {Promise<import('./schema').Autopay>}
 */
export function saveAutopay(autopay) {
  return httpClient.put('/autopay', autopay);
}
