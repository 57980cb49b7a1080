import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { readIdPhoto } from '../../server/dev/seed/seedDocuments.js';
import { createPdfBytes } from '../../server/test/factories/documents.js';

export function createPdfFile(sizeBytes) {
  return { name: 'document.pdf', mimeType: 'application/pdf', buffer: createPdfBytes(sizeBytes) };
}

/** Resolves to a path for `pickFiles`. Playwright is slow to pass a large buffer to the page. */
export async function writeLargeFile(fileName, bytes) {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, bytes);
  return filePath;
}

/** @param {'front' | 'back'} side */
export async function createIdPhotoFile(side) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await readIdPhoto(`id_${side}`) };
}

/** Presses the button whose name starts with `buttonName`, and gives `files` to its picker. */
export async function pickFiles(page, buttonName, files) {
  await page.context().grantPermissions(['camera']);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: new RegExp(`^${buttonName}`) }).click(),
  ]);
  await fileChooser.setFiles(files);
}

/** The checklist row of a document, such as `('Insurance', 'Missing')`. */
export function getDocumentRow(page, label, statusLabel) {
  return page.getByRole('button', { name: `${label}, ${statusLabel},` });
}

/** On the wizard's ID step, photographs both sides and waits until they are uploaded. */
export async function scanId(page) {
  for (const side of ['front', 'back']) {
    await pickFiles(page, `Take photo of ID ${side}`, await createIdPhotoFile(side));
    await expect(page.getByRole('button', { name: `View ID ${side}` })).toBeVisible();
  }
}

/** From a checklist, uploads `file` for the missing document `label` and waits for its status. */
export async function uploadDocument(page, label, file = createPdfFile()) {
  await getDocumentRow(page, label, 'Missing').click();
  await pickFiles(page, 'Browse files', file);
  await page.getByRole('button', { name: /^Upload (PDF|photo)$/ }).click();
  await expect(getDocumentRow(page, label, 'Uploaded')).toBeVisible();
}

/** Chromium denies every permission that a grant leaves out. */
export async function denyCamera(page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

export async function openDocuments(app, client) {
  await app.launchAs(client);
  await app.pressButton('Documents');
}
