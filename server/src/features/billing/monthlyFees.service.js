import { addDays, formatMonthAndDay } from '../../utils/dates.js';
import { updateNextBillingDate } from '../ledger/accounts.repository.js';
import { lockAccount, postLedgerEntry } from '../ledger/ledger.service.js';
import { listDevicesActiveOn } from './billing.repository.js';
import { listBillingCycles } from './billingSchedule.js';

/** `Dec 21 to Jan 20 · Civic` */
export function describeMonthlyFee({ startDate, endDate }, vehicleModel) {
  return `${formatMonthAndDay(startDate)} to ${formatMonthAndDay(endDate)} · ${vehicleModel}`;
}

async function postCycleFees(transaction, clientId, cycle, { monthlyFeeCents, timeZone }) {
  if (monthlyFeeCents === 0) return;
  const devices = await listDevicesActiveOn(transaction, clientId, {
    date: cycle.startDate,
    timeZone,
  });
  for (const device of devices) {
    await postLedgerEntry(transaction, {
      clientId,
      kind: 'monthly_fee',
      amountCents: monthlyFeeCents,
      description: describeMonthlyFee(cycle, device.vehicleModel),
      dueDate: cycle.endDate,
      idempotencyKey: `monthly_fee:${device.id}:${cycle.startDate}`,
    });
  }
}

/** Posts the fees of every unbilled cycle that has started. Resolves to the updated account. */
export async function postMonthlyFees(transaction, account, { settings, today }) {
  const { clientId, nextBillingDate } = account;
  const cycles = listBillingCycles(nextBillingDate, today);
  if (cycles.length === 0) return account;

  for (const cycle of cycles) await postCycleFees(transaction, clientId, cycle, settings);
  await updateNextBillingDate(transaction, clientId, addDays(cycles.at(-1).endDate, 1));
  return lockAccount(transaction, clientId);
}
