import { DateTime } from 'luxon';
import { formatDate, getLocalDate } from '../utils/dates.js';

// A PDF is read long after it is issued, so each of its dates has a year.

/** `Jan 14, 2027` */
export function formatLocalDate(instant, timeZone) {
  return formatDate(getLocalDate(instant, timeZone));
}

/** `Jan 14, 2027 at 11:00 AM EST` */
export function formatTimestamp(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone })
    .setLocale('en-US')
    .toFormat("LLL d, yyyy 'at' h:mm a ZZZZ");
}
