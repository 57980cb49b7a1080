import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAppointment } from '../factories/appointments.js';
import { createCentre, createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createDevice, createVehicle } from '../factories/devices.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { getAccount, listNotifications, listRows } from '../support/queries.js';
import { advanceTime, setTime } from '../support/testServer.js';
import { bookVisit, getVisit, postVisitAction } from './appointmentRequests.js';

let staffApi;
beforeEach(async () => {
  staffApi = requestAs(await createStaff());
});

function postStaffAction(visit, action, body) {
  return staffApi.post(`/staff/appointments/${visit.id}/${action}`).send(body);
}

async function checkInNewVisit() {
  const visit = await bookVisit();
  setTime(visit.slot.startsAt);
  return (await postVisitAction(visit, 'check-in')).body;
}

it("lists a day in the centre's time zone, in start order", async () => {
  const { id: centreId } = await createCentre();
  const eveningVisit = await bookVisit({ centreId, startsAt: '2027-01-15T04:59:00Z' });
  const midnightVisit = await bookVisit({ centreId, startsAt: '2027-01-14T05:00:00Z' });
  await bookVisit({ centreId, startsAt: '2027-01-15T05:00:00Z' });
  await bookVisit({ startsAt: '2027-01-14T16:00:00Z' });

  const response = await staffApi.get(`/staff/centres/${centreId}/appointments?date=2027-01-14`);

  expect(response.body.items.map(({ id }) => id)).toEqual([midnightVisit.id, eveningVisit.id]);
});

it.each(['centres', 'clients'])('replies 404 for an unknown id under /staff/%s', async (name) => {
  const response = await staffApi.get(
    `/staff/${name}/${randomUUID()}/appointments?date=2027-01-14`,
  );

  expect(response.status).toBe(404);
});

it('finds the appointment and the client by check-in code', async () => {
  const { id, checkInCode } = await checkInNewVisit();

  const response = await staffApi.get(`/staff/check-ins/${checkInCode}`);

  expect(response.body).toMatchObject({ id, client: { lastName: 'Okafor' } });
});

it('does not find a check-in code after 24 hours', async () => {
  const { checkInCode } = await checkInNewVisit();
  advanceTime({ hours: 24 });

  expect((await staffApi.get(`/staff/check-ins/${checkInCode}`)).status).toBe(404);
});

it('books for a client', async () => {
  const path = `/staff/clients/${(await createClient()).id}/appointments`;

  await staffApi.post(path).send({ slotId: (await createSlot()).id, service: 'repair' });

  expect((await staffApi.get(path)).body.items).toMatchObject([
    { status: 'booked', service: 'repair' },
  ]);
});

it.each([
  ['cancel', 'cancelled'],
  ['complete', 'completed'],
  ['no-show', 'no_show'],
])('applies %s at the start time', async (action, expectedStatus) => {
  const visit = await bookVisit();
  setTime(visit.slot.startsAt);

  await postStaffAction(visit, action);

  expect((await getVisit(visit)).status).toBe(expectedStatus);
});

it('refuses a no-show before the start', async () => {
  const visit = await bookVisit();
  setTime(visit.slot.startsAt.getTime() - 1);

  expect((await postStaffAction(visit, 'no-show')).body.code).toBe('APPOINTMENT_NOT_STARTED');
});

it('notifies the client once of a repeated no-show', async () => {
  const visit = await bookVisit();
  setTime(visit.slot.endsAt);

  await postStaffAction(visit, 'no-show');
  await postStaffAction(visit, 'no-show');

  expect(await listNotifications(visit.client)).toMatchObject([
    { title: 'Appointment booked' },
    { title: 'We missed you at your appointment', deepLink: `pacewell://appointments/${visit.id}` },
  ]);
});

describe('complete-installation', () => {
  let visit;
  let device;
  beforeEach(async () => {
    visit = await bookVisit({ startsAt: '2027-01-14T16:00:00Z' });
    device = { vehicleId: (await createVehicle(visit.client)).id, serial: 'SA-300100' };
    setTime(visit.slot.endsAt);
  });

  const postInstallation = () => postStaffAction(visit, 'complete-installation', device);

  it('completes the appointment, activates the device and installs the client', async () => {
    expect((await postInstallation()).body).toMatchObject({
      appointment: { status: 'completed', client: { state: 'installed' } },
      device: { status: 'active', serial: 'SA-300100' },
    });
  });

  it('starts billing on the next day', async () => {
    await postInstallation();

    expect((await getAccount(visit.client)).nextBillingDate).toBe('2027-01-15');
  });

  it('creates one device when it is repeated', async () => {
    await Promise.all([postInstallation().expect(200), postInstallation().expect(200)]);

    expect(await listRows('devices')).toHaveLength(1);
  });

  it('leaves the appointment unchanged when the serial is in use', async () => {
    await createDevice(await createClient(), { serial: device.serial });

    expect((await postInstallation()).body.code).toBe('SERIAL_IN_USE');
    expect((await getVisit(visit)).status).toBe('booked');
  });

  it.each([
    [{ service: 'repair' }, 'NOT_AN_INSTALLATION'],
    [{ status: 'cancelled' }, 'APPOINTMENT_STATUS_CONFLICT'],
  ])('refuses an appointment with %j', async (values, expectedCode) => {
    visit = await createAppointment(visit.client, await createSlot(), values);

    expect((await postInstallation()).body.code).toBe(expectedCode);
  });

  it('refuses a prospect', async () => {
    visit = await bookVisit({ clientValues: { state: 'prospect' } });

    expect((await postInstallation()).body.code).toBe('STATE_NOT_ALLOWED');
  });
});
