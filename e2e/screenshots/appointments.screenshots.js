import { insertSmsOptOut } from '../../server/src/features/reminders/smsOptOuts.repository.js';
import { addDuration } from '../../server/src/utils/dates.js';
import { createAppointment } from '../../server/test/factories/appointments.js';
import { createCentre, createSlot } from '../../server/test/factories/centres.js';
import { createClient } from '../../server/test/factories/clients.js';
import { expect, getSeededClient, test } from '../support/screenshotFixtures.js';

function getStartFromThisHour(duration) {
  return addDuration(new Date().setMinutes(0, 0, 0), duration);
}

async function createClientWithVisit(
  sample,
  timeUntilStart,
  { status = 'booked', ...values } = {},
) {
  const client = await createClient({ ...sample.name, state: 'enrolled_pending', ...values });
  const centre = await createCentre({ name: sample.centreName, active: false });
  const startsAt = getStartFromThisHour(timeUntilStart);
  await createAppointment(client, await createSlot({ centreId: centre.id, startsAt }), { status });
  return client;
}

async function openTile(app, client, label) {
  await app.launchAs(client);
  await app.pressButton(label);
}

function selectFirstTime(page) {
  return page
    .getByRole('radio', { name: /[AP]M$/ })
    .first()
    .click();
}

test('appointment, booked', async ({ app, page, captureScreen }) => {
  await openTile(app, await getSeededClient('active'), 'Visit');
  await expect(app.getText('Remind me by')).toBeVisible();
  await captureScreen('appointment-booked', { isFullLength: true });
  await app.pressButton('Cancel appointment');
  await captureScreen('appointment-cancel-sheet');
  await app.pressButton('Keep appointment');
  await app.pressButton(/^Reschedule/);
  await page.getByRole('radio').nth(2).click();
  await selectFirstTime(page);
  await captureScreen('booking-reschedule', { isFullLength: true });
  await app.setOffline(true);
  await captureScreen('booking-offline');
  await app.pressButton('Back');
  await captureScreen('appointment-offline', { isFullLength: true });
});

test('appointment, calendar denied', async ({ app, page, sample, captureScreen }) => {
  page.on('dialog', (dialog) => dialog.dismiss());
  await openTile(app, await createClientWithVisit(sample, { days: 4 }), 'Visit');
  await app.pressButton('Add to calendar');
  await expect(app.getText('Open Settings')).toBeVisible();
  await captureScreen('appointment-calendar-denied');
});

test('appointment, prospect without a phone number', async ({
  app,
  page,
  sample,
  captureScreen,
}) => {
  const client = await createClientWithVisit(sample, { days: 4 }, { state: 'prospect' });
  await openTile(app, client, 'Visit');
  await page.getByRole('switch', { name: 'Text message' }).click();
  await expect(app.getText('Add your number')).toBeVisible();
  await captureScreen('appointment-prospect', { isFullLength: true });
});

const VISIT_STATES = {
  'changes-closed': [{ hours: 8 }, { phone: '+17035550199' }],
  missed: [{ days: -2 }, { status: 'no_show' }],
  cancelled: [{ days: 3 }, { status: 'cancelled' }],
  completed: [{ days: -40 }, { status: 'completed', state: 'closed' }],
};

for (const [stateName, [timeUntilStart, values]] of Object.entries(VISIT_STATES)) {
  test(`appointment, ${stateName}`, async ({ app, server, sample, captureScreen }) => {
    if (values.phone) await insertSmsOptOut(server.dependencies.database, values.phone);
    await openTile(app, await createClientWithVisit(sample, timeUntilStart, values), 'Visit');
    if (values.status) {
      await expect(app.getText('No upcoming visit')).toBeVisible();
      await captureScreen(`appointment-none-after-${stateName}`, { isFullLength: true });
      await app.pressButton(/Installation/);
    }
    await expect(app.getText(/^4200 Wilson/)).toBeVisible();
    await captureScreen(`appointment-${stateName}`, { isFullLength: true });
  });
}

test('booking', async ({ app, page, sample, captureScreen }) => {
  const { id: centreId } = await createCentre({ name: `West ${sample.centreName}` });
  const startsAt = getStartFromThisHour({ hours: 3 });
  const slot = await createSlot({ centreId, startsAt, capacity: 1 });
  const lastSlot = await createSlot({
    centreId,
    startsAt: addDuration(startsAt, { minutes: 30 }),
    capacity: 1,
  });
  await openTile(app, await createClient(), 'Visit');
  await app.pressButton('Book a service visit');
  await expect(app.getButton(/^West /)).toBeVisible();
  await captureScreen('booking-centres');
  await app.pressButton(/^West /);

  for (const [filledSlot, name] of [
    [slot, 'booking-slot-filled'],
    [lastSlot, 'booking-no-slots'],
  ]) {
    await selectFirstTime(page);
    await app.pressButton(/^Book .* at /);
    await captureScreen('booking-inside-24-hours');
    await createAppointment(await createClient(), filledSlot);
    await app.pressButton('Book this time');
    await expect(app.getText('Slot just filled, choose another')).toBeVisible();
    await captureScreen(name, { isFullLength: true });
  }
});

test('check-in, open and done', async ({ app, sample, captureScreen }) => {
  await openTile(app, await createClientWithVisit(sample, { minutes: 30 }), 'Check-in');
  await expect(app.getButton('Check in')).toBeVisible();
  await captureScreen('check-in-open', { isFullLength: true });
  await app.pressButton('Check in');
  await expect(app.getButton('Done')).toBeVisible();
  await captureScreen('check-in-done');
  await app.setOffline(true);
  await captureScreen('check-in-done-offline');
  await app.pressButton('Done');
  await app.pressButton('Visit');
  await captureScreen('appointment-checked-in');
});

const CHECK_IN_STATES = { 'too-early': { days: 3 }, closed: { hours: -3 }, none: { days: -3 } };

for (const [stateName, timeUntilStart] of Object.entries(CHECK_IN_STATES)) {
  test(`check-in, ${stateName}`, async ({ app, sample, captureScreen }) => {
    await openTile(app, await createClientWithVisit(sample, timeUntilStart), 'Check-in');
    await expect(app.getButton(/^(Check-in opens .*|Book your installation)$/)).toBeVisible();
    await captureScreen(`check-in-${stateName}`, { isFullLength: true });
  });
}

for (const [name, tileLabel] of Object.entries({ appointment: 'Visit', 'check-in': 'Check-in' })) {
  test(`${name}, without data`, async ({ app, captureQueryStates }) => {
    const client = await createClient();
    await captureQueryStates(name, '/appointments', () => openTile(app, client, tileLabel));
  });
}

test('booking, without data', async ({ app, captureQueryStates }) => {
  const centre = await createCentre({ name: 'Clarendon' });
  await captureQueryStates('booking', `/centres/${centre.id}/slots`, async () => {
    await openTile(app, await createClient({ state: 'enrolled_pending' }), 'Choose a time');
    await app.pressButton(/^Clarendon, /);
  });
});
