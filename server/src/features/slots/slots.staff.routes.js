import { createPageSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { slotBatchSchema, slotChangeSchema, slotRangeSchema, slotSchema } from './slots.schemas.js';
import { changeSlotCapacity, getSlotsByDate, publishSlots } from './slots.service.js';

export const slotsStaffRoutes = [
  {
    method: 'get',
    path: '/staff/centres/:id/slots',
    operationId: 'listSlotsByDate',
    summary: "List a centre's slots from one of its calendar dates to another, inclusive",
    access: 'staff',
    params: idParamsSchema,
    query: slotRangeSchema,
    response: createPageSchema(slotSchema),
    handler: ({ params, query }, { database }) => getSlotsByDate(database, params.id, query),
  },
  {
    method: 'post',
    path: '/staff/centres/:id/slots',
    operationId: 'publishSlots',
    summary: 'Publish slots in bulk',
    description:
      'Safe to repeat: a slot that already starts at the same instant is returned unchanged.',
    access: 'staff',
    params: idParamsSchema,
    body: slotBatchSchema,
    status: 201,
    response: createPageSchema(slotSchema),
    handler: ({ params, body }, { database }) => publishSlots(database, params.id, body.slots),
  },
  {
    method: 'patch',
    path: '/staff/slots/:id',
    operationId: 'changeSlotCapacity',
    summary: "Change a slot's capacity",
    description: 'A capacity equal to `booked` closes the slot to new bookings.',
    access: 'staff',
    params: idParamsSchema,
    body: slotChangeSchema,
    response: slotSchema,
    errors: { 409: ['CAPACITY_BELOW_BOOKED'] },
    handler: ({ params, body }, { database }) =>
      changeSlotCapacity(database, params.id, body.capacity),
  },
];
