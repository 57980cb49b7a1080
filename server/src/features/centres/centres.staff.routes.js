import { createPageSchema, createSinglePage } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listAllCentres } from './centres.repository.js';
import { centreInputSchema, centreSchema } from './centres.schemas.js';
import { editCentre, formatCentre, publishCentre } from './centres.service.js';

export const centresStaffRoutes = [
  {
    method: 'get',
    path: '/staff/centres',
    operationId: 'listAllCentres',
    summary: 'List every service centre by name, inactive ones included',
    access: 'staff',
    response: createPageSchema(centreSchema),
    handler: async (input, { database }) =>
      createSinglePage((await listAllCentres(database)).map(formatCentre)),
  },
  {
    method: 'post',
    path: '/staff/centres',
    operationId: 'createCentre',
    summary: 'Publish a service centre',
    access: 'staff',
    body: centreInputSchema.extend({ active: centreInputSchema.shape.active.default(true) }),
    status: 201,
    response: centreSchema,
    handler: ({ body }, { database }) => publishCentre(database, body),
  },
  {
    method: 'patch',
    path: '/staff/centres/:id',
    operationId: 'updateCentre',
    summary: 'Change or deactivate a service centre',
    description: 'Booked appointments are kept.',
    access: 'staff',
    params: idParamsSchema,
    body: centreInputSchema.partial(),
    response: centreSchema,
    handler: ({ params, body }, { database }) => editCentre(database, params.id, body),
  },
];
