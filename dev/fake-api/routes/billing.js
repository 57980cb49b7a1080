import { randomUUID } from 'node:crypto';
import cardValidator from 'card-validator';
import dayjs from 'dayjs';
import {
  CLIENT_ID,
  createId,
  createPage,
  findById,
  getDateFromToday,
  getInstantFromNow,
} from '../fixtureValues.js';

const VISA_ID = createId(20);
const MASTERCARD_ID = createId(21);
const CONSENT_TEXT =
  'I allow Capital Speed Assist to charge my full balance to the card I chose, on my charge day each month, until I turn autopay off.';

function describeCycle(startDaysAgo) {
  const startDate = dayjs().subtract(startDaysAgo, 'day');
  return `${startDate.format('MMM D')} to ${startDate.add(29, 'day').format('MMM D')} · Civic`;
}

function createLedgerEntries() {
  const rows = [
    [60, 'enrolment_fee', 7500, 'Enrolment fee'],
    [55, 'payment', -7500, 'Visa 4242'],
    [48, 'monthly_fee', 8900, describeCycle(48)],
    [21, 'payment', -8900, 'Visa 4242'],
    [18, 'monthly_fee', 8900, describeCycle(18)],
    [6, 'credit', -3900, 'Cash paid at a centre'],
  ];
  let balanceCents = 0;
  const entries = rows.map(([daysAgo, kind, amountCents, description], index) => {
    balanceCents += amountCents;
    return {
      id: createId(200 + index),
      kind,
      amountCents,
      balanceAfterCents: balanceCents,
      description,
      dueDate: amountCents > 0 ? getDateFromToday(29 - daysAgo) : null,
      paymentId: null,
      createdAt: getInstantFromNow(-daysAgo, 'day'),
    };
  });
  return entries.reverse();
}

function getRunDate(chargeDay) {
  const monthCount = chargeDay > dayjs().date() ? 0 : 1;
  return dayjs().date(chargeDay).add(monthCount, 'month').format('YYYY-MM-DD');
}

function createAutopay({ enabled, methodId = null, chargeDay = null }) {
  return { enabled, methodId, chargeDay, nextRunDate: enabled ? getRunDate(chargeDay) : null };
}

export function createFixtures() {
  const card = { expMonth: 8, expYear: dayjs().year() + 2, isExpired: false };
  const chargeDay = Math.min(dayjs().add(9, 'day').date(), 28);
  return {
    paymentMethods: [
      { ...card, id: VISA_ID, brand: 'visa', last4: '4242', isDefault: true },
      { ...card, id: MASTERCARD_ID, brand: 'mastercard', last4: '4444', isDefault: false },
    ],
    autopay: createAutopay({ enabled: true, methodId: VISA_ID, chargeDay }),
    ledgerEntries: createLedgerEntries(),
  };
}

function formatMethod(store, method) {
  return { ...method, isUsedByAutopay: method.id === store.autopay.methodId };
}

function setDefaultMethod(store, methodId) {
  for (const method of store.paymentMethods) method.isDefault = method.id === methodId;
}

function addMethod({ store, body: { number, expMonth, expYear, isDefault } }) {
  const method = {
    id: randomUUID(),
    brand: cardValidator.number(number).card.type,
    last4: number.slice(-4),
    expMonth,
    expYear,
    isDefault: store.paymentMethods.length === 0,
    isExpired: false,
  };
  store.paymentMethods.push(method);
  if (isDefault) setDefaultMethod(store, method.id);
  return formatMethod(store, method);
}

function formatAutopay({ autopay, account }) {
  return {
    ...autopay,
    nextRunAt: autopay.nextRunDate && dayjs(autopay.nextRunDate).toISOString(),
    consentText: CONSENT_TEXT,
    consentedAt: getInstantFromNow(-40, 'day'),
    chargeDayOptions: Array.from({ length: 28 }, (_, index) => ({
      chargeDay: index + 1,
      runDate: getRunDate(index + 1),
      expectedAmountCents: Math.max(account.balanceCents, 0),
    })),
  };
}

export const routes = [
  {
    method: 'get',
    path: '/account',
    handler: ({ store }) => ({
      clientId: CLIENT_ID,
      nextBillingDate: getDateFromToday(12),
      cycleFeeCents: store.programSettings.monthlyFeeCents,
      ...store.account,
    }),
  },
  {
    method: 'get',
    path: '/ledger-entries',
    handler: ({ store }) => createPage(store.ledgerEntries),
  },
  {
    method: 'get',
    path: '/payment-methods',
    handler: ({ store }) =>
      createPage(store.paymentMethods.map((method) => formatMethod(store, method))),
  },
  {
    method: 'post',
    path: '/payment-methods',
    status: 201,
    sample: { body: { number: '378282246310005', expMonth: 8, expYear: 2040, cvc: '1234' } },
    handler: addMethod,
  },
  {
    method: 'put',
    path: '/payment-methods/:id/default',
    sample: { params: { id: MASTERCARD_ID } },
    handler({ store, params }) {
      setDefaultMethod(store, params.id);
      return formatMethod(store, findById(store.paymentMethods, params.id));
    },
  },
  {
    method: 'delete',
    path: '/payment-methods/:id',
    sample: { params: { id: MASTERCARD_ID } },
    handler({ store, params }) {
      store.paymentMethods = store.paymentMethods.filter(({ id }) => id !== params.id);
    },
  },
  { method: 'get', path: '/autopay', handler: ({ store }) => formatAutopay(store) },
  {
    method: 'put',
    path: '/autopay',
    sample: { body: { enabled: true, methodId: MASTERCARD_ID, chargeDay: 15 } },
    handler({ store, body }) {
      store.autopay = createAutopay(body);
      return formatAutopay(store);
    },
  },
];
