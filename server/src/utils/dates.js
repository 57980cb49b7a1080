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

/** `Thu, Jan 14 at 11:00 AM EST` */
export function formatDateTime(instant, timeZone) {
  return parseInstant(instant, timeZone).toFormat("ccc, LLL d 'at' h:mm a ZZZZ");
}
