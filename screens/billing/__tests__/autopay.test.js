import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { getDateFromToday } from '../../../dev/fake-api/fixtureValues';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

async function renderAutopay() {
  await renderApp({ routeName: ROUTES.AUTOPAY });
  return screen.findByRole('switch', { name: 'Pay automatically' });
}

async function startSetup() {
  fakeApi.store.autopay = { enabled: false, methodId: null, chargeDay: null, nextRunDate: null };
  await user.press(await renderAutopay());
  await user.press(screen.getByRole('radio', { name: /^12th/ }));
}

function listSavedBodies() {
  return fakeApi.listRequests('PUT', '/autopay').map(({ body }) => body);
}

it('turns on with the default card and the chosen day', async () => {
  await startSetup();

  await pressButton('Turn on autopay');

  await screen.findByText('Autopay turned on');
  expect(listSavedBodies()).toEqual([
    { enabled: true, methodId: fakeApi.store.paymentMethods[0].id, chargeDay: 12 },
  ]);
});

it('shows the consent text before saving', async () => {
  await startSetup();

  expect(screen.getByText(/^By saving, I allow Capital Speed Assist/)).toBeOnTheScreen();
});

it('cannot be turned on without a card', async () => {
  fakeApi.store.paymentMethods = [];

  await startSetup();

  expect(screen.getByRole('button', { name: 'Turn on autopay' })).toBeDisabled();
});

it('asks before leaving with unsaved settings', async () => {
  await startSetup();

  await pressButton('Back');

  expect(await screen.findByText("Autopay isn't on until you save it.")).toBeOnTheScreen();
});

it('keeps the chosen day when saving fails', async () => {
  fakeApi.setResponse('PUT', '/autopay', createProblemResponse(500, 'INTERNAL_ERROR'));
  await startSetup();

  await pressButton('Turn on autopay');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('radio', { name: /^12th/ })).toBeChecked();
});

it('offers no save button until a setting changes', async () => {
  await renderAutopay();

  await screen.findByText('Autopay is on');
  expect(screen.queryByRole('button', { name: 'Save autopay' })).not.toBeOnTheScreen();
});

it('turns off after confirmation', async () => {
  await user.press(await renderAutopay());

  await pressButton('Turn off autopay');

  await screen.findByText('Autopay is off');
  expect(listSavedBodies()).toEqual([{ enabled: false }]);
});

it('says to pay by hand when the bill is due before the next run', async () => {
  fakeApi.store.account.nextDueDate = getDateFromToday(0);

  await renderAutopay();

  expect(screen.getByText(/Please pay this one by hand/)).toBeOnTheScreen();
});

it('is read-only offline', async () => {
  const toggle = await renderAutopay();

  setNetworkState(OFFLINE);

  expect(toggle).toBeDisabled();
});
