import { z } from 'zod';
import { LIMITS } from '../limits.js';

const limitSchema = z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(30);

function createCursorSchema(firstPageCursor) {
  return z
    .string()
    .regex(/^\d{1,15}$/, 'must be the nextCursor of an earlier page')
    .optional()
    .transform((cursor) => Number(cursor ?? firstPageCursor));
}

/** For `WHERE sequence_number < cursor ORDER BY sequence_number DESC LIMIT limit + 1`. */
export const newestFirstQuerySchema = z.object({
  cursor: createCursorSchema(Number.MAX_SAFE_INTEGER),
  limit: limitSchema,
});

/** For `WHERE sequence_number > cursor ORDER BY sequence_number LIMIT limit + 1`. */
export const oldestFirstQuerySchema = z.object({
  cursor: createCursorSchema(0),
  limit: limitSchema,
});

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** @param rows Up to `limit + 1` rows with a `sequenceNumber`; the extra row signals a next page. */
export function createPage(rows, limit) {
  return {
    items: rows.slice(0, limit).map(({ sequenceNumber, ...item }) => item),
    nextCursor: rows.length > limit ? String(rows[limit - 1].sequenceNumber) : null,
  };
}

/** For a bounded list that is always returned whole. */
export function createSinglePage(items) {
  return { items, nextCursor: null };
}
