import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const ID_FRONT_ID = createId(300);
const COURT_ORDER_ID = createId(302);
const ID_FRONT_FILE_PATH = `/documents/${ID_FRONT_ID}/file`;

const renderDocuments = () => renderApp({ routeName: ROUTES.DOCUMENTS });

function renderDocument(documentId) {
  return renderApp({ routeName: ROUTES.DOCUMENT, params: { documentId } });
}

describe('the checklist', () => {
  it("shows each required type's status, most urgent first", async () => {
    await renderDocuments();

    const rows = await screen.findAllByRole('button', { name: /, (Sent|Add a photo)/ });

    expect(rows.map((row) => row.props.accessibilityLabel.split(', ', 2))).toEqual([
      ['Insurance', 'Rejected'],
      ['Registration', 'Missing'],
      ['Court order or DMV notice', 'Uploaded'],
      ['ID front', 'Approved'],
      ['ID back', 'Approved'],
    ]);
  });

  it('shows the rejection reason', async () => {
    await renderDocuments();

    expect(await screen.findByText('The policy dates are cut off.')).toBeOnTheScreen();
  });

  it('replaces a rejected document', async () => {
    await renderDocuments();

    await pressButton('Upload insurance again');
    await pressButton(/Browse files/);
    await pressButton('Upload PDF');

    expect(await screen.findByRole('button', { name: /^Insurance, Uploaded/ })).toBeOnTheScreen();
  });

  it('keeps a renewed document as an earlier version', async () => {
    await renderDocuments();

    await pressButton(/^ID front, Approved/);
    await pressButton('Upload a newer one');
    await pressButton(/Take photo/);
    await pressButton('Upload photo');

    expect(await screen.findByText('Earlier versions')).toBeOnTheScreen();
  });

  it('lists a document of the type other', async () => {
    await renderDocuments();

    await pressButton('Add another document');
    await pressButton(/Photo library/);
    await pressButton('Upload photo');

    expect(
      await screen.findByRole('button', { name: /^Other document, Uploaded/ }),
    ).toBeOnTheScreen();
  });

  it('disables uploading while offline', async () => {
    await renderDocuments();
    const button = await screen.findByRole('button', { name: 'Upload insurance again' });

    setNetworkState(OFFLINE);

    expect(button).toBeDisabled();
  });

  it('offers a closed account no upload', async () => {
    fakeApi.store.client.state = 'closed';

    await renderDocuments();

    await screen.findByText(/nothing more to upload/);
    expect(screen.queryByRole('button', { name: 'Upload insurance again' })).toBeNull();
  });
});

describe('a document', () => {
  it('shows its photo with the image cache turned off', async () => {
    await renderDocument(ID_FRONT_ID);

    expect(await screen.findByLabelText('Photo of ID front')).toHaveProp('cachePolicy', 'none');
  });

  it('keeps its photo out of the stored query cache', async () => {
    const adapters = await renderDocuments();
    await pressButton(/^Registration, Missing/);
    await pressButton(/Take photo/);
    await pressButton('Upload photo');

    await quitAppOnceCached(adapters, '"type":"registration"');

    expect(adapters.keyValueStore.values.get('query-cache')).not.toContain('file://');
  });

  it('loads its photo on a retry', async () => {
    fakeApi.setResponse('GET', ID_FRONT_FILE_PATH, createProblemResponse(500, 'INTERNAL_ERROR'));
    await renderDocument(ID_FRONT_ID);
    await screen.findByText("We couldn't load this photo.");
    fakeApi.setResponse('GET', ID_FRONT_FILE_PATH, null);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Photo of ID front')).toBeOnTheScreen();
  });

  it('opens its PDF in the share sheet', async () => {
    const { temporaryFiles } = await renderDocument(COURT_ORDER_ID);

    await pressButton('Open or share');

    const expectedFile = expect.objectContaining({ fileName: 'Court order or DMV notice.pdf' });
    await waitFor(() => expect(temporaryFiles.shareFile).toHaveBeenCalledWith(expectedFile));
  });

  it('says that it was replaced when it no longer exists', async () => {
    await renderDocument(createId(399));

    expect(await screen.findByText('This document was replaced')).toBeOnTheScreen();
  });
});
