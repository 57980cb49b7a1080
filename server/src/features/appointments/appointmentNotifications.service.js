import { formatDateTime, hasPassed } from '../../utils/dates.js';
import { formatPhoneNumber } from '../../utils/phoneNumbers.js';
import { buildDeepLink, DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { getChangeDeadline } from './appointmentTimes.js';

function describeVisit({ service, centre, startsAt, timeZone }) {
  return `${service} at ${centre.name} on ${formatDateTime(startsAt, timeZone)}`;
}

function describeBooking({ centre, startsAt, timeZone }) {
  const deadline = getChangeDeadline(startsAt);
  const changeAdvice = hasPassed(deadline)
    ? `If you can't make it, call ${formatPhoneNumber(centre.phone)}.`
    : `You can change it until ${formatDateTime(deadline, timeZone)}.`;
  const location = `${centre.name}, ${centre.addressText}`;
  return `${formatDateTime(startsAt, timeZone)} at ${location}. ${changeAdvice}`;
}

const CONTENT_BUILDERS = {
  booked: (appointment) => ({
    title: 'Appointment booked',
    body: `Your ${appointment.service} is on ${describeBooking(appointment)}`,
  }),
  rescheduled: (appointment) => ({
    title: 'Appointment rescheduled',
    body: `Your ${appointment.service} is now on ${describeBooking(appointment)} Remember to update your calendar.`,
  }),
  cancelled: (appointment) => ({
    title: 'Appointment cancelled',
    body: `Your ${describeVisit(appointment)} is cancelled.`,
  }),
  completed: (appointment) => ({
    title: 'Visit completed',
    body: `Your ${describeVisit(appointment)} is recorded as completed.`,
  }),
  no_show: (appointment) => ({
    title: 'We missed you at your appointment',
    body: `Your ${describeVisit(appointment)} is recorded as missed. Please book a new time as soon as you can.`,
  }),
};

/** @param {keyof CONTENT_BUILDERS} eventName */
export function notifyAppointmentEvent(transaction, appointment, eventName) {
  return createNotification(transaction, {
    ...CONTENT_BUILDERS[eventName](appointment),
    clientId: appointment.clientId,
    kind: 'appointment',
    deepLink: buildDeepLink(DEEP_LINKS.appointment, appointment.id),
    isEmailed: true,
  });
}
