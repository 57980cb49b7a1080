import { createPageSchema, oldestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getClient } from '../clients/clients.service.js';
import { failUnresolvedPayment } from './paymentReconciliation.service.js';
import { listPayments, listPendingPayments } from './payments.repository.js';
import { paymentDetailsSchema, paymentQuerySchema, paymentSchema } from './payments.schemas.js';
import { getPaymentDetails } from './payments.service.js';

export const paymentsStaffRoutes = [
  {
    method: 'get',
    path: '/staff/clients/:id/payments',
    operationId: 'listClientPayments',
    summary: "List a client's payments, newest first",
    access: 'staff',
    params: idParamsSchema,
    query: paymentQuerySchema,
    response: createPageSchema(paymentSchema),
    async handler({ params, query }, { database }) {
      const client = await getClient(database, params.id);
      return listPayments(database, client.id, query);
    },
  },
  {
    method: 'get',
    path: '/staff/payments/unresolved',
    operationId: 'listUnresolvedPayments',
    summary: 'List pending payments, oldest first',
    access: 'staff',
    query: oldestFirstQuerySchema,
    response: createPageSchema(paymentSchema),
    handler: ({ query }, { database }) => listPendingPayments(database, query),
  },
  {
    method: 'post',
    path: '/staff/payments/:id/fail',
    operationId: 'failPayment',
    summary: 'Fail a payment that has been pending for at least 15 minutes',
    description:
      'The client can then pay again. The payment is rechecked for 7 days, and a late success is refunded. Safe to repeat.',
    access: 'staff',
    params: idParamsSchema,
    response: paymentDetailsSchema,
    errors: { 409: ['PAYMENT_TOO_RECENT', 'PAYMENT_NOT_PENDING'] },
    async handler({ params }, dependencies) {
      const payment = await failUnresolvedPayment(dependencies, params.id);
      return getPaymentDetails(dependencies.database, payment.clientId, payment.id);
    },
  },
];
