import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { createClient } from '../factories/clients.js';
import { addExifRotation, createDocument, createPdfBytes } from '../factories/documents.js';
import { requestAs } from '../support/api.js';
import { advanceTime, runDueJobs, START_TIME } from '../support/testServer.js';
import { countStoredFiles, downloadDocument, JPEG_BYTES, postDocument } from './uploadSupport.js';

const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const HEIC_HEADER_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

async function listDocuments(client) {
  return (await requestAs(client).get('/documents')).body.items;
}

async function joinPages(files) {
  const client = await createClient();
  const { body } = await postDocument(client, { files });
  return downloadDocument(client, body.id);
}

function listPageOrientations(pdfBytes) {
  const mediaBoxes = pdfBytes.toString('latin1').matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...mediaBoxes].map(([, width, height]) =>
    Number(width) > Number(height) ? 'landscape' : 'portrait',
  );
}

describe('one file', () => {
  it("creates a prospect's document with the status uploaded", async () => {
    const client = await createClient({ state: 'prospect' });

    await postDocument(client, { type: 'id_front', files: [JPEG_BYTES] }).expect(201);

    expect(await listDocuments(client)).toMatchObject([
      {
        type: 'id_front',
        status: 'uploaded',
        sizeBytes: JPEG_BYTES.length,
        uploadedAt: START_TIME,
      },
    ]);
  });

  it.each([
    ['image/jpeg', JPEG_BYTES],
    ['image/png', PNG_BYTES],
    ['image/heic', HEIC_HEADER_BYTES],
    ['application/pdf', createPdfBytes()],
  ])('detects %s from the bytes', async (expectedMime, bytes) => {
    const response = await postDocument(await createClient(), { files: [bytes] });

    expect(response.body.mime).toBe(expectedMime);
  });

  it('accepts exactly 15 MB', async () => {
    const files = [createPdfBytes(15 * 1024 * 1024)];

    const response = await postDocument(await createClient(), { files });

    expect(response.status).toBe(201);
  });

  it('keeps the file after the cleanup deadline', async () => {
    await postDocument(await createClient());

    advanceTime({ days: 1 });
    await runDueJobs();

    expect(await countStoredFiles()).toBe(1);
  });
});

describe('photographed pages', () => {
  it('become one PDF document', async () => {
    const client = await createClient();

    await postDocument(client, { files: [JPEG_BYTES, JPEG_BYTES] });

    expect(await listDocuments(client)).toMatchObject([{ mime: 'application/pdf' }]);
  });

  it('can number 10', async () => {
    const pdfBytes = await joinPages(Array(10).fill(JPEG_BYTES));

    expect(listPageOrientations(pdfBytes)).toHaveLength(10);
  });

  it('are upright when one has EXIF orientation 6', async () => {
    const pdfBytes = await joinPages([JPEG_BYTES, addExifRotation(JPEG_BYTES)]);

    expect(listPageOrientations(pdfBytes)).toEqual(['landscape', 'portrait']);
  });
});

describe('a new upload', () => {
  it.each(['uploaded', 'rejected'])('replaces a document that is %s', async (status) => {
    const client = await createClient();
    await createDocument(client, { status });

    const { body } = await postDocument(client);

    expect(await listDocuments(client)).toEqual([body]);
  });

  it("deletes the replaced document's file", async () => {
    const client = await createClient();
    await createDocument(client, { status: 'rejected' });

    await postDocument(client);
    await runDueJobs();

    expect(await countStoredFiles()).toBe(1);
  });

  it('keeps an approved document as history', async () => {
    const client = await createClient();
    await createDocument(client, { status: 'approved' });

    await postDocument(client);

    expect(await listDocuments(client)).toMatchObject([
      { status: 'uploaded' },
      { status: 'approved' },
    ]);
  });

  it('keeps documents of other types', async () => {
    const client = await createClient();
    await createDocument(client, { type: 'registration' });

    await postDocument(client, { type: 'insurance' });

    expect(await listDocuments(client)).toHaveLength(2);
  });

  it('leaves one document when it runs concurrently with others of its type', async () => {
    const client = await createClient();

    await Promise.all(Array.from({ length: 5 }, () => postDocument(client)));

    expect(await listDocuments(client)).toHaveLength(1);
  });

  it('can repeat the type other', async () => {
    const client = await createClient();
    await createDocument(client, { type: 'other' });

    await postDocument(client, { type: 'other' });

    expect(await listDocuments(client)).toHaveLength(2);
  });

  it('keeps one copy of an other document that is sent twice', async () => {
    const client = await createClient();
    const upload = { type: 'other', files: [JPEG_BYTES, JPEG_BYTES] };
    await postDocument(client, upload);

    const { body } = await postDocument(client, upload);

    expect(await listDocuments(client)).toEqual([body]);
  });

  it('replaces the other document that replacesId names', async () => {
    const client = await createClient();
    const rejected = await createDocument(client, { type: 'other', status: 'rejected' });

    const { body } = await postDocument(client, { type: 'other', replacesId: rejected.id });

    expect(await listDocuments(client)).toEqual([body]);
  });

  it("cannot replace another client's document", async () => {
    const owner = await createClient();
    const { id } = await createDocument(owner, { type: 'other' });

    await postDocument(await createClient(), { type: 'other', replacesId: id });

    expect(await listDocuments(owner)).toMatchObject([{ id }]);
  });
});

describe('a client with 100 documents', () => {
  async function createClientAtLimit() {
    const client = await createClient();
    await createDocument(client, { type: 'insurance', status: 'rejected' });
    await Promise.all(
      Array.from({ length: LIMITS.maxDocuments - 1 }, () =>
        createDocument(client, { type: 'other' }),
      ),
    );
    return client;
  }

  it('cannot add another', async () => {
    const response = await postDocument(await createClientAtLimit(), { type: 'other' });

    expect(response.body).toMatchObject({ status: 409, code: 'DOCUMENT_LIMIT_REACHED' });
  });

  it('stores no file for the refused upload', async () => {
    await postDocument(await createClientAtLimit(), { type: 'other' });

    expect(await countStoredFiles()).toBe(100);
  });

  it('can replace a rejected one', async () => {
    const response = await postDocument(await createClientAtLimit(), { type: 'insurance' });

    expect(response.status).toBe(201);
  });
});

describe('access', () => {
  it('returns the uploaded bytes to their owner', async () => {
    const client = await createClient();
    const { body } = await postDocument(client, { files: [JPEG_BYTES] });

    expect((await downloadDocument(client, body.id)).equals(JPEG_BYTES)).toBe(true);
  });

  it("replies 404 for another client's file", async () => {
    const { id } = await createDocument(await createClient());

    const response = await requestAs(await createClient()).get(`/documents/${id}/file`);

    expect(response.status).toBe(404);
  });

  it("omits another client's documents from the list", async () => {
    await createDocument(await createClient());

    expect(await listDocuments(await createClient())).toEqual([]);
  });

  it('lets a closed client read their documents', async () => {
    const client = await createClient({ state: 'closed' });
    await createDocument(client);

    expect(await listDocuments(client)).toHaveLength(1);
  });

  it("refuses a closed client's upload", async () => {
    const response = await postDocument(await createClient({ state: 'closed' }));

    expect(response.body.code).toBe('STATE_NOT_ALLOWED');
  });
});
