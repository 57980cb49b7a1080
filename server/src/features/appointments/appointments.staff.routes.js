import { z } from 'zod';
import { createPageSchema, createSinglePage, newestFirstQuerySchema } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import { dateSchema, idParamsSchema } from '../../http/schemas.js';
import { getCentre } from '../centres/centres.service.js';
import { getClient } from '../clients/clients.service.js';
import { formatStaffAppointment } from './appointmentResponses.js';
import {
  findAppointmentByCheckInCode,
  listCentreAppointments,
  listClientAppointments,
} from './appointments.repository.js';
import {
  bookingInputSchema,
  checkInCodeSchema,
  SLOT_ERROR_CODES,
  staffAppointmentSchema,
} from './appointments.schemas.js';
import {
  cancelAppointment,
  completeAppointment,
  recordNoShow,
  runAppointmentTransaction,
} from './appointments.service.js';
import { bookAppointment } from './booking.service.js';

/** Applies `change(transaction, appointment)` to any client's appointment. */
async function applyStaffChange(database, appointmentId, change) {
  const appointment = await runAppointmentTransaction(database, { appointmentId }, change);
  return formatStaffAppointment(appointment);
}

const CHANGE_ROUTE = {
  method: 'post',
  access: 'staff',
  params: idParamsSchema,
  response: staffAppointmentSchema,
};

export const appointmentsStaffRoutes = [
  {
    method: 'get',
    path: '/staff/centres/:id/appointments',
    operationId: 'listCentreAppointments',
    summary: "List a centre's appointments for a day in its time zone, in start order",
    access: 'staff',
    params: idParamsSchema,
    query: z.object({ date: dateSchema }),
    response: createPageSchema(staffAppointmentSchema),
    async handler({ params, query: { date } }, { database }) {
      const { timeZone } = await getCentre(database, params.id);
      const appointments = await listCentreAppointments(database, params.id, { date, timeZone });
      return createSinglePage(appointments.map(formatStaffAppointment));
    },
  },
  {
    method: 'get',
    path: '/staff/check-ins/:code',
    operationId: 'getAppointmentByCheckInCode',
    summary: 'Look an appointment up by a check-in code of the last 24 hours',
    access: 'staff',
    params: z.object({ code: checkInCodeSchema }),
    response: staffAppointmentSchema,
    async handler({ params }, { database }) {
      const appointment = await findAppointmentByCheckInCode(database, params.code);
      if (!appointment) throw new NotFoundError(`no recent check-in has code=${params.code}`);
      return formatStaffAppointment(appointment);
    },
  },
  {
    method: 'get',
    path: '/staff/clients/:id/appointments',
    operationId: 'listClientAppointments',
    summary: "List a client's appointments, most recently booked first",
    access: 'staff',
    params: idParamsSchema,
    query: newestFirstQuerySchema,
    response: createPageSchema(staffAppointmentSchema),
    async handler({ params, query }, { database }) {
      const client = await getClient(database, params.id);
      const page = await listClientAppointments(database, client.id, query);
      return { ...page, items: page.items.map(formatStaffAppointment) };
    },
  },
  {
    ...CHANGE_ROUTE,
    path: '/staff/clients/:id/appointments',
    operationId: 'bookClientAppointment',
    summary: 'Book a slot for a client',
    body: bookingInputSchema,
    status: 201,
    errors: { 403: ['STATE_NOT_ALLOWED'], 409: [...SLOT_ERROR_CODES, 'APPOINTMENT_EXISTS'] },
    handler: async ({ params, body }, { database }) =>
      formatStaffAppointment(await bookAppointment(database, params.id, body)),
  },
  {
    ...CHANGE_ROUTE,
    path: '/staff/appointments/:id/cancel',
    operationId: 'cancelClientAppointment',
    summary: 'Cancel an appointment, even after changeDeadlineAt',
    errors: { 409: ['APPOINTMENT_STATUS_CONFLICT'] },
    handler: ({ params }, { database }) => applyStaffChange(database, params.id, cancelAppointment),
  },
  {
    ...CHANGE_ROUTE,
    path: '/staff/appointments/:id/complete',
    operationId: 'completeAppointment',
    summary: 'Mark an appointment completed',
    description: 'It changes no device. To activate one, use complete-installation.',
    errors: { 409: ['APPOINTMENT_STATUS_CONFLICT'] },
    handler: ({ params }, { database }) =>
      applyStaffChange(database, params.id, completeAppointment),
  },
  {
    ...CHANGE_ROUTE,
    path: '/staff/appointments/:id/no-show',
    operationId: 'recordNoShow',
    summary: 'Mark an appointment that has started as a no-show',
    errors: { 409: ['APPOINTMENT_STATUS_CONFLICT', 'APPOINTMENT_NOT_STARTED'] },
    handler: ({ params }, { database }) => applyStaffChange(database, params.id, recordNoShow),
  },
];
