import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').ProgramTerm>} */
export function getProgramTerm() {
  return httpClient.get('/program-term');
}
