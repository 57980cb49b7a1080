import { randomUUID } from 'node:crypto';
import {
  findClient,
  findClientByEmail,
} from '../server/src/features/clients/clients.repository.js';
import { createCentre, createSlot } from '../server/test/factories/centres.js';
import { createClient } from '../server/test/factories/clients.js';
import { createRequiredDocuments } from '../server/test/factories/documents.js';
import { createDraft } from '../server/test/factories/enrolment.js';
import { scanId, uploadDocument } from './support/documentUploads.js';
import { expect, test } from './support/fixtures.js';

const PERSONAL_FIELDS = {
  'First name': 'Ana',
  'Last name': 'Reyes',
  'Mobile number': '703.555.0142',
  'Licence number': 'T64329018',
  'Street address': '2118 N Quincy Street',
  City: 'Arlington',
  'State or region': 'VA',
  Postcode: '22207',
};
const VEHICLE_FIELDS = {
  Make: 'Honda',
  Model: 'Accord',
  Year: '2003',
  Plate: 'tkd-4821',
  VIN: '1hgcm 82633 a004352',
};

async function signInAsNewUser(app) {
  const email = `ana.${randomUUID()}@example.org`;
  await app.launch();
  await app.signIn(email);
  return email;
}

async function fillFields(app, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await app.getField(label).fill(text);
}

async function pickDateOfBirth(app, date) {
  await app.pressButton('Date of birth');
  await app.getField('Date').fill(date);
  await app.pressButton('Done');
}

test('acceptance check 1: new sign-in', async ({ app, server }) => {
  const email = await signInAsNewUser(app);

  await expect(app.getText('About you')).toBeVisible();
  for (const label of Object.keys(PERSONAL_FIELDS))
    await expect(app.getField(label)).toHaveValue('');
  expect((await findClientByEmail(server.dependencies.database, email)).state).toBe('prospect');
});

test('acceptance check 2: enrolment without a slot', async ({ app, page }) => {
  const client = await createClient({ state: 'prospect' });
  await createDraft(client);
  await createRequiredDocuments(client);
  await app.launchAs(client);
  await app.pressButton('Continue enrolment');
  await expect(app.getText('Book your installation')).toBeVisible();
  await app.pressButton('Do this later');

  await app.getButton('Submit enrolment').click({ force: true });

  await expect(app.getButton('Submit enrolment')).toBeDisabled();
  await expect(page.getByRole('group', { name: 'not finished' })).toContainText(
    'Choose a centre and a time',
  );
});

test('a new email address enrols and reaches enrolled_pending', async ({ app, page, server }) => {
  await createSlot({ centreId: (await createCentre({ name: 'Cherrydale' })).id });
  const email = await signInAsNewUser(app);

  await fillFields(app, PERSONAL_FIELDS);
  await pickDateOfBirth(app, '1994-03-14');
  await app.pressButton('Continue');

  await fillFields(app, VEHICLE_FIELDS);
  await app.pressButton('Continue');

  await scanId(page);
  await app.pressButton('Continue');

  for (const label of ['Court order or DMV notice', 'Insurance', 'Registration']) {
    await uploadDocument(page, label);
  }
  await app.pressButton('Continue');

  await app.pressButton(/^Cherrydale, /);
  await page.getByRole('radio', { name: /^\d+:\d\d [AP]M$/ }).click();
  await app.pressButton(/^Book /);

  await app.pressButton('Submit enrolment');

  await expect(app.getText('Awaiting installation')).toBeVisible();
  expect(await findClientByEmail(server.dependencies.database, email)).toMatchObject({
    state: 'enrolled_pending',
    lastName: 'Reyes',
    phone: '+17035550142',
  });
});

test('a draft typed offline reaches the server after reconnection', async ({ app, server }) => {
  const client = await createClient({ state: 'prospect' });
  await app.launchAs(client);
  await app.pressButton('Continue enrolment');
  await expect(app.getText('Saved')).toBeVisible();
  await app.setOffline(true);
  await app.getField('First name').pressSequentially('Ana');
  await expect(app.getText('Saved on this phone')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getText('Saved')).toBeVisible();
  expect((await findClient(server.dependencies.database, client.id)).firstName).toBe('Ana');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a date of birth is stored and shown as picked', async ({ app, server }) => {
    const client = await createClient({ state: 'prospect' });
    await app.launchAs(client);
    await app.pressButton('Continue enrolment');

    await pickDateOfBirth(app, '1990-02-21');

    await expect(app.getText('Feb 21, 1990')).toBeVisible();
    await expect(app.getText('Saved')).toBeVisible();
    expect((await findClient(server.dependencies.database, client.id)).dob).toBe('1990-02-21');
  });
});
