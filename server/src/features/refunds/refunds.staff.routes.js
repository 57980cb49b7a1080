import { createPageSchema, oldestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listUnresolvedRefunds } from './refunds.repository.js';
import { refundSchema } from './refunds.schemas.js';
import { refundPayment } from './refunds.service.js';

export const refundsStaffRoutes = [
  {
    method: 'post',
    path: '/staff/payments/:id/refund',
    operationId: 'refundPayment',
    summary: 'Refund a payment in full',
    description:
      'On success, a balance or enrolment amount returns to the balance, and an unlock code expires. Repeating the request returns the same refund, or retries a failed one.',
    access: 'staff',
    params: idParamsSchema,
    status: 201,
    response: refundSchema,
    errors: { 409: ['PAYMENT_NOT_REFUNDABLE'] },
    handler: ({ params }, dependencies) => refundPayment(dependencies, params.id),
  },
  {
    method: 'get',
    path: '/staff/refunds/unresolved',
    operationId: 'listUnresolvedRefunds',
    summary: 'List pending and failed refunds, oldest first',
    access: 'staff',
    query: oldestFirstQuerySchema,
    response: createPageSchema(refundSchema),
    handler: ({ query }, { database }) => listUnresolvedRefunds(database, query),
  },
];
