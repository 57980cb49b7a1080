import { postLedgerEntry } from '../../src/features/ledger/ledger.service.js';
import { getFactoryDependencies } from './factoryContext.js';

/** Posts a charge for a positive `amountCents`, and a credit for a negative one. */
export function createLedgerEntry(client, values) {
  const defaults =
    values.amountCents > 0
      ? { kind: 'charge', description: 'Service visit' }
      : { kind: 'credit', description: 'Cash paid at a centre' };
  return getFactoryDependencies().database.runTransaction((transaction) =>
    postLedgerEntry(transaction, { clientId: client.id, ...defaults, ...values }),
  );
}
