import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { listLedgerEntries } from './ledger.repository.js';
import { accountSchema, ledgerEntrySchema } from './ledger.schemas.js';
import { getAccount } from './ledger.service.js';
import { ledgerStaffRoutes } from './ledger.staff.routes.js';

export const ledgerRoutes = [
  {
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the balance, next due date and compliance',
    access: 'client',
    response: accountSchema,
    handler: ({ client }, { database }) => getAccount(database, client.id),
  },
  {
    method: 'get',
    path: '/ledger-entries',
    operationId: 'listLedgerEntries',
    summary: 'List fees, payments and credits with the running balance, newest first',
    access: 'client',
    query: newestFirstQuerySchema,
    response: createPageSchema(ledgerEntrySchema),
    handler: ({ client, query }, { database }) => listLedgerEntries(database, client.id, query),
  },
  ...ledgerStaffRoutes,
];
