import { readFile } from 'node:fs/promises';
import { createClient } from '../server/test/factories/clients.js';
import { createDevice, VEHICLE_INPUT } from '../server/test/factories/devices.js';
import { createProgramTerm } from '../server/test/factories/programTerms.js';
import { expect, test } from './support/fixtures.js';
import { fillVehicleForm, getProgramDate, openAccountRow } from './support/programSteps.js';
import { createStaffHeaders } from './support/staffHeaders.js';

test('the notice of an extension opens the new term', async ({ app, page, request, server }) => {
  const client = await createClient();
  const startDate = getProgramDate(-49);
  await createProgramTerm(client, { startDate, endDate: getProgramDate(131) });
  await request.put(`${server.apiUrl}/staff/clients/${client.id}/program-term`, {
    headers: await createStaffHeaders(),
    data: { startDate, endDate: getProgramDate(161), reason: 'DMV notice' },
  });

  await app.launchAs(client);
  await app.openTab('Inbox');
  await page.getByRole('button', { name: 'Your program dates changed' }).click();

  await expect(app.getText('161')).toBeVisible();
  await expect(app.getText('Extended by 30 days')).toBeVisible();
});

test('the link in a shared record serves the same PDF', async ({ app, page, request, server }) => {
  const client = await createClient({ firstName: 'Łukasz', lastName: 'Nguyễn' });
  await createDevice(client);
  await app.launchAs(client);

  await page.getByRole('button', { name: 'Your program' }).click();
  const download = page.waitForEvent('download');
  await app.pressButton('Create and share PDF');
  const sharedBytes = await readFile(await (await download).path());

  const [linkPath] = sharedBytes.toString('latin1').match(/\/verify\/[\w-]+/);
  const original = await request.get(`${server.apiUrl}${linkPath}`);
  expect((await original.body()).equals(sharedBytes)).toBe(true);
});

test('staff see a vehicle that the client adds', async ({ app, page, request, server }) => {
  const client = await createClient();
  await openAccountRow({ app, page }, client, 'Vehicles and devices');

  await app.pressButton('Add a vehicle');
  await fillVehicleForm(app);
  await app.pressButton('Add this vehicle');
  await expect(app.getText('Vehicle added')).toBeVisible();

  const response = await request.get(`${server.apiUrl}/staff/vehicles/awaiting-device`, {
    headers: await createStaffHeaders(),
  });
  const [newestVehicle] = (await response.json()).items;
  expect(newestVehicle).toMatchObject({ vin: VEHICLE_INPUT.vin, client: { id: client.id } });
});
