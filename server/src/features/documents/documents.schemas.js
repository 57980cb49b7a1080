import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';
import { DOCUMENT_MIME_TYPES } from './documentFiles.js';
import { DOCUMENT_TYPES } from './documentTypes.js';

const documentTypeSchema = z.enum(DOCUMENT_TYPES).meta({ id: 'DocumentType' });
export const documentStatusSchema = z.enum(['uploaded', 'approved', 'rejected']);

export const documentInputSchema = z.object({
  type: documentTypeSchema,
  replacesId: idSchema
    .optional()
    .meta({ description: 'For type `other`: the unapproved document that this one replaces.' }),
});

export const documentSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    type: documentTypeSchema,
    mime: z.enum(DOCUMENT_MIME_TYPES),
    sizeBytes: z.int(),
    status: documentStatusSchema,
    rejectReason: z.string().nullable(),
    uploadedAt: instantSchema,
    reviewedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Document' });

export const queuedDocumentSchema = z
  .object({
    ...documentSchema.shape,
    client: clientSchema.pick({ firstName: true, lastName: true, email: true }),
  })
  .meta({ id: 'QueuedDocument' });
