const NEXT_APPOINTMENT_SQL = `
  SELECT json_build_object(
    'id', appointments.id, 'service', service, 'status', status,
    'startsAt', starts_at, 'endsAt', ends_at, 'timeZone', centres.time_zone,
    'centre', json_build_object(
      'id', centres.id, 'name', centres.name, 'addressText', address_text, 'lat', lat, 'lng', lng))
  FROM appointments
    JOIN slots ON slots.id = appointments.slot_id
    JOIN service_centres AS centres ON centres.id = slots.centre_id
  WHERE appointments.client_id = $1 AND status IN ('booked', 'checked_in') AND ends_at > $2
  ORDER BY starts_at LIMIT 1`;

const PENDING_PAYMENTS_SQL = `
  SELECT json_agg(json_build_object('id', id, 'amountCents', amount_cents, 'purpose', purpose))
  FROM payments WHERE client_id = $1 AND status = 'pending'`;

const VALID_UNLOCK_CODES_SQL = `
  SELECT json_agg(
    json_build_object(
      'id', unlock_codes.id, 'code', code, 'expiresAt', expires_at, 'vehicleModel', vehicles.model)
    ORDER BY issued_at DESC)
  FROM unlock_codes
    JOIN devices ON devices.id = unlock_codes.device_id
    JOIN vehicles ON vehicles.id = devices.vehicle_id
  WHERE unlock_codes.client_id = $1 AND expires_at > $2`;

const NEWEST_DOCUMENTS_SQL = `
  SELECT json_object_agg(type, json_build_object('status', status, 'rejectReason', reject_reason))
  FROM (
    SELECT DISTINCT ON (type) type, status, reject_reason FROM documents
    WHERE client_id = $1 ORDER BY type, sequence_number DESC
  ) AS newest_documents`;

const REQUIRED_TRAINING_SQL = `
  SELECT json_build_object('totalCount', count(*), 'doneCount', count(*) FILTER (WHERE completed))
  FROM training_videos
    LEFT JOIN video_progress ON video_id = training_videos.id AND video_progress.client_id = $1
  WHERE required`;

const IS_AUTOPAY_DECLINED_SQL = `
  SELECT is_autopay AND status = 'failed' FROM payments
  WHERE client_id = $1 AND purpose <> 'unlock' ORDER BY sequence_number DESC LIMIT 1`;

const PAST_DUE_CENTS_SQL = `
  SELECT coalesce(sum(unsettled_cents), 0) FROM unsettled_debits
  WHERE client_id = $1 AND due_date < ($2::timestamptz AT TIME ZONE settings.time_zone)::date`;

// Home is the most requested route, so it takes one round trip. CASE skips irrelevant subqueries.
export const HOME_SQL = `
  SELECT clients.id, state, first_name, last_name, email,
    balance_cents, next_due_date, compliance, currency, required_document_types,
    (SELECT next_run_date FROM autopay WHERE client_id = $1) AS autopay_run_date,
    (SELECT count(*) FROM notifications WHERE client_id = $1 AND read_at IS NULL) AS unread_count,
    (${NEXT_APPOINTMENT_SQL}) AS next_appointment,
    coalesce((${PENDING_PAYMENTS_SQL}), '[]') AS pending_payments,
    coalesce((${VALID_UNLOCK_CODES_SQL}), '[]') AS unlock_codes,
    coalesce((${NEWEST_DOCUMENTS_SQL}), '{}') AS documents_by_type,
    CASE WHEN state = 'enrolled_pending' THEN (${REQUIRED_TRAINING_SQL}) END AS training,
    CASE WHEN balance_cents > 0 THEN (${IS_AUTOPAY_DECLINED_SQL}) END AS is_autopay_declined,
    CASE WHEN compliance = 'overdue' THEN (${PAST_DUE_CENTS_SQL}) ELSE 0 END AS past_due_cents
  FROM clients
    JOIN accounts ON accounts.client_id = clients.id
    JOIN program_settings AS settings ON settings.is_singleton
  WHERE clients.id = $1`;

export function findHomeSummary(database, clientId) {
  return database.queryRow(HOME_SQL, [clientId, new Date()]);
}
