import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { accountDeletionSchema } from './accountDeletion.schemas.js';
import {
  cancelAccountDeletion,
  getAccountDeletion,
  requestAccountDeletion,
} from './accountDeletion.service.js';
import { accountDeletionStaffRoutes } from './accountDeletion.staff.routes.js';
import { renderDeletionInstructions } from './deletionInstructions.js';

export const accountDeletionRoutes = [
  {
    method: 'get',
    path: '/me/deletion-request',
    operationId: 'getAccountDeletion',
    summary: 'Read the status of the deletion request',
    access: 'client',
    response: accountDeletionSchema,
    handler: ({ client }, { database }) => getAccountDeletion(database, client.id),
  },
  {
    method: 'post',
    path: '/me/deletion-request',
    operationId: 'requestAccountDeletion',
    summary: 'Request deletion of the account',
    description: 'A prospect is deleted at once, and the status is `completed`.',
    access: 'client',
    status: 201,
    response: accountDeletionSchema,
    handler: ({ client }, { database }) => requestAccountDeletion(database, client.id),
  },
  {
    method: 'delete',
    path: '/me/deletion-request',
    operationId: 'cancelAccountDeletion',
    summary: 'Cancel a pending deletion request',
    access: 'client',
    response: accountDeletionSchema,
    handler: ({ client }, { database }) => cancelAccountDeletion(database, client.id),
  },
  {
    method: 'get',
    path: '/account-deletion',
    operationId: 'getDeletionInstructions',
    summary: 'Read the account deletion instructions',
    access: 'public',
    responseTypes: ['text/html'],
    errors: { 503: ['PROGRAM_NOT_CONFIGURED'] },
    async handler({ response }, { database }) {
      response.send(renderDeletionInstructions(await getProgramSettings(database)));
    },
  },
  ...accountDeletionStaffRoutes,
];
