import dayjs from 'dayjs';
import { isPossiblePhoneNumber, parsePhoneNumberWithError } from 'libphonenumber-js';
import * as z from 'zod/mini';
import { DATE_FORMATS } from './dates';
import { createRequiredTextSchema } from './formFields';

const MIN_AGE_YEARS = 16;

/** The YYYY-MM-DD date of birth of someone who turns `age` today. */
export function getDobForAge(age) {
  return dayjs().subtract(age, 'year').format(DATE_FORMATS.isoDate);
}

const dobSchema = z.string().check(
  z.minLength(1, 'Choose your date of birth'),
  z.refine(
    (dob) => dob <= getDobForAge(MIN_AGE_YEARS),
    `You must be at least ${MIN_AGE_YEARS} to enrol`,
  ),
);

function createPhoneSchema(country) {
  return z.pipe(
    z.string().check(
      // A number pasted from Contacts can contain invisible text direction marks.
      z.overwrite((text) => text.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim()),
      z.minLength(1, 'Enter your mobile number'),
      z.refine(
        (text) => isPossiblePhoneNumber(text, country),
        'Enter the full number, with its area code',
      ),
    ),
    z.transform((text) => parsePhoneNumberWithError(text, country).number),
  );
}

/** Accepts a phone number in any format of `country`, and outputs it as E.164. */
export function createContactFormSchema(country) {
  return z.object({
    phone: createPhoneSchema(country),
    addressLine: createRequiredTextSchema('Enter your street address', 120),
    city: createRequiredTextSchema('Enter your city', 60),
    region: createRequiredTextSchema('Enter your state', 60),
    postalCode: createRequiredTextSchema('Enter a postcode', 12),
  });
}

/** A field that `client` has not given yet can stay empty, so that one field can be saved alone. */
export function createProfileFormSchema(client, country) {
  const fieldEntries = Object.entries(createContactFormSchema(country).shape).map(
    ([name, schema]) => [name, client[name] ? schema : z.union([schema, z.literal('')])],
  );
  return z.object(Object.fromEntries(fieldEntries));
}

export function createPersonalDetailsFormSchema(country) {
  return z.object({
    firstName: createRequiredTextSchema('Enter your first name', 60),
    lastName: createRequiredTextSchema('Enter your last name', 60),
    dob: dobSchema,
    licenceNumber: createRequiredTextSchema('Enter your licence number', 30),
    ...createContactFormSchema(country).shape,
  });
}

// A number of another country needs its country code to be parsed again.
function formatPhoneForEditing(phone, country) {
  const phoneNumber = parsePhoneNumberWithError(phone);
  return phoneNumber.format(phoneNumber.country === country ? 'NATIONAL' : 'INTERNATIONAL');
}

/** @param {import('../api/schema').Client} client */
export function getContactFormValues(client, country) {
  return {
    phone: client.phone ? formatPhoneForEditing(client.phone, country) : '',
    addressLine: client.addressLine ?? '',
    city: client.city ?? '',
    region: client.region ?? '',
    postalCode: client.postalCode ?? '',
  };
}
