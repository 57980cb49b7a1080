import { DateTime } from 'luxon';
import { formatDate, getToday } from '../../utils/dates.js';
import { getNextRunDate, LAST_COMMON_DAY } from '../billing/billingSchedule.js';
import { assertClientState, ENROLLED_STATES } from '../clients/clientStates.js';
import { findAccount } from '../ledger/accounts.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { formatCardLabel } from '../paymentMethods/cards.js';
import { assertCardUnexpired, getPaymentMethod } from '../paymentMethods/paymentMethods.service.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { findAutopay, markAutopayDisabled, upsertEnabledAutopay } from './autopay.repository.js';
import { estimateChargeCents } from './chargeEstimate.js';

const CHARGE_DAYS = Array.from({ length: LAST_COMMON_DAY }, (_, index) => index + 1);
const INITIAL_AUTOPAY = {
  enabled: false,
  methodId: null,
  chargeDay: null,
  nextRunDate: null,
  consentedAt: null,
};

export function formatConsentText(settings) {
  return (
    `I allow ${settings.name} to charge my full balance to the card I chose, ` +
    'on my charge day each month, until I turn autopay off.'
  );
}

/** An unchanged charge day keeps its scheduled run, even one that is due and has not started. */
function getRunDateAfterSave(autopay, chargeDay, today) {
  const isScheduleKept = autopay.enabled && autopay.chargeDay === chargeDay;
  return isScheduleKept ? autopay.nextRunDate : getNextRunDate(today, chargeDay);
}

export function sendAutopayNotice(transaction, clientId, message) {
  return createNotification(transaction, {
    ...message,
    clientId,
    kind: 'payment',
    deepLink: DEEP_LINKS.autopay,
    isEmailed: true,
  });
}

export async function getAutopay(database, clientId) {
  const settings = await getProgramSettings(database);
  const autopay = (await findAutopay(database, clientId)) ?? INITIAL_AUTOPAY;
  const account = await findAccount(database, clientId);
  const { enabled, methodId, chargeDay, nextRunDate, consentedAt } = autopay;
  const today = getToday(settings.timeZone);

  return {
    enabled,
    methodId,
    chargeDay,
    nextRunDate,
    nextRunAt: nextRunDate && DateTime.fromISO(nextRunDate, { zone: settings.timeZone }).toJSDate(),
    consentText: formatConsentText(settings),
    consentedAt,
    chargeDayOptions: CHARGE_DAYS.map((day) => {
      const runDate = getRunDateAfterSave(autopay, day, today);
      const expectedAmountCents = estimateChargeCents(account, runDate);
      return { chargeDay: day, runDate, expectedAmountCents };
    }),
  };
}

async function enableAutopay(transaction, clientId, { methodId, chargeDay }) {
  const method = await getPaymentMethod(transaction, clientId, methodId);
  const autopay = (await findAutopay(transaction, clientId)) ?? INITIAL_AUTOPAY;
  if (autopay.methodId === method.id && autopay.chargeDay === chargeDay) return;

  const settings = await getProgramSettings(transaction);
  const today = getToday(settings.timeZone);
  assertCardUnexpired(method, today);

  const nextRunDate = getRunDateAfterSave(autopay, chargeDay, today);
  const consentText = formatConsentText(settings);
  await upsertEnabledAutopay(transaction, clientId, {
    methodId,
    chargeDay,
    nextRunDate,
    consentText,
  });
  await sendAutopayNotice(transaction, clientId, {
    title: autopay.enabled ? 'Autopay was updated' : 'Autopay is on',
    body:
      `We will charge your full balance to ${formatCardLabel(method)} on day ${chargeDay} of ` +
      `each month, next on ${formatDate(nextRunDate)}. You agreed: "${consentText}"`,
  });
}

/** Turns autopay off and tells the client, if it was on. The caller holds the account lock. */
export async function disableAutopay(transaction, clientId) {
  if (!(await markAutopayDisabled(transaction, clientId))) return;
  await sendAutopayNotice(transaction, clientId, {
    title: 'Autopay is off',
    body: 'We will no longer charge your card automatically. You can pay any balance in the app.',
  });
}

export function saveAutopay(database, clientId, input) {
  return database.runTransaction(async (transaction) => {
    assertClientState(await lockAccount(transaction, clientId), ENROLLED_STATES);
    if (input.enabled) await enableAutopay(transaction, clientId, input);
    else await disableAutopay(transaction, clientId);
    return getAutopay(transaction, clientId);
  });
}
