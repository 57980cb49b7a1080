import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createVideo } from '../factories/training.js';
import { requestAnonymously } from '../support/api.js';

async function getMedia(headers = {}) {
  const video = await createVideo({ content: '0123456789' });
  return requestAnonymously().get(`/training-videos/${video.id}/media`).set(headers);
}

it('serves the whole file without a session', async () => {
  expect(String((await getMedia()).body)).toBe('0123456789');
});

it('sends the headers that players need', async () => {
  expect((await getMedia()).headers).toMatchObject({
    'accept-ranges': 'bytes',
    'content-length': '10',
    'content-type': 'video/mp4',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

it.each([
  ['bytes=0-1', 'bytes 0-1/10', '01'],
  ['bytes=7-', 'bytes 7-9/10', '789'],
  ['bytes=-2', 'bytes 8-9/10', '89'],
  ['bytes=8-500', 'bytes 8-9/10', '89'],
])('serves Range: %s as %s', async (range, expectedContentRange, expectedContent) => {
  expect(await getMedia({ Range: range })).toMatchObject({
    status: 206,
    headers: { 'content-range': expectedContentRange },
    body: Buffer.from(expectedContent),
  });
});

it.each(['bytes=0-1,5-6', 'frames=0-1', 'malformed'])('ignores Range: %s', async (range) => {
  expect((await getMedia({ Range: range })).status).toBe(200);
});

it('refuses a range that starts after the last byte', async () => {
  expect(await getMedia({ Range: 'bytes=10-' })).toMatchObject({
    status: 416,
    headers: { 'content-range': 'bytes */10' },
  });
});

it('replies 404 to an unknown video', async () => {
  const response = await requestAnonymously().get(`/training-videos/${randomUUID()}/media`);

  expect(response.status).toBe(404);
});
