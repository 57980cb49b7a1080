import { createSinglePage } from '../../db/pagination.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { formatZonedInstant } from '../../utils/dates.js';
import { getCentre } from '../centres/centres.service.js';
import { getUtcOffset } from '../centres/utcOffsets.js';
import {
  findSlot,
  insertSlots,
  listFutureSlots,
  listSlotsByDate,
  listSlotsByStart,
  updateSlotCapacity,
} from './slots.repository.js';

export const MAX_LISTED_SLOTS = 500;

// A reply holds hundreds of slots, and an Intl time zone lookup for each would dominate its cost.
function formatSlot(slot, { timeZone }) {
  const { offsetMinutes, label } = getUtcOffset(timeZone, slot.startsAt);
  return {
    ...slot,
    startsAt: formatZonedInstant(slot.startsAt, offsetMinutes),
    endsAt: formatZonedInstant(slot.endsAt, offsetMinutes),
    timeZoneLabel: label,
  };
}

function createSlotPage(slots, centre) {
  return createSinglePage(slots.map((slot) => formatSlot(slot, centre)));
}

export async function getFutureSlots(database, centreId) {
  const centre = await getCentre(database, centreId);
  const slots = centre.active ? await listFutureSlots(database, centreId, MAX_LISTED_SLOTS) : [];
  return createSlotPage(slots, centre);
}

export async function getSlotsByDate(database, centreId, dateRange) {
  const centre = await getCentre(database, centreId);
  return createSlotPage(await listSlotsByDate(database, centre, dateRange), centre);
}

export async function publishSlots(database, centreId, slotInputs) {
  const centre = await getCentre(database, centreId);
  // ISO 8601 allows offsets and precisions that PostgreSQL refuses or rounds.
  const slots = slotInputs.map(({ startsAt, endsAt, capacity }) => ({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
    capacity,
  }));
  await insertSlots(database, centreId, slots);
  const startInstants = slots.map((slot) => slot.startsAt);
  return createSlotPage(await listSlotsByStart(database, centreId, startInstants), centre);
}

export async function changeSlotCapacity(database, slotId, capacity) {
  const updatedSlot = await updateSlotCapacity(database, slotId, capacity);
  if (updatedSlot) return formatSlot(updatedSlot, await getCentre(database, updatedSlot.centreId));

  const slot = requireRecord(await findSlot(database, slotId), `slotId=${slotId}`);
  throw new ConflictError(
    'CAPACITY_BELOW_BOOKED',
    `capacity=${capacity} is less than booked=${slot.booked}`,
  );
}
