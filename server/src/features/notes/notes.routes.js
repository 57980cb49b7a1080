import { newestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { OPEN_STATES } from '../clients/clientStates.js';
import { listNotes } from './notes.repository.js';
import { noteInputSchema, notePageSchema, noteSchema } from './notes.schemas.js';
import { addClientNote, deleteClientNote, editClientNote } from './notes.service.js';
import { notesStaffRoutes } from './notes.staff.routes.js';

const EDIT_ERRORS = { 409: ['NOTE_EDIT_CLOSED', 'NOTE_WRITTEN_BY_STAFF'] };

export const notesRoutes = [
  {
    method: 'get',
    path: '/notes',
    operationId: 'listNotes',
    summary: "List the account's client and staff notes, newest first",
    access: 'client',
    query: newestFirstQuerySchema,
    response: notePageSchema,
    handler: ({ client, query }, { database }) => listNotes(database, client.id, query),
  },
  {
    method: 'post',
    path: '/notes',
    operationId: 'addNote',
    summary: 'Add a note',
    description: 'Repeating the newest note while it is editable returns that note.',
    access: 'client',
    allowedStates: OPEN_STATES,
    body: noteInputSchema,
    status: 201,
    response: noteSchema,
    handler: ({ client, body }, { database }) => addClientNote(database, client.id, body.body),
  },
  {
    method: 'patch',
    path: '/notes/:id',
    operationId: 'editNote',
    summary: "Edit one of the client's own notes within 24 hours of its creation",
    access: 'client',
    allowedStates: OPEN_STATES,
    params: idParamsSchema,
    body: noteInputSchema,
    response: noteSchema,
    errors: EDIT_ERRORS,
    handler: ({ client, params, body }, { database }) =>
      editClientNote(database, { ...body, clientId: client.id, noteId: params.id }),
  },
  {
    method: 'delete',
    path: '/notes/:id',
    operationId: 'deleteNote',
    summary: "Delete one of the client's own notes within 24 hours of its creation",
    access: 'client',
    allowedStates: OPEN_STATES,
    params: idParamsSchema,
    errors: EDIT_ERRORS,
    handler: ({ client, params }, { database }) =>
      deleteClientNote(database, { clientId: client.id, noteId: params.id }),
  },
  ...notesStaffRoutes,
];
