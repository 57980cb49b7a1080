import { addDuration, formatZonedInstant } from '../../utils/dates.js';
import { getUtcOffset } from '../centres/utcOffsets.js';

export function getChangeDeadline(startsAt) {
  return addDuration(startsAt, { hours: -24 });
}

export function getCheckInOpening(startsAt) {
  return addDuration(startsAt, { minutes: -60 });
}

// The cached offset avoids an Intl time zone lookup for each time.
function formatCentreTime(instant, timeZone) {
  return formatZonedInstant(instant, getUtcOffset(timeZone, new Date(instant)).offsetMinutes);
}

/** The times of an appointment as the API sends them: in the centre's time zone, with its label. */
export function formatAppointmentTimes({ startsAt, endsAt, timeZone }) {
  return {
    startsAt: formatCentreTime(startsAt, timeZone),
    endsAt: formatCentreTime(endsAt, timeZone),
    checkInOpensAt: formatCentreTime(getCheckInOpening(startsAt), timeZone),
    timeZoneLabel: getUtcOffset(timeZone, new Date(startsAt)).label,
  };
}
