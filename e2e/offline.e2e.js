import { createAppointment } from '../server/test/factories/appointments.js';
import { createSlot } from '../server/test/factories/centres.js';
import { createClient } from '../server/test/factories/clients.js';
import { createDevice } from '../server/test/factories/devices.js';
import { createPaymentMethod } from '../server/test/factories/paymentMethods.js';
import { createUnlockCode } from '../server/test/factories/payments.js';
import { expect, test } from './support/fixtures.js';

const ESSENTIAL_QUERY_NAMES = ['unlockCodes', 'appointments', 'centres', 'programSettings'];

async function waitUntilCached(page, queryNames) {
  await page.waitForFunction(
    (names) =>
      names.every((name) => localStorage.getItem('store/query-cache')?.includes(`["${name}"`)),
    queryNames,
  );
}

/** The preview's own files must still load, so only the API becomes unreachable. */
async function relaunchWithoutConnection({ app, page, server }) {
  server.setFaultMode('offline');
  await page.reload();
  await expect(app.getText('Offline')).toBeVisible();
}

test.describe('after an offline launch, with only Home opened before', () => {
  test.beforeEach(async ({ app, page, server }) => {
    const client = await createClient();
    const [device, method] = [await createDevice(client), await createPaymentMethod(client)];
    await createUnlockCode(device, method, { code: '58207346' });
    await createAppointment(client, await createSlot(), { service: 'repair' });
    await app.launchAs(client);
    await waitUntilCached(page, ESSENTIAL_QUERY_NAMES);
    await relaunchWithoutConnection({ app, page, server });
  });

  for (const [subject, buttonName, expectedText] of [
    ['the unlock code opens', /^Unlock code 5 8 2 0/, 'Your unlock code'],
    ['the appointment opens', 'Visit', '4200 Wilson Boulevard, Arlington, VA 22203'],
    ['the centres open', 'Centres', 'Arlington Central'],
    ['any other screen asks for a connection', 'Notes', 'This needs a connection'],
  ]) {
    test(subject, async ({ app }) => {
      await app.pressButton(buttonName);

      await expect(app.getText(expectedText)).toBeVisible();
    });
  }

  test('Help opens with the support number', async ({ app }) => {
    await app.openTab('Account');
    await app.pressButton('Help and contact');

    await expect(app.getText('(703) 555-0100')).toBeVisible();
  });
});

test('a screen seen before opens after an offline launch', async ({ app, page, server }) => {
  await app.launchAs(await createClient());
  await app.pressButton('Documents');
  await waitUntilCached(page, ['documents', 'programSettings']);
  await relaunchWithoutConnection({ app, page, server });

  await app.pressButton('Documents');

  await expect(app.getText('Insurance')).toBeVisible();
});
