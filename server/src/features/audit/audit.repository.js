import { createPage } from '../../db/pagination.js';

export function insertAuditRecord(database, { staffKeyId, operationId, params, fieldNames }) {
  return database.queryRow(
    `INSERT INTO audit_records
       (staff_key_id, operation_id, path_parameters, field_names, outcome, created_at)
     VALUES ($1, $2, $3, $4, 'started', $5)
     RETURNING id`,
    [staffKeyId, operationId, params, fieldNames, new Date()],
  );
}

export async function updateAuditOutcome(database, auditRecordId, outcome) {
  await database.executeStatement('UPDATE audit_records SET outcome = $2 WHERE id = $1', [
    auditRecordId,
    outcome,
  ]);
}

export async function listAuditRecords(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT audit_records.id, sequence_number, staff_key_id, staff_keys.name AS staff_key_name,
       operation_id, path_parameters, field_names, outcome, audit_records.created_at
     FROM audit_records JOIN staff_keys ON staff_keys.id = audit_records.staff_key_id
     WHERE sequence_number < $1
     ORDER BY sequence_number DESC LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}
