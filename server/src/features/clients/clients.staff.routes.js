import { createPageSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { clientDetailsSchema } from './clientDetails.schemas.js';
import { getClientDetails } from './clientDetails.service.js';
import { clientImportSchema } from './clientImport.schemas.js';
import { importClient } from './clientImport.service.js';
import { clientSchema, searchQuerySchema, stateChangeSchema } from './clients.schemas.js';
import { searchClients } from './clientSearch.repository.js';
import { changeClientState } from './stateChanges.service.js';

export const clientsStaffRoutes = [
  {
    method: 'get',
    path: '/staff/clients',
    operationId: 'searchClients',
    summary: 'List, search and filter clients, newest first',
    access: 'staff',
    query: searchQuerySchema,
    response: createPageSchema(clientSchema),
    handler: ({ query }, { database }) => searchClients(database, query),
  },
  {
    method: 'post',
    path: '/staff/clients/import',
    operationId: 'importClient',
    summary: 'Import a client who already has a device',
    description:
      'Repeating an identical request returns the same client. A prospect with this email becomes the imported client: the draft is deleted and a booked installation is cancelled.',
    access: 'staff',
    body: clientImportSchema,
    status: 201,
    response: clientDetailsSchema,
    errors: { 409: ['CLIENT_EXISTS', 'SERIAL_IN_USE'], 503: ['PROGRAM_NOT_CONFIGURED'] },
    handler: ({ body }, { database }) =>
      database.runTransaction(async (transaction) =>
        getClientDetails(transaction, await importClient(transaction, body)),
      ),
  },
  {
    method: 'get',
    path: '/staff/clients/:id',
    operationId: 'getClientDetails',
    summary: 'Get a client with account, autopay, cards, vehicles, devices and term',
    description: 'Lists that grow, such as the ledger, have their own routes under this path.',
    access: 'staff',
    params: idParamsSchema,
    response: clientDetailsSchema,
    handler: ({ params }, { database }) => getClientDetails(database, params.id),
  },
  {
    method: 'put',
    path: '/staff/clients/:id/state',
    operationId: 'changeClientState',
    summary: 'Suspend, reinstate, close or reopen an account',
    description:
      'The client is notified. Closing requires that no device is active, turns autopay off and cancels an appointment that has neither started nor been checked in. Reopening returns to `enrolled_pending`.',
    access: 'staff',
    params: idParamsSchema,
    body: stateChangeSchema,
    response: clientDetailsSchema,
    errors: { 409: ['STATE_TRANSITION_NOT_ALLOWED', 'DEVICE_STILL_ACTIVE', 'CLIENT_ERASED'] },
    handler: ({ params, body }, { database }) =>
      database.runTransaction(async (transaction) => {
        await changeClientState(transaction, params.id, body);
        return getClientDetails(transaction, params.id);
      }),
  },
];
