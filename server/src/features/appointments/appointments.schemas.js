import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { serviceSchema } from '../centres/centres.schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';
import { reminderSettingsSchema } from '../reminders/reminders.schemas.js';

export const checkInCodeSchema = z.string().regex(/^\d{6}$/, 'must be 6 digits');

export const rescheduleInputSchema = z.object({ slotId: idSchema });

export const bookingInputSchema = rescheduleInputSchema.extend({
  service: serviceSchema
    .default('installation')
    .meta({ description: 'Repair and removal need an installed or suspended client.' }),
});

export const appointmentSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    slotId: idSchema,
    service: serviceSchema,
    status: z.enum(['booked', 'checked_in', 'completed', 'cancelled', 'no_show']),
    startsAt: instantSchema,
    endsAt: instantSchema,
    changeDeadlineAt: instantSchema,
    checkInOpensAt: instantSchema,
    timeZoneLabel: z.string(),
    checkInCode: checkInCodeSchema.nullable(),
    checkedInAt: instantSchema.nullable(),
    ...reminderSettingsSchema.shape,
    reminderPhone: z
      .string()
      .nullable()
      .meta({ description: "The client's number. Null until the draft or profile has one." }),
    isSmsStopped: z.boolean().meta({ description: 'Whether reminderPhone has replied STOP.' }),
    centre: z.object({
      id: idSchema,
      name: z.string(),
      phone: z.string(),
      addressText: z.string(),
      lat: z.number(),
      lng: z.number(),
    }),
  })
  .meta({ id: 'Appointment', description: "Every instant has the centre's UTC offset." });

export const staffAppointmentSchema = z
  .object({
    ...appointmentSchema.shape,
    client: clientSchema.pick({ state: true, firstName: true, lastName: true, email: true }),
  })
  .meta({ id: 'StaffAppointment' });

export const SLOT_ERROR_CODES = ['SLOT_FULL', 'SLOT_UNAVAILABLE', 'SERVICE_NOT_OFFERED'];
