import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createVideo } from '../factories/training.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import { advanceTime, START_TIME } from '../support/testServer.js';

let client;

beforeEach(async () => {
  client = await createClient({ state: 'prospect' });
});

function putProgress(video, watchedSec) {
  return requestAs(client).put(`/training-videos/${video.id}/progress`).send({ watchedSec });
}

async function listVideos(caller) {
  return (await requestAs(caller).get('/training-videos')).body.items;
}

it('lists the videos in their published order', async () => {
  await createVideo({ title: 'Second', sortOrder: 2 });
  await createVideo({ title: 'First', sortOrder: 1 });

  expect(await listVideos(client)).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

it('lists the saved progress', async () => {
  await putProgress(await createVideo(), 55);

  expect(await listVideos(client)).toMatchObject([{ watchedSec: 55, completed: false }]);
});

it("does not list another client's progress", async () => {
  await putProgress(await createVideo(), 100);

  expect(await listVideos(await createClient())).toMatchObject([
    { watchedSec: 0, completed: false },
  ]);
});

it.each([
  [89, 100, false],
  [90, 100, true],
  [62, 70, false],
  [63, 70, true],
  [40, 45, false],
  [41, 45, true],
])('marks %i of %i seconds as completed=%s', async (watchedSec, durationSec, expected) => {
  const video = await createVideo({ durationSec });

  expect((await putProgress(video, watchedSec)).body.completed).toBe(expected);
});

it('never decreases progress', async () => {
  const video = await createVideo();
  await putProgress(video, 92);

  expect((await putProgress(video, 10)).body).toMatchObject({ watchedSec: 92, completed: true });
});

it('keeps the maximum of concurrent saves', async () => {
  const video = await createVideo();

  await Promise.all([80, 20, 60, 40].map((watchedSec) => putProgress(video, watchedSec)));

  expect(await listVideos(client)).toMatchObject([{ watchedSec: 80 }]);
});

it('keeps the time of the first completion', async () => {
  const video = await createVideo();
  await putProgress(video, 90);
  advanceTime({ days: 1 });

  await putProgress(video, 100);

  expect(await listRows('video_progress')).toMatchObject([{ completedAt: new Date(START_TIME) }]);
});

it("limits progress to the video's duration", async () => {
  expect((await putProgress(await createVideo(), 101)).body.watchedSec).toBe(100);
});

it.each([-1, 1.5, 1e12, '90'])('refuses watchedSec=%j', async (watchedSec) => {
  expect((await putProgress(await createVideo(), watchedSec)).body.code).toBe('VALIDATION_FAILED');
});

it('replies 404 to progress on an unknown video', async () => {
  expect((await putProgress({ id: randomUUID() }, 10)).status).toBe(404);
});
