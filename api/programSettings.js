import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').ProgramSettings>} */
export function getProgramSettings() {
  return httpClient.get('/program-settings');
}
