import { ConflictError } from '../../http/errors.js';

// `clients.email` is required and unique. RFC 2606 reserves .invalid, so no code can reach it.
const ERASED_EMAIL_SUFFIX = '@deleted.invalid';

export function buildErasedEmail(clientId) {
  return `${clientId}${ERASED_EMAIL_SUFFIX}`;
}

export function isErasedEmail(email) {
  return email.endsWith(ERASED_EMAIL_SUFFIX);
}

export function assertNotErased({ id, email }) {
  if (isErasedEmail(email)) {
    throw new ConflictError('CLIENT_ERASED', `clientId=${id} has a completed deletion request`);
  }
}
