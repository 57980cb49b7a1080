import { ClientStateError } from '../../http/errors.js';

export const CLIENT_STATES = ['prospect', 'enrolled_pending', 'installed', 'suspended', 'closed'];
export const OPEN_STATES = ['prospect', 'enrolled_pending', 'installed', 'suspended'];
export const PAYMENT_STATES = ['enrolled_pending', 'installed', 'suspended', 'closed'];
export const ENROLLED_STATES = ['enrolled_pending', 'installed', 'suspended'];
export const INSTALLED_STATES = ['installed', 'suspended'];

/** A route's `allowedStates` is checked before the lock, so a service repeats the check under it. */
export function assertClientState({ clientState }, allowedStates) {
  if (!allowedStates.includes(clientState)) throw new ClientStateError(clientState, allowedStates);
}
