import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

const openApi = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

/** Follows a `$ref`, and takes the first alternative of a union. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(openApi.components.schemas[schema.$ref.split('/').pop()]);
  const [alternative] = schema.oneOf ?? schema.anyOf ?? schema.allOf ?? [];
  return alternative ? resolveSchema(alternative) : schema;
}

/** Every operation in openapi.yaml, so that a new route is tested without being listed. */
export const operations = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    method,
    path,
    access: operation.tags[0].toLowerCase(),
    parameters: operation.parameters ?? [],
    bodySchema: operation.requestBody?.content['application/json']?.schema,
    isMultipart: 'multipart/form-data' in (operation.requestBody?.content ?? {}),
  })),
);

export function listOperations(access) {
  return operations.filter((operation) => operation.access === access);
}
