import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';
import { oneTimeCodeSchema } from '../auth/auth.schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';
import { getClient } from '../clients/clients.service.js';
import { contactDetailsSchema } from '../clients/personalDetails.schemas.js';
import { completeEmailChange, startEmailChange, updateContactDetails } from './profile.service.js';
import { profileStaffRoutes } from './profile.staff.routes.js';

export const profileRoutes = [
  {
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: "Read the client's profile",
    access: 'client',
    response: clientSchema,
    handler: ({ client }, { database }) => getClient(database, client.id),
  },
  {
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: 'Update the phone number and address',
    description:
      'Name, date of birth and licence number are refused: a prospect changes them in the enrolment draft, and after submission only staff do.',
    access: 'client',
    body: z.strictObject(contactDetailsSchema.shape).partial(),
    response: clientSchema,
    handler: ({ client, body }, { database }) => updateContactDetails(database, client.id, body),
  },
  {
    method: 'post',
    path: '/me/email-change',
    operationId: 'startEmailChange',
    summary: 'Email a one-time code to a new address',
    access: 'client',
    body: z.object({ email: emailSchema }),
    errors: { 422: ['EMAIL_UNCHANGED'], 429: ['RATE_LIMITED'], 503: ['EMAIL_NOT_SENT'] },
    handler: ({ client, body }, dependencies) =>
      startEmailChange(dependencies, client.id, body.email),
  },
  {
    method: 'post',
    path: '/me/email-change/verify',
    operationId: 'completeEmailChange',
    summary: 'Change the email address and revoke the other sessions',
    access: 'client',
    body: z.object({ email: emailSchema, code: oneTimeCodeSchema }),
    response: clientSchema,
    errors: {
      409: ['EMAIL_IN_USE'],
      422: ['CODE_INCORRECT', 'CODE_EXPIRED'],
      429: ['RATE_LIMITED'],
    },
    handler: ({ client, body }, dependencies) => completeEmailChange(dependencies, client, body),
  },
  ...profileStaffRoutes,
];
