import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getClient } from '../clients/clients.service.js';
import { listClientAuthoredNotes, listNotes } from './notes.repository.js';
import {
  noteInputSchema,
  notePageSchema,
  noteSchema,
  noteWithClientSchema,
} from './notes.schemas.js';
import { addStaffNote } from './notes.service.js';

export const notesStaffRoutes = [
  {
    method: 'get',
    path: '/staff/notes',
    operationId: 'listClientAuthoredNotes',
    summary: 'List the notes that clients wrote, newest first',
    description: 'A note can be edited or deleted until its editDeadlineAt, and is final after it.',
    access: 'staff',
    query: newestFirstQuerySchema,
    response: createPageSchema(noteWithClientSchema),
    handler: ({ query }, { database }) => listClientAuthoredNotes(database, query),
  },
  {
    method: 'get',
    path: '/staff/clients/:id/notes',
    operationId: 'listAccountNotes',
    summary: "List one account's client and staff notes, newest first",
    access: 'staff',
    params: idParamsSchema,
    query: newestFirstQuerySchema,
    response: notePageSchema,
    async handler({ params, query }, { database }) {
      const client = await getClient(database, params.id);
      return listNotes(database, client.id, query);
    },
  },
  {
    method: 'post',
    path: '/staff/clients/:id/notes',
    operationId: 'addStaffNote',
    summary: 'Add a staff note to an account',
    description: 'The client can read it, and receives it in the inbox and by email.',
    access: 'staff',
    params: idParamsSchema,
    body: noteInputSchema,
    status: 201,
    response: noteSchema,
    handler: ({ params, body }, { database }) => addStaffNote(database, params.id, body.body),
  },
];
