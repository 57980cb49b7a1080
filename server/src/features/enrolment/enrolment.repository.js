export function findDraft(database, clientId) {
  return database.queryRow(
    'SELECT client_id, step, answers_json, updated_at FROM enrolment_drafts WHERE client_id = $1',
    [clientId],
  );
}

/** Creates the draft if necessary. An omitted `step` or answer keeps its stored value. */
export function mergeDraft(transaction, clientId, { step, answersJson = {} }) {
  return transaction.queryRow(
    `INSERT INTO enrolment_drafts AS drafts (client_id, step, answers_json, updated_at)
     VALUES ($1, coalesce($2, 1), $3, $4)
     ON CONFLICT (client_id) DO UPDATE SET
       step = coalesce($2, drafts.step), answers_json = drafts.answers_json || $3, updated_at = $4
     RETURNING client_id, step, answers_json, updated_at`,
    [clientId, step, answersJson, new Date()],
  );
}

export async function deleteDraft(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM enrolment_drafts WHERE client_id = $1', [
    clientId,
  ]);
}

/** Everything that decides which steps are complete, in one round trip because Home reads it. */
export function findEnrolmentProgress(database, clientId) {
  return database.queryRow(
    `SELECT country, time_zone, required_document_types,
       coalesce((SELECT answers_json FROM enrolment_drafts WHERE client_id = $1), '{}') AS answers,
       ARRAY(
         SELECT type FROM (
           SELECT DISTINCT ON (type) type, status FROM documents
           WHERE client_id = $1 ORDER BY type, sequence_number DESC
         ) AS newest_documents
         WHERE status <> 'rejected'
       ) AS provided_document_types,
       EXISTS (
         SELECT FROM appointments JOIN slots ON slots.id = appointments.slot_id
         WHERE client_id = $1 AND status IN ('booked', 'checked_in') AND slots.ends_at > $2
       ) AS has_upcoming_appointment
     FROM program_settings`,
    [clientId, new Date()],
  );
}
