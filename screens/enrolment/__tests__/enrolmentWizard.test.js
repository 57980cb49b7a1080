import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const REQUIRED_TYPES = ['id_front', 'id_back', 'court_order', 'insurance', 'registration'];
const VEHICLE_ANSWERS = {
  make: 'Honda',
  model: 'Accord',
  year: '2003',
  plate: 'TKD-4821',
  vin: '1HGCM82633A004352',
};

function openWizard(step) {
  fakeApi.store.client.state = 'prospect';
  return renderApp({ routeName: ROUTES.ENROLMENT, params: { step } });
}

/** The fixtures already have an upcoming appointment. */
function completeEveryStep() {
  const { store } = fakeApi;
  store.enrolmentDraft.answersJson = { ...store.client, ...VEHICLE_ANSWERS };
  store.documents = REQUIRED_TYPES.map((type) => ({
    ...store.documents[0],
    id: type,
    type,
    status: 'uploaded',
  }));
}

const findHeading = (name) => screen.findByRole('heading', { name });

describe('forms', () => {
  it('explains an empty field instead of continuing', async () => {
    await openWizard(1);

    await pressButton('Continue');

    expect(await screen.findByText('Enter your first name')).toBeOnTheScreen();
  });

  it('refuses a date of birth under 16 as soon as it is picked', async () => {
    await openWizard(1);

    await pressButton('Date of birth');
    await fireEventAsync.changeText(
      screen.getByLabelText('Date'),
      `${new Date().getFullYear() - 15}-01-01`,
    );

    expect(await screen.findByText('You must be at least 16 to enrol')).toBeOnTheScreen();
  });

  it('continues after warning about a VIN whose check digit fails', async () => {
    completeEveryStep();
    await openWizard(2);

    await fillField('VIN', '1HGCM82643A004352');
    await screen.findByText(/This VIN may have a typo/);
    await pressButton('Continue');

    expect(await findHeading('Scan your ID')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it("resumes at the draft's step", async () => {
    fakeApi.store.enrolmentDraft.step = 2;

    await openWizard(undefined);

    expect(await findHeading('Your vehicle')).toBeOnTheScreen();
  });

  it('opens any step from the step bar', async () => {
    await openWizard(1);

    await pressButton('Show all steps');
    await pressButton(/Documents/);

    expect(await findHeading('Your documents')).toBeOnTheScreen();
  });

  it('opens the previous step on Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openWizard(2);
    await findHeading('Your vehicle');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await findHeading('About you')).toBeOnTheScreen();
  });
});

describe('review', () => {
  beforeEach(completeEveryStep);

  it('highlights a rejected document', async () => {
    fakeApi.store.documents.find(({ type }) => type === 'insurance').status = 'rejected';

    await openWizard('review');

    expect(await screen.findByText('Still needed: insurance')).toBeOnTheScreen();
  });

  it('names the answers that are missing or invalid', async () => {
    Object.assign(fakeApi.store.enrolmentDraft.answersJson, { plate: undefined, vin: '1HG' });

    await openWizard('review');

    expect(await screen.findByText('Add or fix: plate, VIN')).toBeOnTheScreen();
  });

  it('reports a document that is still uploading', async () => {
    fakeApi.store.documents = fakeApi.store.documents.filter(({ type }) => type !== 'id_back');
    fakeApi.setResponse('POST', '/documents', new Promise(() => {}));
    await openWizard('review');
    await pressButton('Scan your ID');

    await pressButton('Take photo of ID back');
    await pressButton('Continue');

    expect(await screen.findByText(/^Still uploading/)).toBeOnTheScreen();
  });

  it('submits an edit that was made from the review', async () => {
    await openWizard('review');

    await pressButton('Edit Vehicle');
    await fillField('Plate', 'NEW-1234');
    await pressButton('Continue');
    await pressButton('Submit enrolment');

    await screen.findByText('Awaiting installation');
    expect(fakeApi.store.enrolmentDraft.answersJson.plate).toBe('NEW-1234');
  });

  it('does not submit while the draft cannot be sent', async () => {
    fakeApi.setResponse('PATCH', '/enrolment/draft', createProblemResponse(500, 'INTERNAL_ERROR'));
    await openWizard('review');

    await pressButton('Submit enrolment');

    await screen.findByText(/Something went wrong on our side/);
    expect(fakeApi.listRequests('POST', '/enrolment/submit')).toEqual([]);
  });

  it('names the step that the server refuses', async () => {
    const refusal = createProblemResponse(422, 'ENROLMENT_INCOMPLETE', { incompleteSteps: [2] });
    fakeApi.setResponse('POST', '/enrolment/submit', refusal);
    await openWizard('review');

    await pressButton('Submit enrolment');

    expect(await screen.findByText(/"Vehicle" needs another look/)).toBeOnTheScreen();
  });

  it('disables submission offline', async () => {
    await openWizard('review');
    await screen.findByRole('button', { name: 'Submit enrolment', disabled: false });

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: 'Submit enrolment' })).toBeDisabled();
  });
});
