import { ConflictError, requireRecord } from '../../http/errors.js';
import { hasPassed } from '../../utils/dates.js';
import { assertClientState, OPEN_STATES } from '../clients/clientStates.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import {
  deleteNote,
  findNewestNote,
  findNoteForUpdate,
  insertNote,
  updateNoteBody,
} from './notes.repository.js';

async function lockEditableNote(transaction, clientId, noteId) {
  const note = requireRecord(
    await findNoteForUpdate(transaction, clientId, noteId),
    `noteId=${noteId}`,
  );
  if (note.authorRole === 'staff') {
    throw new ConflictError('NOTE_WRITTEN_BY_STAFF', `noteId=${noteId} has authorRole=staff`);
  }
  if (hasPassed(note.editDeadlineAt)) {
    const deadline = note.editDeadlineAt.toISOString();
    throw new ConflictError('NOTE_EDIT_CLOSED', `editDeadlineAt=${deadline} has passed`);
  }
}

function isRepeatedNote(note, body) {
  return note?.authorRole === 'client' && note.body === body && !hasPassed(note.editDeadlineAt);
}

/** Repeating the newest note returns it, so a retry after a lost reply is safe. */
export function addClientNote(database, clientId, body) {
  return database.runTransaction(async (transaction) => {
    assertClientState(await lockAccount(transaction, clientId), OPEN_STATES);
    const newestNote = await findNewestNote(transaction, clientId);
    if (isRepeatedNote(newestNote, body)) return newestNote;
    return insertNote(transaction, { clientId, authorRole: 'client', body });
  });
}

export function addStaffNote(database, clientId, body) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    await createNotification(transaction, {
      clientId,
      kind: 'account',
      title: 'New note from program staff',
      body,
      deepLink: DEEP_LINKS.notes,
      isEmailed: true,
    });
    return insertNote(transaction, { clientId, authorRole: 'staff', body });
  });
}

export function editClientNote(database, { clientId, noteId, body }) {
  return database.runTransaction(async (transaction) => {
    await lockEditableNote(transaction, clientId, noteId);
    return updateNoteBody(transaction, noteId, body);
  });
}

export function deleteClientNote(database, { clientId, noteId }) {
  return database.runTransaction(async (transaction) => {
    await lockEditableNote(transaction, clientId, noteId);
    await deleteNote(transaction, noteId);
  });
}
