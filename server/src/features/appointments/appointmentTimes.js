import { addDuration, formatZonedInstant, getTimeZoneLabel } from '../../utils/dates.js';

export function getChangeDeadline(startsAt) {
  return addDuration(startsAt, { hours: -24 });
}

export function getCheckInOpening(startsAt) {
  return addDuration(startsAt, { minutes: -60 });
}

/** The times of an appointment as the API sends them: in the centre's time zone, with its label. */
export function formatAppointmentTimes({ startsAt, endsAt, timeZone }) {
  return {
    startsAt: formatZonedInstant(startsAt, timeZone),
    endsAt: formatZonedInstant(endsAt, timeZone),
    checkInOpensAt: formatZonedInstant(getCheckInOpening(startsAt), timeZone),
    timeZoneLabel: getTimeZoneLabel(startsAt, timeZone),
  };
}
