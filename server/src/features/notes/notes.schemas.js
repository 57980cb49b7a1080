import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { clientSchema } from '../clients/clients.schemas.js';

export const noteInputSchema = z.object({
  body: createTextSchema(LIMITS.maxNoteLength).meta({
    description: 'Plain text. Its length is counted in Unicode code points, after trimming.',
  }),
});

export const noteSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    body: z.string(),
    authorRole: z.enum(['client', 'staff']),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
    editDeadlineAt: instantSchema.nullable().meta({
      description: 'The client can edit or delete the note until then. Null for a staff note.',
    }),
  })
  .meta({ id: 'Note' });

export const notePageSchema = createPageSchema(noteSchema).meta({ id: 'NotePage' });

export const noteWithClientSchema = z
  .object({
    ...noteSchema.shape,
    client: clientSchema.pick({ firstName: true, lastName: true, email: true }),
  })
  .meta({ id: 'NoteWithClient' });
