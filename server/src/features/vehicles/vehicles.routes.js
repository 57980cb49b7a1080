import { z } from 'zod';
import { createPageSchema, createSinglePage } from '../../db/pagination.js';
import { ENROLLED_STATES } from '../clients/clientStates.js';
import { deviceSummarySchema } from '../devices/devices.schemas.js';
import { vehicleInputSchema, vehicleSchema } from './vehicles.schemas.js';
import { addVehicle, listVehiclesWithDevice } from './vehicles.service.js';
import { vehiclesStaffRoutes } from './vehicles.staff.routes.js';

const vehicleWithDeviceSchema = z
  .object({ ...vehicleSchema.shape, device: deviceSummarySchema.nullable() })
  .meta({ id: 'VehicleWithDevice' });

export const vehiclesRoutes = [
  {
    method: 'get',
    path: '/vehicles',
    operationId: 'listVehicles',
    summary: "List the client's vehicles, each with its newest device",
    access: 'client',
    response: createPageSchema(vehicleWithDeviceSchema),
    handler: async ({ client }, { database }) =>
      createSinglePage(await listVehiclesWithDevice(database, client.id)),
  },
  {
    method: 'post',
    path: '/vehicles',
    operationId: 'addVehicle',
    summary: 'Add a vehicle that needs a device',
    access: 'client',
    allowedStates: ENROLLED_STATES,
    body: vehicleInputSchema,
    status: 201,
    response: vehicleWithDeviceSchema,
    errors: { 409: ['VEHICLE_LIMIT_REACHED', 'VEHICLE_EXISTS'] },
    handler: ({ client, body }, { database }) => addVehicle(database, client.id, body),
  },
  ...vehiclesStaffRoutes,
];
