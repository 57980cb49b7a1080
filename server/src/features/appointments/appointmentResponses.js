import { formatZonedInstant } from '../../utils/dates.js';
import { formatAppointmentTimes, getChangeDeadline } from './appointmentTimes.js';

/** Converts a repository row to `appointmentSchema`. */
export function formatAppointment(appointment) {
  const { sequenceNumber, client, timeZone, checkedInAt, ...fields } = appointment;
  return {
    ...fields,
    ...formatAppointmentTimes(appointment),
    changeDeadlineAt: formatZonedInstant(getChangeDeadline(appointment.startsAt), timeZone),
    checkedInAt: checkedInAt && formatZonedInstant(checkedInAt, timeZone),
  };
}

/** Converts a repository row to `staffAppointmentSchema`. */
export function formatStaffAppointment(appointment) {
  return { ...formatAppointment(appointment), client: appointment.client };
}
