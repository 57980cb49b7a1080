import supertest from 'supertest';
import { expect } from 'vitest';
import { routes } from '../../src/features/routes.js';
import { problemSchema } from '../../src/http/schemas.js';
import { createStaff } from '../factories/staff.js';
import { logLines, server } from './testServer.js';

const COMMON_ERROR_CODES = [
  'MALFORMED_REQUEST',
  'UNAUTHORIZED',
  'STATE_NOT_ALLOWED',
  'NOT_FOUND',
  'BODY_TOO_LARGE',
  'UNSUPPORTED_ENCODING',
  'VALIDATION_FAILED',
  'RATE_LIMITED',
  'PROGRAM_NOT_CONFIGURED',
];

function findRoute(method, url) {
  const [pathname] = url.split('?');
  return routes.find(
    (route) =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
}

function assertDeclaredResponse(route, response) {
  if (response.status === 500) {
    throw new Error(`status=500: ${logLines.findLast((line) => line.includes('request failed'))}`);
  }
  if (response.type === 'application/problem+json') {
    const declaredCodes = [...COMMON_ERROR_CODES, ...(route?.errors?.[response.status] ?? [])];
    expect(declaredCodes).toContain(problemSchema.parse(response.body).code);
  } else if (route.response) {
    // Parsing strips undeclared fields, so the comparison detects them.
    expect(response.body).toEqual(route.response.parse(response.body));
  }
}

/**
 * Starts a Supertest request with the bearer token of `caller`, a client or a staff key. The test
 * fails on a 500, and on a reply or error code that the route does not declare.
 */
export function requestAs(caller) {
  const createRequest = (method) => (url) => {
    const request = supertest(server)[method](url);
    if (caller) request.auth(caller.token, { type: 'bearer' });
    return request.expect((response) => assertDeclaredResponse(findRoute(method, url), response));
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, createRequest(method)]));
}

export function requestAnonymously() {
  return requestAs(null);
}

export async function getAsStaff(url, query = {}) {
  return requestAs(await createStaff())
    .get(url)
    .query(query);
}
