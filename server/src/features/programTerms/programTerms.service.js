import { formatDate, getLocalDate, getToday } from '../../utils/dates.js';
import { formatPhoneNumber } from '../../utils/phoneNumbers.js';
import { listBillingCycles } from '../billing/billingSchedule.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { findProgramTotals, insertTermChange, listTermChanges } from './programTerms.repository.js';
import { describeTermChange } from './termChanges.js';
import { getTermProgress } from './termProgress.js';

function estimateRemainingCost(totals, endDate, monthlyFeeCents) {
  const { balanceCents, nextBillingDate, activeDeviceCount } = totals;
  if (!endDate || !nextBillingDate) {
    return { remainingCycleCount: null, estimatedRemainingCents: null };
  }
  const remainingCycleCount =
    activeDeviceCount > 0 ? listBillingCycles(nextBillingDate, endDate).length : 0;
  const feeCents = remainingCycleCount * activeDeviceCount * monthlyFeeCents;
  return { remainingCycleCount, estimatedRemainingCents: Math.max(balanceCents + feeCents, 0) };
}

export async function getProgramTerm(database, clientId) {
  const { timeZone, currency, monthlyFeeCents } = await getProgramSettings(database);
  const changes = await listTermChanges(database, clientId);
  const totals = await findProgramTotals(database, clientId);
  const { paidCents, creditedCents, balanceCents, activeDeviceCount, lastRemovedAt } = totals;

  const removalDate =
    activeDeviceCount === 0 && lastRemovedAt ? getLocalDate(lastRemovedAt, timeZone) : null;
  const progress = getTermProgress(changes[0], { today: getToday(timeZone), removalDate });
  const estimate = estimateRemainingCost(totals, progress.endDate, monthlyFeeCents);
  return {
    ...progress,
    activeDeviceCount,
    removalDate,
    costs: { currency, paidCents, creditedCents, balanceCents, monthlyFeeCents, ...estimate },
    changes,
  };
}

function formatChangeNotice({ summary, endDate, reason }, supportPhone) {
  const expectedEnd = endDate ? ` Your expected end date is ${formatDate(endDate)}.` : '';
  return [
    `${summary}.${expectedEnd}`,
    `Reason: ${reason}`,
    `If this looks wrong, call ${formatPhoneNumber(supportPhone)} now. The time to contest it can be short.`,
  ].join('\n\n');
}

/** Records the term and notifies the client. Repeating the current dates has no effect. */
export function setProgramTerm(database, clientId, term) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    const [currentTerm] = await listTermChanges(transaction, clientId);
    const isUnchanged =
      currentTerm?.startDate === term.startDate && currentTerm.endDate === term.endDate;
    if (isUnchanged) return getProgramTerm(transaction, clientId);

    const change = { ...term, ...describeTermChange(currentTerm, term) };
    const { supportPhone } = await getProgramSettings(transaction);
    await insertTermChange(transaction, clientId, change);
    await createNotification(transaction, {
      clientId,
      kind: 'account',
      title: currentTerm ? 'Your program dates changed' : 'Your program dates are set',
      body: formatChangeNotice(change, supportPhone),
      deepLink: DEEP_LINKS.program,
      isEmailed: true,
    });
    return getProgramTerm(transaction, clientId);
  });
}
