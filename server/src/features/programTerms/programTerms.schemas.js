import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.js';

const endDateSchema = dateSchema
  .nullable()
  .meta({ description: 'The last day of the term. Null for an indefinite term.' });

export const programTermInputSchema = z
  .object({
    startDate: dateSchema,
    endDate: endDateSchema,
    reason: createTextSchema(300).meta({ description: 'Shown to the client.' }),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate > startDate, {
    path: ['endDate'],
    error: 'must be after startDate',
  });

const termChangeSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['set', 'extended', 'shortened', 'corrected']),
    summary: z.string(),
    startDate: dateSchema,
    endDate: endDateSchema,
    reason: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'TermChange' });

const programCostsSchema = z.object({
  currency: z.string(),
  paidCents: z.int().meta({ description: 'Succeeded card payments of every purpose.' }),
  creditedCents: z.int().meta({ description: 'Staff credits, such as cash paid at a centre.' }),
  balanceCents: z.int(),
  monthlyFeeCents: z.int(),
  remainingCycleCount: z.int().nullable(),
  estimatedRemainingCents: z.int().nullable().meta({
    description:
      'The balance, plus the monthly fee for each active device and remaining cycle. Null without an end date, and before installation.',
  }),
});

export const programTermSchema = z
  .object({
    status: z.enum(['not_set', 'upcoming', 'running', 'indefinite', 'ended']),
    startDate: dateSchema.nullable(),
    endDate: endDateSchema,
    totalDays: z.int().nullable(),
    daysServed: z.int(),
    daysRemaining: z.int().nullable(),
    activeDeviceCount: z.int(),
    removalDate: dateSchema
      .nullable()
      .meta({ description: 'When the last device was removed. Null while one is active.' }),
    costs: programCostsSchema,
    changes: z.array(termChangeSchema).meta({ description: 'Newest first.' }),
  })
  .meta({ id: 'ProgramTerm' });
