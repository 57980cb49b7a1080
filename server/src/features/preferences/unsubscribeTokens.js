import { areSecretsEqual, computeHmac } from '../../utils/tokens.js';

// A token never expires, and authorises only turning one category off for one client.
function createUnsubscribeToken(secretKey, { clientId, category }) {
  const signature = computeHmac(secretKey, `unsubscribe:${clientId}:${category}`);
  return [clientId, category, signature.toString('base64url')].join('.');
}

export function buildUnsubscribeUrl({ publicUrl, secretKey }, subscription) {
  return `${publicUrl}/unsubscribe/${createUnsubscribeToken(secretKey, subscription)}`;
}

/** Returns `{ clientId, category }`, or null if the signature is invalid. */
export function verifyUnsubscribeToken(secretKey, token) {
  const [clientId, category] = token.split('.');
  const expectedToken = createUnsubscribeToken(secretKey, { clientId, category });
  return areSecretsEqual(token, expectedToken) ? { clientId, category } : null;
}
