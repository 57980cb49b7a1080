import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

/** Returns 256 random bits as base64url. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function generateDigits(digitCount) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export function computeHmac(secretKey, message) {
  return createHmac('sha256', secretKey).update(message).digest();
}

/** Compares two strings or buffers of any length in constant time. */
export function areSecretsEqual(actual, expected) {
  return timingSafeEqual(hashToken(actual), hashToken(expected));
}
