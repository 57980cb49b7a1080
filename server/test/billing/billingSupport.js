import { createAutopay } from '../factories/autopay.js';
import { createPayer } from '../factories/payments.js';
import { listNotifications } from '../support/queries.js';
import { database, runJob, setTime } from '../support/testServer.js';

export const OVERDUE_TITLE = 'Your payment is overdue';

/** A `createPayer` client with autopay on. */
export async function createAutopayPayer({ nextRunDate, ...overrides }) {
  const payer = await createPayer(overrides);
  await createAutopay(payer.method, { nextRunDate });
  return payer;
}

export function runBillingAt(instant) {
  setTime(instant);
  return runJob('run_daily_billing');
}

/** Runs the billing job on the morning of each date, in the program's time zone. */
export async function runBillingOn(...dates) {
  for (const date of dates) await runBillingAt(`${date}T15:00Z`);
}

export async function listNotificationTitles(client) {
  return (await listNotifications(client)).map((notification) => notification.title);
}

/** Oldest first. */
export function listEntriesOfKind(kind) {
  return database.queryRows(
    'SELECT * FROM ledger_entries WHERE kind = $1 ORDER BY sequence_number',
    [kind],
  );
}
