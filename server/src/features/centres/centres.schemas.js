import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  phoneSchema,
  timeZoneSchema,
} from '../../http/schemas.js';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const SERVICES = ['installation', 'repair', 'removal'];

export const serviceSchema = z.enum(SERVICES);

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:MM');

const dayHoursSchema = z
  .object({ opens: timeOfDaySchema, closes: timeOfDaySchema })
  .refine(({ opens, closes }) => closes > opens, { path: ['closes'], error: 'must be after opens' })
  .meta({ id: 'DayHours' });

export const centreInputSchema = z.object({
  name: createTextSchema(80),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  addressText: createTextSchema(200),
  phone: phoneSchema,
  timeZone: timeZoneSchema,
  hoursJson: z
    .strictObject(Object.fromEntries(WEEKDAYS.map((day) => [day, dayHoursSchema.optional()])))
    .meta({ description: "Opening hours in the centre's time zone. A closed day is absent." }),
  services: z
    .array(serviceSchema)
    .min(1)
    .max(SERVICES.length)
    .overwrite((services) => SERVICES.filter((service) => services.includes(service))),
  active: z.boolean().meta({ description: 'An inactive centre is unlisted and has no slots.' }),
});

export const centreSchema = centreInputSchema
  .extend({
    id: idSchema,
    utcOffsets: z
      .array(z.object({ startsAt: instantSchema, offsetMinutes: z.int(), label: z.string() }))
      .meta({ description: "The time zone's offsets this year and next, earliest first." }),
  })
  .meta({ id: 'Centre' });

export const centreQuerySchema = z.object({
  postcode: createTextSchema(20).optional().meta({ description: 'A ZIP or ZIP+4 code.' }),
});

export const centreListSchema = createPageSchema(centreSchema)
  .extend({
    origin: z
      .object({ postcode: z.string(), locality: z.string(), lat: z.number(), lng: z.number() })
      .nullable()
      .meta({ description: 'The position of `postcode`, or null without that parameter.' }),
  })
  .meta({ id: 'CentreList' });
