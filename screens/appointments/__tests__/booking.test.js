import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId, getInstantFromNow } from '../../../dev/fake-api/fixtureValues';
import { createAppointmentTimes } from '../../../dev/fake-api/routes/appointments';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

const CENTRE_ID = createId(30);

function renderSlotPicker(params = { centreId: CENTRE_ID }) {
  return renderApp({ routeName: ROUTES.SLOT_PICKER, params });
}

async function selectOption(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

function listBookings() {
  return fakeApi.listRequests('POST', '/appointments').map(({ body }) => body);
}

describe('without an upcoming appointment', () => {
  beforeEach(() => {
    fakeApi.store.appointments = [];
  });

  it('books an installation at the chosen centre and time', async () => {
    fakeApi.store.client.state = 'enrolled_pending';
    await renderSlotPicker({});

    await pressButton(/^Arlington Central, /);
    await selectOption('8:00 AM');
    await pressButton(/^Book .* at 8:00 AM$/);

    await screen.findByText('Remind me by');
    expect(listBookings()).toEqual([{ slotId: createId(1000), service: 'installation' }]);
  });

  it('books the service that an installed client chooses', async () => {
    await renderSlotPicker();

    await selectOption('8:00 AM');
    await selectOption('Removal');
    await pressButton(/^Book .* at 8:00 AM$/);

    await screen.findByText('Remind me by');
    expect(listBookings()).toMatchObject([{ service: 'removal' }]);
  });

  it('preselects the requested service', async () => {
    await renderSlotPicker({ service: 'removal' });

    expect(await screen.findByRole('radio', { name: 'Removal' })).toBeChecked();
  });

  it('disables a full slot', async () => {
    await renderSlotPicker();

    expect(await screen.findByRole('radio', { name: '9:30 AM, Full' })).toBeDisabled();
  });

  it('keeps the selected time after a server error', async () => {
    fakeApi.setResponse('POST', '/appointments', createProblemResponse(500, 'INTERNAL_ERROR'));
    await renderSlotPicker();

    await selectOption('8:00 AM');
    await pressButton(/^Book .* at 8:00 AM$/);

    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole('radio', { name: '8:00 AM' })).toBeChecked();
  });

  it('warns before booking inside 24 hours', async () => {
    const [slot] = fakeApi.store.slots;
    fakeApi.store.slots = [{ ...slot, ...createAppointmentTimes(getInstantFromNow(5, 'hour')) }];
    await renderSlotPicker();

    await selectOption(/[AP]M$/);
    await pressButton(/^Book .* at /);

    expect(await screen.findByText("This time can't be changed")).toBeOnTheScreen();
    expect(listBookings()).toEqual([]);
  });

  it('shows the phone number of a centre without open slots', async () => {
    fakeApi.store.slots = [];

    await renderSlotPicker();

    expect(await screen.findByRole('button', { name: 'Call (703) 555-0111' })).toBeOnTheScreen();
  });

  it('disables booking offline', async () => {
    await renderSlotPicker();
    await selectOption('8:00 AM');

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: /^Book .* at 8:00 AM$/ })).toBeDisabled();
  });
});

describe('with an upcoming appointment', () => {
  it('moves it instead of booking another', async () => {
    await renderSlotPicker();

    await selectOption('1:00 PM');
    await pressButton(/^Move to .* at 1:00 PM$/);

    expect(await screen.findByText(/^\w+, 1:00 PM EST$/)).toBeOnTheScreen();
    expect(listBookings()).toEqual([]);
  });

  it("shows the centre's phone number once changes have closed", async () => {
    Object.assign(
      fakeApi.store.appointments[0],
      createAppointmentTimes(getInstantFromNow(23, 'hour')),
    );

    await renderSlotPicker();

    expect(await screen.findByText('Call (703) 555-0111')).toBeOnTheScreen();
  });
});
