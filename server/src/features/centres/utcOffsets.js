import { IANAZone } from 'luxon';
import { getTimeZoneLabel } from '../../utils/dates.js';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

const offsetsByZoneAndYear = new Map();

/** Bisects an interval that contains one offset change, down to the minute of the change. */
function findTransitionMs(zone, startMs, endMs) {
  const minuteCount = (endMs - startMs) / MINUTE_MS;
  if (minuteCount === 1) return endMs;
  const middleMs = startMs + Math.floor(minuteCount / 2) * MINUTE_MS;
  return zone.offset(middleMs) === zone.offset(startMs)
    ? findTransitionMs(zone, middleMs, endMs)
    : findTransitionMs(zone, startMs, middleMs);
}

function computeUtcOffsets(timeZone, year) {
  const zone = IANAZone.create(timeZone);
  const startTimesMs = [Date.UTC(year, 0)];
  for (let weekMs = startTimesMs[0]; weekMs < Date.UTC(year + 2, 0); weekMs += WEEK_MS) {
    if (zone.offset(weekMs) !== zone.offset(weekMs + WEEK_MS)) {
      startTimesMs.push(findTransitionMs(zone, weekMs, weekMs + WEEK_MS));
    }
  }
  return startTimesMs.map((startMs) => ({
    startsAt: new Date(startMs).toISOString(),
    offsetMinutes: zone.offset(startMs),
    label: getTimeZoneLabel(startMs, timeZone),
  }));
}

/**
 * The offsets of `timeZone` in `year` and the next. The app has no reliable time zone data, and
 * needs these to tell a centre's local time offline, across a daylight saving change too.
 */
export function listUtcOffsets(timeZone, year = new Date().getUTCFullYear()) {
  const cacheKey = `${timeZone} ${year}`;
  if (!offsetsByZoneAndYear.has(cacheKey)) {
    offsetsByZoneAndYear.set(cacheKey, computeUtcOffsets(timeZone, year));
  }
  return offsetsByZoneAndYear.get(cacheKey);
}

/** The offset in effect at the Date `instant`. */
export function getUtcOffset(timeZone, instant) {
  const isoInstant = instant.toISOString();
  const utcOffsets = listUtcOffsets(timeZone, instant.getUTCFullYear());
  return utcOffsets.findLast(({ startsAt }) => startsAt <= isoInstant);
}
