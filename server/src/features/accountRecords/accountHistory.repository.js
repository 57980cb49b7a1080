// An account record is complete, so these lists are not paginated. Each is in print order.

export function listCollectedPayments(database, clientId) {
  return database.queryRows(
    `SELECT payments.created_at, receipt_no, purpose, status, amount_cents, brand, last4
     FROM payments JOIN payment_methods ON payment_methods.id = payments.method_id
     WHERE payments.client_id = $1 AND status IN ('succeeded', 'refunded')
     ORDER BY payments.created_at, payments.sequence_number`,
    [clientId],
  );
}

export function listCredits(database, clientId) {
  return database.queryRows(
    `SELECT created_at, description, -amount_cents AS amount_cents FROM ledger_entries
     WHERE client_id = $1 AND kind = 'credit' ORDER BY sequence_number`,
    [clientId],
  );
}

export function listAppointmentHistory(database, clientId) {
  return database.queryRows(
    `SELECT starts_at, ends_at, time_zone, centres.name AS centre_name, service, status
     FROM appointments
       JOIN slots ON slots.id = appointments.slot_id
       JOIN service_centres AS centres ON centres.id = slots.centre_id
     WHERE client_id = $1 ORDER BY starts_at`,
    [clientId],
  );
}

/** Every required video, and every other video that the client completed. */
export function listTrainingHistory(database, clientId) {
  return database.queryRows(
    `SELECT title, required, completed_at
     FROM training_videos
       LEFT JOIN video_progress ON video_id = training_videos.id AND client_id = $1
     WHERE required OR completed ORDER BY sort_order`,
    [clientId],
  );
}
