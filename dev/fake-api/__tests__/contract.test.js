import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';
import { startFakeApi } from '../fakeApi';
import { routes } from '../routes';

const openApi = parse(readFileSync('server/openapi.yaml', 'utf8'));
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

const clientOperations = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations)
    .filter(([, operation]) => operation.tags.includes('Client'))
    .map(([method]) => `${method} ${path}`),
);

function convertToOpenApiPath(path) {
  return path.replace(/:(\w+)/g, '{$1}');
}

function listSchemaErrors(schema, value) {
  const validate = ajv.compile({ ...schema, components: openApi.components });
  return validate(value) ? [] : validate.errors;
}

function sendSampleRequest(apiUrl, { method, path, sample = {} }) {
  const requestPath = path.replace(/:(\w+)/g, (match, name) => sample.params[name]);
  return fetch(`${apiUrl}${requestPath}?${new URLSearchParams(sample.query)}`, {
    method: method.toUpperCase(),
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(sample.body),
  });
}

let fakeApi;
beforeEach(async () => {
  fakeApi = await startFakeApi({ port: 0, host: '127.0.0.1' });
});
afterEach(() => fakeApi.close());

it('has a route for every client operation', () => {
  const fakeOperations = routes.map(
    ({ method, path }) => `${method} ${convertToOpenApiPath(path)}`,
  );

  expect(clientOperations.filter((operation) => !fakeOperations.includes(operation))).toEqual([]);
});

it.each(routes)('replies to $method $path as openapi.yaml declares', async (route) => {
  const { responses } = openApi.paths[convertToOpenApiPath(route.path)][route.method];
  const [expectedStatus, { content = {} }] = Object.entries(responses)[0];

  const response = await sendSampleRequest(fakeApi.url, route);

  const schema = content['application/json']?.schema;
  const schemaErrors = schema ? listSchemaErrors(schema, await response.json()) : [];
  expect({ status: response.status, schemaErrors }).toEqual({
    status: Number(expectedStatus),
    schemaErrors: [],
  });
});
