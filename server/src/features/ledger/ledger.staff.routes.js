import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idempotencyHeadersSchema, idParamsSchema } from '../../http/schemas.js';
import { getClient } from '../clients/clients.service.js';
import { postAdjustment } from './adjustments.service.js';
import { listLedgerEntries } from './ledger.repository.js';
import { adjustmentInputSchema, ledgerEntrySchema } from './ledger.schemas.js';

export const ledgerStaffRoutes = [
  {
    method: 'get',
    path: '/staff/clients/:id/ledger-entries',
    operationId: 'listClientLedgerEntries',
    summary: "List a client's ledger entries, newest first",
    access: 'staff',
    params: idParamsSchema,
    query: newestFirstQuerySchema,
    response: createPageSchema(ledgerEntrySchema),
    async handler({ params, query }, { database }) {
      const client = await getClient(database, params.id);
      return listLedgerEntries(database, client.id, query);
    },
  },
  {
    method: 'post',
    path: '/staff/clients/:id/ledger-entries',
    operationId: 'postAdjustment',
    summary: "Post a charge or a credit to a client's balance",
    description: 'A charge is due in 35 days. Repeating the request returns the first entry.',
    access: 'staff',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: adjustmentInputSchema,
    status: 201,
    response: ledgerEntrySchema,
    errors: { 409: ['CLIENT_NOT_ENROLLED', 'IDEMPOTENCY_KEY_REUSED', 'BALANCE_LIMIT_EXCEEDED'] },
    handler: ({ params, headers, body }, { database }) =>
      postAdjustment(database, params.id, { ...body, idempotencyKey: headers['idempotency-key'] }),
  },
];
