import { z } from 'zod';
import { createPageSchema, createSinglePage, oldestFirstQuerySchema } from '../../db/pagination.js';
import { createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { getClient } from '../clients/clients.service.js';
import { DOCUMENT_MIME_TYPES, sendDocumentFile } from './documentFiles.js';
import { getStoredDocument, reviewDocument } from './documentReviews.service.js';
import { listDocuments, listDocumentsByStatus } from './documents.repository.js';
import { documentSchema, documentStatusSchema, queuedDocumentSchema } from './documents.schemas.js';

const REVIEW_ERRORS = { 409: ['DOCUMENT_SUPERSEDED'] };

export const documentsStaffRoutes = [
  {
    method: 'get',
    path: '/staff/documents',
    operationId: 'listDocumentsByStatus',
    summary: 'List the documents that await review, or those of another status, oldest first',
    access: 'staff',
    query: oldestFirstQuerySchema.extend({ status: documentStatusSchema.default('uploaded') }),
    response: createPageSchema(queuedDocumentSchema),
    handler: ({ query }, { database }) => listDocumentsByStatus(database, query),
  },
  {
    method: 'get',
    path: '/staff/clients/:id/documents',
    operationId: 'listClientDocuments',
    summary: "List a client's documents, newest first",
    access: 'staff',
    params: idParamsSchema,
    response: createPageSchema(documentSchema),
    async handler({ params }, { database }) {
      const client = await getClient(database, params.id);
      return createSinglePage(await listDocuments(database, client.id));
    },
  },
  {
    method: 'get',
    path: '/staff/documents/:id/file',
    operationId: 'getDocumentFileForReview',
    summary: "Download any client's document",
    access: 'staff',
    params: idParamsSchema,
    responseTypes: DOCUMENT_MIME_TYPES,
    handler: async ({ params, response }, { database, fileStore }) =>
      sendDocumentFile(response, fileStore, await getStoredDocument(database, params.id)),
  },
  {
    method: 'post',
    path: '/staff/documents/:id/approve',
    operationId: 'approveDocument',
    summary: 'Approve a document and notify the client',
    access: 'staff',
    params: idParamsSchema,
    response: documentSchema,
    errors: REVIEW_ERRORS,
    handler: ({ params }, { database }) =>
      reviewDocument(database, params.id, { status: 'approved', rejectReason: null }),
  },
  {
    method: 'post',
    path: '/staff/documents/:id/reject',
    operationId: 'rejectDocument',
    summary: 'Reject a document and send the client the reason',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ reason: createTextSchema(300) }),
    response: documentSchema,
    errors: REVIEW_ERRORS,
    handler: ({ params, body }, { database }) =>
      reviewDocument(database, params.id, { status: 'rejected', rejectReason: body.reason }),
  },
];
