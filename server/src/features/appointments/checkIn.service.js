import { ConflictError } from '../../http/errors.js';
import { hasPassed } from '../../utils/dates.js';
import { generateDigits } from '../../utils/tokens.js';
import { findAppointmentByCheckInCode } from './appointments.repository.js';
import { assertStatus, changeAppointment } from './appointments.service.js';
import { getCheckInOpening } from './appointmentTimes.js';

const CHECK_IN_CODE_LENGTH = 6;

async function generateUnusedCheckInCode(transaction) {
  let checkInCode;
  do {
    checkInCode = generateDigits(CHECK_IN_CODE_LENGTH);
  } while (await findAppointmentByCheckInCode(transaction, checkInCode));
  return checkInCode;
}

export async function checkInAppointment(transaction, appointment) {
  if (appointment.status === 'checked_in') return appointment;
  assertStatus(appointment, ['booked']);

  const { startsAt, endsAt } = appointment;
  const opensAt = getCheckInOpening(startsAt);
  if (!hasPassed(opensAt)) {
    throw new ConflictError(
      'CHECK_IN_NOT_OPEN',
      `checkInOpensAt=${opensAt.toISOString()} is in the future`,
    );
  }
  if (hasPassed(endsAt)) {
    throw new ConflictError('CHECK_IN_CLOSED', `endsAt=${endsAt.toISOString()} has passed`);
  }
  return changeAppointment(transaction, appointment, {
    status: 'checked_in',
    checkInCode: await generateUnusedCheckInCode(transaction),
    checkedInAt: new Date(),
  });
}
