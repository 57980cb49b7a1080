import { refundPayment } from '../../server/src/features/refunds/refunds.service.js';
import { addDuration } from '../../server/src/utils/dates.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createDevice, createVehicle } from '../../server/test/factories/devices.js';
import { createPaymentMethod } from '../../server/test/factories/paymentMethods.js';
import { createPayer, createUnlockCode } from '../../server/test/factories/payments.js';
import { setProgramSettings } from '../../server/test/factories/programSettings.js';
import { expect, test } from '../support/screenshotFixtures.js';

const BUY_LABEL = 'Pay $35.00 and get code';

async function addDevice(client, vehicleFields) {
  return createDevice(client, { vehicleId: (await createVehicle(client, vehicleFields)).id });
}

async function openFromHome(app, client, buttonName) {
  await app.launchAs(client);
  await app.pressButton(buttonName);
}

test('unlock, purchase and history', async ({ app, server, sample, captureScreen }) => {
  const client = await createClient({ balanceCents: 8900 });
  const method = await createPaymentMethod(client);
  const device = await addDevice(client, sample.vehicle);
  const createPastCode = (dayCount) =>
    createUnlockCode(device, method, { issuedAt: addDuration(new Date(), { days: -dayCount }) });
  await refundPayment(server.dependencies, (await createPastCode(36)).paymentId);
  await createPastCode(35);

  await openFromHome(app, client, 'Unlock code');
  await expect(app.getButton(BUY_LABEL)).toBeEnabled();
  await captureScreen('unlock-buy', { isFullLength: true });
  await app.pressButton(BUY_LABEL);
  await expect(app.getText('Your unlock code')).toBeVisible();
  await captureScreen('unlock-code');
  await app.setOffline(true);
  await captureScreen('unlock-code-offline');
  await app.pressButton('Done');
  await app.pressButton('Unlock code');
  await captureScreen('unlock-buy-offline');
  await app.setOffline(false);
  await captureScreen('unlock-buy-with-valid-code', { isFullLength: true });
  await app.pressButton('Unlock history');
  await captureScreen('unlock-history');
  await app.pressButton(/Expired$/);
  await captureScreen('unlock-code-expired');
});

test('unlock, two vehicles and no card', async ({ app, sample, captureScreen }) => {
  const client = await createClient();
  await addDevice(client, sample.vehicle);
  await addDevice(client, { make: 'Ford', model: 'F-150', plate: 'VBR-2290' });
  await openFromHome(app, client, 'Codes');
  await expect(app.getText('No unlock codes yet')).toBeVisible();
  await captureScreen('unlock-history-empty');
  await app.pressButton('Buy an unlock code');
  await expect(app.getButton(BUY_LABEL)).toBeDisabled();
  await captureScreen('unlock-buy-two-vehicles', { isFullLength: true });
});

test('unlock, refusals', async ({ app, captureScreen }) => {
  await openFromHome(app, await createPayer(), 'Unlock code');
  await expect(app.getButton(BUY_LABEL)).toBeEnabled();
  await setProgramSettings({ unlockFeeCents: 4000 });
  await app.pressButton(BUY_LABEL);
  await expect(app.getButton('Pay $40.00 and get code')).toBeVisible();
  await captureScreen('unlock-buy-fee-changed');
  await setProgramSettings({ unlockFeeCents: null });
  await app.pressButton('Pay $40.00 and get code');
  await expect(app.getText('Locked out? Call us')).toBeVisible();
  await captureScreen('unlock-buy-not-offered');
});

test('unlock, without a device', async ({ app, captureScreen }) => {
  await openFromHome(app, await createClient(), 'Unlock code');
  await expect(app.getText('No active device')).toBeVisible();
  await captureScreen('unlock-buy-no-device');
});

test('unlock, before installation', async ({ app, captureScreen }) => {
  await openFromHome(app, await createClient({ state: 'enrolled_pending' }), 'Codes');
  await expect(app.getText('Your installation comes first')).toBeVisible();
  await captureScreen('unlock-history-not-installed');
});

test('unlock, purchase without data', async ({ app, captureQueryStates }) => {
  const payer = await createPayer();
  await captureQueryStates('unlock-buy', '/devices', () => openFromHome(app, payer, 'Unlock code'));
});

test('unlock, history without data', async ({ app, captureQueryStates }) => {
  const payer = await createPayer();
  await captureQueryStates('unlock-history', '/unlock-codes', () =>
    openFromHome(app, payer, 'Codes'),
  );
});
