import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../utils/tokens.js';
import { RateLimitError } from './errors.js';

/** @typedef {{ name: string, maxCount: number, windowSeconds: number }} RateLimit */

function createLimiter(database, { name, maxCount, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}

// The key column holds 255 characters, and a key can be an email address or an IP address.
function hashKey(key) {
  return hashToken(key).toString('base64url');
}

/**
 * Counts one use of `rateLimit` by `key`. Call it outside a transaction.
 * @param {RateLimit} rateLimit
 * @throws {RateLimitError}
 */
export async function consumeRateLimit(database, rateLimit, key) {
  try {
    await createLimiter(database, rateLimit).consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(rateLimit.name, Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
  }
}

/** Reverses one `consumeRateLimit`, for a limit that counts only failed attempts. */
export async function refundRateLimit(database, rateLimit, key) {
  await createLimiter(database, rateLimit).reward(hashKey(key));
}

export async function deleteExpiredRateLimits(database) {
  await database.executeStatement('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
