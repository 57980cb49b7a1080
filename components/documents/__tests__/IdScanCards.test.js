import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createAsset, listUploadedContents } from '../../../test/adapters/documentFiles';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  openScreen,
  pressButton,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

function renderEnrolment(step = 3) {
  fakeApi.store.client.state = 'prospect';
  fakeApi.store.documents = [];
  return renderApp({ routeName: ROUTES.ENROLMENT, params: { step } });
}

function listUploads() {
  return fakeApi
    .listRequests('POST', '/documents')
    .map((request) => [request.body.type, ...listUploadedContents(request)]);
}

it('uploads each side under its own type', async () => {
  await renderEnrolment();

  await pressButton('Take photo of ID front');
  await screen.findByRole('button', { name: 'View ID front' });
  await pressButton('Take photo of ID back');

  await screen.findByRole('button', { name: 'View ID back' });
  expect(listUploads()).toEqual([
    ['id_front', 'jpeg(camera photo)'],
    ['id_back', 'jpeg(camera photo)'],
  ]);
});

it('uploads a retaken photo', async () => {
  const { documentFiles } = await renderEnrolment();
  await pressButton('Take photo of ID front');
  await pressButton('Retake ID front');
  documentFiles.takePhoto.mockResolvedValue([createAsset('second photo')]);

  await pressButton(/Use your camera/);

  await waitFor(() => expect(listUploads()[1]).toEqual(['id_front', 'jpeg(second photo)']));
});

it('falls back to a file when the camera is denied', async () => {
  const { documentFiles } = await renderEnrolment();
  documentFiles.requestCameraPermission.mockResolvedValue(false);
  await pressButton('Take photo of ID front');
  await screen.findByText(/Camera access is off/);

  await pressButton('Choose file for ID front');
  await pressButton(/Browse files/);

  await screen.findByText('Uploaded');
  expect(listUploads()).toEqual([['id_front', '%PDF-1.7']]);
});

it('disables the camera while offline', async () => {
  await renderEnrolment();
  const button = await screen.findByRole('button', { name: 'Take photo of ID front' });

  setNetworkState(OFFLINE);

  expect(button).toBeDisabled();
});

describe('after Android kills the app behind the camera', () => {
  async function restartBehindCamera(adapters) {
    const { documentFiles } = adapters;
    documentFiles.takePhoto.mockReturnValue(new Promise(() => {}));
    await pressButton('Take photo of ID back');
    await waitFor(() => expect(documentFiles.takePhoto).toHaveBeenCalled());
    screen.unmount();
    documentFiles.getPendingPhotos.mockResolvedValue([createAsset('recovered photo')]);
    await renderApp({ adapters });
    await screen.findByRole('button', { name: 'View ID back' });
  }

  it('resumes at step 3 with the photo', async () => {
    await restartBehindCamera(await renderEnrolment());

    expect(screen.getByText('Scan your ID')).toBeOnTheScreen();
    expect(listUploads()).toEqual([['id_back', 'jpeg(recovered photo)']]);
  });

  it.each([
    [1, 'First name', 'Ana'],
    [2, 'Make', 'Mazda'],
  ])('keeps the unsynced answers of step %i', async (step, fieldLabel, answer) => {
    fakeApi.setResponse('PATCH', '/enrolment/draft', createProblemResponse(500, 'INTERNAL_ERROR'));
    const adapters = await renderEnrolment(step);
    await fillField(fieldLabel, answer);
    await openScreen(ROUTES.ENROLMENT, { step: 3 });

    await restartBehindCamera(adapters);

    await openScreen(ROUTES.ENROLMENT, { step });
    expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue(answer);
  });
});
