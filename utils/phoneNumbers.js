import { parsePhoneNumberWithError } from 'libphonenumber-js';

/** Formats an E.164 number as it is dialled in its own country: `(703) 555-0100`. */
export function formatPhoneNumber(phone) {
  return parsePhoneNumberWithError(phone).formatNational();
}
