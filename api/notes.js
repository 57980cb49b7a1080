import { deleteResource } from './deleteResource';
import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').NotePage>} */
export function listNotes(cursor) {
  return httpClient.get('/notes', { params: { cursor } });
}

/** @returns {Promise<import('./schema').Note>} */
export function addNote(body) {
  return httpClient.post('/notes', { body });
}

/** @returns {Promise<import('./schema').Note>} */
export function editNote(noteId, body) {
  return httpClient.patch(`/notes/${noteId}`, { body });
}

export function deleteNote(noteId) {
  return deleteResource(`/notes/${noteId}`);
}
