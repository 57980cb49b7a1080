import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createDevice, createVehicle, VEHICLE_INPUT } from '../factories/devices.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';

function postVehicle(client, overrides) {
  return requestAs(client)
    .post('/vehicles')
    .send({ ...VEHICLE_INPUT, ...overrides });
}

it('lists each vehicle with its newest device', async () => {
  const client = await createClient();
  const { vehicleId } = await createDevice(client, { status: 'removed' });
  const replacement = await createDevice(client, { vehicleId });
  await createVehicle(client);

  const response = await requestAs(client).get('/vehicles');

  expect(response.body.items).toMatchObject([{ device: { id: replacement.id } }, { device: null }]);
});

it.each(['/vehicles', '/devices'])("omits other clients' rows from %s", async (path) => {
  await createDevice(await createClient());

  const response = await requestAs(await createClient()).get(path);

  expect(response.body.items).toEqual([]);
});

it('accepts a VIN in lower case with spaces and hyphens', async () => {
  const response = await postVehicle(await createClient(), { vin: ' 4s4 bsanc2-k3286140' });

  expect([response.status, response.body.vin]).toEqual([201, '4S4BSANC2K3286140']);
});

it.each([{ vin: '4S4BSANC2K328614O' }, { vin: '4S4BSANC2' }, { year: 2030 }, { make: ' ' }])(
  'refuses %j',
  async (values) => {
    const response = await postVehicle(await createClient(), values);

    expect(Object.keys(response.body.errors)).toEqual(Object.keys(values));
  },
);

it('refuses a VIN that the client already has', async () => {
  const client = await createClient();
  await postVehicle(client);

  expect((await postVehicle(client)).body.code).toBe('VEHICLE_EXISTS');
});

it('enforces the limit of 10 vehicles under concurrent requests', async () => {
  const client = await createClient();
  for (let count = 0; count < 9; count += 1) await createVehicle(client);

  const responses = await Promise.all([
    postVehicle(client),
    postVehicle(client, { vin: '1FTEW1EP5JFA31862' }),
  ]);

  const errorCodes = responses.map(({ body }) => body.code).filter(Boolean);
  expect(errorCodes).toEqual(['VEHICLE_LIMIT_REACHED']);
});

it.each(['prospect', 'closed'])('refuses a vehicle from state=%s', async (state) => {
  expect((await postVehicle(await createClient({ state }))).status).toBe(403);
});

it('shows staff an added vehicle with its client', async () => {
  const client = await createClient();
  await createDevice(client);
  await postVehicle(client);

  const response = await requestAs(await createStaff()).get('/staff/vehicles/awaiting-device');

  expect(response.body.items).toMatchObject([
    { vin: VEHICLE_INPUT.vin, client: { id: client.id } },
  ]);
});

describe('staff', () => {
  async function sendStaffRequest(method, { clientId, id }, body) {
    const request = requestAs(await createStaff())[method];
    return request(`/staff/clients/${clientId}/vehicles/${id}`).send(body);
  }

  it('correct the plate of a vehicle', async () => {
    const vehicle = await createVehicle(await createClient(), VEHICLE_INPUT);

    const response = await sendStaffRequest('put', vehicle, { ...VEHICLE_INPUT, plate: 'NEW-1' });

    expect(response.body).toMatchObject({ id: vehicle.id, plate: 'NEW-1' });
  });

  it("cannot give a vehicle the VIN of the client's other vehicle", async () => {
    const client = await createClient();
    await createVehicle(client, VEHICLE_INPUT);

    const response = await sendStaffRequest('put', await createVehicle(client), VEHICLE_INPUT);

    expect(response.body.code).toBe('VEHICLE_EXISTS');
  });

  it('delete a vehicle that never had a device', async () => {
    const client = await createClient();

    await sendStaffRequest('delete', await createVehicle(client));

    expect((await requestAs(client).get('/vehicles')).body.items).toEqual([]);
  });

  it('cannot delete a vehicle whose device was removed', async () => {
    const { clientId, vehicleId } = await createDevice(await createClient(), { status: 'removed' });

    const response = await sendStaffRequest('delete', { clientId, id: vehicleId });

    expect(response.body.code).toBe('VEHICLE_HAS_DEVICE');
  });

  it.each(['put', 'delete'])("get a 404 from %s with another client's id", async (method) => {
    const { id } = await createVehicle(await createClient());
    const { id: clientId } = await createClient();

    expect((await sendStaffRequest(method, { clientId, id }, VEHICLE_INPUT)).status).toBe(404);
  });
});
