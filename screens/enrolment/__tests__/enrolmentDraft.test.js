import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import {
  fakeApi,
  fillField,
  OFFLINE,
  ONLINE,
  openScreen,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

const DRAFT_PATH = '/enrolment/draft';

async function openWizard(answersJson = {}) {
  fakeApi.store.client.state = 'prospect';
  fakeApi.store.enrolmentDraft.answersJson = answersJson;
  const adapters = await renderApp({ routeName: ROUTES.ENROLMENT });
  await screen.findByLabelText('First name');
  return adapters;
}

async function restartApp(adapters) {
  await quitAppOnceCached(adapters, 'answersJson');
  await renderApp({ routeName: ROUTES.ENROLMENT, adapters });
}

async function expireSessionWhileTyping() {
  await openWizard();
  fakeApi.setFaultMode('401');
  await fillField('First name', 'Ana');
  await screen.findByText('Continue with email');
  fakeApi.setFaultMode('none');
}

async function signIn() {
  await openScreen(ROUTES.SIGN_IN_CODE, { email: 'ana@example.org' });
  await fillField('6-digit code', '123456');
}

const waitUntilSynced = () => screen.findByLabelText('Your answers are saved');

it('sends only the changed fields', async () => {
  await openWizard({ lastName: 'Reyes' });

  await fillField('First name', 'Ana');

  await waitUntilSynced();
  expect(fakeApi.listRequests('PATCH', DRAFT_PATH).map(({ body }) => body)).toEqual([
    { answersJson: { firstName: 'Ana' } },
  ]);
});

it('sends a draft typed offline after reconnection', async () => {
  await openWizard();
  setNetworkState(OFFLINE);
  await fillField('First name', 'Ana');
  await screen.findByLabelText(/saved on this phone/);

  setNetworkState(ONLINE);

  await waitUntilSynced();
  expect(fakeApi.store.enrolmentDraft.answersJson).toEqual({ firstName: 'Ana' });
});

it('sends a field again if it changes while its request is in flight', async () => {
  await openWizard();
  let sendReply;
  fakeApi.setResponse('PATCH', DRAFT_PATH, new Promise((resolve) => (sendReply = resolve)));
  await fillField('First name', 'An');
  await waitFor(() => expect(fakeApi.listRequests('PATCH', DRAFT_PATH)).toHaveLength(1));

  await fillField('First name', 'Ana');
  fakeApi.setResponse('PATCH', DRAFT_PATH, null);
  sendReply({ body: { ...fakeApi.store.enrolmentDraft, answersJson: { firstName: 'An' } } });

  await waitUntilSynced();
  expect(fakeApi.store.enrolmentDraft.answersJson).toEqual({ firstName: 'Ana' });
});

it('resumes at step 3 with steps 1 and 2 intact after an offline restart', async () => {
  const adapters = await openWizard();
  setNetworkState(OFFLINE);
  await fillField('First name', 'Ana');
  await pressButton('Do this later');
  await fillField('Make', 'Kia');
  await pressButton('Do this later');

  await restartApp(adapters);

  await screen.findByRole('heading', { name: 'Scan your ID' });
  await pressButton('Back');
  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Kia');
  await pressButton('Back');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ana');
});

it('replaces a cached answer with the one from another phone', async () => {
  const adapters = await openWizard({ city: 'Reston' });
  fakeApi.store.enrolmentDraft.answersJson = { city: 'Vienna' };

  await restartApp(adapters);

  expect(await screen.findByDisplayValue('Vienna')).toBeOnTheScreen();
});

it('keeps the draft through a session expiry', async () => {
  await expireSessionWhileTyping();

  await signIn();

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Ana');
});

it('hides the draft from the next client after a session expiry', async () => {
  await expireSessionWhileTyping();
  fakeApi.store.client.id = createId(2);

  await signIn();

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('');
});

it('requests no draft for a client who has enrolled', async () => {
  await renderApp({ routeName: ROUTES.ENROLMENT });

  await screen.findByText('Your enrolment is complete');
  expect(fakeApi.listRequests('GET', DRAFT_PATH)).toEqual([]);
});
