/**
 * @typedef {object} PlaybackSample
 * @property {number} positionSec
 * @property {number} playbackRate
 * @property {boolean} isPlaying
 * @property {number} timestampMs From a monotonic clock.
 */

// Player events reach JavaScript late by a variable amount.
const TOLERANCE_SEC = 1;
const REPLAY_MARGIN_SEC = 2;

export function isPastWatchedPoint(positionSec, watchedSec) {
  return positionSec > watchedSec + TOLERANCE_SEC;
}

// The native controls report no seek event, so a seek is a position change that is too fast.
function isContinuousPlayback(previous, current) {
  if (!previous.isPlaying && !current.isPlaying) return false;
  const playingSec = previous.isPlaying ? (current.timestampMs - previous.timestampMs) / 1000 : 0;
  const playbackRate = Math.max(previous.playbackRate, current.playbackRate);
  return current.positionSec - previous.positionSec <= (playingSec + TOLERANCE_SEC) * playbackRate;
}

/**
 * The furthest point reached by playing, once `current` follows `previous`.
 * @param {PlaybackSample} previous
 * @param {PlaybackSample} current
 */
export function advanceWatchedSec(watchedSec, previous, current) {
  if (isPastWatchedPoint(previous.positionSec, watchedSec)) return watchedSec;
  if (!isContinuousPlayback(previous, current)) return watchedSec;
  return Math.max(watchedSec, current.positionSec);
}

/** A video that was played to its end starts again. */
export function getResumeSec(watchedSec, durationSec) {
  return watchedSec >= durationSec - REPLAY_MARGIN_SEC ? 0 : watchedSec;
}
