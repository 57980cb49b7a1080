import { createClient } from '../server/test/factories/clients.js';
import {
  addExifRotation,
  createDocument,
  createPdfBytes,
} from '../server/test/factories/documents.js';
import { createStaff } from '../server/test/factories/staff.js';
import {
  createIdPhotoFile,
  getDocumentRow,
  openDocuments,
  pickFiles,
  uploadDocument,
  writeLargeFile,
} from './support/documentUploads.js';
import { expect, test } from './support/fixtures.js';
import { createCameraPhoto, readJpegSize } from './support/photos.js';

const MEGABYTE = 1024 * 1024;

function callApi(server, { token }, path, options) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  return fetch(server.apiUrl + path, { headers, ...options });
}

async function listDocuments(server, client) {
  return (await (await callApi(server, client, '/documents')).json()).items;
}

/** Uploads `file` through the app, and resolves to the bytes that the server stored. */
async function uploadAndDownload({ page, app, server }, file) {
  const client = await createClient();
  await openDocuments(app, client);
  await uploadDocument(page, 'Insurance', file);
  const [{ id }] = await listDocuments(server, client);
  const response = await callApi(server, client, `/documents/${id}/file`);
  return Buffer.from(await response.arrayBuffer());
}

async function createRotatedIdPhoto() {
  const photo = await createIdPhotoFile('front');
  return { ...photo, buffer: addExifRotation(photo.buffer) };
}

test('acceptance check 8: oversized upload', async ({ page, app, server }) => {
  const pdfPath = await writeLargeFile('order.pdf', createPdfBytes(40 * MEGABYTE));
  const client = await createClient();
  await openDocuments(app, client);
  await getDocumentRow(page, 'Insurance', 'Missing').click();

  await pickFiles(page, 'Browse files', pdfPath);

  await expect(app.getText('That file is too large. The limit is 15 MB.')).toBeVisible();
  expect(await listDocuments(server, client)).toEqual([]);
});

test('a 12-megapixel photo is stored in less than 1 MB', async ({ page, app, server }) => {
  const photoPath = await writeLargeFile('photo.jpg', await createCameraPhoto(page));

  const storedBytes = await uploadAndDownload({ page, app, server }, photoPath);

  expect(storedBytes.length).toBeLessThan(MEGABYTE);
});

test('a JPEG with EXIF orientation 6 is stored upright', async ({ page, app, server }) => {
  const storedBytes = await uploadAndDownload({ page, app, server }, await createRotatedIdPhoto());

  expect(readJpegSize(storedBytes)).toEqual({ width: 660, height: 1000 });
});

test('a photo is stored without its EXIF metadata', async ({ page, app, server }) => {
  const storedBytes = await uploadAndDownload({ page, app, server }, await createRotatedIdPhoto());

  expect(storedBytes.includes('Exif')).toBe(false);
});

test('photographed pages replace a document that staff rejected', async ({ page, app, server }) => {
  const client = await createClient();
  const { id } = await createDocument(client);
  const rejection = { method: 'POST', body: JSON.stringify({ reason: 'Page 2 is missing.' }) };
  await callApi(server, await createStaff(), `/staff/documents/${id}/reject`, rejection);
  await openDocuments(app, client);

  await app.pressButton('Upload insurance again');
  await pickFiles(page, 'Take photo', await createIdPhotoFile('front'));
  await pickFiles(page, 'Add a page', await createIdPhotoFile('back'));
  await app.pressButton('Upload 2 pages');

  await expect(getDocumentRow(page, 'Insurance', 'Uploaded')).toBeVisible();
  expect(await listDocuments(server, client)).toMatchObject([
    { status: 'uploaded', mime: 'application/pdf' },
  ]);
});
