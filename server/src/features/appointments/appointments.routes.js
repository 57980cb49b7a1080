import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { OPEN_STATES } from '../clients/clientStates.js';
import { reminderSettingsSchema } from '../reminders/reminders.schemas.js';
import { assertChannelsConfigured } from '../reminders/reminders.service.js';
import { formatAppointment } from './appointmentResponses.js';
import { listClientAppointments } from './appointments.repository.js';
import {
  appointmentSchema,
  bookingInputSchema,
  rescheduleInputSchema,
  SLOT_ERROR_CODES,
} from './appointments.schemas.js';
import {
  cancelBeforeDeadline,
  getAppointment,
  runAppointmentTransaction,
  saveReminderSettings,
} from './appointments.service.js';
import { appointmentsStaffRoutes } from './appointments.staff.routes.js';
import { bookAppointment, rescheduleAppointment } from './booking.service.js';
import { checkInAppointment } from './checkIn.service.js';

/** Applies `change(transaction, appointment, body)` to the caller's appointment. */
async function applyClientChange(database, { client, params, body }, change) {
  const reference = { appointmentId: params.id, clientId: client.id };
  const changedAppointment = await runAppointmentTransaction(
    database,
    reference,
    (transaction, appointment) => change(transaction, appointment, body),
  );
  return formatAppointment(changedAppointment);
}

const CHANGE_ROUTE = {
  access: 'client',
  allowedStates: OPEN_STATES,
  params: idParamsSchema,
  response: appointmentSchema,
};

export const appointmentsRoutes = [
  {
    method: 'get',
    path: '/appointments',
    operationId: 'listAppointments',
    summary: 'List appointments, most recently booked first',
    access: 'client',
    query: newestFirstQuerySchema,
    response: createPageSchema(appointmentSchema),
    async handler({ client, query }, { database }) {
      const page = await listClientAppointments(database, client.id, query);
      return { ...page, items: page.items.map(formatAppointment) };
    },
  },
  {
    method: 'post',
    path: '/appointments',
    operationId: 'bookAppointment',
    summary: 'Book a slot',
    description: 'Repeating a booking returns the same appointment.',
    access: 'client',
    allowedStates: OPEN_STATES,
    body: bookingInputSchema,
    status: 201,
    response: appointmentSchema,
    errors: { 409: [...SLOT_ERROR_CODES, 'APPOINTMENT_EXISTS'] },
    handler: async ({ client, body }, { database }) =>
      formatAppointment(await bookAppointment(database, client.id, body)),
  },
  {
    method: 'get',
    path: '/appointments/:id',
    operationId: 'getAppointment',
    summary: 'Read an appointment',
    access: 'client',
    params: idParamsSchema,
    response: appointmentSchema,
    async handler({ client, params }, { database }) {
      const reference = { appointmentId: params.id, clientId: client.id };
      return formatAppointment(await getAppointment(database, reference));
    },
  },
  {
    ...CHANGE_ROUTE,
    method: 'post',
    path: '/appointments/:id/reschedule',
    operationId: 'rescheduleAppointment',
    summary: 'Move an appointment to another slot, before changeDeadlineAt',
    body: rescheduleInputSchema,
    errors: { 409: [...SLOT_ERROR_CODES, 'CHANGES_CLOSED', 'APPOINTMENT_STATUS_CONFLICT'] },
    handler: (input, { database }) => applyClientChange(database, input, rescheduleAppointment),
  },
  {
    ...CHANGE_ROUTE,
    method: 'post',
    path: '/appointments/:id/cancel',
    operationId: 'cancelAppointment',
    summary: 'Cancel an appointment, before changeDeadlineAt',
    errors: { 409: ['CHANGES_CLOSED', 'APPOINTMENT_STATUS_CONFLICT'] },
    handler: (input, { database }) => applyClientChange(database, input, cancelBeforeDeadline),
  },
  {
    ...CHANGE_ROUTE,
    method: 'post',
    path: '/appointments/:id/check-in',
    operationId: 'checkInAppointment',
    summary: 'Check in, from checkInOpensAt until endsAt',
    description: 'Checking in again returns the same code.',
    errors: { 409: ['CHECK_IN_NOT_OPEN', 'CHECK_IN_CLOSED', 'APPOINTMENT_STATUS_CONFLICT'] },
    handler: (input, { database }) => applyClientChange(database, input, checkInAppointment),
  },
  {
    ...CHANGE_ROUTE,
    method: 'put',
    path: '/appointments/:id/reminders',
    operationId: 'saveReminderSettings',
    summary: 'Choose the reminder channels and lead times',
    body: reminderSettingsSchema,
    errors: { 409: ['APPOINTMENT_STATUS_CONFLICT'], 422: ['REMINDER_CHANNEL_UNAVAILABLE'] },
    handler(input, dependencies) {
      assertChannelsConfigured(dependencies, input.body.reminderChannels);
      return applyClientChange(dependencies.database, input, saveReminderSettings);
    },
  },
  ...appointmentsStaffRoutes,
];
