import { getCardExpiryWarning, getLateRunWarning, suggestChargeDay } from '../autopay';

const OPTIONS = [
  { chargeDay: 1, runDate: '2027-02-01' },
  { chargeDay: 12, runDate: '2027-01-12' },
  { chargeDay: 18, runDate: '2027-01-18' },
  { chargeDay: 20, runDate: '2027-01-20' },
];

it.each([
  [{ nextDueDate: '2027-01-20' }, 18],
  [{ nextDueDate: '2027-01-05' }, 12],
  [{ nextDueDate: null, nextBillingDate: '2027-01-21' }, 18],
  [{ nextDueDate: null, nextBillingDate: null }, 1],
])('suggests a charge day for account %j: %i', (account, expectedDay) => {
  expect(suggestChargeDay(OPTIONS, account)).toBe(expectedDay);
});

it.each([
  ['2027-01-28', null],
  ['2027-02-01', 'Visa 4242 expires before this charge. Choose another card.'],
])('checks a card that expires 01/27 against a run on %s', (runDate, expectedWarning) => {
  const method = { brand: 'visa', last4: '4242', expMonth: 1, expYear: 2027 };

  expect(getCardExpiryWarning(method, runDate)).toBe(expectedWarning);
});

it.each([
  [5000, '2027-01-20'],
  [99, '2027-01-21'],
])('does not ask for a manual payment of %i cents before a run on %s', (balanceCents, runDate) => {
  const account = { balanceCents, pastDueCents: 0, nextDueDate: '2027-01-20' };

  expect(getLateRunWarning(account, runDate, 100)).toBeNull();
});
