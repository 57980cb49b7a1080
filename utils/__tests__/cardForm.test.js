import { cardFormSchema, formatCardNumberText, formatExpiryText } from '../cardForm';

const FIELDS = {
  number: '4242 4242 4242 4242',
  expiry: '01 / 27',
  cvc: '123',
  postalCode: '',
  isDefault: false,
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['3782822463100059', '3782 822463 10005'],
])('formats the card number %j as %j', (text, expectedText) => {
  expect(formatCardNumberText(text)).toBe(expectedText);
});

it.each([
  ['1', '1'],
  ['8', '08'],
  ['122', '12 / 2'],
  ['12 / ', '12'],
  ['1/29', '01 / 29'],
  ['08/2029', '08 / 29'],
  ['08 / 291', '08 / 29'],
])('formats the expiry %j as %j', (text, expectedText) => {
  expect(formatExpiryText(text)).toBe(expectedText);
});

it('outputs the API input for a card on the last day of its expiry month', () => {
  expect(cardFormSchema.parse(FIELDS)).toEqual({
    number: '4242424242424242',
    expMonth: 1,
    expYear: 2027,
    cvc: '123',
    isDefault: false,
  });
});

it.each([
  [{ number: '4242 4242 4242 4241' }, 'Check the card number'],
  [{ expiry: '13 / 29' }, 'Enter MM / YY'],
  [{ expiry: '12 / 26' }, 'Card has expired'],
  [{ number: '3782 822463 10005' }, 'Enter 4 digits'],
  [{ postalCode: '2' }, 'Check the postcode'],
])('rejects %j with %j', (overrides, expectedMessage) => {
  const { error } = cardFormSchema.safeParse({ ...FIELDS, ...overrides });

  expect(error.issues[0].message).toBe(expectedMessage);
});
