import { createRow } from './factoryContext.js';

/** Turns autopay on for the owner of `method`. The charge day is the day of `nextRunDate`. */
export function createAutopay(method, { nextRunDate }) {
  return createRow('autopay', {
    clientId: method.clientId,
    enabled: true,
    methodId: method.id,
    chargeDay: Number(nextRunDate.slice(-2)),
    nextRunDate,
    consentText: 'I allow monthly charges to this card.',
    consentedAt: new Date(),
  });
}
