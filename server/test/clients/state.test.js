import { expect, it } from 'vitest';
import { createAppointment } from '../factories/appointments.js';
import { createAutopay } from '../factories/autopay.js';
import { createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createDevice } from '../factories/devices.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { listNotifications, listRows } from '../support/queries.js';
import { listSentMessages, runDueJobs } from '../support/testServer.js';

async function putState(client, state, reason) {
  return requestAs(await createStaff())
    .put(`/staff/clients/${client.id}/state`)
    .send({ state, reason });
}

it.each([
  ['enrolled_pending', 'closed'],
  ['installed', 'suspended'],
  ['installed', 'closed'],
  ['suspended', 'installed'],
  ['suspended', 'closed'],
  ['closed', 'enrolled_pending'],
])('changes state=%s to state=%s', async (state, nextState) => {
  const response = await putState(await createClient({ state }), nextState);

  expect(response.body.state).toBe(nextState);
});

it.each([
  ['prospect', 'enrolled_pending'],
  ['enrolled_pending', 'installed'],
  ['installed', 'prospect'],
  ['closed', 'installed'],
])('refuses to change state=%s to state=%s', async (state, nextState) => {
  const response = await putState(await createClient({ state }), nextState);

  expect(response.body.code).toBe('STATE_TRANSITION_NOT_ALLOWED');
});

it('emails the change with its reason', async () => {
  await putState(await createClient(), 'suspended', 'Missed service visit');
  await runDueJobs();

  expect(listSentMessages('email')).toMatchObject([
    { text: expect.stringContaining('Reason: Missed service visit') },
  ]);
});

it('notifies the client once when the request is repeated', async () => {
  const client = await createClient();

  await putState(client, 'suspended');
  await putState(client, 'suspended');

  expect(await listNotifications(client)).toMatchObject([{ kind: 'account' }]);
});

it('turns autopay off on closing', async () => {
  const client = await createClient();
  await createAutopay(await createPaymentMethod(client), { nextRunDate: '2027-01-15' });

  const response = await putState(client, 'closed');

  expect(response.body.autopay.enabled).toBe(false);
});

it('cancels the upcoming appointment on closing', async () => {
  const client = await createClient();
  await createAppointment(client, await createSlot());

  await putState(client, 'closed');

  expect(await listRows('appointments')).toMatchObject([{ status: 'cancelled' }]);
});

it.each([
  ['checked_in', '2027-01-11T15:30Z'],
  ['booked', '2027-01-11T14:30Z'],
])('keeps a %s visit that starts at %s on closing at 15:00', async (status, startsAt) => {
  const client = await createClient();
  await createAppointment(client, await createSlot({ startsAt }), { service: 'removal', status });

  await putState(client, 'closed');

  expect(await listRows('appointments')).toMatchObject([{ status }]);
});

it('refuses to close an account that has an active device', async () => {
  const client = await createClient();
  await createDevice(client);

  expect((await putState(client, 'closed')).body.code).toBe('DEVICE_STILL_ACTIVE');
});
