import { advanceWatchedSec, getResumeSec } from '../playback';

function createSample(elapsedSec, positionSec, overrides) {
  return {
    timestampMs: elapsedSec * 1000,
    positionSec,
    playbackRate: 1,
    isPlaying: true,
    ...overrides,
  };
}

const PAUSED = { isPlaying: false };

describe('advanceWatchedSec from 20 seconds', () => {
  it.each([
    ['normal playback', createSample(0, 20), createSample(0.5, 20.5)],
    ['a faster rate', createSample(0, 20), createSample(2, 24, { playbackRate: 2 })],
    ['a delayed sample', createSample(0, 20), createSample(9, 29)],
    ['queued samples that arrive together', createSample(0, 20), createSample(0, 20.5)],
    ['playback up to a pause', createSample(0, 20), createSample(0.4, 20.4, PAUSED)],
    ['playback after a rewind', createSample(0, 19.8), createSample(0.5, 20.3)],
  ])('counts %s', (description, previous, current) => {
    expect(advanceWatchedSec(20, previous, current)).toBe(current.positionSec);
  });

  it.each([
    ['a forward seek', createSample(0, 20), createSample(0.5, 30)],
    ['playback after a forward seek', createSample(0, 30), createSample(0.5, 30.5)],
    ['a seek during a long pause', createSample(0, 20, PAUSED), createSample(120, 95)],
    ['small seeks while paused', createSample(0, 20, PAUSED), createSample(1, 20.5, PAUSED)],
    ['a rewind', createSample(0, 20), createSample(0.5, 5)],
  ])('ignores %s', (description, previous, current) => {
    expect(advanceWatchedSec(20, previous, current)).toBe(20);
  });
});

it.each([
  [55, 55],
  [92, 92],
  [99, 0],
])('resumes watchedSec=%i of 100 at %i', (watchedSec, expectedSec) => {
  expect(getResumeSec(watchedSec, 100)).toBe(expectedSec);
});
