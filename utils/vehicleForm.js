import * as z from 'zod/mini';
import { createRequiredTextSchema } from './formFields';

const VIN_LENGTH = 17;
const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
// 17-character VINs date from this model year.
const MIN_MODEL_YEAR = 1981;
const MAX_YEARS_AHEAD = 2;

// 49 CFR 565.15. The value of a character is its index in VIN_TRANSLITERATION, modulo 10.
const VIN_TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const VIN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGIT_INDEX = 8;

export const EMPTY_VEHICLE_FORM = { make: '', model: '', year: '', plate: '', vin: '' };

function normalizeVin(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** True for a well-formed VIN only. Vehicles built outside North America can fail this check. */
export function hasInvalidCheckDigit(text) {
  const vin = normalizeVin(text);
  if (!VIN_PATTERN.test(vin)) return false;
  const weightedSum = VIN_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (VIN_TRANSLITERATION.indexOf(vin[index]) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] !== '0123456789X'[weightedSum % 11];
}

const yearSchema = z.pipe(
  z.string().check(
    z.trim(),
    z.regex(/^\d{4}$/, 'Enter a year like 2021'),
    z.refine((year) => Number(year) >= MIN_MODEL_YEAR, `Enter ${MIN_MODEL_YEAR} or later`),
    z.refine(
      (year) => Number(year) <= new Date().getFullYear() + MAX_YEARS_AHEAD,
      'Check the year',
    ),
  ),
  z.transform(Number),
);

const vinSchema = z.string().check(
  z.overwrite(normalizeVin),
  z.minLength(1, 'Enter the VIN'),
  z.regex(/^[^IOQ]*$/, 'A VIN never has the letters I, O or Q. Try 1 or 0.'),
  z.length(VIN_LENGTH, {
    error: ({ input }) => `A VIN has ${VIN_LENGTH} characters. This one has ${input.length}.`,
  }),
  z.regex(VIN_PATTERN, 'Use only letters and numbers'),
);

/** Parses the typed text into the API's vehicle input. */
export const vehicleFormSchema = z.object({
  make: createRequiredTextSchema('Enter the make', 40),
  model: createRequiredTextSchema('Enter the model', 60),
  year: yearSchema,
  plate: createRequiredTextSchema('Enter the plate', 12).check(z.toUpperCase()),
  vin: vinSchema,
});
