import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { routes } from '../src/features/routes.js';
import { getSuccessStatus } from '../src/http/router.js';
import { problemSchema } from '../src/http/schemas.js';

const ACCESS_TYPES = {
  public: { tags: ['Public'], security: [] },
  client: { tags: ['Client'], security: [{ clientSession: [] }] },
  staff: { tags: ['Staff'], security: [{ staffKey: [] }] },
};

const PROBLEM_CONTENT = { 'application/problem+json': { schema: problemSchema } };

const DESCRIPTION = `Money is integer cents, instants are ISO 8601 and calendar dates are YYYY-MM-DD in the program's time zone. A list is \`{ items, nextCursor }\`; pass \`nextCursor\` as \`cursor\` for the next page.

An error is an RFC 9457 problem document with a stable \`code\`. Each operation lists its own codes. These can come from any operation:

| Status | Code |
| --- | --- |
| 400 | MALFORMED_REQUEST |
| 401 | UNAUTHORIZED |
| 404 | NOT_FOUND, also for another client's record |
| 413 | BODY_TOO_LARGE |
| 415 | UNSUPPORTED_ENCODING |
| 422 | VALIDATION_FAILED, with \`errors\` by field |
| 429 | RATE_LIMITED, with a Retry-After header |
| 500 | INTERNAL_ERROR |
| 503 | PROGRAM_NOT_CONFIGURED |`;

function describeRequestBody({ body, bodyParser }) {
  if (!body && !bodyParser) return undefined;
  const { contentType, schema } = bodyParser ?? { contentType: 'application/json', schema: body };
  return { required: true, content: { [contentType]: { schema } } };
}

function describeSuccessContent({ response, responseTypes }) {
  if (response) return { 'application/json': { schema: response } };
  const fileContent = { schema: { type: 'string', format: 'binary' } };
  return responseTypes && Object.fromEntries(responseTypes.map((type) => [type, fileContent]));
}

function describeResponses(route) {
  const successStatus = getSuccessStatus(route);
  const responses = {
    [successStatus]: {
      description: STATUS_CODES[successStatus],
      content: describeSuccessContent(route),
    },
    default: { description: 'A common error', content: PROBLEM_CONTENT },
  };
  if (route.allowedStates) {
    const description = `STATE_NOT_ALLOWED, unless the client is ${route.allowedStates.join(', ')}`;
    responses[403] = { description, content: PROBLEM_CONTENT };
  }
  for (const [status, codes] of Object.entries(route.errors ?? {})) {
    responses[status] = { description: codes.join(', '), content: PROBLEM_CONTENT };
  }
  return responses;
}

function describeRoute(route) {
  const { method, operationId, summary, description, params, query, headers } = route;
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    description,
    ...ACCESS_TYPES[route.access],
    request: { params, query, headers, body: describeRequestBody(route) },
    responses: describeResponses(route),
  };
}

export function buildOpenApiDocument() {
  const securitySchemes = ['clientSession', 'staffKey'].map((name) => ({
    type: 'component',
    componentType: 'securitySchemes',
    name,
    component: { type: 'http', scheme: 'bearer' },
  }));
  const operations = routes.map((route) => ({ type: 'route', route: describeRoute(route) }));
  const generator = new OpenApiGeneratorV31([...securitySchemes, ...operations], {
    sortComponents: 'alphabetically',
  });
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pacewell API', version: '1.0.0', description: DESCRIPTION },
  });
}
