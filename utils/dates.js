import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { formatCount } from './text';

dayjs.extend(utc);

export const DATE_FORMATS = {
  time: 'h:mm A',
  day: 'MMM D',
  date: 'MMM D, YYYY',
  dateTime: 'MMM D, YYYY, h:mm A',
  weekday: 'ddd, MMM D',
  weekdayTime: 'ddd, MMM D [at] h:mm A',
  month: 'MMMM YYYY',
  isoDate: 'YYYY-MM-DD',
};

/** Formats a YYYY-MM-DD date as it is, or an instant in the phone's time zone. */
export function formatDate(dateOrInstant, format = DATE_FORMATS.date) {
  return dayjs(dateOrInstant).format(format);
}

/** `Jan 20`, with the year when the date is more than six months away. */
export function formatShortDate(dateOrInstant) {
  const isNear = Math.abs(dayjs().diff(dateOrInstant, 'month')) < 6;
  return formatDate(dateOrInstant, isNear ? DATE_FORMATS.day : DATE_FORMATS.date);
}

// The server sends a centre's times with the centre's UTC offset, as 2027-01-14T11:00:00-05:00.
// Reading the wall-clock part as UTC avoids time zone data, which is unreliable on Hermes.
function parseWallClock(zonedInstant) {
  return dayjs.utc(zonedInstant.replace(/(Z|[+-]\d\d:\d\d)$/, ''));
}

/** Formats an instant in the time zone of the centre that it belongs to. */
export function formatCentreTime(zonedInstant, format) {
  return parseWallClock(zonedInstant).format(format);
}

/** Calendar days from today until `zonedInstant`, both in the centre's time zone. */
export function countDaysUntil(zonedInstant, now) {
  const wallClock = parseWallClock(zonedInstant);
  const wallClockNow = wallClock.subtract(dayjs(zonedInstant).diff(now), 'millisecond');
  return wallClock.startOf('day').diff(wallClockNow.startOf('day'), 'day');
}

/** `2 days`, `23 hours` or `5 minutes`, rounded down so that it never overstates the time left. */
export function formatTimeUntil(instant, now) {
  const minuteCount = dayjs(instant).diff(now, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) return formatCount(Math.floor(hourCount / 24), 'day');
  if (hourCount >= 1) return formatCount(hourCount, 'hour');
  return formatCount(Math.max(minuteCount, 1), 'minute');
}

export function hasPassed(instant, now) {
  return new Date(instant) <= now;
}

/** `1:40` */
export function formatDuration(totalSeconds) {
  const wholeSeconds = Math.floor(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
