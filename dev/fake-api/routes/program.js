import { createId, createPage, getInstantFromNow } from '../fixtureValues.js';

const DAYS_SERVED = 49;

const VEHICLE = {
  id: createId(10),
  make: 'Honda',
  model: 'Civic',
  year: 2021,
  plate: 'TKD-4821',
  vin: '2HGFC2F59MH541207',
};

export function createFixtures() {
  return {
    vehicles: [VEHICLE],
    devices: [
      {
        id: createId(11),
        vehicleId: VEHICLE.id,
        serial: 'SA-204817',
        status: 'active',
        installedAt: getInstantFromNow(-DAYS_SERVED, 'day'),
        removedAt: null,
        vehicle: VEHICLE,
      },
    ],
  };
}

function attachDevice(store, vehicle) {
  const device = store.devices.findLast(({ vehicleId }) => vehicleId === vehicle.id);
  return { ...vehicle, device: device ?? null };
}

export const routes = [
  { method: 'get', path: '/devices', handler: ({ store }) => createPage(store.devices) },
  {
    method: 'get',
    path: '/vehicles',
    handler: ({ store }) =>
      createPage(store.vehicles.map((vehicle) => attachDevice(store, vehicle))),
  },
  {
    method: 'post',
    path: '/vehicles',
    status: 201,
    sample: { body: VEHICLE },
    handler({ store, body }) {
      const vehicle = { ...body, id: createId(710 + store.vehicles.length) };
      store.vehicles.push(vehicle);
      return attachDevice(store, vehicle);
    },
  },
];
