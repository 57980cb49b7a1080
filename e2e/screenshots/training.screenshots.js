import { createClient } from '../../server/test/factories/clients.js';
import { expect, getSeededClient, test } from '../support/screenshotFixtures.js';
import { playUntil, seekVideo } from '../support/videoElement.js';

async function openTraining(app, client) {
  await app.launchAs(client ?? (await createClient()));
  await app.pressButton('Training');
}

test('training, list', async ({ app, captureScreen }) => {
  await openTraining(app, await getSeededClient('pending'));
  await expect(app.getText('All videos')).toBeVisible();
  await captureScreen('training-list', { isFullLength: true });

  await openTraining(app, await getSeededClient('closed'));
  await expect(app.getText('All videos')).toBeVisible();
  await captureScreen('training-all-watched');
});

test('training, player', async ({ app, page, captureScreen }) => {
  const mediaRoute = new Promise((resolve) => page.route('**/media', resolve, { times: 1 }));
  await openTraining(app);
  await page.getByRole('button', { name: /^If you are locked out/ }).click();
  await captureScreen('training-video-buffering');

  await (await mediaRoute).fulfill({ status: 500 });
  await expect(app.getText("This video didn't play")).toBeVisible();
  await captureScreen('training-video-error');

  await app.pressButton('Try again');
  await seekVideo(page, 31);
  await expect(page.getByText(/^Go back to/)).toBeVisible();
  await captureScreen('training-video-skipped');

  await page.route('**/progress', (route) => route.abort());
  await page.getByText(/^Go back to/).click();
  await captureScreen('training-video-playing');
  await playUntil(page, 46);
  await expect(app.getText('Save again')).toBeVisible();
  await captureScreen('training-video-save-failed');

  await page.unroute('**/progress');
  await app.getText('Save again').click();
  await expect(app.getText('Completed')).toBeVisible();
  await captureScreen('training-video-completed', { isFullLength: true });

  await app.setOffline(true);
  await captureScreen('training-video-offline');
});

test('training, empty', async ({ app, page, captureScreen }) => {
  await page.route('**/training-videos', (route) => route.fulfill({ json: { items: [] } }));
  await openTraining(app);
  await expect(app.getText('No videos yet')).toBeVisible();
  await captureScreen('training-empty');
});

test('training, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('training', '/training-videos', () => openTraining(app));
});
