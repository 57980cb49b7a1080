import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId, getInstantFromNow } from '../../../dev/fake-api/fixtureValues';
import { createAppointmentTimes } from '../../../dev/fake-api/routes/appointments';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
  user,
} from '../../../test/renderApp';

const APPOINTMENT_ID = createId(500);
const CODE_LABEL = 'Check-in code 4 8 2 9 1 5';

function updateAppointment(fields) {
  Object.assign(fakeApi.store.appointments[0], fields);
}

function setMinutesUntilStart(minuteCount) {
  updateAppointment(createAppointmentTimes(getInstantFromNow(minuteCount, 'minute')));
}

function renderAppointment(params) {
  return renderApp({ routeName: ROUTES.APPOINTMENT, params });
}

describe('appointment', () => {
  it('offers a new booking after a confirmed cancellation', async () => {
    await renderAppointment();

    await pressButton('Cancel appointment');
    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('button', { name: 'Book a service visit' })).toBeOnTheScreen();
  });

  it("replaces the change actions with the centre's number inside 24 hours", async () => {
    setMinutesUntilStart(23 * 60);

    await renderAppointment();

    expect(await screen.findByText('Call (703) 555-0111')).toBeOnTheScreen();
    expect(screen.queryByText('Reschedule')).toBeNull();
  });

  it('explains a missed appointment that is opened by id', async () => {
    updateAppointment({ status: 'no_show' });

    await renderAppointment({ appointmentId: APPOINTMENT_ID });

    expect(await screen.findByText(/recorded this visit as missed/)).toBeOnTheScreen();
  });

  it('adds the visit to the calendar', async () => {
    const { calendar } = await renderAppointment();

    await pressButton('Add to calendar');

    expect(calendar.addEvent.mock.calls[0][0]).toMatchObject({
      title: 'Repair at Arlington Central',
      startDate: new Date(fakeApi.store.appointments[0].startsAt),
    });
  });

  it('offers Settings when the calendar permission is denied', async () => {
    const { calendar } = await renderAppointment();
    calendar.addEvent.mockResolvedValue('denied');

    await pressButton('Add to calendar');

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('saves the chosen channels and leads', async () => {
    await renderAppointment();

    await user.press(await screen.findByRole('switch', { name: 'Text message' }));
    await user.press(screen.getByRole('checkbox', { name: '2 hours before' }));

    await waitFor(() =>
      expect(fakeApi.store.appointments[0]).toMatchObject({
        reminderChannels: ['email', 'sms'],
        reminderLeads: [1440, 120],
      }),
    );
  });

  it('restores the switch when saving fails', async () => {
    const response = createProblemResponse(500, 'INTERNAL_ERROR');
    fakeApi.setResponse('PUT', `/appointments/${APPOINTMENT_ID}/reminders`, response);
    await renderAppointment();

    await user.press(await screen.findByRole('switch', { name: 'Phone call' }));

    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole('switch', { name: 'Phone call' })).not.toBeChecked();
  });

  it('offers only the configured channels', async () => {
    fakeApi.store.programSettings.reminderChannels = ['email', 'sms'];

    await renderAppointment();

    await screen.findByRole('switch', { name: 'Text message' });
    expect(screen.queryByRole('switch', { name: 'Phone call' })).toBeNull();
  });

  it('opens the profile when a chosen channel has no phone number', async () => {
    updateAppointment({ reminderChannels: ['sms'], reminderPhone: null });
    await renderAppointment();

    await pressButton(/Add your number/);

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });

  it('says that texts are stopped', async () => {
    updateAppointment({ isSmsStopped: true });

    await renderAppointment();

    expect(await screen.findByText(/Texts are stopped/)).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  it.each([
    [65, /^Check-in opens in \d minutes$/],
    [55, 'Ready when you arrive'],
    [-95, 'Check-in has closed'],
    [-2000, 'No upcoming visit'],
  ])('with %i minutes until the start shows %s', async (minuteCount, expectedHeading) => {
    setMinutesUntilStart(minuteCount);

    await renderApp({ routeName: ROUTES.CHECK_IN });

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('tells a prospect that installation needs a submitted enrolment', async () => {
    fakeApi.store.client.state = 'prospect';
    setMinutesUntilStart(30);

    await renderApp({ routeName: ROUTES.CHECK_IN });

    expect(await screen.findByText(/until you submit your enrolment/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    setMinutesUntilStart(30);
    await renderApp({ routeName: ROUTES.CHECK_IN });
    await screen.findByText('Ready when you arrive');

    setNetworkState(OFFLINE);

    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  it('shows the code after an offline restart', async () => {
    setMinutesUntilStart(30);
    const adapters = await renderAppointment();
    await pressButton('Check in');
    await screen.findByLabelText(CODE_LABEL);
    await quitAppOnceCached(adapters, '482915');
    setNetworkState(OFFLINE);

    await renderApp({ routeName: ROUTES.CHECK_IN, adapters });

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });
});
