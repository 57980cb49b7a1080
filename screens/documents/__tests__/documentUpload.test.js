import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { createAsset, listUploadedContents } from '../../../test/adapters/documentFiles';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  openScreen,
  pressButton,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const UNSETTLED_PROMISE = new Promise(() => {});

async function renderUploadScreen() {
  const adapters = await renderApp({ routeName: ROUTES.DOCUMENTS });
  await pressButton(/^Registration, Missing/);
  return adapters;
}

async function uploadPdf() {
  await pressButton(/Browse files/);
  await pressButton('Upload PDF');
}

async function photographPages(documentFiles, [firstPhoto, ...laterPhotos]) {
  documentFiles.takePhoto.mockResolvedValueOnce([createAsset(firstPhoto)]);
  await pressButton(/Take photo/);
  for (const photo of laterPhotos) {
    documentFiles.takePhoto.mockResolvedValueOnce([createAsset(photo)]);
    await pressButton(/Add a page/);
  }
}

async function waitForUploadRequest() {
  await screen.findByText('Registration uploaded');
  return fakeApi.listRequests('POST', '/documents').at(-1);
}

describe('choosing files', () => {
  it('uploads a PDF that the picker returns without a mimeType', async () => {
    const { documentFiles } = await renderUploadScreen();
    documentFiles.pickFile.mockResolvedValue([createAsset('%PDF-1.7', 'scan')]);

    await uploadPdf();

    expect(await waitForUploadRequest()).toMatchObject({
      body: { type: 'registration' },
      files: [{ mimetype: 'application/pdf' }],
    });
  });

  it('uploads re-encoded pages in order', async () => {
    const { documentFiles } = await renderUploadScreen();
    await photographPages(documentFiles, ['first', 'second']);

    await pressButton('Upload 2 pages');

    expect(listUploadedContents(await waitForUploadRequest())).toEqual([
      'jpeg(first)',
      'jpeg(second)',
    ]);
  });

  it('omits a removed page', async () => {
    const { documentFiles } = await renderUploadScreen();
    await photographPages(documentFiles, ['blurred', 'sharp']);

    await pressButton('Remove page 1');
    await pressButton('Upload photo');

    expect(listUploadedContents(await waitForUploadRequest())).toEqual(['jpeg(sharp)']);
  });

  it('reorders pages', async () => {
    const { documentFiles } = await renderUploadScreen();
    await photographPages(documentFiles, ['second', 'first']);

    await pressButton('Enlarge page 2');
    await pressButton('Move before page 1');
    await pressButton('Upload 2 pages');

    expect(listUploadedContents(await waitForUploadRequest())).toEqual([
      'jpeg(first)',
      'jpeg(second)',
    ]);
  });

  it('offers to photograph the pages of an oversized PDF', async () => {
    const { documentFiles } = await renderUploadScreen();
    documentFiles.pickFile.mockResolvedValue([
      createAsset(Buffer.alloc(16 * 1024 * 1024, '%PDF-')),
    ]);

    await pressButton(/Browse files/);
    await pressButton('Photograph the pages instead');

    expect(await screen.findByRole('button', { name: 'Enlarge page 1' })).toBeOnTheScreen();
  });

  it('opens Settings after the camera is denied', async () => {
    const { documentFiles } = await renderUploadScreen();
    documentFiles.requestCameraPermission.mockResolvedValue(false);

    await pressButton(/Take photo/);
    await pressButton(/Open Settings/);

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('asks before it discards chosen files', async () => {
    await renderUploadScreen();
    await pressButton(/Take photo/);
    await screen.findByRole('button', { name: 'Upload photo' });

    await pressButton('Back');

    expect(await screen.findByText('Leave without uploading?')).toBeOnTheScreen();
  });

  it('returns to the checklist once the discard is confirmed', async () => {
    await renderUploadScreen();
    await pressButton(/Take photo/);
    await screen.findByRole('button', { name: 'Upload photo' });
    await pressButton('Back');

    await pressButton('Discard and leave');

    expect(await screen.findByText('2 of 5 approved')).toBeOnTheScreen();
  });

  it('says that uploading needs a connection before a file is chosen', async () => {
    await renderUploadScreen();

    setNetworkState(OFFLINE);

    expect(await screen.findByText(/reconnect before you can upload/)).toBeOnTheScreen();
  });

  it('disables the upload while offline', async () => {
    await renderUploadScreen();
    await pressButton(/Browse files/);
    const button = await screen.findByRole('button', { name: 'Upload PDF', disabled: false });

    setNetworkState(OFFLINE);

    expect(button).toBeDisabled();
  });

  it('restores every page after Android kills the app behind the camera', async () => {
    const adapters = await renderUploadScreen();
    const { documentFiles } = adapters;
    await photographPages(documentFiles, ['first']);
    documentFiles.takePhoto.mockReturnValueOnce(UNSETTLED_PROMISE);
    await pressButton(/Add a page/);
    await waitFor(() => expect(documentFiles.takePhoto).toHaveBeenCalledTimes(2));
    screen.unmount();
    documentFiles.getPendingPhotos.mockResolvedValue([createAsset('second')]);

    await renderApp({ adapters });
    await pressButton('Upload 2 pages');

    expect(listUploadedContents(await waitForUploadRequest())).toEqual([
      'jpeg(first)',
      'jpeg(second)',
    ]);
  });
});

describe('an upload', () => {
  it('shows its progress', async () => {
    fakeApi.setResponse('POST', '/documents', UNSETTLED_PROMISE);
    await renderUploadScreen();

    await uploadPdf();

    const expectedBar = { name: 'Uploading registration', value: { now: 100 } };
    expect(await screen.findByRole('progressbar', expectedBar)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    fakeApi.setResponse('POST', '/documents', UNSETTLED_PROMISE);
    await renderUploadScreen();
    await uploadPdf();

    await pressButton('Cancel registration upload');

    expect(await screen.findByRole('button', { name: /^Registration, Missing/ })).toBeOnTheScreen();
  });

  it('continues after the user leaves the screen', async () => {
    let sendResponse;
    fakeApi.setResponse('POST', '/documents', new Promise((resolve) => (sendResponse = resolve)));
    await renderUploadScreen();
    await uploadPdf();

    await openScreen(ROUTES.HOME);
    sendResponse({ status: 201, body: { ...fakeApi.store.documents[1], type: 'registration' } });

    expect(await screen.findByText('Registration uploaded')).toBeOnTheScreen();
  });

  it('sends the same file on a retry', async () => {
    fakeApi.setResponse('POST', '/documents', createProblemResponse(500, 'INTERNAL_ERROR'));
    await renderUploadScreen();
    await uploadPdf();
    await screen.findByText('Not sent');
    fakeApi.setResponse('POST', '/documents', null);

    await pressButton('Retry registration upload');

    expect(listUploadedContents(await waitForUploadRequest())).toEqual(['%PDF-1.7']);
  });

  it("explains the server's refusal", async () => {
    const refusal = createProblemResponse(422, 'PAGE_CORRUPT', { pageNumber: 2 });
    fakeApi.setResponse('POST', '/documents', refusal);
    await renderUploadScreen();

    await uploadPdf();

    expect(await screen.findByText(/We couldn't read page 2/)).toBeOnTheScreen();
  });
});
