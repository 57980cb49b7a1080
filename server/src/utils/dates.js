import { DateTime } from 'luxon';

// A `date` is a YYYY-MM-DD string. An `instant` is a Date or an ISO 8601 string.

function parseDate(date) {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
}

function parseInstant(instant, timeZone) {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone }).setLocale('en-US');
}

export function getLocalDate(instant, timeZone) {
  return parseInstant(instant, timeZone).toISODate();
}

export function getToday(timeZone) {
  return getLocalDate(new Date(), timeZone);
}

export function addDays(date, dayCount) {
  return parseDate(date).plus({ days: dayCount }).toISODate();
}

export function addMonths(date, monthCount) {
  return parseDate(date).plus({ months: monthCount }).toISODate();
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** The whole number of `unit` ('days' or 'months') from `fromDate` to `toDate`. */
export function countUnitsBetween(unit, fromDate, toDate) {
  return Math.floor(parseDate(toDate).diff(parseDate(fromDate), unit).get(unit));
}

/** Both dates are included. Zero if `toDate` precedes `fromDate`. */
export function countDaysInRange(fromDate, toDate) {
  return Math.max(countUnitsBetween('days', fromDate, toDate) + 1, 0);
}

export function hasPassed(instant) {
  return new Date(instant) <= new Date();
}

/** @param {import('luxon').DurationLikeObject} duration Such as `{ hours: -24 }`. */
export function addDuration(instant, duration) {
  return parseInstant(instant, 'utc').plus(duration).toJSDate();
}

/** `2027-01-14T11:00:00-05:00`. The app displays the wall-clock part without converting it. */
export function formatZonedInstant(instant, timeZone) {
  return parseInstant(instant, timeZone).toISO({ suppressMilliseconds: true });
}

/** `EST` */
export function getTimeZoneLabel(instant, timeZone) {
  return parseInstant(instant, timeZone).offsetNameShort;
}

/** `Jan 14, 2027` */
export function formatDate(date) {
  return parseDate(date).toFormat('LLL d, yyyy');
}

/** `Jan 14` */
export function formatMonthAndDay(date) {
  return parseDate(date).toFormat('LLL d');
}

/** `Jan 14, 2027` */
export function formatLocalDate(instant, timeZone) {
  return formatDate(getLocalDate(instant, timeZone));
}

/** `Jan 14, 2027 at 11:00 AM EST` */
export function formatTimestamp(instant, timeZone) {
  return parseInstant(instant, timeZone).toFormat("LLL d, yyyy 'at' h:mm a ZZZZ");
}

/** `Thu, Jan 14 at 11:00 AM EST` */
export function formatDateTime(instant, timeZone) {
  return parseInstant(instant, timeZone).toFormat("ccc, LLL d 'at' h:mm a ZZZZ");
}
