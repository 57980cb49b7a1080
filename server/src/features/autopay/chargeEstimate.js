import { LIMITS } from '../../limits.js';
import { listBillingCycles } from '../billing/billingSchedule.js';

/** The amount that a run on `runDate` charges if only monthly fees are posted until then. */
export function estimateChargeCents({ balanceCents, nextBillingDate, cycleFeeCents }, runDate) {
  const cycleCount = listBillingCycles(nextBillingDate, runDate).length;
  const amountCents = balanceCents + cycleCount * cycleFeeCents;
  return amountCents >= LIMITS.minPaymentCents ? amountCents : 0;
}
