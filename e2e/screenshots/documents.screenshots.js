import { readIdPhoto } from '../../server/dev/seed/seedDocuments.js';
import { createClient } from '../../server/test/factories/clients.js';
import {
  createDocument,
  createPdfBytes,
  createRequiredDocuments,
} from '../../server/test/factories/documents.js';
import { createDraft } from '../../server/test/factories/enrolment.js';
import {
  createIdPhotoFile,
  createPdfFile,
  denyCamera,
  getDocumentRow,
  openDocuments,
  pickFiles,
  writeLargeFile,
} from '../support/documentUploads.js';
import { expect, test } from '../support/screenshotFixtures.js';

async function createClientWithEveryStatus() {
  const client = await createClient({ state: 'enrolled_pending' });
  for (const type of ['id_front', 'id_back']) {
    const photo = { mime: 'image/jpeg', bytes: await readIdPhoto(type) };
    await createDocument(client, { ...photo, type, status: 'approved', reviewedAt: new Date() });
  }
  await createDocument(client, { type: 'court_order' });
  await createDocument(client, { type: 'insurance', status: 'rejected', reviewedAt: new Date() });
  return client;
}

/** Resolves to the route of the next upload, which stays pending until the test ends it. */
function interceptNextUpload(page, server) {
  return new Promise((resolve) => page.route(`${server.apiUrl}/documents`, resolve, { times: 1 }));
}

test('documents, every status', async ({ page, app, captureScreen }) => {
  await openDocuments(app, await createClientWithEveryStatus());
  await expect(app.getText('2 of 5 approved')).toBeVisible();
  await captureScreen('documents', { isFullLength: true });

  for (const [label, statusLabel] of [
    ['ID front', 'Approved'],
    ['Insurance', 'Rejected'],
    ['Court order or DMV notice', 'Uploaded'],
  ]) {
    await getDocumentRow(page, label, statusLabel).click();
    await captureScreen(`documents-view-${statusLabel.toLowerCase()}`, { isFullLength: true });
    await app.pressButton('Back');
  }

  await app.setOffline(true);
  await captureScreen('documents-offline', { isFullLength: true });
  await getDocumentRow(page, 'ID back', 'Approved').click();
  await captureScreen('documents-view-offline');
});

test('documents, renewed and closed', async ({ app, captureScreen }) => {
  for (const state of ['installed', 'closed']) {
    const client = await createClient({ state });
    await createRequiredDocuments(client, { status: 'approved' });
    await createDocument(client, { type: 'insurance' });
    await createDocument(client, { type: 'other' });
    await openDocuments(app, client);
    await expect(app.getText('Other document')).toBeVisible();
    await captureScreen(`documents-${state}`, { isFullLength: true });
  }
});

test('documents, choosing files', async ({ page, app, sample, captureScreen }) => {
  await openDocuments(app, await createClient());
  await expect(app.getText('0 of 5 approved')).toBeVisible();
  await captureScreen('documents-empty');
  await getDocumentRow(page, 'Court order or DMV notice', 'Missing').click();
  await captureScreen('documents-upload', { isFullLength: true });
  await app.setOffline(true);
  await captureScreen('documents-upload-offline');
  await app.setOffline(false);

  await denyCamera(page);
  await app.getText('Take photo').click();
  await captureScreen('documents-upload-camera-denied');

  const largePdfPath = await writeLargeFile('order.pdf', createPdfBytes(16 * 1024 * 1024));
  await pickFiles(page, 'Browse files', largePdfPath);
  await expect(app.getButton('Photograph the pages instead')).toBeVisible();
  await captureScreen('documents-upload-too-large');

  const name = `DMV_notice_${sample.name.lastName}.pdf`;
  await pickFiles(page, 'Browse files', { ...createPdfFile(420_000), name });
  await captureScreen('documents-upload-pdf');
  await app.pressButton('Back');
  await captureScreen('documents-upload-discard');
});

test('documents, uploading pages', async ({ page, app, server, captureScreen }) => {
  await openDocuments(app, await createClientWithEveryStatus());
  await app.pressButton('Upload insurance again');
  const photos = await Promise.all(['front', 'back', 'front'].map(createIdPhotoFile));
  await pickFiles(page, 'Photo library', photos);
  await expect(app.getButton('Upload 3 pages')).toBeEnabled();
  await captureScreen('documents-upload-pages', { isFullLength: true });
  await app.pressButton('Enlarge page 2');
  await captureScreen('documents-upload-page-preview');
  await app.pressButton('Close');

  const heldUpload = interceptNextUpload(page, server);
  await app.pressButton('Upload 3 pages');
  await captureScreen('documents-uploading', { isFullLength: true });
  await (await heldUpload).abort();
  await expect(app.getButton('Retry insurance upload')).toBeVisible();
  await expect(app.getText("Your insurance wasn't uploaded")).not.toBeInViewport();
  await captureScreen('documents-upload-failed', { isFullLength: true });
});

test('documents, ID scan', async ({ page, app, server, captureScreen }) => {
  const client = await createClient({ state: 'prospect' });
  await createDraft(client, { step: 3 });
  await app.launchAs(client);
  await app.pressButton('Continue enrolment');
  await expect(app.getButton('Take photo of ID front')).toBeVisible();
  await captureScreen('documents-id-empty', { isFullLength: true });

  const heldUpload = interceptNextUpload(page, server);
  await pickFiles(page, 'Take photo of ID front', await createIdPhotoFile('front'));
  const uploadRoute = await heldUpload;
  await captureScreen('documents-id-uploading');
  await uploadRoute.abort();
  await captureScreen('documents-id-failed', { isFullLength: true });
  await app.pressButton('Retry ID front upload');
  await expect(app.getButton('View ID front')).toBeVisible();

  await denyCamera(page);
  await app.pressButton('Take photo of ID back');
  await expect(app.getText('Open Settings')).toBeVisible();
  await expect(app.getText('ID front uploaded')).not.toBeInViewport();
  await captureScreen('documents-id-camera-denied', { isFullLength: true });
  await app.pressButton('Retake ID front');
  await captureScreen('documents-id-retake');
  await app.pressButton('Close');
  await app.setOffline(true);
  await captureScreen('documents-id-offline', { isFullLength: true });
});

test('documents, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('documents', '/documents', async () =>
    openDocuments(app, await createClient()),
  );
});
