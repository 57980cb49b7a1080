import { formatCents } from '../money';
import { addCurrencySymbol, getAmountError, parseAmountCents } from '../paymentAmount';

it.each([
  ['8.20', 820],
  ['12,50', 1250],
  ['$ 50', 5000],
  ['1,250.00', 125000],
  ['1,250', 125000],
  ['1.250,00', 125000],
  ['1 250,5', 125050],
  ['50.', 5000],
  ['.5', 50],
  ['５０', 5000],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text, 'USD')).toBe(expectedCents);
});

it.each(['1,2,5', '', '$', '.', '-5', '8.205', '0,500', '1e3', 'fifty', '€50'])(
  'does not parse %j',
  (text) => {
    expect(parseAmountCents(text, 'USD')).toBeNull();
  },
);

it.each(['USD', 'CAD', 'EUR', 'CHF'])('parses an amount formatted in %s', (currency) => {
  expect(parseAmountCents(formatCents(123456, currency), currency)).toBe(123456);
});

it.each([
  ['2', '$2'],
  ['$25', '$25'],
  ['', ''],
])('displays the typed text %j as %j', (text, expectedText) => {
  expect(addCurrencySymbol(text, 'USD')).toBe(expectedText);
});

it.each([
  [null, 'Enter an amount like 25.00'],
  [99, 'The minimum payment is $1.00'],
  [100, null],
  [2000, null],
  [2001, 'Amount exceeds balance'],
])('gives %j cents of a 2000 cent balance the error %j', (amountCents, expectedError) => {
  const account = { balanceCents: 2000, currency: 'USD' };

  expect(getAmountError(amountCents, account, 100)).toBe(expectedError);
});
