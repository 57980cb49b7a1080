/**
 * An error that becomes an RFC 9457 problem document. `code` is stable and `detail` is technical.
 * `extensions` are extra members of the document.
 */
export class HttpError extends Error {
  constructor(status, code, detail, { cause, ...extensions } = {}) {
    super(detail, { cause });
    this.name = new.target.name;
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

export class UnauthorizedError extends HttpError {
  constructor(detail) {
    super(401, 'UNAUTHORIZED', detail);
  }
}

export class ClientStateError extends HttpError {
  constructor(state, allowedStates) {
    super(403, 'STATE_NOT_ALLOWED', `state=${state} is not one of ${allowedStates.join(', ')}`);
  }
}

export class NotFoundError extends HttpError {
  constructor(detail) {
    super(404, 'NOT_FOUND', detail);
  }
}

export class ConflictError extends HttpError {
  constructor(code, detail, extensions) {
    super(409, code, detail, extensions);
  }
}

export class UnprocessableError extends HttpError {
  constructor(code, detail, extensions) {
    super(422, code, detail, extensions);
  }
}

export class ValidationError extends UnprocessableError {
  /** @param {Record<string, string>} errors A message for each invalid field path. */
  constructor(errors) {
    super('VALIDATION_FAILED', `invalid fields: ${Object.keys(errors).join(', ')}`, { errors });
  }
}

export class RateLimitError extends HttpError {
  constructor(limitName, retryAfterSeconds) {
    super(429, 'RATE_LIMITED', `rate limit ${limitName} exceeded`, { retryAfterSeconds });
  }
}

export class UnavailableError extends HttpError {
  constructor(code, detail, { cause } = {}) {
    super(503, code, detail, { cause });
  }
}

/** @param {string} reference Names the lookup, such as `paymentId=${paymentId}`. */
export function requireRecord(record, reference) {
  if (!record) throw new NotFoundError(`${reference} does not exist`);
  return record;
}
