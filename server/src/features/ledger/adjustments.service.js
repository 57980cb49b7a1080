import { ConflictError } from '../../http/errors.js';
import { formatDate } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { findLedgerEntryByKey } from './ledger.repository.js';
import { lockAccount, postLedgerEntry } from './ledger.service.js';

// Keeps `balance_cents` far inside the range of a PostgreSQL integer.
const MAX_BALANCE_CENTS = 100_000_000;

function assertSameEntry(firstEntry, { amountCents, description }) {
  if (firstEntry.amountCents !== amountCents || firstEntry.description !== description) {
    throw new ConflictError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key belongs to ledgerEntryId=${firstEntry.id}, which has a different body`,
    );
  }
}

function assertAdjustable(account, { amountCents }) {
  // A prospect cannot pay, and a ledger entry would block the immediate deletion of the account.
  if (account.clientState === 'prospect') {
    throw new ConflictError('CLIENT_NOT_ENROLLED', `clientId=${account.clientId} is a prospect`);
  }
  if (Math.abs(account.balanceCents + amountCents) > MAX_BALANCE_CENTS) {
    throw new ConflictError(
      'BALANCE_LIMIT_EXCEEDED',
      `amountCents=${amountCents} takes the absolute balance above ${MAX_BALANCE_CENTS}`,
    );
  }
}

async function notifyAdjustment(transaction, clientId, entry) {
  const { currency } = await getProgramSettings(transaction);
  const summary = `${entry.description}: ${formatCents(Math.abs(entry.amountCents), currency)}`;
  await createNotification(transaction, {
    clientId,
    kind: 'account',
    title: `A ${entry.kind} was added to your account`,
    body: entry.dueDate ? `${summary}, due ${formatDate(entry.dueDate)}.` : `${summary}.`,
    deepLink: DEEP_LINKS.balance,
  });
}

/** Posts a staff charge or credit. Repeating `idempotencyKey` resolves to the first entry. */
export function postAdjustment(database, clientId, adjustment) {
  const sign = adjustment.kind === 'credit' ? -1 : 1;
  const values = { ...adjustment, clientId, amountCents: sign * adjustment.amountCents };

  return database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, clientId);
    const firstEntry = await findLedgerEntryByKey(transaction, clientId, values.idempotencyKey);
    if (firstEntry) {
      assertSameEntry(firstEntry, values);
      return firstEntry;
    }

    assertAdjustable(account, values);
    const entry = await postLedgerEntry(transaction, values);
    await notifyAdjustment(transaction, clientId, entry);
    return entry;
  });
}
