import { getBookingOption, isNearby } from '../centres';
import { formatDistance, getDistanceKm } from '../geography';
import { getOpeningStatus, listWeeklyHours } from '../openingHours';

const CENTRE = {
  active: true,
  services: ['installation'],
  hoursJson: {
    mon: { opens: '08:00', closes: '17:30' },
    fri: { opens: '12:00', closes: '20:00' },
  },
  utcOffsets: [
    { startsAt: '2027-01-01T00:00:00Z', offsetMinutes: -360, label: 'CST' },
    { startsAt: '2027-03-14T08:00:00Z', offsetMinutes: -300, label: 'CDT' },
  ],
};

function createPhoneTime(instant, utcOffsetMinutes = 0) {
  return Object.assign(new Date(instant), { getTimezoneOffset: () => -utcOffsetMinutes });
}

describe('getOpeningStatus', () => {
  it.each([
    ['2027-01-11T07:59:00-06:00', 'Opens at 8 AM CST'],
    ['2027-01-11T08:00:00-06:00', 'Open until 5:30 PM CST'],
    ['2027-01-11T17:29:00-06:00', 'Open until 5:30 PM CST'],
    ['2027-01-11T17:30:00-06:00', 'Opens Fri 12 PM CST'],
    ['2027-01-15T19:00:00-06:00', 'Open until 8 PM CST'],
    ['2027-01-16T10:00:00-06:00', 'Opens Mon 8 AM CST'],
  ])('at %s is "%s"', (instant, expectedLabel) => {
    expect(getOpeningStatus(CENTRE, createPhoneTime(instant)).label).toBe(expectedLabel);
  });

  it('applies a daylight saving change that follows the last refresh', () => {
    expect(getOpeningStatus(CENTRE, new Date('2027-03-15T08:00:00-05:00')).isOpen).toBe(true);
  });

  it('omits the time zone when the phone shares it', () => {
    const now = createPhoneTime('2027-01-11T09:00:00-06:00', -360);

    expect(getOpeningStatus(CENTRE, now).label).toBe('Open until 5:30 PM');
  });

  it('suggests a call when no hours are published', () => {
    expect(getOpeningStatus({ ...CENTRE, hoursJson: {} }, new Date()).label).toBe('Call for hours');
  });
});

it("marks today by the centre's calendar", () => {
  const days = listWeeklyHours(CENTRE, new Date('2027-01-12T03:00:00Z'));

  expect(days.filter((day) => day.isToday)).toMatchObject([{ dayName: 'Monday' }]);
});

it('measures 328 km from Washington to New York', () => {
  const distanceKm = getDistanceKm({ lat: 38.9072, lng: -77.0369 }, { lat: 40.7128, lng: -74.006 });

  expect(distanceKm).toBeCloseTo(328, 0);
});

it.each([
  [2.44, '2.4 km'],
  [9.96, '10 km'],
  [1250.2, '1,250 km'],
])('formats distanceKm=%d as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [100, true],
  [100.1, false],
])('treats distanceKm=%d as nearby: %s', (distanceKm, expected) => {
  expect(isNearby({ distanceKm })).toBe(expected);
});

it.each([
  ['prospect', 'Book here'],
  ['enrolled_pending', 'Book here'],
  ['installed', 'Book a service visit'],
  ['suspended', 'Book a service visit'],
  ['closed', undefined],
])('gives state=%s the booking label %s', (state, expectedLabel) => {
  expect(getBookingOption(CENTRE, state).label).toBe(expectedLabel);
});
