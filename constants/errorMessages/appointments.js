export const APPOINTMENTS_ERROR_MESSAGES = {
  APPOINTMENT_EXISTS: 'You already have a visit booked. You can move it to another time.',
  APPOINTMENT_STATUS_CONFLICT: 'This appointment has just changed. Check its details.',
  CHANGES_CLOSED: 'Changes close 24 hours before a visit. Please call the centre.',
  CHECK_IN_CLOSED: 'Check-in has closed for this visit. Please speak to the centre.',
  CHECK_IN_NOT_OPEN: 'Check-in opens an hour before your visit.',
  REMINDER_CHANNEL_UNAVAILABLE: "Your program doesn't send that kind of reminder.",
  SERVICE_NOT_OFFERED: "This centre doesn't offer that service. Choose another centre.",
  SLOT_FULL: 'Slot just filled, choose another',
  SLOT_UNAVAILABLE: 'That time is no longer available. Choose another.',
};
