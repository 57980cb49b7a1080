import { addDuration } from '../../server/src/utils/dates.js';
import { createAppointment } from '../../server/test/factories/appointments.js';
import { createCentre, createSlot } from '../../server/test/factories/centres.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createRequiredDocuments } from '../../server/test/factories/documents.js';
import { createDraft } from '../../server/test/factories/enrolment.js';
import { expect, test } from '../support/screenshotFixtures.js';

const FULL_LENGTH = { isFullLength: true };

async function openWizard(app, client) {
  await app.launchAs(client ?? (await createClient({ state: 'prospect' })));
  await app.pressButton('Continue enrolment');
}

async function createProspectAtBooking(sample) {
  const client = await createClient({ state: 'prospect' });
  await createDraft(client, { ...sample.name, ...sample.vehicle });
  await createRequiredDocuments(client);
  return client;
}

test('enrolment, new prospect', async ({ app, sample, captureScreen }) => {
  await openWizard(app);
  await expect(app.getField('First name')).toBeVisible();
  await captureScreen('enrolment-1-empty');
  await app.getField('First name').fill(sample.name.firstName);
  await app.getField('Mobile number').fill('(703) 555-01');
  await app.pressButton('Continue');
  await captureScreen('enrolment-1-invalid', FULL_LENGTH);

  await app.pressButton('Do this later');
  await app.getField('VIN').fill('1HGCM82643A004352');
  await app.setOffline(true);
  await app.getField('Make').fill('Honda');
  await captureScreen('enrolment-2-offline-vin-warning', FULL_LENGTH);
  await app.setOffline(false);

  for (const name of ['3-id', '4-documents', '5-centres', 'review-empty']) {
    await app.pressButton('Do this later');
    await expect(app.getText('Saved')).toBeVisible();
    await captureScreen(`enrolment-${name}`);
  }
  await app.pressButton('Show all steps');
  await captureScreen('enrolment-step-list');
});

test('enrolment, slot missing', async ({ app, page, sample, captureScreen }) => {
  await openWizard(app, await createProspectAtBooking(sample));
  await app.pressButton('Do this later');
  await expect(app.getButton('Choose a time')).toBeVisible();
  await captureScreen('enrolment-review-slot-missing', FULL_LENGTH);

  await app.pressButton('Choose a time');
  await app.pressButton(/^Arlington Central, 2200/);
  await page
    .getByRole('radio', { name: /day, \w+ \d+$/ })
    .nth(2)
    .click();
  await page
    .getByRole('radio', { name: /[AP]M$/ })
    .last()
    .click();
  await captureScreen('enrolment-5-slots', FULL_LENGTH);
});

test('enrolment, ready to submit', async ({ app, server, sample, captureScreen }) => {
  const client = await createProspectAtBooking(sample);
  const centre = await createCentre({ name: sample.centreName, active: false });
  const startsAt = addDuration(new Date().setUTCHours(16, 0, 0, 0), { days: 5 });
  await createAppointment(client, await createSlot({ centreId: centre.id, startsAt }));
  await openWizard(app, client);
  await expect(app.getButton('Submit enrolment')).toBeEnabled();
  await captureScreen('enrolment-review-ready', FULL_LENGTH);

  await app.pressButton('Edit Installation');
  await captureScreen('enrolment-5-booked');
  await app.pressButton('Continue');

  server.setFaultMode('500');
  await app.pressButton('Submit enrolment');
  await expect(app.getText(/Something went wrong/)).toBeVisible();
  await captureScreen('enrolment-review-failed');
  await app.setOffline(true);
  await captureScreen('enrolment-review-offline');
});

test('enrolment, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('enrolment', '/enrolment/draft', () => openWizard(app));
});
