import { hasPassed } from './dates';

/** A refund sets `expiresAt` by the server's clock, which can be ahead of `now`. */
export function isUnlockCodeValid({ expiresAt, isRefunded }, now) {
  return !isRefunded && !hasPassed(expiresAt, now);
}
