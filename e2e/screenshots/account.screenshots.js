import { createClient } from '../../server/test/factories/clients.js';
import { createDevice } from '../../server/test/factories/devices.js';
import { expect, test } from '../support/screenshotFixtures.js';

test('account and help', async ({ app, sample, captureScreen }) => {
  const client = await createClient(sample.name);
  await createDevice(client);
  await app.launchAs(client);
  await app.openTab('Account');
  await expect(app.getText('2021 Honda Civic')).toBeVisible();
  await captureScreen('account', { isFullLength: true });

  await app.pressButton('Sign out');
  await captureScreen('account-sign-out');
  await app.pressButton('Stay signed in');

  await app.setOffline(true);
  await app.pressButton('Help and contact');
  await app.pressButton('How do I get an unlock code?');
  await captureScreen('help-offline', { isFullLength: true });
});

test('help, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('help', '/program-settings', async () => {
    await app.launchAs(await createClient());
    await app.openTab('Account');
    await app.pressButton('Help and contact');
  });
});
