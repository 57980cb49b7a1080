import { describe, expect, it } from 'vitest';
import { createAppointment } from '../factories/appointments.js';
import { createSlot } from '../factories/centres.js';
import { createClient, PERSONAL_DETAILS } from '../factories/clients.js';
import { createDevice, VEHICLE_INPUT } from '../factories/devices.js';
import { createStaff } from '../factories/staff.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { getBalanceCents, listRows } from '../support/queries.js';
import {
  getLastOneTimeCode,
  listSentMessages,
  runDueJobs,
  runJob,
  setTime,
} from '../support/testServer.js';

const EMAIL = 'dana@example.org';
const DEVICE = { serial: 'SA-1', installedAt: '2026-06-20T15:00:00.000Z', vehicle: VEHICLE_INPUT };

async function postImport(overrides) {
  return requestAs(await createStaff())
    .post('/staff/clients/import')
    .send({
      email: EMAIL,
      ...PERSONAL_DETAILS,
      devices: [DEVICE],
      openingBalanceCents: 5000,
      nextBillingDate: '2027-01-21',
      ...overrides,
    });
}

it('creates an installed client with vehicle, device and opening balance', async () => {
  const response = await postImport({ openingBalanceDueDate: '2027-01-20' });

  expect(response.body).toMatchObject({
    ...PERSONAL_DETAILS,
    state: 'installed',
    account: { balanceCents: 5000, nextDueDate: '2027-01-20', nextBillingDate: '2027-01-21' },
    devices: [{ ...DEVICE, status: 'active' }],
  });
});

it.each([0, -1500])('accepts openingBalanceCents=%i', async (openingBalanceCents) => {
  const response = await postImport({ openingBalanceCents });

  expect(response.body.account.balanceCents).toBe(openingBalanceCents);
});

it('bills from the next billing date, with no past fee', async () => {
  const client = (await postImport()).body;
  setTime('2027-01-21T15:00:00Z');

  await runJob('run_daily_billing');
  await runDueJobs();

  expect(await getBalanceCents(client)).toBe(5000 + 8900);
});

it('makes the first sign-in that of an existing client', async () => {
  const { id } = (await postImport()).body;
  await requestAnonymously().post('/auth/start').send({ email: EMAIL });
  const code = getLastOneTimeCode();

  const response = await requestAnonymously().post('/auth/verify').send({ email: EMAIL, code });

  expect(response.body).toMatchObject({ clientId: id, isNewClient: false });
});

it('sends no email to a client who has never signed in', async () => {
  await postImport();
  await runDueJobs();

  expect(listSentMessages('email')).toEqual([]);
});

it('posts one opening balance for concurrent identical requests', async () => {
  const responses = await Promise.all([postImport(), postImport()]);

  expect(responses.map(({ body }) => body.account.balanceCents)).toEqual([5000, 5000]);
});

it('returns the same client for a repeat after the billing date has passed', async () => {
  const { id } = (await postImport()).body;
  setTime('2027-02-01T15:00:00Z');

  expect((await postImport()).body.id).toBe(id);
});

it('refuses a different request for an imported address', async () => {
  const { id } = (await postImport()).body;

  const response = await postImport({ openingBalanceCents: 6000 });

  expect(response.body).toMatchObject({ code: 'CLIENT_EXISTS', clientId: id });
});

it('creates no client when the serial is in use', async () => {
  await createDevice(await createClient(), { serial: DEVICE.serial });

  const response = await postImport();

  expect([response.body.code, (await listRows('clients')).length]).toEqual(['SERIAL_IN_USE', 1]);
});

it.each([
  ['nextBillingDate', { nextBillingDate: '2027-01-10' }],
  ['nextBillingDate', { nextBillingDate: '2027-01-29' }],
  ['devices', { devices: [DEVICE, { ...DEVICE, serial: 'SA-2' }] }],
  ['devices.0.vehicle', { devices: [{ ...DEVICE, vehicle: null }] }],
  ['devices.0.installedAt', { devices: [{ ...DEVICE, installedAt: '2027-02-01T00:00:00Z' }] }],
])('refuses an invalid %s (case %#)', async (fieldPath, overrides) => {
  const response = await postImport(overrides);

  expect(Object.keys(response.body.errors)).toEqual([fieldPath]);
});

describe('an address that already signed in as a prospect', () => {
  it('keeps its session, which now has the imported account', async () => {
    const prospect = await createClient({ state: 'prospect', email: EMAIL });

    await postImport();

    expect((await requestAs(prospect).get('/home')).body).toMatchObject({
      client: { state: 'installed', firstName: 'Dana' },
      account: { balanceCents: 5000 },
    });
  });

  it('has its booked installation cancelled', async () => {
    const prospect = await createClient({ state: 'prospect', email: EMAIL });
    await createAppointment(prospect, await createSlot());

    await postImport();

    expect(await listRows('appointments')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is notified by email', async () => {
    await createClient({ state: 'prospect', email: EMAIL });

    await postImport();
    await runDueJobs();

    expect(listSentMessages('email')).toMatchObject([{ subject: 'Your account is ready' }]);
  });
});
