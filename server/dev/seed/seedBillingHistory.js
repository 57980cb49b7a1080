import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { upsertEnabledAutopay } from '../../src/features/autopay/autopay.repository.js';
import { formatConsentText } from '../../src/features/autopay/autopay.service.js';
import {
  getFirstBillingDate,
  getNextRunDate,
  LAST_COMMON_DAY,
  listBillingCycles,
} from '../../src/features/billing/billingSchedule.js';
import {
  updateAccountBalance,
  updateCompliance,
  updateNextBillingDate,
} from '../../src/features/ledger/accounts.repository.js';
import { settleDebits } from '../../src/features/ledger/ledger.service.js';
import { insertUnsettledDebit } from '../../src/features/ledger/unsettledDebits.repository.js';
import { formatCardLabel, getStorableDetails } from '../../src/features/paymentMethods/cards.js';
import {
  addDays,
  addDuration,
  getDayOfMonth,
  getLocalDate,
  getToday,
} from '../../src/utils/dates.js';
import { generateDigits } from '../../src/utils/tokens.js';
import { createFakeProcessorRef } from '../gateways/fakePaymentProcessor.js';
import { listBillingEvents } from './billingEvents.js';
import { BILLING_PROFILES } from './billingProfiles.js';
import { insertRow } from './insertRow.js';
import { PROGRAM_SETTINGS } from './programSettings.js';

const { timeZone } = PROGRAM_SETTINGS;

async function seedCards(database, client, cardNumbers) {
  const methods = [];
  for (const [index, number] of cardNumbers.entries()) {
    const expiry = { expMonth: 8 - index * 3, expYear: new Date().getFullYear() + 2 - index };
    const method = await insertRow(database, 'payment_methods', {
      ...getStorableDetails({ number, ...expiry }),
      clientId: client.id,
      processorRef: createFakeProcessorRef(number),
      isDefault: index === 0,
      createdAt: client.createdAt,
    });
    methods.push(method);
  }
  return methods;
}

/** Resolves to the cycles that started while the device was installed. */
async function seedBillingSchedule(database, { id, device }) {
  if (!device) return [];
  const firstBillingDate = getFirstBillingDate(getLocalDate(device.installedAt, timeZone));
  const cycles = listBillingCycles(firstBillingDate, getToday(timeZone));
  await updateNextBillingDate(database, id, addDays(cycles.at(-1).endDate, 1));
  const lastActiveDate = getLocalDate(device.removedAt ?? new Date(), timeZone);
  return cycles.filter((cycle) => cycle.startDate <= lastActiveDate);
}

async function seedAutopay(database, method, currentCycle) {
  const chargeDay = Math.min(getDayOfMonth(addDays(currentCycle.endDate, -2)), LAST_COMMON_DAY);
  await upsertEnabledAutopay(database, method.clientId, {
    methodId: method.id,
    chargeDay,
    nextRunDate: getNextRunDate(getToday(timeZone), chargeDay),
    consentText: formatConsentText(PROGRAM_SETTINGS),
  });
  return { method, chargeDay };
}

/** Resolves to the payment's ledger entry, or to null if it does not change the balance. */
async function seedPayment(database, client, { method, ...values }, createdAt) {
  const { receiptNumber } = await database.queryRow(
    "SELECT to_char(nextval('receipt_numbers'), 'FM000000') AS receipt_number",
  );
  const payment = await insertRow(database, 'payments', {
    status: 'succeeded',
    ...values,
    clientId: client.id,
    methodId: method.id,
    deviceId: values.purpose === 'unlock' ? client.device.id : null,
    processorRef: randomUUID(),
    receiptNo: `PW-${createdAt.getFullYear()}-${receiptNumber}`,
    idempotencyKey: randomUUID(),
    createdAt,
    settledAt: createdAt,
  });
  if (payment.purpose === 'unlock') {
    await insertRow(database, 'unlock_codes', {
      clientId: client.id,
      deviceId: payment.deviceId,
      paymentId: payment.id,
      code: generateDigits(8),
      issuedAt: createdAt,
      expiresAt: addDuration(createdAt, { hours: 72 }),
    });
  }
  if (payment.purpose === 'unlock' || payment.status === 'failed') return null;
  return {
    kind: 'payment',
    amountCents: -payment.amountCents,
    description: formatCardLabel(method),
    paymentId: payment.id,
  };
}

async function seedEvents(database, client, events) {
  let balanceCents = 0;
  for (const event of events) {
    const createdAt = DateTime.fromISO(`${event.date}T09:41`, { zone: timeZone }).toJSDate();
    const entry = event.entry ?? (await seedPayment(database, client, event.payment, createdAt));
    if (!entry) continue;
    balanceCents += entry.amountCents;
    const ledgerEntry = await insertRow(database, 'ledger_entries', {
      ...entry,
      clientId: client.id,
      balanceAfterCents: balanceCents,
      createdAt,
    });
    if (entry.amountCents > 0) await insertUnsettledDebit(database, client.id, ledgerEntry);
  }

  const nextDueDate = await settleDebits(database, client.id, balanceCents);
  await updateAccountBalance(database, client.id, { balanceCents, nextDueDate });
  if (nextDueDate !== null && nextDueDate < getToday(timeZone)) {
    await updateCompliance(database, client.id, 'overdue');
  }
}

export async function seedBillingHistory({ database, clients }) {
  for (const [loginName, profile] of Object.entries(BILLING_PROFILES)) {
    const client = clients[loginName];
    const methods = await seedCards(database, client, profile.cardNumbers);
    const cycles = await seedBillingSchedule(database, client);
    const autopayMethod = methods[profile.autopayCardIndex];
    const autopay = autopayMethod && (await seedAutopay(database, autopayMethod, cycles.at(-1)));
    const events = listBillingEvents({ client, profile, methods, cycles, autopay });
    await seedEvents(database, client, events);
  }
}
