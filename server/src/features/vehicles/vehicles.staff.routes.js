import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { listVehiclesAwaitingDevice } from './vehicles.repository.js';
import {
  vehicleAwaitingDeviceSchema,
  vehicleInputSchema,
  vehicleSchema,
} from './vehicles.schemas.js';
import { correctVehicle, deleteUnusedVehicle } from './vehicles.service.js';

const vehicleParamsSchema = idParamsSchema.extend({ vehicleId: idSchema });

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
  {
    method: 'put',
    path: '/staff/clients/:id/vehicles/:vehicleId',
    operationId: 'correctVehicle',
    summary: "Correct a vehicle's details",
    access: 'staff',
    params: vehicleParamsSchema,
    body: vehicleInputSchema,
    response: vehicleSchema,
    errors: { 409: ['VEHICLE_EXISTS'] },
    handler: ({ params, body }, { database }) =>
      correctVehicle(database, { clientId: params.id, vehicleId: params.vehicleId }, body),
  },
  {
    method: 'delete',
    path: '/staff/clients/:id/vehicles/:vehicleId',
    operationId: 'deleteVehicle',
    summary: 'Delete a vehicle that never had a device',
    access: 'staff',
    params: vehicleParamsSchema,
    errors: { 409: ['VEHICLE_HAS_DEVICE'] },
    handler: ({ params }, { database }) =>
      deleteUnusedVehicle(database, { clientId: params.id, vehicleId: params.vehicleId }),
  },
];
