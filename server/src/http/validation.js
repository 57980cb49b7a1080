import { ValidationError } from './errors.js';

/** @throws {ValidationError} Holds the first message for each invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = new Map();
  for (const issue of result.error.issues) {
    const fieldPath = issue.path.join('.') || 'body';
    if (!errors.has(fieldPath)) errors.set(fieldPath, issue.message);
  }
  throw new ValidationError(Object.fromEntries(errors));
}
