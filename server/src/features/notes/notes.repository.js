import { createPage } from '../../db/pagination.js';

const NOTE_COLUMNS = `notes.id, client_id, body, author_role, notes.created_at, edited_at,
  CASE author_role WHEN 'client' THEN notes.created_at + interval '24 hours' END
    AS edit_deadline_at`;

export function insertNote(transaction, { clientId, authorRole, body }) {
  return transaction.queryRow(
    `INSERT INTO notes (client_id, author_role, body, created_at) VALUES ($1, $2, $3, $4)
     RETURNING ${NOTE_COLUMNS}`,
    [clientId, authorRole, body, new Date()],
  );
}

export async function listNotes(database, clientId, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${NOTE_COLUMNS}, sequence_number FROM notes
     WHERE client_id = $1 AND sequence_number < $2
     ORDER BY sequence_number DESC LIMIT $3`,
    [clientId, cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export async function listClientAuthoredNotes(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${NOTE_COLUMNS}, notes.sequence_number,
       json_build_object('firstName', first_name, 'lastName', last_name, 'email', email) AS client
     FROM notes JOIN clients ON clients.id = notes.client_id
     WHERE author_role = 'client' AND notes.sequence_number < $1
     ORDER BY notes.sequence_number DESC LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export function findNewestNote(database, clientId) {
  return database.queryRow(
    `SELECT ${NOTE_COLUMNS} FROM notes WHERE client_id = $1 ORDER BY sequence_number DESC LIMIT 1`,
    [clientId],
  );
}

export function findNoteForUpdate(transaction, clientId, noteId) {
  return transaction.queryRow(
    `SELECT ${NOTE_COLUMNS} FROM notes WHERE client_id = $1 AND id = $2 FOR UPDATE`,
    [clientId, noteId],
  );
}

export function updateNoteBody(transaction, noteId, body) {
  return transaction.queryRow(
    `UPDATE notes SET body = $2, edited_at = $3 WHERE id = $1 RETURNING ${NOTE_COLUMNS}`,
    [noteId, body, new Date()],
  );
}

export async function deleteNote(transaction, noteId) {
  await transaction.executeStatement('DELETE FROM notes WHERE id = $1', [noteId]);
}

export async function deleteClientNotes(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM notes WHERE client_id = $1', [clientId]);
}
