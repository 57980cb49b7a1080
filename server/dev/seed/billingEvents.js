import { getNextRunDate } from '../../src/features/billing/billingSchedule.js';
import { describeMonthlyFee } from '../../src/features/billing/monthlyFees.service.js';
import { addDays, getLocalDate, getToday } from '../../src/utils/dates.js';
import { PROGRAM_SETTINGS } from './programSettings.js';

const { timeZone, enrolmentFeeCents, monthlyFeeCents, unlockFeeCents } = PROGRAM_SETTINGS;
const DECLINE = { status: 'failed', failureCode: 'INSUFFICIENT_FUNDS' };

function createEnrolmentBill({ client, methods }) {
  const date = getLocalDate(client.createdAt, timeZone);
  const amountCents = enrolmentFeeCents;
  const dueDate = addDays(date, 35);
  return {
    fee: {
      date,
      entry: { kind: 'enrolment_fee', amountCents, description: 'Enrolment fee', dueDate },
    },
    attempt: {
      date: addDays(date, 2),
      payment: { purpose: 'enrolment', amountCents, method: methods[0] },
    },
  };
}

function createMonthlyBill({ client, methods, autopay }, cycle) {
  const amountCents = monthlyFeeCents;
  const description = describeMonthlyFee(cycle, client.vehicle.model);
  const entry = { kind: 'monthly_fee', amountCents, description, dueDate: cycle.endDate };
  const attempt = autopay
    ? {
        date: getNextRunDate(addDays(cycle.startDate, -1), autopay.chargeDay),
        payment: { purpose: 'balance', amountCents, method: autopay.method, isAutopay: true },
      }
    : {
        date: addDays(cycle.endDate, -4),
        payment: { purpose: 'balance', amountCents, method: methods[0] },
      };
  return { fee: { date: cycle.startDate, entry }, attempt };
}

function listBillEvents({ fee, attempt }, outcome, { methods }) {
  const decline = { ...attempt, payment: { ...attempt.payment, ...DECLINE } };
  const retry = {
    date: addDays(attempt.date, 1),
    payment: { ...attempt.payment, method: methods.at(-1), isAutopay: false },
  };
  const eventsByOutcome = {
    paid: [fee, attempt],
    unpaid: [fee],
    declined: [fee, decline],
    declinedThenPaid: [fee, decline, retry],
  };
  return eventsByOutcome[outcome];
}

function listOtherEvents({ profile: { credit, unlockDaysAgo = [] }, methods }) {
  const today = getToday(timeZone);
  const events = unlockDaysAgo.map((daysAgo) => ({
    date: addDays(today, -daysAgo),
    payment: { purpose: 'unlock', amountCents: unlockFeeCents, method: methods[0] },
  }));
  if (credit) {
    const entry = {
      kind: 'credit',
      amountCents: -credit.amountCents,
      description: credit.description,
    };
    events.push({ date: addDays(today, -credit.daysAgo), entry });
  }
  return events;
}

/** A client's history, oldest first. Each event has a `date`, and a ledger `entry` or a `payment`. */
export function listBillingEvents(account) {
  const { latestOutcomes } = account.profile;
  const bills = [
    createEnrolmentBill(account),
    ...account.cycles.map((cycle) => createMonthlyBill(account, cycle)),
  ];
  const outcomes = [...Array(bills.length - latestOutcomes.length).fill('paid'), ...latestOutcomes];
  return [
    ...bills.flatMap((bill, index) => listBillEvents(bill, outcomes[index], account)),
    ...listOtherEvents(account),
  ].sort((first, second) => first.date.localeCompare(second.date));
}
