import { createPage } from '../../db/pagination.js';

const APPOINTMENTS_SQL = `
  SELECT appointments.id, appointments.sequence_number, client_id, slot_id, service,
    appointments.status, reminder_channels, reminder_leads, check_in_code, checked_in_at,
    starts_at, ends_at, centres.time_zone, clients.phone AS reminder_phone,
    sms_opt_outs.phone IS NOT NULL AS is_sms_stopped,
    json_build_object(
      'id', centres.id, 'name', centres.name, 'phone', centres.phone,
      'addressText', address_text, 'lat', lat, 'lng', lng) AS centre,
    json_build_object(
      'state', state, 'firstName', first_name, 'lastName', last_name, 'email', email) AS client
  FROM appointments
    JOIN slots ON slots.id = appointments.slot_id
    JOIN service_centres AS centres ON centres.id = slots.centre_id
    JOIN clients ON clients.id = appointments.client_id
    LEFT JOIN sms_opt_outs ON sms_opt_outs.phone = clients.phone`;

export function findAppointment(database, appointmentId) {
  return database.queryRow(`${APPOINTMENTS_SQL} WHERE appointments.id = $1`, [appointmentId]);
}

/** The booked or checked-in appointment whose slot has not ended. A client has at most one. */
export function findUpcomingAppointment(database, clientId) {
  return database.queryRow(
    `${APPOINTMENTS_SQL}
     WHERE client_id = $1 AND appointments.status IN ('booked', 'checked_in') AND ends_at > $2`,
    [clientId, new Date()],
  );
}

/** A code identifies its appointment for 24 hours after check-in, and can then be reissued. */
export function findAppointmentByCheckInCode(database, checkInCode) {
  return database.queryRow(
    `${APPOINTMENTS_SQL}
     WHERE check_in_code = $1 AND checked_in_at > $2::timestamptz - interval '24 hours'`,
    [checkInCode, new Date()],
  );
}

export async function listClientAppointments(database, clientId, { cursor, limit }) {
  const rows = await database.queryRows(
    `${APPOINTMENTS_SQL}
     WHERE client_id = $1 AND appointments.sequence_number < $2
     ORDER BY appointments.sequence_number DESC LIMIT $3`,
    [clientId, cursor, limit + 1],
  );
  return createPage(rows, limit);
}

/** The appointments that start on `date` in `timeZone`, in start order. */
export function listCentreAppointments(database, centreId, { date, timeZone }) {
  return database.queryRows(
    `${APPOINTMENTS_SQL}
     WHERE centre_id = $1
       AND starts_at >= $2::date::timestamp AT TIME ZONE $3
       AND starts_at < ($2::date + 1)::timestamp AT TIME ZONE $3
     ORDER BY starts_at, appointments.sequence_number`,
    [centreId, date, timeZone],
  );
}

export function insertAppointment(transaction, appointment) {
  const { clientId, slotId, service, reminderChannels, reminderLeads } = appointment;
  return transaction.queryRow(
    `INSERT INTO appointments
       (client_id, slot_id, service, status, reminder_channels, reminder_leads, created_at)
     VALUES ($1, $2, $3, 'booked', $4, $5, $6)
     RETURNING id`,
    [clientId, slotId, service, reminderChannels, reminderLeads, new Date()],
  );
}

/** Updates the fields that `changes` defines and keeps the others. */
export async function updateAppointment(transaction, appointmentId, changes) {
  const { slotId, status, reminderChannels, reminderLeads, checkInCode, checkedInAt } = changes;
  await transaction.executeStatement(
    `UPDATE appointments SET
       slot_id = coalesce($2, slot_id),
       status = coalesce($3, status),
       reminder_channels = coalesce($4, reminder_channels),
       reminder_leads = coalesce($5, reminder_leads),
       check_in_code = coalesce($6, check_in_code),
       checked_in_at = coalesce($7, checked_in_at)
     WHERE id = $1`,
    [appointmentId, slotId, status, reminderChannels, reminderLeads, checkInCode, checkedInAt],
  );
}
