import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { recordProgress } from '../../src/features/training/training.service.js';
import { createClient } from '../factories/clients.js';
import { createStaff } from '../factories/staff.js';
import { createVideo } from '../factories/training.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import { database, fileDirectory } from '../support/testServer.js';

const MP4_BYTES = await readFile(new URL('../../dev/seed/training/payments.mp4', import.meta.url));

let staffApi;

beforeEach(async () => {
  staffApi = requestAs(await createStaff());
});

function uploadVideo(content = MP4_BYTES, fields = {}) {
  return staffApi
    .post('/staff/training-videos')
    .field({ title: 'Payments', durationSec: 40, required: false, ...fields })
    .attach('file', content, 'video.mp4');
}

async function createWatchedVideo(watchedSec, overrides) {
  const video = await createVideo(overrides);
  const client = await createClient();
  await recordProgress(database, { clientId: client.id, videoId: video.id, watchedSec });
  return video;
}

describe('upload', () => {
  it('serves the uploaded file at its url', async () => {
    const { url } = (await uploadVideo()).body;

    expect(MP4_BYTES.equals((await requestAnonymously().get(url)).body)).toBe(true);
  });

  it('appends the video to the list', async () => {
    await createVideo({ sortOrder: 4 });

    await uploadVideo();

    expect((await staffApi.get('/staff/training-videos')).body.items).toMatchObject([
      { order: 4 },
      { order: 5, title: 'Payments', durationSec: 40, required: false },
    ]);
  });

  it('refuses a file that is not an MP4', async () => {
    expect((await uploadVideo(Buffer.from('%PDF-1.7'))).body.code).toBe('VIDEO_TYPE_UNSUPPORTED');
  });

  it('stores no file when a field is invalid', async () => {
    await uploadVideo(MP4_BYTES, { durationSec: 'long' }).expect(422);

    expect(await readdir(fileDirectory)).toEqual([]);
  });

  it('refuses the 101st video', async () => {
    await Promise.all(Array.from({ length: 100 }, () => createVideo()));

    expect((await uploadVideo()).body.code).toBe('TOO_MANY_VIDEOS');
  });
});

describe('edit', () => {
  it('changes only the fields that are sent', async () => {
    const { id, title } = await createVideo({ required: true });

    const { body } = await staffApi.patch(`/staff/training-videos/${id}`).send({ required: false });

    expect(body).toMatchObject({ title, required: false });
  });

  it('completes the progress that reaches 90% of a corrected duration', async () => {
    const video = await createWatchedVideo(100, { durationSec: 1000 });

    await staffApi.patch(`/staff/training-videos/${video.id}`).send({ durationSec: 100 });

    expect(await listRows('video_progress')).toMatchObject([{ completed: true }]);
  });
});

describe('order', () => {
  const putOrder = (videoIds) => staffApi.put('/staff/training-videos/order').send({ videoIds });

  it('follows the listed ids', async () => {
    const first = await createVideo({ sortOrder: 1 });
    const second = await createVideo({ sortOrder: 2 });

    const { body } = await putOrder([second.id, first.id]);

    expect(body.items.map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  it('refuses a list that omits a video', async () => {
    const { id } = await createVideo();
    await createVideo();

    expect(Object.keys((await putOrder([id, id])).body.errors)).toEqual(['videoIds']);
  });
});

describe('deletion', () => {
  it('deletes the file', async () => {
    await staffApi.delete(`/staff/training-videos/${(await createVideo()).id}`);

    expect(await readdir(path.join(fileDirectory, 'training'))).toEqual([]);
  });

  it('deletes the progress', async () => {
    await staffApi.delete(`/staff/training-videos/${(await createWatchedVideo(10)).id}`);

    expect(await listRows('video_progress')).toEqual([]);
  });
});

it.each(['patch', 'delete'])('replies 404 to %s of an unknown video', async (method) => {
  const response = await staffApi[method](`/staff/training-videos/${randomUUID()}`).send({});

  expect(response.status).toBe(404);
});
