import { expect, it } from 'vitest';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { createClient } from '../factories/clients.js';
import { createStaff } from '../factories/staff.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { database, dependencies } from '../support/testServer.js';

async function putSettings(overrides) {
  return requestAs(await createStaff())
    .put('/staff/program-settings')
    .send({ ...PROGRAM_SETTINGS, ...overrides });
}

async function getSettings() {
  return (await requestAnonymously().get('/program-settings')).body;
}

it('publishes the fee that staff save', async () => {
  await putSettings({ unlockFeeCents: 4000 });

  expect((await getSettings()).unlockFeeCents).toBe(4000);
});

it('lists only the configured reminder channels', async () => {
  dependencies.voiceSender = undefined;

  expect((await getSettings()).reminderChannels).toEqual(['email', 'sms']);
});

it.each([
  ['timeZone', 'Eastern'],
  ['timeZone', 'IET'],
  ['currency', 'JPY'],
  ['country', 'USA'],
  ['supportPhone', '+1703555'],
  ['privacyUrl', 'javascript:alert(1)'],
])('refuses %s=%s', async (fieldName, value) => {
  const response = await putSettings({ [fieldName]: value });

  expect(Object.keys(response.body.errors)).toEqual([fieldName]);
});

it('refuses a change of currency once amounts exist', async () => {
  await createClient({ balanceCents: 5000 });

  expect((await putSettings({ currency: 'CAD' })).body.code).toBe('CURRENCY_IN_USE');
});

it('refuses a client route until the settings exist', async () => {
  const client = await createClient();
  await database.executeStatement('DELETE FROM program_settings');

  expect((await requestAs(client).get('/home')).body.code).toBe('PROGRAM_NOT_CONFIGURED');
});
