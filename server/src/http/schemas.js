import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { IANAZone } from 'luxon';
import { z } from 'zod';

const MAX_AMOUNT_CENTS = 10_000_000;

/** Trimmed text that PostgreSQL can store, which excludes NUL and unpaired surrogates. */
export function createTextSchema(maxLength, { minLength = 1 } = {}) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'must not contain NUL characters or unpaired surrogates',
    );
}

export function removeDuplicates(items) {
  return [...new Set(items)];
}

// Ids are compared with PostgreSQL's lower-case output, and are part of file store keys.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const phoneSchema = z
  .e164({ abort: true })
  .refine((phone) => isPossiblePhoneNumber(phone), 'must have a valid length for its country');
export const httpsUrlSchema = createTextSchema(500).check(z.url({ protocol: /^https$/ }));
export const timeZoneSchema = createTextSchema(64).refine(
  (timeZone) => IANAZone.isValidZone(timeZone),
  'must be an IANA time zone name',
);

export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

const hasSupportedYear = (text) => text >= '1900' && text < '2200';
const YEAR_RANGE_MESSAGE = 'year must be from 1900 to 2199';
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().regex(/^[\w-]{8,64}$/, 'must be 8 to 64 of A-Z, a-z, 0-9, _ and -'),
});

export const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });
