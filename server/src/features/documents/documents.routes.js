import { z } from 'zod';
import { createPageSchema, createSinglePage } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import { createMultipartMiddleware, MULTIPART_ERRORS } from '../../http/multipart.js';
import { idParamsSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { OPEN_STATES } from '../clients/clientStates.js';
import { DOCUMENT_MIME_TYPES, sendDocumentFile } from './documentFiles.js';
import { findStoredDocument, listDocuments } from './documents.repository.js';
import { documentInputSchema, documentSchema } from './documents.schemas.js';
import { uploadDocument } from './documents.service.js';
import { documentsStaffRoutes } from './documents.staff.routes.js';

const documentBodyParser = {
  contentType: 'multipart/form-data',
  middleware: createMultipartMiddleware({
    maxBytes: LIMITS.maxDocumentBytes,
    maxFileCount: LIMITS.maxDocumentPages,
  }),
  schema: documentInputSchema.extend({
    file: z
      .array(z.string().meta({ format: 'binary' }))
      .min(1)
      .max(LIMITS.maxDocumentPages),
  }),
};

export const documentsRoutes = [
  {
    method: 'get',
    path: '/documents',
    operationId: 'listDocuments',
    summary: "List the client's documents, newest first",
    description: "The newest document of a type gives that type's status.",
    access: 'client',
    response: createPageSchema(documentSchema),
    handler: async ({ client }, { database }) =>
      createSinglePage(await listDocuments(database, client.id)),
  },
  {
    method: 'post',
    path: '/documents',
    operationId: 'uploadDocument',
    summary: 'Upload a document',
    description:
      'Takes one JPEG, PNG, HEIC or PDF `file`, or one JPEG `file` per page, which are joined into a PDF. It replaces an unapproved document of the same type, except for `other`.',
    access: 'client',
    allowedStates: OPEN_STATES,
    bodyParser: documentBodyParser,
    body: documentInputSchema,
    status: 201,
    response: documentSchema,
    errors: {
      ...MULTIPART_ERRORS,
      409: ['DOCUMENT_LIMIT_REACHED'],
      422: [...MULTIPART_ERRORS[422], 'FILE_TYPE_UNSUPPORTED', 'PAGE_NOT_JPEG', 'PAGE_CORRUPT'],
    },
    handler: ({ client, body, request }, dependencies) =>
      uploadDocument(dependencies, { ...body, clientId: client.id, uploadedFiles: request.files }),
  },
  {
    method: 'get',
    path: '/documents/:id/file',
    operationId: 'getDocumentFile',
    summary: "Download one of the client's documents",
    access: 'client',
    params: idParamsSchema,
    responseTypes: DOCUMENT_MIME_TYPES,
    async handler({ client, params, response }, { database, fileStore }) {
      const document = await findStoredDocument(database, params.id);
      if (document?.clientId !== client.id) {
        throw new NotFoundError(`documentId=${params.id} does not exist`);
      }
      await sendDocumentFile(response, fileStore, document);
    },
  },
  ...documentsStaffRoutes,
];
