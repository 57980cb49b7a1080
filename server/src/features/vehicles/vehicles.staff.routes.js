import { z } from 'zod';
import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { instantSchema } from '../../http/schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';
import { listVehiclesAwaitingDevice } from './vehicles.repository.js';
import { vehicleSchema } from './vehicles.schemas.js';

const vehicleAwaitingDeviceSchema = z
  .object({
    ...vehicleSchema.shape,
    createdAt: instantSchema,
    client: clientSchema.pick({ id: true, state: true, firstName: true, lastName: true }),
  })
  .meta({ id: 'VehicleAwaitingDevice' });

export const vehiclesStaffRoutes = [
  {
    method: 'get',
    path: '/staff/vehicles/awaiting-device',
    operationId: 'listVehiclesAwaitingDevice',
    summary: 'List the vehicles of open accounts that never had a device installed, newest first',
    access: 'staff',
    query: newestFirstQuerySchema,
    response: createPageSchema(vehicleAwaitingDeviceSchema),
    handler: ({ query }, { database }) => listVehiclesAwaitingDevice(database, query),
  },
];
