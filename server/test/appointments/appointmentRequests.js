import { createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { requestAs } from '../support/api.js';
import { database } from '../support/testServer.js';

export function postBooking(client, slot, fields) {
  return requestAs(client)
    .post('/appointments')
    .send({ slotId: slot.id, ...fields });
}

/** Books a new slot for a new client through the API. Resolves to `{ id, client, slot }`. */
export async function bookVisit({ clientValues, ...slotValues } = {}) {
  const client = await createClient({ state: 'enrolled_pending', ...clientValues });
  const slot = await createSlot(slotValues);
  const response = await postBooking(client, slot).expect(201);
  return { id: response.body.id, client, slot };
}

export function postVisitAction(visit, action, body) {
  return requestAs(visit.client).post(`/appointments/${visit.id}/${action}`).send(body);
}

export function putReminders(visit, reminderChannels, reminderLeads = [1440]) {
  return requestAs(visit.client)
    .put(`/appointments/${visit.id}/reminders`)
    .send({ reminderChannels, reminderLeads });
}

export async function getVisit(visit) {
  return (await requestAs(visit.client).get(`/appointments/${visit.id}`)).body;
}

export async function getBookedCount(slot) {
  return (await database.queryRow('SELECT booked FROM slots WHERE id = $1', [slot.id])).booked;
}
