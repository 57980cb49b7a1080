import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Home>} */
export function getHome() {
  return httpClient.get('/home');
}
