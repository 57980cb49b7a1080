import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId, getInstantFromNow } from '../../../dev/fake-api/fixtureValues';
import { createAppointmentTimes, createFixtures } from '../../../dev/fake-api/routes/appointments';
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
const FIRST_SLOT_ID = createId(1000);
const SLOTS_PER_DAY = 5;
const GATEWAY_TIMEOUT = { status: 504, body: {} };

function renderSlotPicker(params = { centreId: CENTRE_ID }) {
  return renderApp({ routeName: ROUTES.SLOT_PICKER, params });
}

async function selectOption(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

function fillSlots(slots) {
  for (const slot of slots) slot.booked = slot.capacity;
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
    expect(listBookings()).toEqual([{ slotId: FIRST_SLOT_ID, service: 'installation' }]);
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

  it('opens the appointment when the booking succeeded but its reply was lost', async () => {
    fakeApi.setResponse('POST', '/appointments', GATEWAY_TIMEOUT);
    await renderSlotPicker();
    await selectOption('8:00 AM');
    fakeApi.store.appointments = [{ ...createFixtures().appointments[0], slotId: FIRST_SLOT_ID }];

    await pressButton(/^Book .* at 8:00 AM$/);

    expect(await screen.findByText('Remind me by')).toBeOnTheScreen();
  });

  it('deselects a time that a refetch reports as full', async () => {
    fakeApi.setResponse('POST', '/appointments', GATEWAY_TIMEOUT);
    await renderSlotPicker();
    await selectOption('8:00 AM');
    fillSlots(fakeApi.store.slots.slice(0, 1));

    await pressButton(/^Book .* at 8:00 AM$/);

    expect(await screen.findByRole('button', { name: 'Select a time' })).toBeDisabled();
  });

  it('lists at most one full day before the first open day', async () => {
    fillSlots(fakeApi.store.slots.slice(0, 3 * SLOTS_PER_DAY));

    await renderSlotPicker();

    expect(await screen.findAllByRole('radio', { name: /, full$/ })).toHaveLength(1);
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

  it('confirms a reschedule that succeeded but whose reply was lost', async () => {
    const [appointment] = fakeApi.store.appointments;
    fakeApi.setResponse('POST', `/appointments/${appointment.id}/reschedule`, GATEWAY_TIMEOUT);
    await renderSlotPicker();
    await selectOption('8:00 AM');
    appointment.slotId = FIRST_SLOT_ID;

    await pressButton(/^Move to /);

    expect(await screen.findByText('Your visit is moved')).toBeOnTheScreen();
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
