import { addDays, getToday } from '../../utils/dates.js';
import { CARD_CHECK_LEAD_DAYS, RUN_NOTICE_LEAD_DAYS } from '../autopay/autopayRuns.service.js';
import { findProgramSettings } from '../programSettings/programSettings.repository.js';
import { billAccount } from './accountBilling.service.js';
import { listSelectedAccounts } from './billing.repository.js';
import { DUE_REMINDER_LEAD_DAYS } from './dueDates.service.js';

export const BATCH_SIZE = 100;
// An account holds no database connection while it waits for the processor.
const ACCOUNT_CONCURRENCY = 16;

const SELECTIONS = [
  { name: 'unbilled', leadDays: 0 },
  { name: 'autopayDue', leadDays: 0 },
  { name: 'pastDue', leadDays: -1 },
  { name: 'unreminded', leadDays: DUE_REMINDER_LEAD_DAYS },
  { name: 'cardUnchecked', leadDays: CARD_CHECK_LEAD_DAYS },
  { name: 'runUnannounced', leadDays: RUN_NOTICE_LEAD_DAYS },
];

async function* generateClientIds(database, today) {
  for (const { name, leadDays } of SELECTIONS) {
    const page = { lastDate: addDays(today, leadDays), limit: BATCH_SIZE };
    let rows = [];
    do {
      rows = await listSelectedAccounts(database, name, { ...page, cursor: rows.at(-1) });
      yield* rows.map((row) => row.clientId);
    } while (rows.length === BATCH_SIZE);
  }
}

/** Bills every account that has work. A failed account is logged, and the next run selects it again. */
export async function runDailyBilling(dependencies) {
  const { database, logger } = dependencies;
  const settings = await findProgramSettings(database);
  if (!settings) return;

  const clientIds = generateClientIds(database, getToday(settings.timeZone));
  const counts = { billedCount: 0, failedCount: 0 };

  // Concurrent calls share the generator, so each id goes to one of them.
  async function billRemainingAccounts() {
    for await (const clientId of clientIds) {
      try {
        await billAccount(dependencies, clientId, settings);
        counts.billedCount += 1;
      } catch (error) {
        counts.failedCount += 1;
        logger.error({ err: error, clientId }, 'account billing failed');
      }
    }
  }

  await Promise.all(Array.from({ length: ACCOUNT_CONCURRENCY }, billRemainingAccounts));
  logger.info(counts, 'billing run completed');
}
