import { createPageSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { slotSchema } from './slots.schemas.js';
import { getFutureSlots, MAX_LISTED_SLOTS } from './slots.service.js';
import { slotsStaffRoutes } from './slots.staff.routes.js';

export const slotsRoutes = [
  {
    method: 'get',
    path: '/centres/:id/slots',
    operationId: 'listSlots',
    summary: `List a centre's next ${MAX_LISTED_SLOTS} slots, full ones included`,
    access: 'client',
    params: idParamsSchema,
    response: createPageSchema(slotSchema),
    handler: ({ params }, { database }) => getFutureSlots(database, params.id),
  },
  ...slotsStaffRoutes,
];
