import { idParamsSchema } from '../../http/schemas.js';
import { programTermInputSchema, programTermSchema } from './programTerms.schemas.js';
import { setProgramTerm } from './programTerms.service.js';

export const programTermsStaffRoutes = [
  {
    method: 'put',
    path: '/staff/clients/:id/program-term',
    operationId: 'setProgramTerm',
    summary: "Set or change a client's term",
    description:
      'Each change is kept, and is sent to the client at once. Repeating the current dates has no effect.',
    access: 'staff',
    params: idParamsSchema,
    body: programTermInputSchema,
    response: programTermSchema,
    handler: ({ params, body }, { database }) => setProgramTerm(database, params.id, body),
  },
];
