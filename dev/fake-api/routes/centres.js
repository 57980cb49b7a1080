import dayjs from 'dayjs';
import { CENTRES } from '../../../server/dev/seed/centres.js';
import { createId, createPage, findById, getDateFromToday } from '../fixtureValues.js';

const UTC_OFFSETS = [{ startsAt: '2020-01-01T00:00:00Z', offsetMinutes: -300, label: 'EST' }];
const POSTCODE_ORIGIN = { locality: 'Arlington, VA', lat: 38.8871, lng: -77.0932 };
const SLOT_TIMES = [
  { start: '08:00', end: '09:30', booked: 0 },
  { start: '09:30', end: '11:00', booked: 2 },
  { start: '11:00', end: '12:30', booked: 0 },
  { start: '13:00', end: '14:30', booked: 1 },
  { start: '14:30', end: '16:00', booked: 0 },
];

function createSlots(centre) {
  return Array.from({ length: 10 }, (_, index) => getDateFromToday(index + 3))
    .filter((date) => centre.hoursJson[dayjs(date).format('ddd').toLowerCase()])
    .flatMap((date) =>
      SLOT_TIMES.map(({ start, end, booked }) => ({
        centreId: centre.id,
        startsAt: `${date}T${start}:00-05:00`,
        endsAt: `${date}T${end}:00-05:00`,
        timeZoneLabel: 'EST',
        capacity: 2,
        booked,
      })),
    );
}

export function createFixtures() {
  const centres = CENTRES.slice(0, 10).map((centre, index) => ({
    ...centre,
    id: createId(30 + index),
    utcOffsets: UTC_OFFSETS,
  }));
  const slots = centres
    .flatMap(createSlots)
    .map((slot, index) => ({ ...slot, id: createId(1000 + index) }));
  return { centres, slots };
}

const sample = { params: { id: createId(30) } };

export const routes = [
  {
    method: 'get',
    path: '/centres',
    sample: { query: { postcode: '22201' } },
    handler: ({ store, query: { postcode } }) => ({
      ...createPage(store.centres.filter((centre) => centre.active)),
      origin: postcode ? { ...POSTCODE_ORIGIN, postcode } : null,
    }),
  },
  {
    method: 'get',
    path: '/centres/:id',
    sample,
    handler: ({ store, params }) => findById(store.centres, params.id),
  },
  {
    method: 'get',
    path: '/centres/:id/slots',
    sample,
    handler: ({ store, params }) =>
      createPage(store.slots.filter((slot) => slot.centreId === params.id)),
  },
];
