import { idParamsSchema } from '../../http/schemas.js';
import { centreListSchema, centreQuerySchema, centreSchema } from './centres.schemas.js';
import { getCentre, searchCentres } from './centres.service.js';
import { centresStaffRoutes } from './centres.staff.routes.js';

export const centresRoutes = [
  {
    method: 'get',
    path: '/centres',
    operationId: 'listCentres',
    summary: 'List the active service centres by name, and locate a postcode',
    description: "The app sorts by distance itself, so the client's position is never sent.",
    access: 'client',
    query: centreQuerySchema,
    response: centreListSchema,
    errors: { 422: ['POSTCODE_UNKNOWN'] },
    handler: ({ query }, { database }) => searchCentres(database, query.postcode),
  },
  {
    method: 'get',
    path: '/centres/:id',
    operationId: 'getCentre',
    summary: 'Read a service centre, active or not',
    access: 'client',
    params: idParamsSchema,
    response: centreSchema,
    handler: ({ params }, { database }) => getCentre(database, params.id),
  },
  ...centresStaffRoutes,
];
