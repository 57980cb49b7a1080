import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Client>} */
export function getProfile() {
  return httpClient.get('/me');
}

/** @returns {Promise<import('./schema').Client>} */
export function updateProfile(contactDetails) {
  return httpClient.patch('/me', contactDetails);
}

export function requestEmailChange(email) {
  return httpClient.post('/me/email-change', { email });
}

/** @returns {Promise<import('./schema').Client>} */
export function verifyEmailChange({ email, code }) {
  return httpClient.post('/me/email-change/verify', { email, code });
}
