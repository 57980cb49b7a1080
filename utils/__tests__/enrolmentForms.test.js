import {
  createContactFormSchema,
  createPersonalDetailsFormSchema,
  getContactFormValues,
} from '../personalDetailsForm';
import { hasInvalidCheckDigit, vehicleFormSchema } from '../vehicleForm';

function getFirstError(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

afterEach(() => jest.useRealTimers());

describe('phone number', () => {
  const { phone: phoneSchema } = createContactFormSchema('US').shape;

  it.each(['(703) 555-0142', '703.555.0142', ' 1 703 555 0142', '\u202d+1 703-555-0142\u202c'])(
    'parses %j as E.164',
    (text) => {
      expect(phoneSchema.parse(text)).toBe('+17035550142');
    },
  );

  it('explains an incomplete number', () => {
    expect(getFirstError(phoneSchema, '(703) 555-01')).toMatch('Enter the full number');
  });

  it("keeps another country's code when the form is saved unchanged", () => {
    const { phone } = getContactFormValues({ phone: '+447400123456' }, 'US');

    expect(phoneSchema.parse(phone)).toBe('+447400123456');
  });
});

it.each([
  ['2011-01-11', undefined],
  ['2011-01-12', 'You must be at least 16 to enrol'],
  ['', 'Choose your date of birth'],
])('validates the date of birth %j on 2027-01-11', (dob, expectedError) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) });

  expect(getFirstError(createPersonalDetailsFormSchema('US').shape.dob, dob)).toBe(expectedError);
});

describe('vehicle', () => {
  it('parses the typed text into the API input', () => {
    const form = { make: ' Honda', model: 'Accord', year: '2003', plate: 'tkd-4821' };

    expect(vehicleFormSchema.parse({ ...form, vin: '1hg cm826 33a004352' })).toEqual({
      make: 'Honda',
      model: 'Accord',
      year: 2003,
      plate: 'TKD-4821',
      vin: '1HGCM82633A004352',
    });
  });

  it.each([
    ['vin', '1HGCM82633A00435', 'A VIN has 17 characters. This one has 16.'],
    ['vin', '1HGCM82633Ao04352', 'A VIN never has the letters I, O or Q. Try 1 or 0.'],
    ['year', '21', 'Enter a year like 2021'],
    ['year', '1980', 'Enter 1981 or later'],
  ])('explains the %s %j', (name, text, expectedError) => {
    expect(getFirstError(vehicleFormSchema.shape[name], text)).toBe(expectedError);
  });

  it.each([
    ['1HGCM82633A004352', false],
    ['1M8GDM9AXKP042788', false],
    ['5YJSA1DG9DFP14705', false],
    ['1HGCM82643A004352', true],
    ['1HGCM8264', false],
  ])('hasInvalidCheckDigit(%j) is %j', (vin, expected) => {
    expect(hasInvalidCheckDigit(vin)).toBe(expected);
  });
});
