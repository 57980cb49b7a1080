import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createDevice, createVehicle, VEHICLE_INPUT } from '../factories/devices.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createStaff } from '../factories/staff.js';
import { postUnlockPurchase } from '../payments/paymentRequests.js';
import { requestAs } from '../support/api.js';
import { getAccount, getBalanceCents, listNotifications, listRows } from '../support/queries.js';
import { advanceTime, runDueJobs, runJob, setTime, START_TIME } from '../support/testServer.js';

async function postDevice(client, vehicleId, serial = 'SA-300001') {
  return requestAs(await createStaff())
    .post(`/staff/clients/${client.id}/devices`)
    .send({ vehicleId, serial });
}

async function postDeviceAction(client, device, action) {
  const path = `/staff/clients/${client.id}/devices/${device.id}/${action}`;
  return requestAs(await createStaff()).post(path);
}

/** The client adds a vehicle, and staff install a device in it. */
async function installInNewVehicle(client) {
  const vehicle = (await requestAs(client).post('/vehicles').send(VEHICLE_INPUT)).body;
  const device = (await postDevice(client, vehicle.id)).body;
  return (await postDeviceAction(client, device, 'activate')).body;
}

describe('adding a device', () => {
  it('makes it pending in its vehicle', async () => {
    const client = await createClient();
    const vehicle = await createVehicle(client);

    await postDevice(client, vehicle.id);

    expect((await requestAs(client).get('/devices')).body.items).toMatchObject([
      { status: 'pending', installedAt: null, vehicle: { id: vehicle.id } },
    ]);
  });

  it('replaces the serial of a pending device', async () => {
    const client = await createClient();
    const { id, vehicleId } = await createDevice(client, { status: 'pending' });

    const response = await postDevice(client, vehicleId, 'SA-2');

    expect(response.body).toMatchObject({ id, serial: 'SA-2' });
  });

  it('is refused for a vehicle with another active device', async () => {
    const client = await createClient();
    const { vehicleId } = await createDevice(client);

    expect((await postDevice(client, vehicleId)).body.code).toBe('VEHICLE_HAS_DEVICE');
  });

  it.each([
    ['active', 409],
    ['removed', 201],
  ])("with the serial of another client's %s device replies %i", async (status, expectedStatus) => {
    const { serial } = await createDevice(await createClient(), { status });
    const client = await createClient();

    const response = await postDevice(client, (await createVehicle(client)).id, serial);

    expect(response.status).toBe(expectedStatus);
  });

  it("is a 404 for another client's vehicle", async () => {
    const vehicle = await createVehicle(await createClient());

    expect((await postDevice(await createClient(), vehicle.id)).status).toBe(404);
  });

  it('is refused for a closed client', async () => {
    const client = await createClient({ state: 'closed' });

    const response = await postDevice(client, (await createVehicle(client)).id);

    expect(response.body.code).toBe('STATE_NOT_ALLOWED');
  });
});

describe('activating a device', () => {
  it.each([
    ['enrolled_pending', 'installed'],
    ['suspended', 'suspended'],
  ])('takes state=%s to state=%s', async (state, expectedState) => {
    await installInNewVehicle(await createClient({ state }));

    expect(await listRows('clients')).toMatchObject([{ state: expectedState }]);
  });

  it('starts billing the next day', async () => {
    const client = await createClient({ state: 'enrolled_pending' });

    await installInNewVehicle(client);

    expect((await getAccount(client)).nextBillingDate).toBe('2027-01-12');
  });

  it('notifies the client', async () => {
    const client = await createClient();

    await installInNewVehicle(client);

    expect(await listNotifications(client)).toMatchObject([{ title: 'Your device is installed' }]);
  });

  it('removes its vehicle from the staff queue', async () => {
    await installInNewVehicle(await createClient());

    const response = await requestAs(await createStaff()).get('/staff/vehicles/awaiting-device');

    expect(response.body.items).toEqual([]);
  });

  it('keeps the installation time when it is repeated', async () => {
    const client = await createClient();
    const device = await installInNewVehicle(client);
    advanceTime({ days: 1 });

    expect((await postDeviceAction(client, device, 'activate')).body.installedAt).toBe(START_TIME);
  });

  it('is refused once it is removed', async () => {
    const client = await createClient();
    const device = await createDevice(client, { status: 'removed' });

    expect((await postDeviceAction(client, device, 'activate')).body.code).toBe('DEVICE_REMOVED');
  });
});

it('notifies the client once when a removal is repeated', async () => {
  const client = await createClient();
  const device = await createDevice(client);

  await postDeviceAction(client, device, 'remove');
  await postDeviceAction(client, device, 'remove');

  expect(await listNotifications(client)).toMatchObject([{ title: 'Your device was removed' }]);
});

describe('a client with two vehicles', () => {
  async function createClientWithTwoDevices() {
    const client = await createClient({ nextBillingDate: '2027-01-21' });
    await createDevice(client);
    return { client, secondDevice: await installInNewVehicle(client) };
  }

  async function runNextBillingCycle() {
    setTime('2027-01-21T15:00:00Z');
    await runJob('run_daily_billing');
    await runDueJobs();
  }

  it('is billed one monthly fee per device', async () => {
    const { client } = await createClientWithTwoDevices();

    await runNextBillingCycle();

    expect(await getBalanceCents(client)).toBe(2 * 8900);
  });

  it('is not billed for a removed device', async () => {
    const { client, secondDevice } = await createClientWithTwoDevices();
    await postDeviceAction(client, secondDevice, 'remove');

    await runNextBillingCycle();

    expect(await getBalanceCents(client)).toBe(8900);
  });

  it('gets an unlock code for the chosen device only', async () => {
    const { client, secondDevice } = await createClientWithTwoDevices();
    const method = await createPaymentMethod(client);

    await postUnlockPurchase({ ...client, method, device: secondDevice });

    expect(await listRows('unlock_codes')).toMatchObject([{ deviceId: secondDevice.id }]);
  });
});
