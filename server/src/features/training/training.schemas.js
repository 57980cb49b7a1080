import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';

export const MAX_VIDEO_COUNT = 100;
export const MAX_VIDEO_BYTES = 250 * 1024 * 1024;
const MAX_DURATION_SEC = 4 * 60 * 60;

const videoDetailsSchema = z.object({
  title: createTextSchema(80),
  topic: z
    .enum(['general', 'installation', 'driving', 'unlock', 'payments'])
    .meta({ description: "Selects the video's icon in the app." }),
  summary: createTextSchema(2000, { minLength: 0 }).meta({
    description: 'The key points, one on each line. The app shows them as a text alternative.',
  }),
  durationSec: z.int().min(1).max(MAX_DURATION_SEC),
  required: z.boolean(),
});

export const videoChangeSchema = videoDetailsSchema.partial();

/** The text fields of a multipart upload, which all arrive as strings. */
export const videoUploadSchema = videoDetailsSchema.extend({
  topic: videoDetailsSchema.shape.topic.default('general'),
  summary: videoDetailsSchema.shape.summary.default(''),
  durationSec: z.coerce.number().int().min(1).max(MAX_DURATION_SEC),
  required: z.stringbool(),
});

export const videoOrderSchema = z.object({
  videoIds: z.array(idSchema).max(MAX_VIDEO_COUNT),
});

export const progressInputSchema = z.object({ watchedSec: z.int().min(0).max(MAX_DURATION_SEC) });

export const progressSchema = z
  .object({ videoId: idSchema, watchedSec: z.int(), completed: z.boolean() })
  .meta({ id: 'VideoProgress' });

export const staffVideoSchema = videoDetailsSchema
  .extend({
    id: idSchema,
    url: z.string().meta({ description: "A path relative to the API's address." }),
    order: z.int(),
  })
  .meta({ id: 'StaffTrainingVideo' });

export const videoSchema = staffVideoSchema
  .extend({ watchedSec: z.int(), completed: z.boolean() })
  .meta({ id: 'TrainingVideo' });
