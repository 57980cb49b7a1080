import pino from 'pino';

// An allowlist: pg errors carry row values in `detail`, and body parser errors carry the raw body.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Log an error as `{ err: error }`, so that only its allowlisted fields are written. */
export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
