import { createPageSchema, oldestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listDeletionRequests } from './accountDeletion.repository.js';
import {
  accountDeletionSchema,
  deletionRequestSchema,
  requestStatusSchema,
} from './accountDeletion.schemas.js';
import { completeDeletionRequest, requestAccountDeletion } from './accountDeletion.service.js';

export const accountDeletionStaffRoutes = [
  {
    method: 'post',
    path: '/staff/clients/:id/deletion-request',
    operationId: 'requestClientDeletion',
    summary: 'Request deletion for a client who asked by phone or email',
    description: 'A prospect is deleted at once.',
    access: 'staff',
    params: idParamsSchema,
    status: 201,
    response: accountDeletionSchema,
    handler: ({ params }, { database }) => requestAccountDeletion(database, params.id),
  },
  {
    method: 'get',
    path: '/staff/deletion-requests',
    operationId: 'listDeletionRequests',
    summary: 'List deletion requests, oldest first',
    access: 'staff',
    query: oldestFirstQuerySchema.extend({ status: requestStatusSchema.default('pending') }),
    response: createPageSchema(deletionRequestSchema),
    handler: ({ query }, { database }) => listDeletionRequests(database, query),
  },
  {
    method: 'post',
    path: '/staff/deletion-requests/:id/complete',
    operationId: 'completeDeletionRequest',
    summary: 'Close the account and erase all but the records that the program must keep',
    access: 'staff',
    params: idParamsSchema,
    response: deletionRequestSchema,
    errors: { 409: ['DEVICE_NOT_REMOVED', 'PAYMENT_PENDING', 'BALANCE_NOT_SETTLED'] },
    handler: ({ params }, { database }) => completeDeletionRequest(database, params.id),
  },
];
