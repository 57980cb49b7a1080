/** Logs one line per request. It holds the route pattern, never the URL, which can hold a token. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTimeMs = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          errorCode: response.locals.errorCode,
          clientId: response.locals.client?.id,
          staffKeyId: response.locals.staffKey?.id,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
