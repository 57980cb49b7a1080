import { createSession } from '../../src/features/auth/sessions.service.js';
import { updateCompliance } from '../../src/features/ledger/accounts.repository.js';
import { generateDigits } from '../../src/utils/tokens.js';
import { createRow, getFactoryDependencies } from './factoryContext.js';
import { createLedgerEntry } from './ledger.js';

export const PERSONAL_DETAILS = {
  firstName: 'Dana',
  lastName: 'Okafor',
  dob: '1994-03-14',
  phone: '+17035550142',
  addressLine: '2118 N Quincy Street',
  city: 'Arlington',
  region: 'VA',
  postalCode: '22207',
  licenceNumber: 'T64329018',
};

/** Resolves to a client with a session `token`. A prospect has no personal details yet. */
export async function createClient(overrides = {}) {
  const {
    state = 'installed',
    balanceCents,
    dueDate,
    compliance,
    nextBillingDate,
    ...columns
  } = overrides;
  const { database } = getFactoryDependencies();
  const client = await createRow('clients', {
    state,
    email: `dana.${generateDigits(8)}@example.org`,
    ...(state === 'prospect' ? {} : PERSONAL_DETAILS),
    createdAt: new Date(),
    ...columns,
  });
  await createRow('accounts', { clientId: client.id, nextBillingDate });
  if (balanceCents) await createLedgerEntry(client, { amountCents: balanceCents, dueDate });
  if (compliance) await updateCompliance(database, client.id, compliance);
  return addClientSession(client);
}

/** Resolves to `client` with the `token` of a new session. */
export async function addClientSession(client) {
  return { ...client, token: await createSession(getFactoryDependencies().database, client.id) };
}
