import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { personalDetailsSchema } from '../clients/personalDetails.schemas.js';
import { vehicleInputSchema } from '../vehicles/vehicles.schemas.js';

const MAX_ANSWER_LENGTH = 200;
const ANSWER_NAMES = Object.keys({ ...personalDetailsSchema.shape, ...vehicleInputSchema.shape });

const stepSchema = z.int().min(1).max(5);
const answerSchema = createTextSchema(MAX_ANSWER_LENGTH, { minLength: 0 }).optional();

const answersSchema = z
  .object(Object.fromEntries(ANSWER_NAMES.map((name) => [name, answerSchema])))
  .meta({ id: 'EnrolmentAnswers', description: 'The text as typed, which can be incomplete.' });

export const draftChangesSchema = z.object({
  step: stepSchema.optional(),
  answersJson: answersSchema.optional(),
});

export const draftSchema = z
  .object({
    clientId: idSchema,
    step: stepSchema,
    answersJson: answersSchema,
    updatedAt: instantSchema.nullable().meta({ description: 'Null until the first change.' }),
  })
  .meta({ id: 'EnrolmentDraft' });

export const termsAcceptanceSchema = z.object({
  termsUrl: z.string(),
  enrolmentFeeCents: z.int(),
  monthlyFeeCents: z.int(),
  unlockFeeCents: z.int().nullable(),
  acceptedAt: instantSchema,
});
