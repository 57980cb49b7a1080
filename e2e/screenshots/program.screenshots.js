import { createAppointment } from '../../server/test/factories/appointments.js';
import { createCentre, createSlot } from '../../server/test/factories/centres.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createDevice, createVehicle } from '../../server/test/factories/devices.js';
import { createPaymentMethod } from '../../server/test/factories/paymentMethods.js';
import { createPayment } from '../../server/test/factories/payments.js';
import { createProgramTerm } from '../../server/test/factories/programTerms.js';
import { fillVehicleForm, getProgramDate, openAccountRow } from '../support/programSteps.js';
import { expect, getSeededClient, test } from '../support/screenshotFixtures.js';

async function createInstalledClient(sample) {
  const client = await createClient({
    balanceCents: sample.amountCents,
    nextBillingDate: getProgramDate(12),
  });
  await createPayment(await createPaymentMethod(client), { amountCents: 3 * sample.amountCents });
  const vehicle = await createVehicle(client, sample.vehicle);
  await createDevice(client, { vehicleId: vehicle.id });
  return { ...client, vehicle };
}

async function createClientWithTerm(sample, daysUntilEnd) {
  const client = await createInstalledClient(sample);
  await createProgramTerm(client, {
    startDate: getProgramDate(daysUntilEnd - 180),
    endDate: getProgramDate(daysUntilEnd),
  });
  return client;
}

const CLIENT_FACTORIES = {
  running: (sample) => createClientWithTerm(sample, 131),
  ended: (sample) => createClientWithTerm(sample, -3),
  'not-set': () => createClient({ state: 'enrolled_pending' }),
  extended: () => getSeededClient('overdue'),
  indefinite: () => getSeededClient('suspended'),
  removed: () => getSeededClient('closed'),
};

for (const [stateName, createStateClient] of Object.entries(CLIENT_FACTORIES)) {
  test(`program, ${stateName}`, async ({ app, page, sample, captureScreen }) => {
    await openAccountRow({ app, page }, await createStateClient(sample), 'Your program');
    await expect(app.getText('Paid so far')).toBeVisible();
    await captureScreen(`program-${stateName}`, { isFullLength: true });
  });
}

test('program, record unavailable', async ({ app, page, server, captureScreen }) => {
  await openAccountRow({ app, page }, await getSeededClient('active'), 'Your program');
  await expect(app.getText('Paid so far')).toBeVisible();
  await page.route(`${server.apiUrl}/account-records`, (route) => route.abort());
  await app.pressButton('Create and share PDF');
  await captureScreen('program-record-failed', { isFullLength: true });
  await app.setOffline(true);
  await captureScreen('program-offline', { isFullLength: true });
});

test('program, without data', async ({ app, page, captureQueryStates }) => {
  await captureQueryStates('program', '/program-term', async () =>
    openAccountRow({ app, page }, await createClient(), 'Your program'),
  );
});

test('vehicles, adding one', async ({ app, page, sample, captureScreen }) => {
  const client = await createInstalledClient(sample);
  await openAccountRow({ app, page }, client, 'Vehicles and devices');
  await expect(app.getText('Serial number')).toBeVisible();
  await captureScreen('program-vehicles');

  await app.pressButton('Add a vehicle');
  await captureScreen('program-add-vehicle');
  await app.pressButton('Add this vehicle');
  await captureScreen('program-add-vehicle-invalid');
  await fillVehicleForm(app, { ...sample.vehicle, vin: client.vehicle.vin });
  await app.pressButton('Add this vehicle');
  await expect(app.getText(/already on your account/)).toBeVisible();
  await captureScreen('program-add-vehicle-refused');

  await fillVehicleForm(app, sample.vehicle);
  await app.pressButton('Add this vehicle');
  await expect(app.getText('Vehicle added')).toBeVisible();
  await captureScreen('program-vehicle-added');
  await app.pressButton('Close');
  await captureScreen('program-vehicles-two', { isFullLength: true });
});

test('vehicles, none and a booked visit', async ({ app, page, sample, captureScreen }) => {
  const client = await createClient();
  const centre = await createCentre({ name: sample.centreName, active: false });
  await createAppointment(client, await createSlot({ centreId: centre.id }), { service: 'repair' });
  await openAccountRow({ app, page }, client, 'Vehicles and devices');
  await expect(app.getText('No vehicles yet')).toBeVisible();
  await captureScreen('program-vehicles-empty');

  await app.pressButton('Add a vehicle');
  await fillVehicleForm(app);
  await app.pressButton('Add this vehicle');
  await expect(app.getText('Vehicle added')).toBeVisible();
  await captureScreen('program-vehicle-added-visit-booked', { isFullLength: true });
  await app.pressButton('Done');
  await app.setOffline(true);
  await captureScreen('program-vehicles-offline');
});

test('vehicles, without data', async ({ app, page, captureQueryStates }) => {
  await captureQueryStates('program-vehicles', '/vehicles', async () =>
    openAccountRow({ app, page }, await createClient(), 'Vehicles and devices'),
  );
});
