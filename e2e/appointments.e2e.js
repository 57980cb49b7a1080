import { findUpcomingAppointment } from '../server/src/features/appointments/appointments.repository.js';
import { addDuration } from '../server/src/utils/dates.js';
import { createAppointment } from '../server/test/factories/appointments.js';
import { createCentre, createSlot } from '../server/test/factories/centres.js';
import { createClient } from '../server/test/factories/clients.js';
import { getFactoryDependencies } from '../server/test/factories/factoryContext.js';
import { expect, test } from './support/fixtures.js';

const OPEN_TIME_NAME = /[AP]M$/;

function findVisit(client) {
  return findUpcomingAppointment(getFactoryDependencies().database, client.id);
}

test('acceptance check 3: full slot', async ({ app, page }) => {
  const client = await createClient({ state: 'enrolled_pending' });
  const centre = await createCentre({ name: 'Annandale' });
  const slot = await createSlot({ centreId: centre.id, capacity: 1 });
  await app.launchAs(client);
  await app.pressButton('Choose a time');
  await app.pressButton(/^Annandale, /);
  await page.getByRole('radio', { name: OPEN_TIME_NAME }).click();
  await createAppointment(await createClient(), slot);

  await app.pressButton(/^Book .* at /);

  await expect(app.getText('Slot just filled, choose another')).toBeVisible();
  expect(await findVisit(client)).toBeNull();
});

test('acceptance check 11: check-in', async ({ app }) => {
  const client = await createClient({ state: 'enrolled_pending' });
  const slot = await createSlot({ startsAt: addDuration(new Date(), { minutes: 30 }) });
  await createAppointment(client, slot);
  await app.launchAs(client);
  await app.pressButton(/^Check-in is open/);

  await app.pressButton('Check in');

  const displayedCode = await app.getText(/^\d{3} \d{3}$/).textContent();
  expect(await findVisit(client)).toMatchObject({
    status: 'checked_in',
    checkInCode: displayedCode.replace(' ', ''),
  });
});

test('a reschedule keeps the chosen reminders', async ({ app, page }) => {
  const client = await createClient({ state: 'enrolled_pending' });
  const slot = await createSlot({ capacity: 1 });
  const startsAt = addDuration(new Date(), { days: 8 });
  const laterSlot = await createSlot({ centreId: slot.centreId, startsAt });
  await createAppointment(client, slot);
  await app.launchAs(client);
  await app.pressButton('View visit');
  await page.getByRole('switch', { name: 'Text message' }).click();

  await app.pressButton(/^Reschedule/);
  await page.getByRole('radio', { name: OPEN_TIME_NAME }).click();
  await app.pressButton(/^Move to /);

  await expect(app.getText('Your visit is moved')).toBeVisible();
  expect(await findVisit(client)).toMatchObject({
    slotId: laterSlot.id,
    reminderChannels: ['email', 'sms'],
  });
});

test('a client cancels and books again inside 24 hours', async ({ app, page }) => {
  const client = await createClient({ state: 'enrolled_pending' });
  const slot = await createSlot();
  const startsAt = addDuration(new Date(), { hours: 5 });
  const nearSlot = await createSlot({ centreId: slot.centreId, startsAt });
  await createAppointment(client, slot);
  await app.launchAs(client);
  await app.pressButton('View visit');
  await app.pressButton('Cancel appointment');
  await app.pressButton('Yes, cancel it');
  await expect(app.getText('Your visit is cancelled')).toBeVisible();

  await app.pressButton('Book your installation');
  await page.getByRole('radio', { name: OPEN_TIME_NAME }).click();
  await app.pressButton(/^Book .* at /);
  await app.pressButton('Book this time');

  await expect(app.getText('Remind me by')).toBeVisible();
  expect((await findVisit(client)).slotId).toBe(nearSlot.id);
});
