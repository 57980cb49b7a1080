import express from 'express';
import { auditStaffWrite } from '../features/audit/audit.service.js';
import { createSessionAuthenticator } from '../features/auth/sessions.service.js';
import { createAuthenticationMiddleware } from './authentication.js';
import { consumeRateLimit } from './rateLimits.js';
import { parseInput } from './validation.js';

/**
 * One declaration drives request validation, openapi.yaml and the tests' response validation.
 *
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path An Express path, such as `/payments/:id`.
 * @property {string} operationId
 * @property {string} summary
 * @property {string} [description]
 * @property {'public' | 'client' | 'staff'} access
 * @property {string[]} [allowedStates] The client states that may call the route. Default: all.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodObject} [headers]
 * @property {import('zod').ZodType} [body] Validates `request.body`, which is JSON by default.
 * @property {object} [bodyParser] Replaces the JSON parser.
 * @property {string} bodyParser.contentType
 * @property {import('express').RequestHandler} bodyParser.middleware
 * @property {import('zod').ZodType} bodyParser.schema Describes the wire format in openapi.yaml.
 * @property {number} [status] Default: 200 with `response` or `responseTypes`, otherwise 204.
 * @property {import('zod').ZodType} [response] The JSON that the handler resolves to.
 * @property {string[]} [responseTypes] Media types of a reply that the handler sends itself.
 * @property {Record<number, string[]>} [errors] The route's own error codes, by status.
 * @property {(input: object, dependencies: object) => Promise<unknown>} handler `input` holds the
 *   parsed `params`, `query`, `headers` and `body`, the `client` or `staffKey`, and Express's
 *   `request` and `response`.
 */

const CLIENT_WRITE_LIMIT = { name: 'client_write', maxCount: 240, windowSeconds: 60 };
const INPUT_NAMES = ['params', 'query', 'headers', 'body'];
const parseJsonBody = express.json({ limit: '100kb' });

/** @param {Route} route */
export function getSuccessStatus(route) {
  return route.status ?? (route.response || route.responseTypes ? 200 : 204);
}

function createWriteLimitMiddleware(database) {
  return async function limitClientWrites(request, response, next) {
    await consumeRateLimit(database, CLIENT_WRITE_LIMIT, response.locals.client.id);
    next();
  };
}

function createRequestHandler(route, dependencies) {
  const inputNames = INPUT_NAMES.filter((name) => route[name]);
  const isStaffWrite = route.access === 'staff' && route.method !== 'get';

  return async function handleRequest(request, response) {
    const { client, staffKey } = response.locals;
    const input = { client, staffKey, request, response };
    for (const name of inputNames) input[name] = parseInput(route[name], request[name]);

    const runHandler = () => route.handler(input, dependencies);
    const result = isStaffWrite
      ? await auditStaffWrite(dependencies.database, route.operationId, input, runHandler)
      : await runHandler();

    if (route.responseTypes) return;
    response.status(getSuccessStatus(route));
    if (route.response) response.json(result);
    else response.end();
  };
}

/** @param {Route[]} routes */
export function createRouter(routes, dependencies) {
  const { database } = dependencies;
  const authenticateSession = createSessionAuthenticator(database);
  const router = express.Router();
  for (const route of routes) {
    const middleware = [createAuthenticationMiddleware(route, { database, authenticateSession })];
    if (route.access === 'client' && route.method !== 'get') {
      middleware.push(createWriteLimitMiddleware(database));
    }
    if (route.bodyParser) middleware.push(route.bodyParser.middleware);
    else if (route.body) middleware.push(parseJsonBody);
    router[route.method](route.path, ...middleware, createRequestHandler(route, dependencies));
  }
  return router;
}
