import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createCentre, createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import { listSentMessages, runDueJobs, setTime } from '../support/testServer.js';
import {
  bookVisit,
  getBookedCount,
  getVisit,
  postBooking,
  postVisitAction,
} from './appointmentRequests.js';

it("sends the times and deadlines in the centre's time zone", async () => {
  const centre = await createCentre({ timeZone: 'America/Chicago' });

  const visit = await bookVisit({ centreId: centre.id, startsAt: '2027-01-14T16:00:00Z' });

  expect(await getVisit(visit)).toMatchObject({
    status: 'booked',
    startsAt: '2027-01-14T10:00:00-06:00',
    changeDeadlineAt: '2027-01-13T10:00:00-06:00',
    checkInOpensAt: '2027-01-14T09:00:00-06:00',
    timeZoneLabel: 'CST',
  });
});

it('emails a confirmation with the time and the address', async () => {
  await bookVisit({ startsAt: '2027-01-14T16:00:00Z' });

  await runDueJobs();

  expect(listSentMessages('email')).toMatchObject([
    { text: expect.stringContaining('Thu, Jan 14 at 11:00 AM EST at Ballston, 4200 Wilson') },
  ]);
});

it('creates no appointment in a full slot', async () => {
  const slot = await createSlot({ capacity: 1, booked: 1 });

  const response = await postBooking(await createClient(), slot);

  expect(response.body.code).toBe('SLOT_FULL');
  expect(await listRows('appointments')).toEqual([]);
});

it('accepts one of ten concurrent bookings for a capacity of 1', async () => {
  const slot = await createSlot({ capacity: 1 });
  const clients = await Promise.all(Array.from({ length: 10 }, () => createClient()));

  const responses = await Promise.all(clients.map((client) => postBooking(client, slot)));

  expect(responses.filter(({ body }) => body.code === 'SLOT_FULL')).toHaveLength(9);
  expect(await listRows('appointments')).toHaveLength(1);
});

it('accepts one of two concurrent bookings by the same client', async () => {
  const client = await createClient();
  const slots = [await createSlot(), await createSlot()];

  const responses = await Promise.all(slots.map((slot) => postBooking(client, slot)));

  expect(responses.map(({ body }) => body.code).sort()).toEqual(['APPOINTMENT_EXISTS', undefined]);
});

it('returns the first appointment when a booking is repeated', async () => {
  const { id, client, slot } = await bookVisit({ capacity: 1 });

  const response = await postBooking(client, slot);

  expect([response.body.id, await getBookedCount(slot)]).toEqual([id, 1]);
});

it('allows a new booking once the previous slot has ended', async () => {
  const { client, slot } = await bookVisit();
  setTime(slot.endsAt);

  expect((await postBooking(client, await createSlot())).status).toBe(201);
});

it('refuses a slot that has started', async () => {
  const slot = await createSlot({ startsAt: new Date() });

  expect((await postBooking(await createClient(), slot)).body.code).toBe('SLOT_UNAVAILABLE');
});

it.each([
  [{ active: false }, 'SLOT_UNAVAILABLE'],
  [{ services: ['repair'] }, 'SERVICE_NOT_OFFERED'],
])('refuses an installation at a centre with %j', async (centreValues, expectedCode) => {
  const slot = await createSlot({ centreId: (await createCentre(centreValues)).id });

  expect((await postBooking(await createClient(), slot)).body.code).toBe(expectedCode);
});

it('replies 404 for an unknown slot', async () => {
  expect((await postBooking(await createClient(), { id: randomUUID() })).status).toBe(404);
});

it.each([
  ['prospect', 'installation', 201],
  ['enrolled_pending', 'repair', 403],
  ['installed', 'removal', 201],
  ['suspended', 'repair', 201],
  ['closed', 'installation', 403],
])('replies to state=%s booking service=%s with %i', async (state, service, expectedStatus) => {
  const client = await createClient({ state });

  expect((await postBooking(client, await createSlot(), { service })).status).toBe(expectedStatus);
});

it("lists only the client's appointments, most recently booked first", async () => {
  await bookVisit();
  const visit = await bookVisit();
  await postVisitAction(visit, 'cancel');
  await postBooking(visit.client, visit.slot);

  const response = await requestAs(visit.client).get('/appointments');

  expect(response.body.items.map(({ status }) => status)).toEqual(['booked', 'cancelled']);
});

it.each([
  ['get', ''],
  ['post', '/reschedule'],
  ['post', '/cancel'],
  ['post', '/check-in'],
  ['put', '/reminders'],
])("replies 404 to %s /appointments/:id%s for another client's id", async (method, suffix) => {
  const { id, slot } = await bookVisit();
  const request = requestAs(await createClient())[method](`/appointments/${id}${suffix}`);

  const response = await request.send({ slotId: slot.id, reminderChannels: [], reminderLeads: [] });

  expect(response.status).toBe(404);
});
