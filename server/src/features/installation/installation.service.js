import { ConflictError } from '../../http/errors.js';
import { formatStaffAppointment } from '../appointments/appointmentResponses.js';
import {
  assertStatus,
  changeAppointment,
  runAppointmentTransaction,
} from '../appointments/appointments.service.js';
import { installDevice } from '../devices/devices.service.js';

/** A completed appointment is accepted, for a retry or for a second vehicle at the same visit. */
export function completeInstallation(database, appointmentId, { vehicleId, serial }) {
  return runAppointmentTransaction(
    database,
    { appointmentId },
    async (transaction, appointment) => {
      const { clientId, service } = appointment;
      if (service !== 'installation') {
        throw new ConflictError(
          'NOT_AN_INSTALLATION',
          `appointmentId=${appointmentId} has service=${service}`,
        );
      }
      assertStatus(appointment, ['booked', 'checked_in', 'no_show', 'completed']);

      const device = await installDevice(transaction, { clientId, vehicleId, serial });
      const completed = await changeAppointment(transaction, appointment, { status: 'completed' });
      return { appointment: formatStaffAppointment(completed), device };
    },
  );
}
