import { createClient } from '../server/test/factories/clients.js';
import { expect, test } from './support/fixtures.js';
import { playUntil, seekVideo, waitForPlayback } from './support/videoElement.js';

/** The row of the seeded 100-second video. */
function getVideoRow(page) {
  return page.getByRole('button', { name: /^Driving with your device 1:40/ });
}

test.beforeEach(async ({ app, page }) => {
  await app.launchAs(await createClient({ state: 'enrolled_pending' }));
  await app.pressButton('Training');
  await getVideoRow(page).click();
});

test('acceptance check 12: training completion', async ({ app, page }) => {
  await playUntil(page, 92);

  await expect(app.getText('Completed')).toBeVisible();
  await app.pressButton('Back');
  await expect(getVideoRow(page)).toContainText('Watched');
});

test('skipping to the end does not complete a video', async ({ app, page }) => {
  await seekVideo(page, 92);
  await playUntil(page, 99);

  await expect(app.getText("Skipping ahead doesn't count as watching.")).toBeVisible();
  await app.pressButton('Back');
  await expect(getVideoRow(page)).not.toContainText('Watched');
});

test('playback resumes from the watched point after a restart', async ({ app, page }) => {
  await playUntil(page, 20);
  await app.pressButton('Back');
  await expect(getVideoRow(page)).toContainText(/[2-8]\d%/);

  await app.launch();
  await app.pressButton('Training');
  await expect(getVideoRow(page)).toContainText(/[2-8]\d%/);
  await getVideoRow(page).click();

  await waitForPlayback(page);
  const startSec = await page.locator('video').evaluate((video) => video.played.start(0));
  expect(startSec).toBeGreaterThanOrEqual(20);
});
