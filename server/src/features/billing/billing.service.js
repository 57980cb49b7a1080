import { updateNextBillingDate } from '../ledger/accounts.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { getProgramDate } from '../programSettings/programSettings.service.js';
import { getFirstBillingDate } from './billingSchedule.js';

/** Schedules the first cycle for an installation today. A later installation has no effect. */
export async function startBilling(transaction, clientId) {
  const account = await lockAccount(transaction, clientId);
  if (account.nextBillingDate !== null) return;
  const today = await getProgramDate(transaction);
  await updateNextBillingDate(transaction, clientId, getFirstBillingDate(today));
}
