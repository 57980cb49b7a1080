import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { releaseSlot, reserveSlot } from '../../src/features/slots/slots.repository.js';
import { createCentre, createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { database, START_TIME } from '../support/testServer.js';

const SLOT_INPUT = {
  startsAt: '2027-01-14T11:00:00-05:00',
  endsAt: '2027-01-14T12:30:00-05:00',
  capacity: 2,
};

async function getSlots(centreId) {
  return requestAs(await createClient()).get(`/centres/${centreId}/slots`);
}

async function postSlots(centreId, slots) {
  return requestAs(await createStaff())
    .post(`/staff/centres/${centreId}/slots`)
    .send({ slots });
}

async function patchCapacity(slotId, capacity) {
  return requestAs(await createStaff())
    .patch(`/staff/slots/${slotId}`)
    .send({ capacity });
}

async function getSlotsByDate(centreId, dateRange) {
  return requestAs(await createStaff())
    .get(`/staff/centres/${centreId}/slots`)
    .query(dateRange);
}

describe('GET /centres/:id/slots', () => {
  it("gives times in the centre's time zone across a daylight saving change", async () => {
    const { id: centreId } = await createCentre({ timeZone: 'America/Chicago' });
    await createSlot({ centreId, startsAt: '2027-03-14T14:00:00Z' });
    await createSlot({ centreId, startsAt: '2027-03-13T14:00:00Z' });

    expect((await getSlots(centreId)).body.items).toMatchObject([
      { startsAt: '2027-03-13T08:00:00-06:00', timeZoneLabel: 'CST' },
      { startsAt: '2027-03-14T09:00:00-05:00', timeZoneLabel: 'CDT' },
    ]);
  });

  it('includes a full slot', async () => {
    const slot = await createSlot({ capacity: 1, booked: 1 });

    expect((await getSlots(slot.centreId)).body.items).toMatchObject([{ capacity: 1, booked: 1 }]);
  });

  it('omits a slot that has started', async () => {
    const slot = await createSlot({ startsAt: START_TIME });

    expect((await getSlots(slot.centreId)).body.items).toEqual([]);
  });

  it('omits the slots of an inactive centre', async () => {
    const { id: centreId } = await createCentre({ active: false });
    await createSlot({ centreId });

    expect((await getSlots(centreId)).body.items).toEqual([]);
  });

  it('replies 404 to an unknown centre', async () => {
    expect((await getSlots(randomUUID())).status).toBe(404);
  });
});

describe('reservation', () => {
  it('admits only as many concurrent reservations as the capacity', async () => {
    const slot = await createSlot({ capacity: 3 });

    const results = await Promise.all(
      Array.from({ length: 20 }, () => reserveSlot(database, slot.id)),
    );

    expect(results.filter(Boolean)).toHaveLength(3);
  });

  it('succeeds once a full slot is released', async () => {
    const slot = await createSlot({ capacity: 1, booked: 1 });

    await releaseSlot(database, slot.id);

    expect(await reserveSlot(database, slot.id)).toBe(true);
  });
});

describe('staff routes', () => {
  it('publishes slots to clients', async () => {
    const centre = await createCentre();

    await postSlots(centre.id, [SLOT_INPUT]);

    expect((await getSlots(centre.id)).body.items).toMatchObject([{ ...SLOT_INPUT, booked: 0 }]);
  });

  it('returns an existing slot unchanged when it is published again', async () => {
    const slot = await createSlot({ startsAt: SLOT_INPUT.startsAt, capacity: 5, booked: 4 });

    const { body } = await postSlots(slot.centreId, [SLOT_INPUT, SLOT_INPUT]);

    expect(body.items).toMatchObject([{ id: slot.id, capacity: 5, booked: 4 }]);
  });

  it.each([
    { endsAt: SLOT_INPUT.startsAt },
    { endsAt: '2027-01-15T12:30:00-05:00' },
    { startsAt: 'Thursday' },
    { capacity: -1 },
  ])('refuses a batch that contains %j', async (overrides) => {
    const centre = await createCentre();

    const { body } = await postSlots(centre.id, [SLOT_INPUT, { ...SLOT_INPUT, ...overrides }]);

    expect(body.code).toBe('VALIDATION_FAILED');
  });

  it("selects slots by the centre's calendar date", async () => {
    const { id, centreId } = await createSlot({ startsAt: '2027-01-14T23:30:00-05:00' });
    await createSlot({ centreId, startsAt: '2027-01-13T23:30:00-05:00' });
    await createSlot({ centreId, startsAt: '2027-01-15T00:00:00-05:00' });

    const { body } = await getSlotsByDate(centreId, { from: '2027-01-14', to: '2027-01-14' });

    expect(body.items).toMatchObject([{ id }]);
  });

  it('refuses a date range longer than 92 days', async () => {
    const centre = await createCentre();

    const { body } = await getSlotsByDate(centre.id, { from: '2027-01-01', to: '2027-04-04' });

    expect(Object.keys(body.errors)).toEqual(['to']);
  });

  it('lowers the capacity to the booked count', async () => {
    const slot = await createSlot({ capacity: 3, booked: 2 });

    expect((await patchCapacity(slot.id, 2)).body.capacity).toBe(2);
  });

  it('refuses a capacity below the booked count', async () => {
    const slot = await createSlot({ capacity: 3, booked: 2 });

    expect((await patchCapacity(slot.id, 1)).body.code).toBe('CAPACITY_BELOW_BOOKED');
  });

  it('replies 404 to a change of an unknown slot', async () => {
    expect((await patchCapacity(randomUUID(), 1)).status).toBe(404);
  });
});
