import { createId, createPage, getDateFromToday, getInstantFromNow } from '../fixtureValues.js';

const DAYS_SINCE_INSTALLATION = 49;
const DAYS_SERVED = DAYS_SINCE_INSTALLATION + 1;
const DAYS_REMAINING = 131;
const RECORD_ID = createId(701);

const VEHICLE = {
  id: createId(10),
  make: 'Honda',
  model: 'Civic',
  year: 2021,
  plate: 'TKD-4821',
  vin: '2HGFC2F59MH541207',
};

function createProgramTerm() {
  const dates = {
    startDate: getDateFromToday(-DAYS_SINCE_INSTALLATION),
    endDate: getDateFromToday(DAYS_REMAINING),
  };
  return {
    ...dates,
    status: 'running',
    totalDays: DAYS_SERVED + DAYS_REMAINING,
    daysServed: DAYS_SERVED,
    daysRemaining: DAYS_REMAINING,
    activeDeviceCount: 1,
    removalDate: null,
    costs: {
      currency: 'USD',
      paidCents: 20300,
      creditedCents: 0,
      balanceCents: 5000,
      monthlyFeeCents: 8900,
      remainingCycleCount: 4,
      estimatedRemainingCents: 40600,
    },
    changes: [
      {
        ...dates,
        id: createId(700),
        kind: 'set',
        summary: 'Term set to 6 months',
        reason: 'As stated in the court order',
        createdAt: getInstantFromNow(-DAYS_SINCE_INSTALLATION, 'day'),
      },
    ],
  };
}

export function createFixtures() {
  return {
    programTerm: createProgramTerm(),
    vehicles: [VEHICLE],
    devices: [
      {
        id: createId(11),
        vehicleId: VEHICLE.id,
        serial: 'SA-204817',
        status: 'active',
        installedAt: getInstantFromNow(-DAYS_SINCE_INSTALLATION, 'day'),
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

function createPdfRoute(path, sampleId) {
  return {
    method: 'get',
    path,
    sendsFile: true,
    sample: { params: { id: sampleId } },
    handler: () => 'dev/fake-api/sampleDocument.pdf',
  };
}

export const routes = [
  { method: 'get', path: '/program-term', handler: ({ store }) => store.programTerm },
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
  {
    method: 'post',
    path: '/account-records',
    status: 201,
    handler: () => ({
      id: RECORD_ID,
      recordNo: 'AR-000042',
      createdAt: getInstantFromNow(0, 'day'),
      expiresAt: getInstantFromNow(90, 'day'),
    }),
  },
  createPdfRoute('/account-records/:id/file', RECORD_ID),
  createPdfRoute('/payments/:id/receipt', createId(100)),
];
