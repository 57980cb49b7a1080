import * as z from 'zod/mini';

/** Trimmed text that must not be empty. */
export function createRequiredTextSchema(emptyMessage, maxLength) {
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(1, emptyMessage),
      z.maxLength(maxLength, `Use ${maxLength} characters or fewer`),
    );
}
