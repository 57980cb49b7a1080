import { countDaysUntil, DATE_FORMATS, formatCentreTime, hasPassed } from './dates';

function isUpcoming({ status, endsAt }, now) {
  return ['booked', 'checked_in'].includes(status) && !hasPassed(endsAt, now);
}

export function findUpcomingAppointment(appointments, now) {
  return appointments.find((appointment) => isUpcoming(appointment, now)) ?? null;
}

/**
 * The status, with `booked` divided by the appointment's deadlines.
 * @returns {'changeable' | 'locked' | 'check_in_open' | 'ended' | 'checked_in' | 'completed'
 *   | 'cancelled' | 'no_show'}
 */
export function getAppointmentPhase(appointment, now) {
  const { status, changeDeadlineAt, checkInOpensAt, endsAt } = appointment;
  if (status !== 'booked') return status;
  if (hasPassed(endsAt, now)) return 'ended';
  if (hasPassed(checkInOpensAt, now)) return 'check_in_open';
  return hasPassed(changeDeadlineAt, now) ? 'locked' : 'changeable';
}

/** `Thu, Jan 14 at 11:00 AM EST`, for an appointment or a slot. */
export function formatVisitTime({ startsAt, timeZoneLabel }) {
  return `${formatCentreTime(startsAt, DATE_FORMATS.weekdayTime)} ${timeZoneLabel}`;
}

/** `Today`, `Tomorrow` or `Thu, Jan 14`, in the centre's time zone. */
export function formatRelativeDay(zonedInstant, now) {
  const dayName = ['Today', 'Tomorrow'][countDaysUntil(zonedInstant, now)];
  return dayName ?? formatCentreTime(zonedInstant, DATE_FORMATS.weekday);
}
