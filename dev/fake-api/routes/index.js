import * as appointments from './appointments.js';
import * as billing from './billing.js';
import * as centres from './centres.js';
import * as documents from './documents.js';
import * as enrolment from './enrolment.js';
import * as messages from './messages.js';
import * as overview from './overview.js';
import * as payments from './payments.js';
import * as profile from './profile.js';
import * as program from './program.js';
import * as training from './training.js';

/**
 * @typedef {object} FakeRoute
 * @property {string} method
 * @property {string} path
 * @property {number} [status] Default: 200, or 204 when the handler returns nothing.
 * @property {string} [contentType] For a handler that returns a Buffer.
 * @property {boolean} [sendsFile] For a handler that returns a path from the repository root.
 * @property {{ params?: object, query?: object, body?: object }} [sample] The request that the
 *   contract test sends.
 * @property {(input: { store, params, query, body, headers, files }) => unknown} handler
 */

const AREAS = [
  appointments,
  billing,
  centres,
  documents,
  enrolment,
  messages,
  overview,
  payments,
  profile,
  program,
  training,
];

/** @type {FakeRoute[]} */
export const routes = AREAS.flatMap((area) => area.routes);

export function createFixtures() {
  return structuredClone(Object.assign({}, ...AREAS.map((area) => area.createFixtures())));
}
