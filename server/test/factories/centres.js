import { addDuration } from '../../src/utils/dates.js';
import { createRow } from './factoryContext.js';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri'];

export const CENTRE_DETAILS = {
  name: 'Ballston',
  lat: 38.8821,
  lng: -77.1116,
  addressText: '4200 Wilson Boulevard, Arlington, VA 22203',
  phone: '+17035550111',
  timeZone: 'America/New_York',
  hoursJson: Object.fromEntries(WEEKDAYS.map((day) => [day, { opens: '08:00', closes: '18:00' }])),
  services: ['installation', 'repair', 'removal'],
};

export function createCentre(overrides = {}) {
  return createRow('service_centres', { ...CENTRE_DETAILS, active: true, ...overrides });
}

/** A 90-minute slot five days ahead, at a new centre unless `centreId` is given. */
export async function createSlot(overrides = {}) {
  const { startsAt = addDuration(new Date(), { days: 5 }) } = overrides;
  return createRow('slots', {
    centreId: overrides.centreId ?? (await createCentre()).id,
    startsAt,
    endsAt: addDuration(startsAt, { minutes: 90 }),
    capacity: 2,
    ...overrides,
  });
}
