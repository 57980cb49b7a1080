import express from 'express';
import helmet from 'helmet';
import { routes } from './features/routes.js';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';

// The phone's HTTP cache would otherwise keep account data after sign-out.
function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** @param {import('./dependencies.js').Dependencies} dependencies */
export function createApp(dependencies) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching);
  app.use(createRouter(routes, dependencies));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
