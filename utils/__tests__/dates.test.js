import {
  countDaysUntil,
  DATE_FORMATS,
  formatCentreTime,
  formatDate,
  formatTimeUntil,
} from '../dates';

it('formats a calendar date without shifting its day', () => {
  expect(formatDate('2027-01-15')).toBe('Jan 15, 2027');
});

it("formats a centre's time by its own offset", () => {
  expect(formatCentreTime('2027-03-14T23:30:00-05:00', DATE_FORMATS.weekdayTime)).toBe(
    'Sun, Mar 14 at 11:30 PM',
  );
});

it.each([
  ['2027-01-14T04:59:00Z', 1],
  ['2027-01-14T05:00:00Z', 0],
])("counts days from %s by the centre's midnight", (now, expectedDayCount) => {
  expect(countDaysUntil('2027-01-14T11:00:00-05:00', new Date(now))).toBe(expectedDayCount);
});

it.each([
  ['2027-01-03T23:59:00Z', '2 days'],
  ['2027-01-02T23:59:00Z', '47 hours'],
  ['2027-01-01T00:59:59Z', '59 minutes'],
])('rounds the time until %s down', (instant, expectedText) => {
  expect(formatTimeUntil(instant, new Date('2027-01-01T00:00:00Z'))).toBe(expectedText);
});
