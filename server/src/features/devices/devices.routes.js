import { createPageSchema, createSinglePage } from '../../db/pagination.js';
import { listDevices } from './devices.repository.js';
import { deviceSchema } from './devices.schemas.js';
import { devicesStaffRoutes } from './devices.staff.routes.js';

export const devicesRoutes = [
  {
    method: 'get',
    path: '/devices',
    operationId: 'listDevices',
    summary: "List the client's devices in every status, oldest first",
    access: 'client',
    response: createPageSchema(deviceSchema),
    handler: async ({ client }, { database }) =>
      createSinglePage(await listDevices(database, client.id)),
  },
  ...devicesStaffRoutes,
];
