import { z } from 'zod';
import { idParamsSchema } from '../../http/schemas.js';
import { staffAppointmentSchema } from '../appointments/appointments.schemas.js';
import { deviceInputSchema, deviceSchema } from '../devices/devices.schemas.js';
import { ADD_DEVICE_ERRORS } from '../devices/devices.service.js';
import { completeInstallation } from './installation.service.js';

export const installationStaffRoutes = [
  {
    method: 'post',
    path: '/staff/appointments/:id/complete-installation',
    operationId: 'completeInstallation',
    summary: 'Complete an installation appointment',
    description:
      'In one transaction: completes the appointment, activates the device, moves an enrolled_pending client to installed and starts billing. Safe to repeat.',
    access: 'staff',
    params: idParamsSchema,
    body: deviceInputSchema,
    response: z
      .object({ appointment: staffAppointmentSchema, device: deviceSchema })
      .meta({ id: 'Installation' }),
    errors: {
      ...ADD_DEVICE_ERRORS,
      409: [...ADD_DEVICE_ERRORS[409], 'NOT_AN_INSTALLATION', 'APPOINTMENT_STATUS_CONFLICT'],
    },
    handler: ({ params, body }, { database }) => completeInstallation(database, params.id, body),
  },
];
