import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { PERSONAL_DETAILS } from '../factories/clients.js';
import { VEHICLE_INPUT } from '../factories/devices.js';
import { requestAs } from '../support/api.js';
import { resolveSchema } from './operations.js';

const STRINGS_BY_FORMAT = {
  date: '2027-01-20',
  'date-time': '2027-01-20T15:00:00Z',
  email: 'ana@example.org',
  uuid: randomUUID(),
};

// Fields whose rules a schema's type and format do not capture.
const VALUES_BY_NAME = {
  ...PROGRAM_SETTINGS,
  ...PERSONAL_DETAILS,
  vin: VEHICLE_INPUT.vin,
  number: TEST_CARDS.success.number,
  expYear: 2030,
  cvc: '123',
  code: '123456',
  title: 'Holiday hours',
  amountCents: 1000,
  expectedFeeCents: PROGRAM_SETTINGS.unlockFeeCents,
  opens: '08:00',
  closes: '18:00',
  endsAt: '2027-01-20T16:00:00Z',
  endDate: '2027-07-20',
  installedAt: '2026-12-20T15:00:00Z',
};

function createSampleValue(name, unresolvedSchema, ids) {
  const schema = resolveSchema(unresolvedSchema);
  const knownValue = ids[name] ?? VALUES_BY_NAME[name] ?? schema.enum?.[0] ?? schema.minimum;
  if (knownValue !== undefined) return knownValue;
  if (schema.properties) return createSampleObject(Object.entries(schema.properties), ids);
  if (schema.items) return [createSampleValue(name, schema.items, ids)];
  return schema.type === 'boolean' || (STRINGS_BY_FORMAT[schema.format] ?? '17035550142');
}

function createSampleObject(schemaEntries, ids) {
  return Object.fromEntries(
    schemaEntries.map(([name, schema]) => [name, createSampleValue(name, schema, ids)]),
  );
}

/** A valid `{ path, query, header, body }` for `operation`. */
export function createSampleInput({ parameters, bodySchema }, ids = {}) {
  const createParameters = (location) =>
    createSampleObject(
      parameters.filter((entry) => entry.in === location).map(({ name, schema }) => [name, schema]),
      ids,
    );
  return {
    path: createParameters('path'),
    query: createParameters('query'),
    header: createParameters('header'),
    body: bodySchema && createSampleValue('body', bodySchema, ids),
  };
}

export function sendInput(caller, operation, { path, query, header, body }) {
  const url = operation.path.replace(/\{(\w+)\}/g, (match, name) => path[name]);
  return requestAs(caller)[operation.method](url).query(query).set(header).send(body);
}
