import { emailSchema, idParamsSchema } from '../../http/schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';
import { personalDetailsSchema } from '../clients/personalDetails.schemas.js';
import { correctClientDetails } from './profile.service.js';

const correctionSchema = personalDetailsSchema
  .extend({ email: emailSchema })
  .partial()
  .refine((fields) => Object.keys(fields).length > 0, 'must have at least one field');

export const profileStaffRoutes = [
  {
    method: 'patch',
    path: '/staff/clients/:id',
    operationId: 'correctClientDetails',
    summary: "Correct a client's details",
    description: 'A new email revokes every session, and is reported to the previous address.',
    access: 'staff',
    params: idParamsSchema,
    body: correctionSchema,
    response: clientSchema,
    errors: { 409: ['EMAIL_IN_USE', 'CLIENT_ERASED'] },
    handler: ({ params, body }, { database }) => correctClientDetails(database, params.id, body),
  },
];
