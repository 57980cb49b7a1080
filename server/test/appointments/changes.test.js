import { describe, expect, it } from 'vitest';
import { addDuration } from '../../src/utils/dates.js';
import { createCentre, createSlot } from '../factories/centres.js';
import { setTime } from '../support/testServer.js';
import {
  bookVisit,
  getBookedCount,
  getVisit,
  postVisitAction,
  putReminders,
} from './appointmentRequests.js';

function postReschedule(visit, slot) {
  return postVisitAction(visit, 'reschedule', { slotId: slot.id });
}

describe.each(['reschedule', 'cancel'])('the deadline to %s', (action) => {
  it.each([
    ['is open 1 ms before the last 24 hours', { hours: -24, milliseconds: -1 }, undefined],
    ['is closed 24 hours before the start', { hours: -24 }, 'CHANGES_CLOSED'],
  ])('%s', async (title, offset, expectedCode) => {
    const visit = await bookVisit();
    setTime(addDuration(visit.slot.startsAt, offset));

    const response = await postVisitAction(visit, action, { slotId: (await createSlot()).id });

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('reschedule', () => {
  it('moves the reservation to the new slot', async () => {
    const visit = await bookVisit();
    const newSlot = await createSlot();

    await postReschedule(visit, newSlot);

    expect([await getBookedCount(visit.slot), await getBookedCount(newSlot)]).toEqual([0, 1]);
  });

  it('keeps the reminder settings', async () => {
    const visit = await bookVisit();
    await putReminders(visit, ['sms'], [120]);

    const response = await postReschedule(visit, await createSlot());

    expect(response.body).toMatchObject({ reminderChannels: ['sms'], reminderLeads: [120] });
  });

  it('keeps the current slot when the new one is full', async () => {
    const visit = await bookVisit();

    await postReschedule(visit, await createSlot({ capacity: 1, booked: 1 })).expect(409);

    expect((await getVisit(visit)).slotId).toBe(visit.slot.id);
    expect(await getBookedCount(visit.slot)).toBe(1);
  });

  it('refuses a centre that lacks the service', async () => {
    const centre = await createCentre({ services: ['repair'] });

    const response = await postReschedule(
      await bookVisit(),
      await createSlot({ centreId: centre.id }),
    );

    expect(response.body.code).toBe('SERVICE_NOT_OFFERED');
  });

  it('accepts a retry of a move into the last 24 hours', async () => {
    const visit = await bookVisit();
    const nearSlot = await createSlot({ startsAt: addDuration(new Date(), { hours: 5 }) });
    await postReschedule(visit, nearSlot);

    expect((await postReschedule(visit, nearSlot)).status).toBe(200);
  });

  it('does not deadlock when two clients swap slots repeatedly', async () => {
    const visits = [await bookVisit(), await bookVisit()];
    const slots = visits.map(({ slot }) => slot);
    const statuses = new Set();

    for (let swapIndex = 0; swapIndex < 10; swapIndex += 1) {
      slots.reverse();
      const requests = visits.map((visit, index) => postReschedule(visit, slots[index]));
      for (const { status } of await Promise.all(requests)) statuses.add(status);
    }

    expect([...statuses]).toEqual([200]);
  });

  it('refuses a cancelled appointment', async () => {
    const visit = await bookVisit();
    await postVisitAction(visit, 'cancel');

    expect((await postReschedule(visit, visit.slot)).body.code).toBe('APPOINTMENT_STATUS_CONFLICT');
  });
});

it('releases the slot once for concurrent cancellations', async () => {
  const visit = await bookVisit({ booked: 1 });

  await Promise.all([postVisitAction(visit, 'cancel'), postVisitAction(visit, 'cancel')]);

  expect(await getBookedCount(visit.slot)).toBe(1);
});

describe('check-in', () => {
  const CHECKED_IN = { status: 'checked_in', checkInCode: expect.stringMatching(/^\d{6}$/) };

  it.each([
    ['14:59:59.999', { code: 'CHECK_IN_NOT_OPEN' }],
    ['15:00:00.000', CHECKED_IN],
    ['17:29:59.999', CHECKED_IN],
    ['17:30:00.000', { code: 'CHECK_IN_CLOSED' }],
  ])('applies the window of a 16:00 to 17:30 slot at %s', async (time, expectedBody) => {
    const visit = await bookVisit({ startsAt: '2027-01-14T16:00:00Z' });
    setTime(`2027-01-14T${time}Z`);

    expect((await postVisitAction(visit, 'check-in')).body).toMatchObject(expectedBody);
  });

  it('returns one code to concurrent requests', async () => {
    const visit = await bookVisit();
    setTime(visit.slot.startsAt);

    const [first, second] = await Promise.all([
      postVisitAction(visit, 'check-in').expect(200),
      postVisitAction(visit, 'check-in').expect(200),
    ]);

    expect(second.body.checkInCode).toBe(first.body.checkInCode);
  });

  it('refuses a cancelled appointment', async () => {
    const visit = await bookVisit();
    await postVisitAction(visit, 'cancel');
    setTime(visit.slot.startsAt);

    expect((await postVisitAction(visit, 'check-in')).body.code).toBe(
      'APPOINTMENT_STATUS_CONFLICT',
    );
  });
});
