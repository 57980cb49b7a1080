import { expect } from '@playwright/test';

const PLAYBACK_RATE = 8;

export async function waitForPlayback(page) {
  const hasPlayed = (video) => !video.paused && video.played.length > 0;
  await expect.poll(() => page.locator('video').evaluate(hasPlayed)).toBe(true);
}

/** Plays at a faster rate, without seeking, and pauses once `endSec` is reached. */
export async function playUntil(page, endSec) {
  await waitForPlayback(page);
  await page.locator('video').evaluate(
    async (video, { endSec, playbackRate }) => {
      video.playbackRate = playbackRate;
      while (video.currentTime < endSec) await new Promise((resolve) => setTimeout(resolve, 10));
      video.pause();
    },
    { endSec, playbackRate: PLAYBACK_RATE },
  );
}

export async function seekVideo(page, positionSec) {
  await waitForPlayback(page);
  await page.locator('video').evaluate((video, currentTime) => {
    video.currentTime = currentTime;
  }, positionSec);
}
