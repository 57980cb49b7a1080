import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import multer from 'multer';
import { createFaultInjection } from '../../server/dev/faultInjection.js';
import { createFixtures, routes } from './routes/index.js';

function createRouteHandler(route, store) {
  return function handleRequest({ params, query, body, headers, files }, response) {
    const result = route.handler({ store, params, query, body, headers, files });
    response.status(route.status ?? (result === undefined ? 204 : 200));
    if (route.sendsFile) response.sendFile(result, { root: process.cwd() });
    else response.type(route.contentType ?? 'json').send(result);
  };
}

/** Serves every client route from the fixtures in `store`. It validates nothing. */
export async function startFakeApi({ port, host }) {
  const store = createFixtures();
  const requests = [];
  const overrides = new Map();
  const { injectFault, setFaultMode, handleFaultRequest } = createFaultInjection();

  async function recordAndOverride(request, response, next) {
    const { method, path, query, body, headers, files } = request;
    requests.push({ method, path, query, body, headers, files });
    const override = overrides.get(`${method} ${path}`);
    if (!override) return next();
    const { status = 200, body: responseBody } = await override;
    return response.status(status).json(responseBody);
  }

  const app = express().use(cors({ exposedHeaders: ['Retry-After'] }), express.json());
  app.all('/fault', handleFaultRequest);
  app.use(injectFault, multer().any(), recordAndOverride);
  for (const route of routes) app[route.method](route.path, createRouteHandler(route, store));

  const server = app.listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    store,
    setFaultMode,
    /** `response` is `{ status, body }`, a promise of it, or null to restore the route. */
    setResponse: (method, path, response) => overrides.set(`${method} ${path}`, response),
    listRequests: (method, path) =>
      requests.filter((request) => request.method === method && request.path === path),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
