import { UnauthorizedError } from '../../http/errors.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { findActiveStaffKey, insertStaffKey } from './staffKeys.repository.js';

export async function createStaffKey(database, name) {
  // The prefix lets secret scanners recognise a leaked key.
  const token = `pacewell_staff_${generateToken()}`;
  const { id } = await insertStaffKey(database, { name, tokenHash: hashToken(token) });
  return { id, token };
}

export async function authenticateStaffKey(database, token) {
  const staffKey = await findActiveStaffKey(database, hashToken(token));
  if (!staffKey) throw new UnauthorizedError('bearer token is not an active staff key');
  return staffKey;
}
