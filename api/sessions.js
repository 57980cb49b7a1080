import { httpClient } from './httpClient';

const SIGN_OUT_TIMEOUT_MS = 4000;

export function requestSignInCode(email) {
  return httpClient.post('/auth/start', { email });
}

/** @returns {Promise<import('./schema').Session>} */
export function verifySignInCode({ email, code }) {
  return httpClient.post('/auth/verify', { email, code });
}

export function deleteSession() {
  return httpClient.delete('/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS });
}

export function deleteAllSessions() {
  return httpClient.delete('/auth/sessions');
}
