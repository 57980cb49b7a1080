import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { deviceInputSchema, deviceSchema } from './devices.schemas.js';
import { activateDevice, ADD_DEVICE_ERRORS, addDevice, removeDevice } from './devices.service.js';

const deviceParamsSchema = idParamsSchema.extend({ deviceId: idSchema });

export const devicesStaffRoutes = [
  {
    method: 'post',
    path: '/staff/clients/:id/devices',
    operationId: 'addDevice',
    summary: "Assign a pending device to a client's vehicle",
    description: 'If the vehicle already has a pending device, its serial is replaced.',
    access: 'staff',
    params: idParamsSchema,
    body: deviceInputSchema,
    status: 201,
    response: deviceSchema,
    errors: ADD_DEVICE_ERRORS,
    handler: ({ params, body }, { database }) =>
      database.runTransaction((transaction) =>
        addDevice(transaction, { clientId: params.id, ...body }),
      ),
  },
  {
    method: 'post',
    path: '/staff/clients/:id/devices/:deviceId/activate',
    operationId: 'activateDevice',
    summary: 'Record the installation of a pending device',
    description: 'The first installation makes the client `installed` and starts billing.',
    access: 'staff',
    params: deviceParamsSchema,
    response: deviceSchema,
    errors: { 403: ['STATE_NOT_ALLOWED'], 409: ['DEVICE_REMOVED'] },
    handler: ({ params }, { database }) =>
      database.runTransaction((transaction) =>
        activateDevice(transaction, { clientId: params.id, deviceId: params.deviceId }),
      ),
  },
  {
    method: 'post',
    path: '/staff/clients/:id/devices/:deviceId/remove',
    operationId: 'removeDevice',
    summary: 'Record the removal of a device',
    description: "Its monthly fee and unlock code sales stop. The client's state does not change.",
    access: 'staff',
    params: deviceParamsSchema,
    response: deviceSchema,
    handler: ({ params }, { database }) =>
      database.runTransaction((transaction) =>
        removeDevice(transaction, { clientId: params.id, deviceId: params.deviceId }),
      ),
  },
];
