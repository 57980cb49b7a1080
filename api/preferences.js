import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Preferences>} */
export function getPreferences() {
  return httpClient.get('/preferences');
}

/**
 * @param {import('./schema').PreferenceChoices} choices
 * @returns {Promise<import('./schema').Preferences>}
 */
export function savePreferences(choices) {
  return httpClient.put('/preferences', choices);
}
