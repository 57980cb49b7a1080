import { ConflictError, NotFoundError } from '../../http/errors.js';
import { hasPassed } from '../../utils/dates.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { syncReminderJobs } from '../reminders/reminders.service.js';
import { releaseSlot } from '../slots/slots.repository.js';
import { notifyAppointmentEvent } from './appointmentNotifications.service.js';
import {
  findAppointment,
  findUpcomingAppointment,
  updateAppointment,
} from './appointments.repository.js';
import { getChangeDeadline } from './appointmentTimes.js';

/** With `clientId`, another client's appointment is not found. Staff callers omit it. */
export async function getAppointment(database, { appointmentId, clientId }) {
  const appointment = await findAppointment(database, appointmentId);
  if (!appointment || (clientId && appointment.clientId !== clientId)) {
    throw new NotFoundError(`appointmentId=${appointmentId} does not exist`);
  }
  return appointment;
}

/**
 * Runs `callback(transaction, appointment)` under the lock of the appointment's account.
 * @param {{ appointmentId: string, clientId?: string }} reference
 */
export function runAppointmentTransaction(database, reference, callback) {
  return database.runTransaction(async (transaction) => {
    const { clientId } = await getAppointment(transaction, reference);
    await lockAccount(transaction, clientId);
    // The appointment can change during the wait for the lock.
    return callback(transaction, await getAppointment(transaction, reference));
  });
}

/** Every update goes through here, so that the reminder jobs always follow the appointment. */
export async function changeAppointment(transaction, { id }, changes) {
  await updateAppointment(transaction, id, changes);
  const appointment = await findAppointment(transaction, id);
  await syncReminderJobs(transaction, appointment);
  return appointment;
}

export function assertStatus({ id, status }, allowedStatuses) {
  if (allowedStatuses.includes(status)) return;
  throw new ConflictError(
    'APPOINTMENT_STATUS_CONFLICT',
    `appointmentId=${id} has status=${status}, expected ${allowedStatuses.join(' or ')}`,
  );
}

export function assertChangesOpen(appointment) {
  assertStatus(appointment, ['booked']);
  const deadline = getChangeDeadline(appointment.startsAt);
  if (hasPassed(deadline)) {
    throw new ConflictError(
      'CHANGES_CLOSED',
      `changeDeadlineAt=${deadline.toISOString()} has passed`,
    );
  }
}

async function recordOutcome(transaction, appointment, status) {
  await notifyAppointmentEvent(transaction, appointment, status);
  return changeAppointment(transaction, appointment, { status });
}

/** Cancels without checking the change deadline. */
export async function cancelAppointment(transaction, appointment) {
  if (appointment.status === 'cancelled') return appointment;
  assertStatus(appointment, ['booked', 'checked_in']);
  await releaseSlot(transaction, appointment.slotId);
  return recordOutcome(transaction, appointment, 'cancelled');
}

export function cancelBeforeDeadline(transaction, appointment) {
  if (appointment.status !== 'cancelled') assertChangesOpen(appointment);
  return cancelAppointment(transaction, appointment);
}

/**
 * The caller holds the account lock. A visit that has started or is checked in is left for staff to
 * record, because they can close an account during its removal visit.
 */
export async function cancelUpcomingAppointment(transaction, clientId) {
  const appointment = await findUpcomingAppointment(transaction, clientId);
  if (appointment?.status === 'booked' && !hasPassed(appointment.startsAt)) {
    await cancelAppointment(transaction, appointment);
  }
}

export function saveReminderSettings(transaction, appointment, reminderSettings) {
  assertStatus(appointment, ['booked']);
  return changeAppointment(transaction, appointment, reminderSettings);
}

/** A no-show can be completed, for a client who arrived late. */
export async function completeAppointment(transaction, appointment) {
  if (appointment.status === 'completed') return appointment;
  assertStatus(appointment, ['booked', 'checked_in', 'no_show']);
  return recordOutcome(transaction, appointment, 'completed');
}

export async function recordNoShow(transaction, appointment) {
  const { status, startsAt } = appointment;
  if (status === 'no_show') return appointment;
  assertStatus(appointment, ['booked', 'checked_in']);
  if (!hasPassed(startsAt)) {
    throw new ConflictError(
      'APPOINTMENT_NOT_STARTED',
      `startsAt=${startsAt.toISOString()} is in the future`,
    );
  }
  return recordOutcome(transaction, appointment, 'no_show');
}
