import dayjs from 'dayjs';
import { INSTALLED_STATES } from '../constants/clientStates';
import { SERVICE_LABELS } from '../constants/services';
import { countDaysUntil, DATE_FORMATS, formatCentreTime, hasPassed } from './dates';
import { formatPhoneNumber } from './phoneNumbers';

const RECENTLY_ENDED_HOURS = 12;

export function isUpcoming({ status, endsAt }, now) {
  return ['booked', 'checked_in'].includes(status) && !hasPassed(endsAt, now);
}

export function findUpcomingAppointment(appointments, now) {
  return appointments.find((appointment) => isUpcoming(appointment, now)) ?? null;
}

/** The upcoming appointment, or one that ended recently and that staff have not resolved. */
export function findCheckInAppointment(appointments, now) {
  const earliestEnd = dayjs(now).subtract(RECENTLY_ENDED_HOURS, 'hour').toDate();
  return findUpcomingAppointment(appointments, earliestEnd);
}

/** The services that a booking can be for, the default first. A reschedule keeps its service. */
export function listBookableServices({ appointment, clientState }) {
  if (appointment) return [appointment.service];
  return INSTALLED_STATES.includes(clientState)
    ? ['repair', 'removal', 'installation']
    : ['installation'];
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

/** Calendars are often shared, so the title does not name the program. */
export function buildCalendarEvent({ service, startsAt, endsAt, centre }) {
  return {
    title: `${SERVICE_LABELS[service]} at ${centre.name}`,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    location: centre.addressText,
    notes: `Bring your licence and vehicle keys. Centre phone: ${formatPhoneNumber(centre.phone)}`,
  };
}

export function getBookingTitle(clientState) {
  return INSTALLED_STATES.includes(clientState) ? 'Book a service visit' : 'Book your installation';
}
