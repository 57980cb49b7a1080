import { createPage } from '../../db/pagination.js';

const DOCUMENT_COLUMNS = `documents.id, client_id, type, mime, size_bytes, status, reject_reason,
  uploaded_at, reviewed_at`;

export function insertDocument(
  transaction,
  { clientId, type, storageKey, mime, sizeBytes, contentHash },
) {
  return transaction.queryRow(
    `INSERT INTO documents
       (client_id, type, storage_key, mime, size_bytes, content_hash, status, uploaded_at)
     VALUES ($1, $2, $3, $4, $5, $6, 'uploaded', $7)
     RETURNING ${DOCUMENT_COLUMNS}`,
    [clientId, type, storageKey, mime, sizeBytes, contentHash, new Date()],
  );
}

/** Newest first. */
export function listDocuments(database, clientId) {
  return database.queryRows(
    `SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE client_id = $1 ORDER BY sequence_number DESC`,
    [clientId],
  );
}

export async function listDocumentsByStatus(database, { status, cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${DOCUMENT_COLUMNS}, documents.sequence_number,
       json_build_object('firstName', first_name, 'lastName', last_name, 'email', email) AS client
     FROM documents JOIN clients ON clients.id = documents.client_id
     WHERE status = $1 AND documents.sequence_number > $2
     ORDER BY documents.sequence_number LIMIT $3`,
    [status, cursor, limit + 1],
  );
  return createPage(rows, limit);
}

/** The document with its `storageKey`, which no response includes. */
export function findStoredDocument(database, documentId) {
  return database.queryRow(`SELECT ${DOCUMENT_COLUMNS}, storage_key FROM documents WHERE id = $1`, [
    documentId,
  ]);
}

export async function findNewestDocumentId(database, { clientId, type }) {
  const row = await database.queryRow(
    `SELECT id FROM documents WHERE client_id = $1 AND type = $2
     ORDER BY sequence_number DESC LIMIT 1`,
    [clientId, type],
  );
  return row?.id ?? null;
}

export async function countDocuments(database, clientId) {
  const { count } = await database.queryRow('SELECT count(*) FROM documents WHERE client_id = $1', [
    clientId,
  ]);
  return count;
}

export async function isStorageKeyReferenced(database, storageKey) {
  const row = await database.queryRow('SELECT id FROM documents WHERE storage_key = $1', [
    storageKey,
  ]);
  return row !== null;
}

/** Deletes the unapproved documents that an upload replaces, and resolves to their storage keys. */
export async function deleteReplacedDocuments(
  transaction,
  { clientId, type, replacesId, contentHash },
) {
  const rows = await transaction.queryRows(
    `DELETE FROM documents
     WHERE client_id = $1 AND type = $2 AND status <> 'approved'
       AND (type <> 'other' OR id = $3 OR content_hash = $4)
     RETURNING storage_key`,
    [clientId, type, replacesId, contentHash],
  );
  return rows.map((row) => row.storageKey);
}

export function updateDocumentReview(transaction, documentId, { status, rejectReason }) {
  return transaction.queryRow(
    `UPDATE documents SET status = $2, reject_reason = $3, reviewed_at = $4 WHERE id = $1
     RETURNING ${DOCUMENT_COLUMNS}`,
    [documentId, status, rejectReason, new Date()],
  );
}

export async function deleteClientDocuments(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM documents WHERE client_id = $1', [clientId]);
}
