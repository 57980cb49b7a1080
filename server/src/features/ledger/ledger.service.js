import { requireRecord } from '../../http/errors.js';
import { addDays } from '../../utils/dates.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { getProgramDate } from '../programSettings/programSettings.service.js';
import {
  findAccount,
  findAccountForUpdate,
  updateAccountBalance,
  updateCompliance,
} from './accounts.repository.js';
import { insertLedgerEntry } from './ledger.repository.js';
import {
  deleteUnsettledDebit,
  insertUnsettledDebit,
  listUnsettledDebits,
  updateUnsettledCents,
} from './unsettledDebits.repository.js';

// Longer than any month, so that an autopay run precedes the due date.
const DEFAULT_DAYS_UNTIL_DUE = 35;

export async function getAccount(database, clientId) {
  return requireRecord(await findAccount(database, clientId), `clientId=${clientId}`);
}

/** The first statement of every transaction that changes a client's money, cards or appointments. */
export async function lockAccount(transaction, clientId) {
  return requireRecord(await findAccountForUpdate(transaction, clientId), `clientId=${clientId}`);
}

/**
 * Allocates `balanceCents` to the debits that are due last, which settles the earliest first.
 * Resolves to the earliest due date that remains unsettled, or null.
 */
export async function settleDebits(transaction, clientId, balanceCents) {
  let unallocatedCents = Math.max(balanceCents, 0);
  let nextDueDate = null;
  for (const debit of await listUnsettledDebits(transaction, clientId)) {
    const unsettledCents = Math.min(debit.unsettledCents, unallocatedCents);
    unallocatedCents -= unsettledCents;
    if (unsettledCents === 0) {
      await deleteUnsettledDebit(transaction, debit.ledgerEntryId);
      continue;
    }
    if (unsettledCents < debit.unsettledCents) {
      await updateUnsettledCents(transaction, debit.ledgerEntryId, unsettledCents);
    }
    nextDueDate = debit.dueDate;
  }
  return nextDueDate;
}

async function restoreGoodStanding(transaction, clientId) {
  await updateCompliance(transaction, clientId, 'good');
  await createNotification(transaction, {
    clientId,
    kind: 'account',
    title: 'Back in good standing',
    body: 'Thank you. Nothing on your account is past due.',
    deepLink: DEEP_LINKS.balance,
  });
}

/**
 * The only way to change a balance. Also updates the next due date, and returns an overdue account
 * to `good` once nothing is past due.
 *
 * @param {object} entry
 * @param {string} entry.clientId
 * @param {string} entry.kind
 * @param {number} entry.amountCents Positive for a debit, negative for a payment or credit.
 * @param {string} entry.description Shown to the client.
 * @param {string} [entry.dueDate] For a debit. Default: 35 days from today.
 * @param {string} [entry.paymentId] Unique per `kind`.
 * @param {string} [entry.idempotencyKey] Unique per client.
 */
export async function postLedgerEntry(transaction, entry) {
  const { clientId, amountCents } = entry;
  const account = await lockAccount(transaction, clientId);
  const today = await getProgramDate(transaction);
  const isDebit = amountCents > 0;
  const balanceCents = account.balanceCents + amountCents;

  const ledgerEntry = await insertLedgerEntry(transaction, {
    ...entry,
    balanceAfterCents: balanceCents,
    dueDate: isDebit ? (entry.dueDate ?? addDays(today, DEFAULT_DAYS_UNTIL_DUE)) : null,
  });
  if (isDebit) await insertUnsettledDebit(transaction, clientId, ledgerEntry);
  const nextDueDate = await settleDebits(transaction, clientId, balanceCents);
  await updateAccountBalance(transaction, clientId, { balanceCents, nextDueDate });

  const isPastDue = nextDueDate !== null && nextDueDate < today;
  if (account.compliance === 'overdue' && !isPastDue) {
    await restoreGoodStanding(transaction, clientId);
  }
  return ledgerEntry;
}
