import { z } from 'zod';
import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { autopaySchema } from '../autopay/autopay.schemas.js';
import { deviceSchema } from '../devices/devices.schemas.js';
import { termsAcceptanceSchema } from '../enrolment/enrolment.schemas.js';
import { accountSchema } from '../ledger/ledger.schemas.js';
import { paymentMethodSchema } from '../paymentMethods/paymentMethods.schemas.js';
import { programTermSchema } from '../programTerms/programTerms.schemas.js';
import { vehicleSchema } from '../vehicles/vehicles.schemas.js';
import { getClientDetails } from './clientDetails.service.js';
import { clientImportSchema } from './clientImport.schemas.js';
import { importClient } from './clientImport.service.js';
import { clientSchema, clientStateSchema } from './clients.schemas.js';
import { searchClients } from './clientSearch.repository.js';
import { changeClientState } from './stateChanges.service.js';

const clientDetailsSchema = z
  .object({
    ...clientSchema.shape,
    account: accountSchema,
    autopay: autopaySchema,
    paymentMethods: z.array(paymentMethodSchema),
    vehicles: z.array(vehicleSchema),
    devices: z.array(deviceSchema),
    programTerm: programTermSchema,
    termsAcceptance: termsAcceptanceSchema
      .nullable()
      .meta({ description: 'The terms and fees at submission. Null for a prospect or an import.' }),
  })
  .meta({ id: 'ClientDetails' });

const searchQuerySchema = newestFirstQuerySchema.extend({
  search: createTextSchema(254, { minLength: 2 }).optional().meta({
    description:
      'Words that each start a name, email, phone or licence number; or a whole plate, VIN or device serial. Case, accents and punctuation are ignored. A word of 1 or 2 characters must match in full.',
  }),
  state: clientStateSchema.optional(),
});

const stateChangeSchema = z.object({
  state: clientStateSchema,
  reason: createTextSchema(300).optional().meta({ description: 'Shown to the client.' }),
});

export const clientsRoutes = [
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
