import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';
import { DOCUMENT_TYPES } from '../documents/documentTypes.js';

const nextAppointmentSchema = z.object({
  id: idSchema,
  service: z.enum(['installation', 'repair', 'removal']),
  status: z.enum(['booked', 'checked_in']),
  startsAt: instantSchema,
  endsAt: instantSchema,
  checkInOpensAt: instantSchema,
  timeZoneLabel: z.string(),
  centre: z.object({
    id: idSchema,
    name: z.string(),
    addressText: z.string(),
    lat: z.number(),
    lng: z.number(),
  }),
});

const nextStepSchema = z.object({
  type: z.enum([
    'book_installation',
    'upload_documents',
    'replace_document',
    'watch_training',
    'pay_enrolment_fee',
    'fix_autopay',
  ]),
  isDone: z.boolean(),
  doneCount: z.int().optional(),
  totalCount: z.int().optional(),
  documentType: z.enum(DOCUMENT_TYPES).optional(),
  rejectReason: z.string().optional(),
});

export const homeSchema = z
  .object({
    client: clientSchema.pick({
      id: true,
      state: true,
      firstName: true,
      lastName: true,
      email: true,
    }),
    account: z.object({
      balanceCents: z.int(),
      pastDueCents: z.int(),
      currency: z.string(),
      nextDueDate: dateSchema.nullable(),
      compliance: z.enum(['good', 'overdue']),
    }),
    autopayRunDate: dateSchema.nullable(),
    unreadCount: z.int(),
    nextAppointment: nextAppointmentSchema.nullable(),
    pendingPayments: z.array(
      z.object({
        id: idSchema,
        amountCents: z.int(),
        purpose: z.enum(['balance', 'unlock', 'enrolment']),
      }),
    ),
    unlockCodes: z.array(
      z.object({
        id: idSchema,
        code: z.string(),
        expiresAt: instantSchema,
        vehicleModel: z.string(),
      }),
    ),
    completedEnrolmentSteps: z.array(z.int()).nullable().meta({ description: 'For a prospect.' }),
    nextSteps: z.array(nextStepSchema),
  })
  .meta({ id: 'Home' });
