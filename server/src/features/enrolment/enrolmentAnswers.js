import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { addMonths, getToday } from '../../utils/dates.js';
import { personalDetailsSchema } from '../clients/personalDetails.schemas.js';
import { vehicleInputSchema } from '../vehicles/vehicles.schemas.js';

const MIN_AGE_YEARS = 16;

/** Parses each field separately. The value of an invalid or missing field is undefined. */
function parseFields(schema, input) {
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, fieldSchema]) => [
      name,
      fieldSchema.safeParse(input[name]).data,
    ]),
  );
}

export function parsePersonalAnswers(answers, { country, timeZone }) {
  const latestDob = addMonths(getToday(timeZone), -12 * MIN_AGE_YEARS);
  return parseFields(personalDetailsSchema, {
    ...answers,
    dob: answers.dob <= latestDob ? answers.dob : undefined,
    phone: parsePhoneNumberFromString(answers.phone ?? '', country)?.number,
  });
}

export function parseVehicleAnswers(answers) {
  return parseFields(vehicleInputSchema, { ...answers, year: Number(answers.year) });
}

export function areAllFieldsValid(parsedAnswers) {
  return !Object.values(parsedAnswers).includes(undefined);
}
