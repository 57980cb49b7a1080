import { STATUS_CODES } from 'node:http';
import { HttpError, NotFoundError, RateLimitError, UnauthorizedError } from './errors.js';

// Express and its body parsers quote the request in their messages, so these replace them.
const FRAMEWORK_ERRORS = {
  400: { code: 'MALFORMED_REQUEST', detail: 'request URL or body cannot be parsed' },
  413: { code: 'BODY_TOO_LARGE', detail: 'request body exceeds 100 KB' },
  415: { code: 'UNSUPPORTED_ENCODING', detail: 'request charset or encoding is not supported' },
};

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  const isRequestFault = error.expose === true || error instanceof URIError;
  const problem = isRequestFault && FRAMEWORK_ERRORS[error.status];
  if (problem) return new HttpError(error.status, problem.code, problem.detail);
  return new HttpError(500, 'INTERNAL_ERROR', 'unexpected server error');
}

export function rejectUnknownRoute(request) {
  throw new NotFoundError(`no ${request.method} route matches the request path`);
}

export function createErrorHandler(logger) {
  // Express identifies an error handler by its four parameters.
  return function handleError(error, request, response, _next) {
    const httpError = convertToHttpError(error);
    const { status, code, message, extensions } = httpError;
    if (status >= 500) logger.error({ err: error, route: request.route?.path }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (httpError instanceof RateLimitError) {
      response.set('Retry-After', String(extensions.retryAfterSeconds));
    }
    if (httpError instanceof UnauthorizedError) response.set('WWW-Authenticate', 'Bearer');
    response.locals.errorCode = code;
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  };
}
