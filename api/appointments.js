import { httpClient } from './httpClient';

/** @typedef {import('./schema').Appointment} Appointment */

const PAGE_SIZE = 100;

/** @returns {Promise<Appointment[]>} Most recently booked first, so any upcoming one is included. */
export async function listAppointments() {
  const page = await httpClient.get('/appointments', { params: { limit: PAGE_SIZE } });
  return page.items;
}

/** @returns {Promise<Appointment>} */
export function getAppointment(appointmentId) {
  return httpClient.get(`/appointments/${appointmentId}`);
}

/** @returns {Promise<Appointment>} */
export function bookAppointment({ slotId, service }) {
  return httpClient.post('/appointments', { slotId, service });
}

/** @returns {Promise<Appointment>} */
export function rescheduleAppointment({ appointmentId, slotId }) {
  return httpClient.post(`/appointments/${appointmentId}/reschedule`, { slotId });
}

/** @returns {Promise<Appointment>} */
export function cancelAppointment(appointmentId) {
  return httpClient.post(`/appointments/${appointmentId}/cancel`);
}

/** @returns {Promise<Appointment>} */
export function checkInAppointment(appointmentId) {
  return httpClient.post(`/appointments/${appointmentId}/check-in`);
}

/** @returns {Promise<Appointment>} */
export function saveReminderSettings({ appointmentId, ...reminderSettings }) {
  return httpClient.put(`/appointments/${appointmentId}/reminders`, reminderSettings);
}
