import { describe, expect, it } from 'vitest';
import { advanceTime } from '../support/testServer.js';
import { operations } from './operations.js';
import { createSampleAccount } from './sampleAccount.js';
import { createSampleInput, sendInput } from './sampleRequests.js';

const INVALID_VALUES = {
  path: ['%00', '%E0%A4%A', "1' OR '1'='1", 'x'.repeat(3000)],
  query: ['a\0b', '9'.repeat(3000), ['first', 'second']],
  body: ['a\0b', 'a\uD800b', 'x'.repeat(30_000), 1e30, -1e30, { nested: {} }, [[]]],
};

/** The key path of every scalar in `value`. */
function listLeafPaths(value) {
  if (typeof value !== 'object') return [[]];
  return Object.entries(value).flatMap(([key, child]) =>
    listLeafPaths(child).map((keys) => [key, ...keys]),
  );
}

function replaceLeaf(input, keys, replacement) {
  const copy = structuredClone(input);
  const parent = keys.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[keys.at(-1)] = replacement;
  return copy;
}

/** Copies of `input` that each have one invalid value. */
function listInvalidInputs(input) {
  return Object.entries(INVALID_VALUES).flatMap(([location, invalidValues]) =>
    listLeafPaths(input[location] ?? {}).flatMap((keys) =>
      invalidValues.map((invalidValue) => ({
        label: `${location}.${keys.join('.')}=${JSON.stringify(invalidValue).slice(0, 20)}`,
        input: replaceLeaf(input, [location, ...keys], invalidValue),
      })),
    ),
  );
}

function isClientError({ status }) {
  return status >= 400 && status < 500;
}

const operationsWithInput = operations.filter(
  (operation) => listInvalidInputs(createSampleInput(operation)).length > 0,
);

describe.each(operationsWithInput)('$method $path', (operation) => {
  it('refuses an invalid value in each field of a valid request', async () => {
    const { caller, ids } = await createSampleAccount(operation);
    const validInput = createSampleInput(operation, ids);

    const acceptedLabels = [];
    for (const { label, input } of listInvalidInputs(validInput)) {
      // Stays under the write rate limit.
      advanceTime({ seconds: 1 });
      if (!isClientError(await sendInput(caller, operation, input))) acceptedLabels.push(label);
    }

    expect(acceptedLabels).toEqual([]);
    expect((await sendInput(caller, operation, validInput)).body.errors).toBeUndefined();
  });
});

describe('an unreadable body', () => {
  const bodyOperations = operations.filter(
    (operation) => operation.bodySchema || operation.isMultipart,
  );

  it.each([
    ['truncated JSON', 'application/json', '{"a":'],
    ['a JSON array', 'application/json', '[]'],
    ['JSON over 100 KB', 'application/json', JSON.stringify({ padding: 'x'.repeat(110_000) })],
    ['JSON in an unknown charset', 'application/json; charset=x-unknown', '{}'],
    ['plain text', 'text/plain', 'hello'],
    ['a truncated multipart form', 'multipart/form-data; boundary=b', '--b\r\nContent-Disp'],
  ])('is refused on every route when it is %s', async (description, contentType, body) => {
    const acceptedPaths = [];
    for (const operation of bodyOperations) {
      const { caller, ids } = await createSampleAccount(operation);
      const input = createSampleInput(operation, ids);
      const header = { ...input.header, 'content-type': contentType };
      const response = await sendInput(caller, operation, { ...input, header, body });
      if (!isClientError(response.body)) acceptedPaths.push(operation.path);
    }

    expect(acceptedPaths).toEqual([]);
  });
});
