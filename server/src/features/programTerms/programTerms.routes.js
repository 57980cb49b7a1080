import { programTermSchema } from './programTerms.schemas.js';
import { getProgramTerm } from './programTerms.service.js';
import { programTermsStaffRoutes } from './programTerms.staff.routes.js';

export const programTermsRoutes = [
  {
    method: 'get',
    path: '/program-term',
    operationId: 'getProgramTerm',
    summary: "Get the client's term with its progress, costs and changes",
    access: 'client',
    response: programTermSchema,
    handler: ({ client }, { database }) => getProgramTerm(database, client.id),
  },
  ...programTermsStaffRoutes,
];
