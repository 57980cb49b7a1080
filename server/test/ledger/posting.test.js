import { expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createLedgerEntry } from '../factories/ledger.js';
import { getAccount, getBalanceCents } from '../support/queries.js';
import { database } from '../support/testServer.js';

const OVERDUE_ACCOUNT = { balanceCents: 5000, dueDate: '2027-01-05', compliance: 'overdue' };

it('makes a debit due 35 days after posting by default', async () => {
  const client = await createClient();

  await createLedgerEntry(client, { amountCents: 7500 });

  expect(await getAccount(client)).toMatchObject({ balanceCents: 7500, nextDueDate: '2027-02-15' });
});

it.each([
  [4999, '2027-01-20'],
  [5000, '2027-02-20'],
  [8000, null],
])('settles the earliest debit first with a credit of %i', async (creditCents, expectedDate) => {
  const client = await createClient({ balanceCents: 3000, dueDate: '2027-02-20' });
  await createLedgerEntry(client, { amountCents: 5000, dueDate: '2027-01-20' });

  await createLedgerEntry(client, { amountCents: -creditCents });

  expect((await getAccount(client)).nextDueDate).toBe(expectedDate);
});

it('settles a new debit from an existing credit', async () => {
  const client = await createClient({ balanceCents: -9000 });

  await createLedgerEntry(client, { amountCents: 8900 });

  expect(await getAccount(client)).toMatchObject({ balanceCents: -100, nextDueDate: null });
});

it('returns to good once nothing is past due, though a balance remains', async () => {
  const client = await createClient(OVERDUE_ACCOUNT);
  await createLedgerEntry(client, { amountCents: 8900 });

  await createLedgerEntry(client, { amountCents: -5000 });

  expect((await getAccount(client)).compliance).toBe('good');
});

it('stays overdue while part of a debit is past due', async () => {
  const client = await createClient(OVERDUE_ACCOUNT);

  await createLedgerEntry(client, { amountCents: -4000 });

  expect((await getAccount(client)).compliance).toBe('overdue');
});

it('loses no entry under concurrent posting', async () => {
  const client = await createClient();

  await Promise.all(
    Array.from({ length: 20 }, () => createLedgerEntry(client, { amountCents: 100 })),
  );

  expect(await getBalanceCents(client)).toBe(2000);
});

it('rejects an update of a ledger entry', async () => {
  await createClient({ balanceCents: 5000 });

  const update = database.executeStatement('UPDATE ledger_entries SET amount_cents = 1');

  await expect(update).rejects.toThrow('append-only');
});
