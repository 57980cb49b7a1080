import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createDocument, createPdfBytes } from '../factories/documents.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import { advanceTime, dependencies, runDueJobs, server } from '../support/testServer.js';
import { countStoredFiles, JPEG_BYTES, postDocument } from './uploadSupport.js';

const MEGABYTE = 1024 * 1024;
const POLL_OPTIONS = { timeout: 20_000 };
const NO_ARTIFACTS = { recordCount: 0, storedFileCount: 0, temporaryPaths: [] };

const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const UNFINISHED_BODY =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\n';
const LARGE_PAGE = Buffer.concat([JPEG_BYTES], 8 * MEGABYTE);
const JPEG_WITHOUT_FRAME = Buffer.from('ffd8ffda0002ffd9', 'hex');

let temporaryDirectory;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pacewell-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
  return async () => {
    vi.unstubAllEnvs();
    await rm(temporaryDirectory, { recursive: true, force: true });
  };
});

async function listArtifacts() {
  return {
    recordCount: (await listRows('documents')).length,
    storedFileCount: await countStoredFiles(),
    temporaryPaths: await readdir(temporaryDirectory, { recursive: true }),
  };
}

describe.each([
  ['15 MB and one byte', { files: [createPdfBytes(15 * MEGABYTE + 1)] }, 413, 'FILE_TOO_LARGE'],
  ['pages that total 16 MB', { files: [LARGE_PAGE, LARGE_PAGE] }, 413, 'FILE_TOO_LARGE'],
  ['an empty file', { files: [Buffer.alloc(0)] }, 422, 'FILE_EMPTY'],
  ['a text file', { files: [Buffer.from('My policy')] }, 422, 'FILE_TYPE_UNSUPPORTED'],
  ['a GIF', { files: [Buffer.from('GIF89a')] }, 422, 'FILE_TYPE_UNSUPPORTED'],
  ['11 pages', { files: Array(11).fill(JPEG_BYTES) }, 422, 'TOO_MANY_FILES'],
  ['a PDF as a page', { files: [JPEG_BYTES, createPdfBytes()] }, 422, 'PAGE_NOT_JPEG'],
  ['a truncated page', { files: [JPEG_BYTES, JPEG_BYTES.subarray(0, 9000)] }, 422, 'PAGE_CORRUPT'],
  ['a page without a frame', { files: [JPEG_BYTES, JPEG_WITHOUT_FRAME] }, 422, 'PAGE_CORRUPT'],
  ['no file', { files: [] }, 422, 'VALIDATION_FAILED'],
  ['an unknown document type', { type: 'passport' }, 422, 'VALIDATION_FAILED'],
])('an upload of %s', (description, upload, status, code) => {
  it(`is refused with ${code}`, async () => {
    const response = await postDocument(await createClient(), upload);

    expect(response.body).toMatchObject({ status, code });
  });

  it('leaves no record and no file', async () => {
    await postDocument(await createClient(), upload);

    await expect.poll(listArtifacts, POLL_OPTIONS).toEqual(NO_ARTIFACTS);
  });
});

it.each([
  ['no final boundary', MULTIPART_TYPE, 'MALFORMED_REQUEST'],
  ['no boundary parameter', 'multipart/form-data', 'MALFORMED_REQUEST'],
  ['another content type', 'text/plain', 'VALIDATION_FAILED'],
])('refuses a body with %s', async (description, contentType, expectedCode) => {
  const request = requestAs(await createClient()).post('/documents');

  const response = await request.type(contentType).send(UNFINISHED_BODY);

  expect(response.body.code).toBe(expectedCode);
});

it('refuses a file under another field name', async () => {
  const request = requestAs(await createClient()).post('/documents');

  const response = await request.field('type', 'insurance').attach('photo', JPEG_BYTES, 'a.jpg');

  expect(response.body.errors).toHaveProperty('file');
});

it('names the corrupt page', async () => {
  const files = [JPEG_BYTES, JPEG_WITHOUT_FRAME, JPEG_BYTES];

  const response = await postDocument(await createClient(), { files });

  expect(response.body.pageNumber).toBe(2);
});

it('keeps the earlier document when its replacement is refused', async () => {
  const client = await createClient();
  const { id } = await createDocument(client);

  await postDocument(client, { files: [Buffer.from('My policy')] });

  expect(await listRows('documents')).toMatchObject([{ id }]);
});

it('leaves no record and no file when the caller disconnects', async () => {
  const { token } = await createClient();
  const request = http.request(`http://127.0.0.1:${server.address().port}/documents`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': MULTIPART_TYPE },
  });
  request.write(UNFINISHED_BODY);
  // The two paths are the request's directory and its partial file.
  await expect.poll(listArtifacts, POLL_OPTIONS).toHaveProperty('temporaryPaths.length', 2);

  await once(request.destroy(), 'error');

  await expect.poll(listArtifacts, POLL_OPTIONS).toEqual(NO_ARTIFACTS);
});

it('deletes a stored file later when neither its record nor its cleanup succeeds', async () => {
  const { fileStore } = dependencies;
  vi.spyOn(fileStore, 'putStream').mockImplementation(async (storageKey, stream, options) => {
    await fileStore.putBuffer(storageKey, createPdfBytes(), options);
    throw new Error('file store timed out');
  });
  vi.spyOn(fileStore, 'deleteFile').mockRejectedValueOnce(new Error('file store timed out'));
  await expect(postDocument(await createClient())).rejects.toThrow('status=500');

  advanceTime({ hours: 1 });
  await runDueJobs();

  await expect.poll(listArtifacts, POLL_OPTIONS).toEqual(NO_ARTIFACTS);
});

it('deletes the temporary files of a successful upload too', async () => {
  await postDocument(await createClient(), { files: [JPEG_BYTES, JPEG_BYTES] }).expect(201);

  await expect.poll(listArtifacts, POLL_OPTIONS).toMatchObject({ temporaryPaths: [] });
});
