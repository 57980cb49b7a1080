import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { rootNavigation } from '../../../navigation/rootNavigation';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

async function fillVehicleForm({ vin = '4s4b sanc2 k3286140' } = {}) {
  await renderApp({ routeName: ROUTES.VEHICLES });
  await pressButton('Add a vehicle');
  await fillField('Make', 'Subaru');
  await fillField('Model', 'Outback');
  await fillField('Year', '2019');
  await fillField('Plate', 'wca-5567');
  await fillField('VIN', vin);
}

async function submitVehicle(fields) {
  await fillVehicleForm(fields);
  await pressButton('Add this vehicle');
}

it("shows the serial number of a vehicle's device", async () => {
  await renderApp({ routeName: ROUTES.VEHICLES });

  expect(await screen.findByText('SA-204817')).toBeOnTheScreen();
});

it('sends the normalised vehicle', async () => {
  await submitVehicle();

  await screen.findByText('Vehicle added');
  expect(fakeApi.listRequests('POST', '/vehicles')).toMatchObject([
    { body: { year: 2019, plate: 'WCA-5567', vin: '4S4BSANC2K3286140' } },
  ]);
});

it('leads from an added vehicle to booking its installation', async () => {
  fakeApi.store.appointments = [];
  await submitVehicle();

  await pressButton('Book the installation');

  expect(rootNavigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.SLOT_PICKER,
    params: { service: 'installation' },
  });
});

it('lists an added vehicle on returning', async () => {
  await submitVehicle();

  await pressButton('Close');

  await screen.findByText('2021 Honda Civic');
  expect(await screen.findByText('2019 Subaru Outback')).toBeOnTheScreen();
});

it('lists an added vehicle when the list cannot be refreshed', async () => {
  await fillVehicleForm();
  fakeApi.setResponse('GET', '/vehicles', createProblemResponse(500, 'INTERNAL_ERROR'));

  await pressButton('Add this vehicle');
  await pressButton('Close');

  await screen.findByText('2021 Honda Civic');
  expect(screen.getByText('2019 Subaru Outback')).toBeOnTheScreen();
});

it('explains a short VIN beside its field', async () => {
  await submitVehicle({ vin: '4S4BSANC2' });

  expect(await screen.findByText(/A VIN has 17 characters/)).toBeOnTheScreen();
});

it('keeps the typed values after a refusal', async () => {
  fakeApi.setResponse('POST', '/vehicles', createProblemResponse(409, 'VEHICLE_EXISTS'));

  await submitVehicle();

  await screen.findByText('A vehicle with this VIN is already on your account.');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Outback');
});

it('asks before discarding typed values', async () => {
  await renderApp({ routeName: ROUTES.ADD_VEHICLE });
  await fillField('Make', 'Subaru');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables adding at the vehicle limit', async () => {
  fakeApi.store.programSettings.limits.maxVehicles = 1;

  await renderApp({ routeName: ROUTES.VEHICLES });

  await screen.findByText(/can't hold any more vehicles/);
  expect(screen.getByRole('button', { name: 'Add a vehicle' })).toBeDisabled();
});
