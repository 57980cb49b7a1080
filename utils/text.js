/** `1 day`, `2 days` */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present: `Jan 6 · Visa 4242`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function extractDigits(text) {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Splits a code into two equal groups: `5820 7346`. */
export function formatCode(code) {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}

/** Separates the digits, so that a screen reader reads them one by one. */
export function spellCode(code) {
  return [...code].join(' ');
}

/** `2021 Honda Civic` */
export function formatVehicleName({ year, make, model }) {
  return `${year} ${make} ${model}`;
}

export function formatFullName({ firstName, lastName }) {
  return [firstName, lastName].filter(Boolean).join(' ');
}
