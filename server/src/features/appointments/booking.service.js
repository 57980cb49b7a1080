import { ConflictError, requireRecord } from '../../http/errors.js';
import { hasPassed } from '../../utils/dates.js';
import { assertClientState, INSTALLED_STATES, OPEN_STATES } from '../clients/clientStates.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEFAULT_REMINDER_SETTINGS } from '../reminders/reminders.schemas.js';
import { syncReminderJobs } from '../reminders/reminders.service.js';
import {
  findSlotWithCentre,
  lockSlots,
  releaseSlot,
  reserveSlot,
} from '../slots/slots.repository.js';
import { notifyAppointmentEvent } from './appointmentNotifications.service.js';
import {
  findAppointment,
  findUpcomingAppointment,
  insertAppointment,
} from './appointments.repository.js';
import { assertChangesOpen, changeAppointment } from './appointments.service.js';

/** Applies every booking rule, for a new appointment and a reschedule alike. */
async function reserveBookableSlot(transaction, { clientState, slotId, service }) {
  const allowedStates = service === 'installation' ? OPEN_STATES : INSTALLED_STATES;
  assertClientState({ clientState }, allowedStates);

  const slot = requireRecord(await findSlotWithCentre(transaction, slotId), `slotId=${slotId}`);
  if (hasPassed(slot.startsAt) || !slot.isCentreActive) {
    throw new ConflictError(
      'SLOT_UNAVAILABLE',
      `slotId=${slotId} has started, or its centre is inactive`,
    );
  }
  if (!slot.services.includes(service)) {
    throw new ConflictError('SERVICE_NOT_OFFERED', `the centre does not offer service=${service}`);
  }
  if (!(await reserveSlot(transaction, slotId))) {
    throw new ConflictError('SLOT_FULL', `slotId=${slotId} is at capacity`);
  }
}

/** Repeating a booking returns the first appointment, so a retry after a timeout is safe. */
export function bookAppointment(database, clientId, { slotId, service }) {
  return database.runTransaction(async (transaction) => {
    const { clientState } = await lockAccount(transaction, clientId);
    const upcoming = await findUpcomingAppointment(transaction, clientId);
    if (upcoming?.slotId === slotId && upcoming.service === service) return upcoming;
    if (upcoming) {
      throw new ConflictError('APPOINTMENT_EXISTS', `appointmentId=${upcoming.id} is upcoming`, {
        appointmentId: upcoming.id,
      });
    }

    await reserveBookableSlot(transaction, { clientState, slotId, service });
    const values = { clientId, slotId, service, ...DEFAULT_REMINDER_SETTINGS };
    const { id } = await insertAppointment(transaction, values);
    const appointment = await findAppointment(transaction, id);
    await syncReminderJobs(transaction, appointment);
    await notifyAppointmentEvent(transaction, appointment, 'booked');
    return appointment;
  });
}

export async function rescheduleAppointment(transaction, appointment, { slotId }) {
  const { status, service, client, slotId: previousSlotId } = appointment;
  if (status === 'booked' && slotId === previousSlotId) return appointment;
  assertChangesOpen(appointment);

  await lockSlots(transaction, [previousSlotId, slotId]);
  await reserveBookableSlot(transaction, { clientState: client.state, slotId, service });
  await releaseSlot(transaction, previousSlotId);
  const rescheduled = await changeAppointment(transaction, appointment, { slotId });
  await notifyAppointmentEvent(transaction, rescheduled, 'rescheduled');
  return rescheduled;
}
