import { insertAuditRecord, updateAuditOutcome } from './audit.repository.js';

/**
 * Commits the audit record before `runWrite`, so that a crash cannot leave a write unrecorded.
 * It holds field names without values, because it outlives the deletion of a client's data.
 */
export async function auditStaffWrite(database, operationId, input, runWrite) {
  const { id } = await insertAuditRecord(database, {
    staffKeyId: input.staffKey.id,
    operationId,
    params: input.params ?? {},
    fieldNames: Object.keys(input.body ?? {}),
  });

  let outcome = 'failed';
  try {
    const result = await runWrite();
    outcome = 'succeeded';
    return result;
  } finally {
    await updateAuditOutcome(database, id, outcome);
  }
}
